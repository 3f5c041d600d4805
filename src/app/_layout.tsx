import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { getScreenOptions } from '@/navigation/screenOptions';
import { AppProviders } from '@/screens/shell/AppProviders';
import { WidgetSync } from '@/widgets/WidgetSync';

export { CrashScreen as ErrorBoundary } from '@/screens/shell/CrashScreen';

// Back from a deep link leads to the tabs.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <Stack
        screenOptions={({ route, theme }) =>
          getScreenOptions(route.name, theme.colors.background)
        }
      />
      <WidgetSync />
    </AppProviders>
  );
}
