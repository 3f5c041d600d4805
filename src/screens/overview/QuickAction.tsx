import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text, type TextColor } from '@/components/Text';
import { getTint, useColors } from '@/theme/colors';

type Props = {
  icon: LucideIcon;
  color: TextColor;
  label: string;
  /** Makes the action a switch. */
  isOn?: boolean;
  isPending?: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function QuickAction({
  icon,
  color,
  label,
  isOn,
  isPending = false,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center gap-1.5 rounded-card border px-0.5 py-2.5 active:opacity-60',
        isDisabled && 'opacity-50',
      )}
      style={{
        borderColor: isOn ? colors[color] : colors.border,
        backgroundColor: isOn ? getTint(colors[color]) : colors.surface,
      }}
    >
      <View className="h-6 justify-center">
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} color={color} size={22} />
        )}
      </View>
      <Text variant="caption" weight="semibold" className="text-center">
        {label}
      </Text>
      {isOn && (
        <Text
          variant="small"
          color={color}
          maxFontSizeMultiplier={1.2}
          className="absolute right-2.5 top-2"
        >
          On
        </Text>
      )}
    </Pressable>
  );
}
