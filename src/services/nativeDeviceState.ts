import NetInfo from '@react-native-community/netinfo';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { Services } from './types';

// NetInfo's reachability probe polls a third-party address; the app contacts only Cloudflare and its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: Services['network'] = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const nativeAppState: Services['appState'] = {
  subscribe(listener) {
    function reportStatus(status: AppStateStatus): void {
      listener(
        status === 'active' || status === 'background' ? status : 'inactive',
      );
    }
    const subscription = AppState.addEventListener('change', reportStatus);
    // The stores can outlive a React root, so a new root needs the current status.
    reportStatus(AppState.currentState);
    return () => subscription.remove();
  },
};

export const nativeClock: Services['clock'] = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

export const nativeAppSwitcher: Services['appSwitcher'] = {
  async setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      if (isHidden) await ScreenCapture.enableAppSwitcherProtectionAsync(1);
      else await ScreenCapture.disableAppSwitcherProtectionAsync();
      return;
    }
    // Android takes its snapshot before JavaScript learns of the change, so only FLAG_SECURE hides it.
    // Each new activity needs the flag, and the library ignores a second request until the first is withdrawn.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
  },
};
