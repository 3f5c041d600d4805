import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text, type TextColor } from './Text';

export type TextAction = { label: string; onPress: () => unknown };

type Props = TextAction & { color?: TextColor; isDisabled?: boolean };

/** An inline action. Negative margins give it a 44 pt target without taking that space in the layout. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={clsx(
        '-mx-2 -my-[13px] min-w-11 px-2 py-[13px] active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
