import { useWindowDimensions } from 'react-native';

export const SCREEN_MARGIN = 16;

/** The config of `withTiming`, which honours Reduce Motion by default. */
export const TRANSITION = { duration: 200 };

const WIDE_LAYOUT_MIN_WIDTH = 768;
// A phone in landscape is wide enough, but too low for two panes.
const WIDE_LAYOUT_MIN_HEIGHT = 500;
const SHORT_WINDOW_MAX_HEIGHT = 700;

export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH && height >= WIDE_LAYOUT_MIN_HEIGHT;
}

/** True on small phones and in landscape, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_MAX_HEIGHT;
}
