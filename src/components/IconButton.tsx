import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';

const VARIANT_CLASSES = {
  round: 'h-11 w-11 rounded-full border border-border bg-surface',
  /** Stands beside a `Button`. */
  square: 'h-[52px] w-[52px] rounded-button border border-border',
  plain: 'h-11 w-11',
};

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  color,
  isDisabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={clsx(
        'items-center justify-center active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
