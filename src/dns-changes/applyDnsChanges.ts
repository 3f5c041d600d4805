import pLimit from 'p-limit';
import { rebaseChanges, type Conflict } from '@/dns/rebase';
import type { DnsChange, RecordChange, ZoneReference } from '@/dns/types';
import { groupBy } from '@/lib/collections';
import { createId } from '@/lib/createId';
import type { Runtime } from '@/runtime';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import { applyBatch, UnconfirmedWriteError } from './applyBatch';
import { resolveZoneBatches } from './pendingBatches';
import { readCurrentRecords } from './readCurrentRecords';
import { splitBatches } from './splitBatches';
import { assertZoneUnlocked } from './zoneAccess';

const MAX_CONCURRENT_ZONES = 10;

type ZoneStatus =
  | { status: 'applied' }
  | { status: 'conflict'; conflicts: Conflict[] }
  | { status: 'failed' | 'unconfirmed'; error: unknown };

export type ZoneOutcome = ZoneStatus & {
  zone: ZoneReference;
  /** Excludes changes that were already in effect. It can be positive on a failure in a later batch. */
  appliedCount: number;
  /** The changes that a conflict or a failure kept from being sent. */
  unsentChanges: RecordChange[];
};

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

/** Drops the properties of a wider type, such as cached records, which history must not store. */
function toZoneReference({
  credentialId,
  id,
  name,
  isFreePlan,
}: ZoneReference): ZoneReference {
  return { credentialId, id, name, isFreePlan };
}

async function applyZoneChanges(
  runtime: Runtime,
  operation: HistoryOperation,
  zone: ZoneReference,
  zoneChanges: RecordChange[],
): Promise<ZoneOutcome> {
  let appliedCount = 0;
  let unsentBatches = [zoneChanges];
  const buildOutcome = (status: ZoneStatus): ZoneOutcome => ({
    ...status,
    zone,
    appliedCount,
    unsentChanges: unsentBatches.flat(),
  });

  try {
    await assertZoneUnlocked(runtime, zone);
    await resolveZoneBatches(runtime, zone.id);
    const { changes: rebasedChanges, conflicts } = rebaseChanges(
      zoneChanges,
      await readCurrentRecords(runtime, zone, zoneChanges),
    );
    if (conflicts.length > 0)
      return buildOutcome({ status: 'conflict', conflicts });

    const batches = splitBatches(rebasedChanges, zone.isFreePlan);
    unsentBatches = [...batches];
    for (const changes of batches) {
      // Pro can lapse, or the account can be switched, while a request is in flight.
      await assertZoneUnlocked(runtime, zone);
      unsentBatches.shift();
      await applyBatch(runtime, {
        id: createId(),
        operation,
        zone,
        status: 'pending',
        changes,
      });
      appliedCount += changes.length;
    }
    return buildOutcome({ status: 'applied' });
  } catch (error) {
    return buildOutcome({
      status: error instanceof UnconfirmedWriteError ? 'unconfirmed' : 'failed',
      error,
    });
  }
}

/** Makes history list what this attempt did not send, instead of what earlier attempts in the same zones failed to. */
async function recordUnsentChanges(
  runtime: Runtime,
  { operation, outcomes }: ApplyResult,
  attemptId: string,
): Promise<void> {
  const { batches, removeBatches, saveBatch } =
    runtime.stores.dnsHistory.getState();
  const zoneIds = new Set(outcomes.map(({ zone }) => zone.id));
  await removeBatches(
    Object.values(batches).filter(
      batch =>
        batch.operation.id === operation.id &&
        batch.status === 'failed' &&
        batch.id < attemptId &&
        zoneIds.has(batch.zone.id),
    ),
  );
  for (const { zone, unsentChanges } of outcomes) {
    for (const changes of splitBatches(unsentChanges, zone.isFreePlan))
      await saveBatch({
        id: createId(),
        operation,
        zone,
        status: 'failed',
        changes,
      });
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
  const attemptId = createId();
  const changesByZone = groupBy(changes, change => change.zone.id);
  const outcomes = await pLimit(MAX_CONCURRENT_ZONES).map(
    changesByZone.values(),
    async zoneChanges => {
      const zone = toZoneReference(zoneChanges[0].zone);
      const recordChanges = zoneChanges.map(
        ({ zone: _zone, ...change }) => change,
      );
      const outcome = await runtime.enqueueZoneTask(zone.id, () =>
        applyZoneChanges(runtime, operation, zone, recordChanges),
      );
      onZoneOutcome?.(outcome);
      return outcome;
    },
  );

  const result = { operation, outcomes };
  // A single change that was never sent needs no history entry.
  const isSingleUnsentChange =
    changes.length === 1 && outcomes[0]?.unsentChanges.length === 1;
  if (!isSingleUnsentChange)
    await recordUnsentChanges(runtime, result, attemptId);
  await runtime.stores.dnsHistory.getState().removeOldOperations();
  return result;
}
