import { startFakeCloudflare } from '@dev/fake-cloudflare/server';
import { createRecordingAdapter, type Exchange } from './recorder';
import { ACCOUNT_SCENARIOS } from './scenarios/account';
import { ANALYTICS_SCENARIOS } from './scenarios/analytics';
import { createContext } from './scenarios/context';
import { DNS_SCENARIOS } from './scenarios/dns';
import { ZONE_SCENARIOS } from './scenarios/zone';

const SCENARIOS = [
  ...ACCOUNT_SCENARIOS,
  ...ZONE_SCENARIOS,
  ...DNS_SCENARIOS,
  ...ANALYTICS_SCENARIOS,
];

/** Runs each scenario against a fake with fresh fixtures. `failures` describes those that threw. */
export async function runScenarios(): Promise<{
  exchanges: Exchange[];
  failures: string[];
}> {
  const exchanges: Exchange[] = [];
  const failures: string[] = [];
  const httpAdapter = createRecordingAdapter(exchanges);

  for (const runScenario of SCENARIOS) {
    const cloudflare = await startFakeCloudflare();
    try {
      await runScenario(createContext(cloudflare, httpAdapter));
    } catch (error) {
      failures.push(`Scenario ${runScenario.name} threw ${String(error)}`);
    } finally {
      await cloudflare.stop();
    }
  }
  return { exchanges, failures };
}
