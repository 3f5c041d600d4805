import pLimit from 'p-limit';
import { rebaseChanges, type Conflict } from '@/dns/rebase';
import type { DnsChange, ZoneReference } from '@/dns/types';
import { groupBy } from '@/lib/collections';
import { createId } from '@/lib/createId';
import type { Runtime } from '@/runtime';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import { applyBatch, UnconfirmedWriteError } from './applyBatch';
import { resolveZoneBatches } from './pendingBatches';
import { readCurrentRecords } from './readCurrentRecords';
import { splitBatches } from './splitBatches';

const MAX_CONCURRENT_ZONES = 10;

/** `appliedCount` excludes changes that were already in effect. It can be positive on a failure in a later batch. */
export type ZoneOutcome = { zone: ZoneReference; appliedCount: number } & (
  | { status: 'applied' }
  | { status: 'conflict'; conflicts: Conflict[] }
  | { status: 'failed' | 'unconfirmed'; error: unknown }
);

export type ApplyResult = {
  operation: HistoryOperation;
  outcomes: ZoneOutcome[];
};

export function createOperation(
  title: string,
  undoneOperationId?: string,
): HistoryOperation {
  return {
    id: createId(),
    title,
    createdAt: new Date().toISOString(),
    undoneOperationId,
  };
}

async function applyZoneChanges(
  runtime: Runtime,
  operation: HistoryOperation,
  zone: ZoneReference,
  zoneChanges: DnsChange[],
): Promise<ZoneOutcome> {
  let appliedCount = 0;
  try {
    await resolveZoneBatches(runtime, zone.id);
    const rebased = rebaseChanges(
      zoneChanges,
      await readCurrentRecords(runtime, zone, zoneChanges),
    );
    if (rebased.conflicts.length > 0)
      return {
        zone,
        appliedCount,
        status: 'conflict',
        conflicts: rebased.conflicts,
      };

    for (const changes of splitBatches(rebased.changes, zone.isFreePlan)) {
      await applyBatch(runtime, {
        id: createId(),
        operation,
        zone,
        status: 'pending',
        changes,
      });
      appliedCount += changes.length;
    }
    return { zone, appliedCount, status: 'applied' };
  } catch (error) {
    return {
      zone,
      appliedCount,
      status: error instanceof UnconfirmedWriteError ? 'unconfirmed' : 'failed',
      error,
    };
  }
}

/**
 * The one path of every DNS write. Each zone succeeds or fails on its own. To retry,
 * pass the same `changes` and `operation`: changes that are already in effect are skipped.
 */
export async function applyDnsChanges(
  runtime: Runtime,
  changes: DnsChange[],
  operation: HistoryOperation,
  onZoneOutcome?: (outcome: ZoneOutcome) => void,
): Promise<ApplyResult> {
  const changesByZone = groupBy(changes, change => change.zone.id);
  const outcomes = await pLimit(MAX_CONCURRENT_ZONES).map(
    changesByZone.values(),
    async zoneChanges => {
      const { zone } = zoneChanges[0];
      const outcome = await runtime.enqueueZoneTask(zone.id, () =>
        applyZoneChanges(runtime, operation, zone, zoneChanges),
      );
      onZoneOutcome?.(outcome);
      return outcome;
    },
  );
  await runtime.stores.dnsHistory.getState().removeOldOperations();
  return { operation, outcomes };
}
