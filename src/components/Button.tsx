import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'rounded-button bg-primary', color: 'on-primary' },
  secondary: {
    className: 'rounded-button border border-border',
    color: 'foreground',
  },
  danger: { className: 'rounded-button bg-danger', color: 'on-primary' },
  floating: { className: 'rounded-full bg-primary', color: 'on-primary' },
} as const;

const FLOATING_STYLE = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.28)' };

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: Props): ReactNode {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 px-5 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
      style={variant === 'floating' ? FLOATING_STYLE : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant="label"
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
