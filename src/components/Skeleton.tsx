import clsx from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';
import { Row } from './Row';

const PULSE = { duration: 900 };

/** Wraps `SkeletonBar`s: it pulses them and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, PULSE), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={animatedStyle}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBar({ className }: { className: string }): ReactNode {
  return (
    <View className={clsx('rounded-field bg-surface-elevated', className)} />
  );
}

export function SkeletonRows({
  rowCount,
  hasTile = true,
}: {
  rowCount: number;
  hasTile?: boolean;
}): ReactNode {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row
            key={index}
            leading={hasTile && <SkeletonBar className="h-10 w-10" />}
            title={<SkeletonBar className="my-[5px] h-3 w-1/2" />}
            subtitle={<SkeletonBar className="my-1 h-2.5 w-3/4" />}
          />
        ))}
      </Card>
    </Skeleton>
  );
}
