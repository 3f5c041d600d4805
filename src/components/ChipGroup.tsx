import clsx from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

const CHIP_CLASSES =
  'min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5';
// Leaves part of the next chip visible, as a sign that the row scrolls.
const SCROLL_MARGIN = 32;

export type Option<Value> = { value: Value; label: string; isLocked?: boolean };

type Props<Value> = {
  label: string;
  options: (Option<Value> & { dotColor?: ColorName })[];
  value: Value;
  onChange: (value: Value) => void;
  /** A button that stays at the end of the row while the chips scroll. */
  action?: { label: string; onPress: () => void };
};

/** A single-choice row of chips. It scrolls through the screen margin of its parent, and keeps the selected chip in view. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  action,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipLayouts, setChipLayouts] = useState<
    Record<string, LayoutRectangle>
  >({});
  const selectedLayout = chipLayouts[value];

  useEffect(() => {
    if (!selectedLayout || viewportWidth === 0) return;
    const { x, width } = selectedLayout;
    const minOffset = x + width + SCROLL_MARGIN - viewportWidth;
    const maxOffset = Math.max(x - SCROLL_MARGIN, 0);
    scrollView.current?.scrollTo({
      x: Math.min(Math.max(scrollOffset.current, minOffset), maxOffset),
      animated: false,
    });
  }, [selectedLayout, viewportWidth]);

  return (
    <View className="-mx-4 -my-[5px] flex-row">
      <View role="radiogroup" aria-label={label} className="flex-1">
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
          scrollEventThrottle={16}
          onScroll={event => {
            scrollOffset.current = event.nativeEvent.contentOffset.x;
          }}
          onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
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
                onLayout={({ nativeEvent: { layout } }) =>
                  setChipLayouts(layouts => ({
                    ...layouts,
                    [option.value]: layout,
                  }))
                }
                className="py-[5px] active:opacity-60"
              >
                <View
                  className={clsx(
                    CHIP_CLASSES,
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
                  {option.isLocked && (
                    <Icon icon={Lock} color="pro" size={12} />
                  )}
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
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="py-[5px] pr-4 active:opacity-60"
        >
          <View className="border-l border-border pl-2">
            <View className={clsx(CHIP_CLASSES, 'border-border bg-surface')}>
              <Text variant="caption" weight="semibold">
                {action.label}
              </Text>
            </View>
          </View>
        </Pressable>
      )}
    </View>
  );
}
