import clsx from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

export type Option<Value> = { value: Value; label: string; isLocked?: boolean };

type Props<Value> = {
  label: string;
  options: (Option<Value> & { dotColor?: ColorName })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice row of chips. It scrolls through the screen margin of its parent. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4 -my-[5px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              accessibilityHint={option.isLocked ? 'Requires Pro' : undefined}
              onPress={() => onChange(option.value)}
              className="py-[5px] active:opacity-60"
            >
              <View
                className={clsx(
                  'min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
                  isSelected
                    ? 'border-primary bg-primary/tint'
                    : 'border-border bg-surface',
                )}
              >
                {option.dotColor && (
                  <View
                    className="h-[7px] w-[7px] rounded-full"
                    style={{ backgroundColor: colors[option.dotColor] }}
                  />
                )}
                {option.isLocked && <Icon icon={Lock} color="pro" size={12} />}
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isSelected ? 'primary' : 'muted'}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
