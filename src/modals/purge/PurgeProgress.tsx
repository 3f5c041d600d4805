import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';

type Props = { sentCount: number; totalCount: number };

export function PurgeProgress({ sentCount, totalCount }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Purging"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={sentCount}
      className="gap-1.5"
    >
      <Text variant="caption" color="muted" isTabular>
        Sent {formatInteger(sentCount)} of {formatInteger(totalCount)}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${(100 * sentCount) / totalCount}%` }}
        />
      </View>
    </View>
  );
}
