import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextButton, type TextAction } from './TextButton';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  actions?: TextAction[];
  /** A dashed outline marks a notice that stands in for hidden content. */
  isDashed?: boolean;
};

export function Notice({
  icon,
  color = 'muted',
  title,
  message,
  actions = [],
  isDashed,
}: Props): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row gap-3 rounded-card border border-border bg-surface p-3.5',
        isDashed && 'border-dashed',
      )}
    >
      <IconTile icon={icon} color={color} />
      <View className="flex-1 justify-center gap-0.5">
        <Text weight="semibold">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-5 gap-y-3 pt-1">
            {actions.map(action => (
              <TextButton
                key={action.label}
                color={color === 'pro' ? 'pro' : 'primary'}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
