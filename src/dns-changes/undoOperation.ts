import { invertChange } from '@/dns/diff';
import type { DnsChange } from '@/dns/types';
import type { Runtime } from '@/runtime';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import {
  applyDnsChanges,
  createOperation,
  type ApplyResult,
} from './applyDnsChanges';

/** Returns the changes that revert the applied batches of `operation`, which must be loaded in the history store. */
export function getUndoChanges(
  runtime: Runtime,
  operation: HistoryOperation,
): DnsChange[] {
  return Object.values(runtime.stores.dnsHistory.getState().batches).flatMap(
    batch =>
      batch.operation.id === operation.id && batch.status === 'applied'
        ? batch.changes.map(change => ({
            ...invertChange(change),
            zone: batch.zone,
          }))
        : [],
  );
}

export function undoOperation(
  runtime: Runtime,
  operation: HistoryOperation,
): Promise<ApplyResult> {
  return applyDnsChanges(
    runtime,
    getUndoChanges(runtime, operation),
    createOperation(`Undo: ${operation.title}`, operation.id),
  );
}
