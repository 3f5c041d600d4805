import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { RetryBanner } from '@/components/RetryBanner';
import { SkeletonRows } from '@/components/Skeleton';
import type { PageStatus } from '@/hooks/useFirewallEvents';

type Props = { text: string; status: PageStatus; onLoad: () => void };

/** Stands in for events that are not loaded yet. */
export function PageLoader({ text, status, onLoad }: Props): ReactNode {
  return (
    <View className="pb-3">
      {status === 'idle' && (
        <Banner
          icon={History}
          color="muted"
          text={text}
          action={{ label: 'Load', onPress: onLoad }}
        />
      )}
      {status === 'loading' && <SkeletonRows rowCount={1} hasTile={false} />}
      {status === 'failed' && (
        <RetryBanner text="Couldn’t load more events" onRetry={onLoad} />
      )}
    </View>
  );
}
