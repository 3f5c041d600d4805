import {
  applyDnsChanges,
  createOperation,
} from '@/dns-changes/applyDnsChanges';
import { undoOperation } from '@/dns-changes/undoOperation';
import { describeChange } from '@/dns/describeChange';
import type { Conflict } from '@/dns/rebase';
import type { DnsChange } from '@/dns/types';
import { UserFacingError } from '@/lib/errors';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

export class RecordConflictError extends UserFacingError {
  constructor(readonly conflict: Conflict | undefined) {
    super('This record was changed elsewhere, so nothing was saved.');
  }
}

/** Returns a function that announces an applied operation with a toast that offers Undo. */
export function useUndoToast(): (operation: HistoryOperation) => void {
  const runtime = useRuntime();
  const showToast = useToast();

  const undo = useWrite(async (operation: HistoryOperation) => {
    showToast({ kind: 'info', message: 'Undoing…' });
    const { outcomes } = await undoOperation(runtime, operation);
    const failure = outcomes.find(outcome => outcome.status !== 'applied');
    if (failure?.status === 'conflict')
      throw new UserFacingError(
        'Undo stopped: a record has been changed since.',
      );
    if (failure) throw failure.error;
    showToast({ kind: 'success', message: 'Change undone' });
  });

  return operation =>
    showToast({
      kind: 'success',
      message: operation.title,
      action: { label: 'Undo', onPress: () => void undo.run(operation) },
    });
}

/** Applies one change. A conflict reaches `onError` as a `RecordConflictError`. */
export function useRecordWrite(
  onError?: (error: unknown) => void,
): Write<DnsChange> {
  const runtime = useRuntime();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  return useWrite(async (change: DnsChange) => {
    const { operation, outcomes } = await applyDnsChanges(
      runtime,
      [change],
      createOperation(describeChange(change, change.zone.name)),
    );
    for (const outcome of outcomes) {
      if (outcome.status === 'conflict')
        throw new RecordConflictError(outcome.conflicts[0]);
      if (outcome.status !== 'applied') throw outcome.error;
      if (outcome.appliedCount > 0) showUndoToast(operation);
      else
        showToast({
          kind: 'info',
          message: 'Cloudflare already has this change.',
        });
    }
  }, onError);
}
