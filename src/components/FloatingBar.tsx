import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useRuntime';
import { SCREEN_MARGIN, TRANSITION } from '@/theme/layout';

/** The `extraBottomPadding` of a list under a `FloatingBar`. */
export const FLOATING_BAR_HEIGHT = 72;

const TOAST_CLEARANCE = 72;

type Props = { children: ReactNode };

/** Floats `children` at the screen's bottom right, and lifts them above a toast. */
export function FloatingBar({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const hasToast = useStore(
    useStores().toasts,
    state => state.toast !== undefined,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(hasToast ? -TOAST_CLEARANCE : 0, TRANSITION) },
    ],
  }));
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[
        {
          position: 'absolute',
          left: SCREEN_MARGIN,
          right: SCREEN_MARGIN,
          bottom: insets.bottom + SCREEN_MARGIN,
          alignItems: 'flex-end',
        },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
