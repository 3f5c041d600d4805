import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatDateTime } from '@/lib/formatTime';
import { Banner } from './Banner';

type Props = {
  /** The `dataUpdatedAt` of the screen's main query. */
  updatedAt: number;
  className?: string;
};

/** Renders nothing while online, or when nothing is cached. */
export function OfflineBanner({ updatedAt, className }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline || updatedAt === 0) return null;
  return (
    <Banner
      icon={WifiOff}
      text={`Offline · updated ${formatDateTime(updatedAt)}`}
      className={className}
    />
  );
}
