import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { hasErrorKind } from '@/cloudflare/errors';
import { Banner } from '@/components/Banner';
import { QueryError } from '@/components/QueryError';
import { QueryState } from '@/components/QueryState';
import { RetryBanner } from '@/components/RetryBanner';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import {
  STORAGE_LIST_KEY,
  STORAGE_USAGE_KEY,
  type StorageGroup,
} from '@/hooks/useStorage';

function SizeErrorNotice({ error }: { error: Error }): ReactNode {
  const refetchSizes = useRefreshScreen(STORAGE_USAGE_KEY);
  // The offline banner and the sign-in notice report these two kinds.
  if (hasErrorKind(error, 'network', 'invalid_credential')) return null;
  if (hasErrorKind(error, 'missing_permission'))
    return <QueryError error={error} onRetry={refetchSizes} />;
  if (hasErrorKind(error, 'plan_restricted'))
    return (
      <Banner
        icon={CircleSlash}
        color="muted"
        text="This Cloudflare plan doesn’t report all sizes"
      />
    );
  return <RetryBanner text="Couldn’t load sizes" onRetry={refetchSizes} />;
}

type Props = { groups: StorageGroup[] };

/** Reports, once for all kinds, the failures that leave the rows visible. */
export function StorageNotices({ groups }: Props): ReactNode {
  const refetchLists = useRefreshScreen(STORAGE_LIST_KEY);
  const staleQuery = groups.find(
    ({ items, listQuery }) => items?.length && listQuery.error,
  )?.listQuery;
  const sizeError = groups.find(group => group.sizeError)?.sizeError;
  return (
    <>
      {staleQuery && (
        <QueryState
          query={{ ...staleQuery, refetch: refetchLists }}
          skeleton={null}
        >
          {() => null}
        </QueryState>
      )}
      {sizeError && <SizeErrorNotice error={sizeError} />}
    </>
  );
}
