import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useRefreshControl } from './useRefreshControl';

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

/** A screen's scrolling content, with the screen margin, the gap between sections and the bottom inset. */
export function ScreenScrollView({ children, onRefresh }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingTop: 12,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    >
      {children}
    </ScrollView>
  );
}
