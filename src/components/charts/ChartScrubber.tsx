import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '@/theme/colors';
import { PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './chartLayout';
import type { ChartPoint } from './chartPaths';

const HORIZONTAL_ACTIVATION_OFFSET = 6;
const VERTICAL_FAILURE_OFFSET = 10;
const LONG_PRESS_DURATION_MS = 200;

type MarkerProps = {
  /** The marker's position for each bucket. */
  points: ChartPoint[];
  cursorIndex: SharedValue<number | undefined>;
  children: ReactNode;
};

function CursorMarker({
  points,
  cursorIndex,
  children,
}: MarkerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const index = cursorIndex.get();
    const point = index === undefined ? undefined : points[index];
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: point?.[0] ?? 0 },
        { translateY: point?.[1] ?? 0 },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

type Props = {
  layout: ChartLayout;
  /** Called when the cursor enters another bucket, and with undefined when the gesture ends. */
  onSelectIndex: (index: number | undefined) => void;
};

/** Covers the plot. The cursor follows the pointer on the UI thread, without a render. */
export function ChartScrubber({ layout, onSelectIndex }: Props): ReactNode {
  const { plotWidth, bucketXs, lines } = layout;
  const lastIndex = bucketXs.length - 1;
  const colors = useColors();
  const cursorIndex = useSharedValue<number | undefined>(undefined);

  const reportIndex = (index: number | undefined): void => {
    onSelectIndex(index);
    if (index !== undefined) void selectionAsync();
  };

  const setCursorIndex = (index: number | undefined): void => {
    'worklet';
    if (index === cursorIndex.get()) return;
    cursorIndex.set(index);
    scheduleOnRN(reportIndex, index);
  };

  const moveCursor = ({ x }: { x: number }): void => {
    'worklet';
    const fraction = Math.min(Math.max(x / plotWidth, 0), 1);
    setCursorIndex(Math.round(fraction * lastIndex));
  };

  const hideCursor = (): void => {
    'worklet';
    setCursorIndex(undefined);
  };

  // A drag that starts vertically fails both pans, which leaves it to the scroll view.
  const horizontalPan = Gesture.Pan()
    .withTestId('chart-pan')
    .activeOffsetX([
      -HORIZONTAL_ACTIVATION_OFFSET,
      HORIZONTAL_ACTIVATION_OFFSET,
    ])
    .failOffsetY([-VERTICAL_FAILURE_OFFSET, VERTICAL_FAILURE_OFFSET])
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(hideCursor);
  const longPressPan = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(hideCursor);

  return (
    <GestureDetector
      gesture={Gesture.Race(horizontalPan, longPressPan)}
      touchAction="pan-y"
    >
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CursorMarker
          points={bucketXs.map(x => [x, PLOT_TOP])}
          cursorIndex={cursorIndex}
        >
          <View
            className="-ml-[0.5px] w-px bg-muted"
            style={{ height: PLOT_BOTTOM - PLOT_TOP }}
          />
        </CursorMarker>
        {lines.map(({ label, color, points }) => (
          <CursorMarker key={label} points={points} cursorIndex={cursorIndex}>
            <View
              className="-ml-1.5 -mt-1.5 h-3 w-3 rounded-full border-2 border-surface"
              style={{ backgroundColor: colors[color] }}
            />
          </CursorMarker>
        ))}
      </View>
    </GestureDetector>
  );
}
