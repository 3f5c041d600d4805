import { listDnsRecords } from '@/cloudflare/dnsRecords';
import {
  applyDnsChanges,
  createOperation,
} from '@/dns-changes/applyDnsChanges';
import type { RecordChange } from '@/dns/types';
import { getFakeZone } from './fakeCloudflare';
import { createTestRuntime, type RuntimeOptions } from './testRuntime';

/** Loads a zone of the agency login, as an open editor would have. */
export async function openZone(
  zoneName = 'northwind.example',
  options: RuntimeOptions = {},
) {
  const { runtime, fakes } = await createTestRuntime(options);
  const { id, plan } = getFakeZone(zoneName);
  const zone = {
    credentialId: 'agency',
    id,
    name: zoneName,
    isFreePlan: plan === 'free',
  };
  const records = await listDnsRecords(runtime.clients.getClient('agency'), id);

  return {
    runtime,
    fakes,
    zone,
    records,
    getRecord(type: string, name: string) {
      const record = records.find(
        candidate => candidate.type === type && candidate.name === name,
      );
      if (!record)
        throw new Error(`Zone ${zoneName} has no ${type} record named ${name}`);
      return record;
    },
    async applyChanges(...changes: RecordChange[]) {
      const { operation, outcomes } = await applyDnsChanges(
        runtime,
        changes.map(change => ({ ...change, zone })),
        createOperation('Test'),
      );
      return { operation, outcome: outcomes[0] };
    },
    getHistoryStatuses: () =>
      Object.values(runtime.stores.dnsHistory.getState().batches).map(
        batch => batch.status,
      ),
  };
}
