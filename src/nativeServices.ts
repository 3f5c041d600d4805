import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { DASHBOARD_URL } from '@/cloudflare/dashboardUrls';
import { OAUTH_RETURN_URL } from '@/navigation/deepLinks';
import { NativeTabNavigator } from '@/navigation/NativeTabNavigator';
import { createIosWidgetHost } from '@/services/iosWidgetHost';
import { createNativeAuthBrowser } from '@/services/nativeAuthBrowser';
import { nativeBilling, nativeBillingUpdates } from '@/services/nativeBilling';
import { nativeBiometrics } from '@/services/nativeBiometrics';
import {
  nativeAppState,
  nativeAppSwitcher,
  nativeClock,
  nativeNetwork,
} from '@/services/nativeDeviceState';
import { nativeFiles } from '@/services/nativeFiles';
import { createNativeSecrets } from '@/services/nativeSecrets';
import type { Services } from '@/services/types';
import { createAndroidWidgetHost } from '@/widgets/android/androidWidgetHost';

const appConfig = z
  .object({
    serverUrl: z.url({ protocol: /^https$/ }),
    oauthClientId: z.string(),
    termsUrl: z.url(),
    appGroup: z.string(),
  })
  .parse(Constants.expoConfig?.extra);

export const nativeServices: Services = {
  urls: {
    cloudflareApi: 'https://api.cloudflare.com/client/v4',
    cloudflareAuthorization: `${DASHBOARD_URL}/oauth2/auth`,
    server: appConfig.serverUrl,
    terms: appConfig.termsUrl,
  },
  oauthClientId: appConfig.oauthClientId,
  httpAdapter: axios.getAdapter('xhr'),
  requestTimeoutMs: 20_000,
  storage: AsyncStorage,
  // iOS accepts an App Group as a keychain access group. targets/widget/Keychain.swift reads these items.
  secrets: createNativeSecrets({
    keychainService: 'zonelight',
    accessGroup: appConfig.appGroup,
  }),
  biometrics: nativeBiometrics,
  network: nativeNetwork,
  appState: nativeAppState,
  clock: nativeClock,
  appSwitcher: nativeAppSwitcher,
  authBrowser: createNativeAuthBrowser(OAUTH_RETURN_URL),
  billing: nativeBilling,
  billingUpdates: nativeBillingUpdates,
  files: nativeFiles,
  widgetHost:
    Platform.OS === 'ios'
      ? createIosWidgetHost(appConfig.appGroup)
      : createAndroidWidgetHost(),
  TabNavigator: NativeTabNavigator,
};
