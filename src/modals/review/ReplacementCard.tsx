import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

type Props = { oldValue: string; newValue: string };

export function ReplacementCard({ oldValue, newValue }: Props): ReactNode {
  return (
    <Card>
      <CardBlock className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            Replace
          </Text>
          <Text variant="mono">{oldValue}</Text>
        </View>
        <Icon icon={ArrowRight} color="primary" />
        <View className="flex-1">
          <Text variant="caption" color="muted" className="text-right">
            With
          </Text>
          <Text variant="mono" className="text-right">
            {newValue}
          </Text>
        </View>
      </CardBlock>
    </Card>
  );
}
