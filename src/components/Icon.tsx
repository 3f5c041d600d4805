import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
};

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled,
}: Props): ReactNode {
  const paint = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={paint} fill={isFilled ? paint : 'none'} size={size} />
    </View>
  );
}
