import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTint, useColors, type ColorName } from '@/theme/colors';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

export function IconTile({
  icon,
  color = 'primary',
  size = 40,
}: Props): ReactNode {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
      }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
