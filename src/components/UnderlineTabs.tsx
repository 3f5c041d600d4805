import clsx from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/theme/colors';
import { TRANSITION } from '@/theme/layout';
import type { Option } from './ChipGroup';
import { Text } from './Text';

const INDICATOR_INSET = 6;
// When the tabs overflow, this much of the previous tabs stays in view.
const SCROLL_MARGIN = 120;
// Below this window width, five tabs fit only in smaller type.
const COMPACT_MAX_WIDTH = 375;

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function Indicator({ x, width }: LayoutRectangle): ReactNode {
  const backgroundColor = useColors().primary;
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, TRANSITION),
    width: withTiming(width - 2 * INDICATOR_INSET, TRANSITION),
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', bottom: 0, height: 2, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const isCompact = useWindowDimensions().width < COMPACT_MAX_WIDTH;
  const selectedLayout = layouts[value];

  useEffect(() => {
    if (selectedLayout)
      scrollView.current?.scrollTo({
        x: Math.max(selectedLayout.x - SCROLL_MARGIN, 0),
      });
  }, [selectedLayout]);

  return (
    <View className="border-b border-border">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-2"
      >
        <View role="tablist" className="flex-row">
          {options.map(option => (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts(previous => ({
                  ...previous,
                  [option.value]: layout,
                }))
              }
              className={clsx(
                'min-h-11 min-w-11 items-center justify-center active:opacity-60',
                isCompact ? 'px-[5px]' : 'px-[9px]',
              )}
            >
              <Text
                variant={isCompact ? 'caption' : 'body'}
                weight="semibold"
                color={option.value === value ? 'foreground' : 'muted'}
              >
                {option.label}
              </Text>
            </Pressable>
          ))}
          {selectedLayout && <Indicator {...selectedLayout} />}
        </View>
      </ScrollView>
    </View>
  );
}
