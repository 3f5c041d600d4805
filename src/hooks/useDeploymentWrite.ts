import { useQueryClient } from '@tanstack/react-query';
import type { ComputeReference } from '@/cloudflare/compute';
import { hasErrorKind } from '@/cloudflare/errors';
import { getErrorMessage } from '@/lib/errors';
import { getComputeListKey } from './useComputeLists';
import { getComputeKey } from './useComputeQuery';
import { useSession } from './useSession';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

const UNCONFIRMED_MESSAGE =
  'Cloudflare didn’t confirm this. Check the deployments before you try again.';

/** A rollback or retry. It refetches after a failure too, since a write whose response was lost may have been applied. */
export function useDeploymentWrite<Variables = void>(
  reference: ComputeReference,
  write: (variables: Variables) => Promise<unknown>,
): Write<Variables> {
  const queryClient = useQueryClient();
  const { credential } = useSession();
  const showToast = useToast();

  function refetchDeployments(): void {
    const queryKeys = [
      getComputeKey(credential.id, reference),
      getComputeListKey(credential.id, reference.accountId, reference.kind),
    ];
    for (const queryKey of queryKeys)
      void queryClient.invalidateQueries({ queryKey });
  }

  return useWrite(
    (variables: Variables) => write(variables).finally(refetchDeployments),
    error =>
      showToast({
        kind: 'error',
        message: hasErrorKind(error, 'network', 'server')
          ? UNCONFIRMED_MESSAGE
          : getErrorMessage(error),
      }),
  );
}
