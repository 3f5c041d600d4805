import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/theme/layout';
import { RouteRoot } from './RouteRoot';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { ToastHost } from './ToastHost';

const MAX_HEIGHT_FRACTION = 0.85;

type Props = SheetHeaderProps & { children: ReactNode };

/** The root of a route under `app/sheets/`. It is as tall as its content, and holds no text input. */
export function Sheet({ children, ...headerProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <RouteRoot className="w-full">
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={{ maxHeight }}
      >
        <SheetHeader {...headerProps} />
        <View
          className="gap-3 px-4 pt-1.5"
          style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
        >
          {children}
        </View>
      </ScrollView>
      <ToastHost isInSheet />
    </RouteRoot>
  );
}
