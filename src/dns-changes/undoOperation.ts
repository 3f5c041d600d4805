import { invertChange } from '@/dns/diff';
import type { DnsChange } from '@/dns/types';
import type { Runtime } from '@/runtime';
import type { HistoryBatch, HistoryOperation } from '@/stores/dnsHistoryStore';
import {
  applyDnsChanges,
  createOperation,
  type ApplyResult,
} from './applyDnsChanges';

/** Returns the changes that revert those of `batches` that were applied. */
export function getUndoChanges(batches: HistoryBatch[]): DnsChange[] {
  return batches.flatMap(batch =>
    batch.status === 'applied'
      ? batch.changes.map(change => ({
          ...invertChange(change),
          zone: batch.zone,
        }))
      : [],
  );
}

export function getUndoTitle({ title }: HistoryOperation): string {
  const verb = title.startsWith('Undo: ') ? 'Redo' : 'Undo';
  return `${verb}: ${title.replace(/^(?:Undo|Redo): /, '')}`;
}

/** The batches of `operation` must be loaded in the history store. */
export function undoOperation(
  runtime: Runtime,
  operation: HistoryOperation,
): Promise<ApplyResult> {
  const batches = Object.values(
    runtime.stores.dnsHistory.getState().batches,
  ).filter(batch => batch.operation.id === operation.id);
  return applyDnsChanges(
    runtime,
    getUndoChanges(batches),
    createOperation(getUndoTitle(operation), operation.id),
  );
}
