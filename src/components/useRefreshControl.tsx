import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme/colors';

/** The spinner follows the user's pull only, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
