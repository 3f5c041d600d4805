import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import type { Runtime } from '@/runtime';
import type { Fault } from '../fake-cloudflare/faults';
import type { Conditions } from '../fake-cloudflare/routes/control';
import { ActionList, Choice } from './SignalControls';

const LATENCIES = { None: 0, '150 ms': 150, '1 s': 1000, '5 s': 5000 };

const FAULT_KINDS: Record<string, Fault['kind'] | undefined> = {
  None: undefined,
  'HTTP 403': 'forbidden',
  'HTTP 429': 'rate_limit',
  'HTTP 503': 'server_error',
  Dropped: 'dropped',
  'No response': 'no_response',
};

type Props = { runtime: Runtime };

export function CloudflareControls({ runtime }: Props): ReactNode {
  const controlUrl = new URL('/control', runtime.services.urls.cloudflareApi)
    .href;
  const [conditions, setConditions] = useState<Conditions>({
    latencyMs: 0,
    faults: [],
  });

  useEffect(() => {
    void axios
      .get<Conditions>(`${controlUrl}/conditions`)
      .then(response => setConditions(response.data));
  }, [controlUrl]);

  function updateConditions(changes: Partial<Conditions>): void {
    const nextConditions = { ...conditions, ...changes };
    setConditions(nextConditions);
    void axios.put(`${controlUrl}/conditions`, nextConditions);
  }

  return (
    <>
      <Choice
        label="Latency"
        choices={LATENCIES}
        value={conditions.latencyMs}
        onChange={latencyMs => updateConditions({ latencyMs })}
      />
      <Choice
        label="Failure"
        choices={FAULT_KINDS}
        value={conditions.faults[0]?.kind}
        onChange={kind =>
          updateConditions({
            faults: kind ? [{ kind, retryAfterSeconds: 5 }] : [],
          })
        }
      />
      <ActionList
        actions={[
          // The browser has no pull to refresh.
          {
            label: 'Refresh all data',
            onPress: () => runtime.queryCache.queryClient.invalidateQueries(),
          },
          {
            label: 'Expire OAuth access tokens',
            onPress: () => axios.post(`${controlUrl}/expire-access-tokens`),
          },
        ]}
      />
    </>
  );
}
