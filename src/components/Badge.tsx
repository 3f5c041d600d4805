import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTint, useColors } from '@/theme/colors';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

type Props = { label: string; color?: TextColor; icon?: LucideIcon };

export function Badge({ label, color = 'muted', icon }: Props): ReactNode {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2 py-[3px]"
      style={{ backgroundColor }}
    >
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}
