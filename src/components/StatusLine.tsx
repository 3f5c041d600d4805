import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { Text } from './Text';

type Props = { color: ColorName; text: string };

/** A caption that starts with a coloured dot. */
export function StatusLine({ color, text }: Props): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-[7px] w-[7px] rounded-full"
        style={{ backgroundColor }}
      />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
