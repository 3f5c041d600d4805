import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';
import { nativeServices } from '@/nativeServices';
import { createRoot } from '@/root';
import { getRuntime } from '@/runtime';
import { createConfigurationRoot } from '@/screens/widgets/createConfigurationRoot';
import { defineBackgroundRefresh } from '@/services/nativeBackgroundTask';
import { createWidgetTaskHandler } from '@/widgets/android/createWidgetTaskHandler';
import { syncWidgets } from '@/widgets/syncWidgets';

const runtime = getRuntime(nativeServices);

registerRootComponent(createRoot(nativeServices));
defineBackgroundRefresh(() => syncWidgets(runtime));

if (Platform.OS === 'android') {
  registerWidgetTaskHandler(createWidgetTaskHandler(runtime));
  registerWidgetConfigurationScreen(createConfigurationRoot(nativeServices));
}
