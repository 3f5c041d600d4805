import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/theme/colors';
import { TRANSITION } from '@/theme/layout';

type Props = { label: string; completedCount: number; totalCount: number };

export function ProgressBar({
  label,
  completedCount,
  totalCount,
}: Props): ReactNode {
  const backgroundColor = useColors().primary;
  const fraction = completedCount / Math.max(totalCount, 1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, TRANSITION) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[
          { flex: 1, backgroundColor, transformOrigin: 'left' },
          animatedStyle,
        ]}
      />
    </View>
  );
}
