import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION } from '@/theme/layout';
import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const widthPercent = 100 / options.length;
  const leftPercent =
    widthPercent * options.findIndex(option => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, TRANSITION),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-border bg-surface"
    >
      <Animated.View
        style={[
          {
            position: 'absolute',
            top: 0,
            bottom: 0,
            width: `${widthPercent}%`,
          },
          indicatorStyle,
        ]}
      >
        <View className="m-[3px] flex-1 rounded-full border border-primary bg-surface-elevated" />
      </Animated.View>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityHint={option.isLocked ? 'Requires Pro' : undefined}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onChange(option.value)}
          className="min-h-[38px] flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          {option.isLocked && <Icon icon={Lock} color="pro" size={12} />}
          <Text
            variant="caption"
            weight="semibold"
            color={option.value === value ? 'foreground' : 'muted'}
            className="shrink text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
