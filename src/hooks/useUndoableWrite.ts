import type { QueryKey } from '@tanstack/react-query';
import { refetchOnFailure } from '@/query/refetchOnFailure';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

type Undo = () => Promise<unknown>;

/** A `useWrite` whose success toast shows `message` and offers `undo`. A failure of either refetches `queryKey`. */
export function useUndoableWrite<Variables>(
  queryKey: QueryKey,
  write: (variables: Variables) => Promise<{ message: string; undo?: Undo }>,
): Write<Variables> {
  const { queryCache } = useRuntime();
  const showToast = useToast();

  const undoWrite = useWrite(async (undo: Undo) => {
    showToast({ kind: 'info', message: 'Undoing…' });
    await refetchOnFailure(queryCache, queryKey, undo());
    showToast({ kind: 'success', message: 'Change undone' });
  });

  return useWrite(async (variables: Variables) => {
    const { message, undo } = await refetchOnFailure(
      queryCache,
      queryKey,
      write(variables),
    );
    showToast({
      kind: 'success',
      message,
      action: undo && {
        label: 'Undo',
        onPress: () => void undoWrite.run(undo),
      },
    });
  });
}
