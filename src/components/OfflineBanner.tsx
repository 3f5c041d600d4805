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

/** Explains a disabled write control. `verb` names the action, such as "save". */
export function OfflineWriteBanner({ verb }: { verb: string }): ReactNode {
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <Banner
        icon={WifiOff}
        text={`Offline · you can ${verb} when you’re back online`}
      />
    )
  );
}
