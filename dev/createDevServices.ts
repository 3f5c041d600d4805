import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { NativeTabNavigator } from '@/navigation/NativeTabNavigator';
import { createNativeAuthBrowser } from '@/services/nativeAuthBrowser';
import { nativeBiometrics } from '@/services/nativeBiometrics';
import {
  nativeAppState,
  nativeAppSwitcher,
  nativeNetwork,
} from '@/services/nativeDeviceState';
import { nativeFiles } from '@/services/nativeFiles';
import { createNativeSecrets } from '@/services/nativeSecrets';
import type { Services } from '@/services/types';
import { browserFiles } from './browserFiles';
import { BrowserTabNavigator } from './BrowserTabNavigator';
import { createPrefixedStorage } from './createPrefixedStorage';
import type { LaunchOptions } from './devGlobals';
import { createFakeServices, type Fakes } from './fakes/createFakes';
import { DEV_PORTS } from './ports';

export function createDevServices(
  fakes: Fakes,
  options: LaunchOptions,
): Services {
  const isBrowser = Platform.OS === 'web';
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];

  // The real device state feeds the same signals that the dev panel sets.
  nativeNetwork.subscribe(fakes.isConnected.setValue);
  nativeAppState.subscribe(fakes.appState.setValue);

  const services = {
    ...createFakeServices(fakes, {
      cloudflareOrigin:
        options.cloudflareOrigin ??
        `http://${hostname}:${DEV_PORTS.cloudflare}`,
      serverUrl: options.serverUrl ?? `http://${hostname}:${DEV_PORTS.server}`,
      httpAdapter: axios.getAdapter('xhr'),
      TabNavigator: isBrowser ? BrowserTabNavigator : NativeTabNavigator,
    }),
    storage: createPrefixedStorage('dev:'),
  };

  if (isBrowser) {
    return {
      ...services,
      authBrowser: createNativeAuthBrowser(
        `${window.location.origin}/oauth/callback`,
      ),
      files: browserFiles,
    };
  }
  return {
    ...services,
    authBrowser: createNativeAuthBrowser(fakes.authBrowser.returnUrl),
    secrets: createNativeSecrets({ keychainService: 'zonelight-dev' }),
    biometrics: nativeBiometrics,
    appSwitcher: nativeAppSwitcher,
    files: nativeFiles,
  };
}
