import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClose } from '@/hooks/useSheets';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** A detail pane has no Back button. */
  isPane?: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  isPane,
}: Props): ReactNode {
  const close = useClose();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 pb-1 pt-2">
      {!isPane && (
        <IconButton icon={ChevronLeft} label="Back" onPress={close} />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </View>
  );
}
