import type { ReactNode } from 'react';
import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsPro } from '@/hooks/usePro';
import { formatDateTime } from '@/lib/formatTime';

// Data that has missed two refreshes is no longer called live.
const MAX_LIVE_AGE_SECONDS = 60;

type Props = { updatedAt: number; hasFailed: boolean };

export function LiveStatus({ updatedAt, hasFailed }: Props): ReactNode {
  const isPro = useIsPro();
  const isOffline = useIsOffline();
  const now = useCurrentTime(1000);
  const ageSeconds = Math.max(Math.round((now - updatedAt) / 1000), 0);

  if (updatedAt === 0) return null;
  if (isPro && !isOffline && !hasFailed && ageSeconds < MAX_LIVE_AGE_SECONDS) {
    const age = ageSeconds === 0 ? 'just now' : `${ageSeconds} s ago`;
    return <StatusLine color="success" text={`Live · ${age}`} />;
  }
  return (
    <Text variant="caption" color="muted">
      Updated {formatDateTime(updatedAt)}
    </Text>
  );
}
