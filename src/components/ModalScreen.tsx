import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/theme/layout';
import { RouteRoot } from './RouteRoot';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { ToastHost } from './ToastHost';

// Keeps the focused field's error message in view too.
const FIELD_CLEARANCE = 40;

type Props = SheetHeaderProps & {
  children: ReactNode;
  /** The main buttons. They stay above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a `CardList` or another view that scrolls by itself. */
  hasOwnScrollView?: boolean;
};

/** The root of a route under `app/modals/`: a full-height sheet for forms and long lists. */
export function ModalScreen({
  children,
  footer,
  hasOwnScrollView,
  ...headerProps
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = Math.max(insets.bottom, SCREEN_MARGIN);
  // Android presents a modal full screen; iOS presents it below the status bar.
  const paddingTop = Platform.OS === 'android' ? insets.top : 0;

  return (
    <RouteRoot
      className="flex-1"
      style={{
        paddingTop,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-[640px] flex-1 self-center">
        <SheetHeader {...headerProps} />
        <View className="flex-1">
          {hasOwnScrollView ? (
            children
          ) : (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}
            >
              <View
                className="grow gap-3 px-4 pt-1.5"
                style={{
                  paddingBottom: footer ? SCREEN_MARGIN : paddingBottom,
                }}
              >
                {children}
              </View>
            </KeyboardAwareScrollView>
          )}
          <ToastHost isInSheet />
        </View>
        {footer && (
          <KeyboardStickyView
            offset={{ opened: paddingBottom - SCREEN_MARGIN }}
          >
            <View
              className="gap-3 bg-background px-4 pt-3"
              style={{ paddingBottom }}
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </RouteRoot>
  );
}
