import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { APP_URL } from '@/navigation/deepLinks';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { AppProviders } from '../shell/AppProviders';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';

/** Creates the React root of Android's widget configuration activity. */
export function createConfigurationRoot(
  services: Services,
): (props: WidgetConfigurationScreenProps) => ReactElement {
  return function ConfigurationRoot({ widgetInfo, setResult }) {
    // `setResult` finishes the current activity, so it must run before the app's activity starts.
    function openApp(): void {
      setResult('cancel');
      void openURL(APP_URL);
    }

    return (
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <AppProviders>
            <WidgetConfigurationScreen
              widgetId={String(widgetInfo.widgetId)}
              onConfigured={() => setResult('ok')}
              onCancel={() => setResult('cancel')}
              onOpenApp={openApp}
            />
          </AppProviders>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}
