import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClose } from '@/hooks/useSheets';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type SheetHeaderProps = {
  /** Without a title, only the grabber is drawn, and the content must offer a way to close. */
  title?: string;
  subtitle?: string;
};

export function SheetHeader({ title, subtitle }: SheetHeaderProps): ReactNode {
  const close = useClose();
  return (
    <View className="px-4">
      <View className="mb-2 mt-2 h-[5px] w-10 self-center rounded-full bg-muted/40" />
      {title !== undefined && (
        <View className="flex-row items-center gap-3 pb-1.5">
          <View className="flex-1">
            <Text role="heading" variant="subtitle" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={X} label="Close" onPress={close} />
        </View>
      )}
    </View>
  );
}
