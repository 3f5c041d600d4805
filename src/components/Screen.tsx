import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteRoot } from './RouteRoot';
import { ToastHost } from './ToastHost';

type Props = { children: ReactNode };

/** The root of a tab or pushed screen. Its scrolling content applies the bottom inset. */
export function Screen({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <RouteRoot
      className="flex-1"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
      <ToastHost />
    </RouteRoot>
  );
}
