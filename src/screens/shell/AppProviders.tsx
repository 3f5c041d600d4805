import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
  type Theme,
} from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/useRuntime';
import { ColorSchemeContext, type ColorScheme } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';
import palettes from '@/theme/palettes.json';
import { AppServices } from './AppServices';
import { CrashScreen } from './CrashScreen';

type Props = { children: ReactNode };

function getNavigationTheme(scheme: ColorScheme): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, foreground, border } = palettes[scheme];
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary,
      background,
      card: surface,
      text: foreground,
      border,
    },
  };
}

function useHydration(): {
  status: 'pending' | 'ready' | 'failed';
  retry: () => void;
} {
  const runtime = useRuntime();
  const [status, setStatus] = useState<'pending' | 'ready' | 'failed'>(
    'pending',
  );
  useEffect(() => {
    if (status !== 'pending') return;
    runtime.waitUntilHydrated().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [runtime, status]);
  return { status, retry: () => setStatus('pending') };
}

/** Everything that a React root needs below `ServicesContext`: stores, fonts, theme, queries and the app lock. */
export function AppProviders({ children }: Props): ReactNode {
  const { stores, queryCache } = useRuntime();
  const hydration = useHydration();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const themeSetting = useStore(stores.settings, state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const isReady =
    hydration.status !== 'pending' && (areFontsLoaded || fontError !== null);

  // Native views, such as the keyboard and the tab bar, follow this.
  useEffect(() => nativeColorScheme.set(themeSetting), [themeSetting]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: palettes[scheme].background }}
    >
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={getNavigationTheme(scheme)}>
          <QueryClientProvider client={queryCache.queryClient}>
            <KeyboardProvider>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              {hydration.status === 'failed' ? (
                <CrashScreen retry={hydration.retry} />
              ) : (
                <AppServices>{children}</AppServices>
              )}
            </KeyboardProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}
