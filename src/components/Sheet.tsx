import type { ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, useIsWideLayout } from '@/theme/layout';
import { RouteRoot } from './RouteRoot';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { ToastHost } from './ToastHost';

const MAX_HEIGHT_FRACTION = 0.85;
// iPadOS clips a centred sheet that is taller than its standard form size.
const WIDE_MAX_HEIGHT = 600;

type Props = SheetHeaderProps & {
  children: ReactNode;
  /** The main buttons. They stay in view while `children` scroll. */
  footer?: ReactNode;
};

/** The root of a route under `app/sheets/`. It is as tall as its content, and holds no text input. */
export function Sheet({ children, footer, ...headerProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const maxHeight = Math.min(
    useWindowDimensions().height * MAX_HEIGHT_FRACTION,
    isWide ? WIDE_MAX_HEIGHT : Infinity,
  );
  // iOS adds the bottom inset to a sheet's height by itself.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom;

  return (
    <RouteRoot className="w-full">
      <View
        style={{
          maxHeight,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(bottomInset, SCREEN_MARGIN),
        }}
      >
        {/* Must precede the ScrollView: on iOS, react-native-screens resizes a leading one to the whole sheet. */}
        <SheetHeader {...headerProps} />
        <View className="shrink">
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            contentContainerClassName="gap-3 px-4 pt-1.5"
          >
            {children}
          </ScrollView>
          <ToastHost isInSheet />
        </View>
        {footer && <View className="gap-3 px-4 pt-3">{footer}</View>}
      </View>
    </RouteRoot>
  );
}
