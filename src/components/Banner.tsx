import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextAction } from './TextButton';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  text: string;
  action?: TextAction & { isDisabled?: boolean };
  className?: string;
};

/** One line about the state of the whole screen. */
export function Banner({
  icon,
  color = 'warning',
  text,
  action,
  className,
}: Props): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-field border border-border bg-surface px-3.5 py-2',
        className,
      )}
    >
      <Icon icon={icon} color={color} size={16} />
      <Text
        role="status"
        variant="caption"
        weight="semibold"
        className="flex-1"
      >
        {text}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
