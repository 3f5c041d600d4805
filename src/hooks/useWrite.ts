import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorMessage } from '@/lib/errors';
import { useToast } from './useToast';

export type Write<Variables> = {
  /** Resolves to whether the write succeeded; it never rejects. A call during a pending write is ignored. */
  run: (variables: Variables) => Promise<boolean>;
  isPending: boolean;
};

/**
 * Wraps a mutation. `write` also updates the cache and shows the success toast: it keeps the credential of
 * the render that started it, even if the user switches account meanwhile. By default a failure shows a toast.
 */
export function useWrite<Variables = void>(
  write: (variables: Variables) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Write<Variables> {
  const showToast = useToast();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (task: () => Promise<unknown>) => task(),
  });
  // `isPending` changes only on the next render, which is too late for a double tap.
  const isRunning = useRef(false);

  function reportError(error: unknown): false {
    if (onError) onError(error);
    else showToast({ kind: 'error', message: getErrorMessage(error) });
    return false;
  }

  async function run(variables: Variables): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    const hasSucceeded = await mutateAsync(() => write(variables)).then(
      () => true,
      reportError,
    );
    isRunning.current = false;
    return hasSucceeded;
  }

  return { run, isPending };
}
