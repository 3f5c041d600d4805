import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';

type Props = { sentCount: number; totalCount: number };

export function PurgeProgress({ sentCount, totalCount }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted" isTabular>
        Sent {formatInteger(sentCount)} of {formatInteger(totalCount)}
      </Text>
      <ProgressBar
        label="Purging"
        completedCount={sentCount}
        totalCount={totalCount}
      />
    </View>
  );
}
