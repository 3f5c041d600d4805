import { router } from 'expo-router';
import {
  applyDnsChanges,
  createOperation,
  type ApplyResult,
  type ZoneOutcome,
} from '@/dns-changes/applyDnsChanges';
import { undoOperation } from '@/dns-changes/undoOperation';
import { describeChange } from '@/dns/describeChange';
import type { Conflict } from '@/dns/rebase';
import type { DnsChange } from '@/dns/types';
import { getErrorMessage, UserFacingError } from '@/lib/errors';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import type { ToastContent } from '@/stores/toastStore';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

export class RecordConflictError extends UserFacingError {
  constructor(readonly conflict: Conflict | undefined) {
    super('This record was changed elsewhere, so nothing was saved.');
  }
}

function describeFailure(
  outcomes: ZoneOutcome[],
  subject: string,
): string | undefined {
  const failures = outcomes.filter(outcome => outcome.status !== 'applied');
  const [failure] = failures;
  if (!failure) return undefined;
  if (outcomes.length > 1)
    return `${subject} stopped in ${formatInteger(failures.length)} of ${formatCount(outcomes.length, 'domain')}.`;
  return failure.status === 'conflict'
    ? `${subject} stopped: a record was changed in the meantime.`
    : getErrorMessage(failure.error);
}

/** Returns undefined when every zone succeeded. */
function buildFailureToast(
  outcomes: ZoneOutcome[],
  subject: string,
): ToastContent | undefined {
  const message = describeFailure(outcomes, subject);
  if (!message) return undefined;
  return {
    kind: 'error',
    message,
    action: { label: 'History', onPress: () => router.navigate('/history') },
  };
}

/** Returns a function that announces the result of an operation. The toast of a success offers Undo. */
export function useResultToast(): (result: ApplyResult) => void {
  const runtime = useRuntime();
  const showToast = useToast();

  const undo = useWrite(async (operation: HistoryOperation) => {
    showToast({ kind: 'info', message: 'Undoing…' });
    const { outcomes } = await undoOperation(runtime, operation);
    showToast(
      buildFailureToast(outcomes, 'Undo') ?? {
        kind: 'success',
        message: 'Change undone',
      },
    );
  });

  function buildSuccessToast({
    operation,
    outcomes,
  }: ApplyResult): ToastContent {
    if (outcomes.every(outcome => outcome.appliedCount === 0))
      return { kind: 'info', message: 'Cloudflare already has this change.' };
    return {
      kind: 'success',
      message: operation.title,
      action: { label: 'Undo', onPress: () => void undo.run(operation) },
    };
  }

  return result =>
    showToast(
      buildFailureToast(result.outcomes, 'Saving') ?? buildSuccessToast(result),
    );
}

/** Applies one change. A conflict reaches `onError` as a `RecordConflictError`. */
export function useRecordWrite(
  onError?: (error: unknown) => void,
): Write<DnsChange> {
  const runtime = useRuntime();
  const showResultToast = useResultToast();

  return useWrite(async (change: DnsChange) => {
    const result = await applyDnsChanges(
      runtime,
      [change],
      createOperation(describeChange(change, change.zone.name)),
    );
    for (const outcome of result.outcomes) {
      if (outcome.status === 'conflict')
        throw new RecordConflictError(outcome.conflicts[0]);
      if (outcome.status !== 'applied') throw outcome.error;
    }
    showResultToast(result);
  }, onError);
}
