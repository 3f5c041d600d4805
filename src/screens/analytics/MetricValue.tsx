import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

type Props = { label: string; value: string; className: string };

/** One of three columns, so both texts shrink to fit instead of wrapping. */
export function MetricValue({ label, value, className }: Props): ReactNode {
  return (
    <View className={className}>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <Text
        variant="label"
        weight="bold"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}
