import { compareStrings, groupBy } from '@/lib/collections';
import type { HistoryBatch, HistoryOperation } from '@/stores/dnsHistoryStore';

type HistoryStatus =
  | 'applied'
  | 'partly_applied'
  | 'failed'
  | 'pending'
  | 'undone'
  | 'partly_undone';

export type HistoryEntry = {
  operation: HistoryOperation;
  batches: HistoryBatch[];
  changeCount: number;
  appliedCount: number;
  status: HistoryStatus;
};

function countChanges(batches: HistoryBatch[]): number {
  return batches.reduce((sum, batch) => sum + batch.changes.length, 0);
}

function getStatus(
  batches: HistoryBatch[],
  appliedCount: number,
  undoneCount: number,
): HistoryStatus {
  if (batches.some(batch => batch.status === 'pending')) return 'pending';
  if (appliedCount === 0) return 'failed';
  if (undoneCount > 0)
    return undoneCount < appliedCount ? 'partly_undone' : 'undone';
  return appliedCount < countChanges(batches) ? 'partly_applied' : 'applied';
}

/** Groups `allBatches` by operation, newest first. */
export function buildHistoryEntries(
  allBatches: HistoryBatch[],
): HistoryEntry[] {
  const sortedBatches = [...allBatches].sort(
    (left, right) =>
      compareStrings(right.operation.id, left.operation.id) ||
      compareStrings(right.id, left.id),
  );
  // An undo is newer than the operation that it reverts, so its count is complete when that operation is reached.
  const undoneCounts = new Map<string, number>();
  const entries: HistoryEntry[] = [];

  for (const batches of groupBy(
    sortedBatches,
    batch => batch.operation.id,
  ).values()) {
    const { operation } = batches[0];
    const appliedCount = countChanges(
      batches.filter(batch => batch.status === 'applied'),
    );
    const undoneCount = Math.min(
      undoneCounts.get(operation.id) ?? 0,
      appliedCount,
    );
    if (operation.undoneOperationId) {
      const earlierCount = undoneCounts.get(operation.undoneOperationId) ?? 0;
      undoneCounts.set(
        operation.undoneOperationId,
        earlierCount + appliedCount - undoneCount,
      );
    }
    entries.push({
      operation,
      batches: [...batches].sort(
        (left, right) =>
          compareStrings(left.zone.name, right.zone.name) ||
          compareStrings(left.id, right.id),
      ),
      changeCount: countChanges(batches),
      appliedCount,
      status: getStatus(batches, appliedCount, undoneCount),
    });
  }
  return entries;
}
