import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';

export function LegendDot({ color }: { color: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />;
}
