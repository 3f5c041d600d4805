import clsx from 'clsx';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ThemedView } from '@/components/RouteRoot';
import { createRoot } from '@/root';
import type { Runtime } from '@/runtime';
import { ColorSchemeContext } from '@/theme/colors';
import type { LaunchOptions } from '../devGlobals';
import type { Fakes } from '../fakes/createFakes';
import { HomeScreen } from '../home-screen/HomeScreen';
import { seedRuntime } from '../seedRuntime';
import { DevPanel } from './DevPanel';

export function createDevRoot(
  runtime: Runtime,
  fakes: Fakes,
  options: LaunchOptions,
): ComponentType {
  const App = createRoot(runtime.services);
  // One element for all renders: rendering ExpoRoot again would reset the navigation state.
  const app = <App />;
  // Seeding fails when the stores cannot be read, which the app reports by itself.
  const seeding = seedRuntime(runtime, fakes, options).catch(console.warn);

  return function DevRoot(): ReactNode {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [isSeeded, setIsSeeded] = useState(false);
    const [isHomeScreenOpen, setIsHomeScreenOpen] = useState(false);
    useEffect(() => void seeding.then(() => setIsSeeded(true)), []);

    if (!isSeeded) return null;
    if (options.isPanelHidden) return app;
    return (
      <ColorSchemeContext value={scheme}>
        <SafeAreaProvider>
          <ThemedView className="flex-1">
            <View className="bg-background">
              <SafeAreaView edges={['top']}>
                <DevPanel
                  runtime={runtime}
                  fakes={fakes}
                  isHomeScreenOpen={isHomeScreenOpen}
                  onToggleHomeScreen={() =>
                    setIsHomeScreenOpen(!isHomeScreenOpen)
                  }
                />
              </SafeAreaView>
            </View>
            <SafeAreaProvider>
              {isHomeScreenOpen && (
                <HomeScreen
                  runtime={runtime}
                  fakes={fakes}
                  onClose={() => setIsHomeScreenOpen(false)}
                />
              )}
              <View className={clsx('flex-1', isHomeScreenOpen && 'hidden')}>
                {app}
              </View>
            </SafeAreaProvider>
          </ThemedView>
        </SafeAreaProvider>
      </ColorSchemeContext>
    );
  };
}
