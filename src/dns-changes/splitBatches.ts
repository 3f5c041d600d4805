import { countOperations, MAX_BATCH_OPERATIONS } from '@/cloudflare/dnsBatch';
import { getSubjectRecord } from '@/dns/diff';
import type { RecordChange } from '@/dns/types';
import { groupBy } from '@/lib/collections';

// Each batch is one history entry, and Android cannot read an entry of more than about 2 MB.
const MAX_BATCH_JSON_LENGTH = 600_000;

/** Splits `changes` at the plan's batch limit. All changes to one name stay in one transaction. */
export function splitBatches(
  changes: RecordChange[],
  isFreePlan: boolean,
): RecordChange[][] {
  const maxOperationCount = MAX_BATCH_OPERATIONS[isFreePlan ? 'free' : 'paid'];
  const batches: {
    changes: RecordChange[];
    operationCount: number;
    jsonLength: number;
  }[] = [];

  for (const group of groupBy(
    changes,
    change => getSubjectRecord(change).name,
  ).values()) {
    const operationCount = group.reduce(
      (sum, change) => sum + countOperations(change),
      0,
    );
    const jsonLength = JSON.stringify(group).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.operationCount + operationCount <= maxOperationCount &&
      batch.jsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.changes.push(...group);
      batch.operationCount += operationCount;
      batch.jsonLength += jsonLength;
    } else {
      batches.push({ changes: group, operationCount, jsonLength });
    }
  }
  return batches.map(batch => batch.changes);
}
