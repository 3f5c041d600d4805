import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from './types';

// On Android, the app and a widget's configuration screen can both be showing the lock.
let pendingPrompt: Promise<boolean> | undefined;

async function showPrompt(promptMessage: string): Promise<boolean> {
  // Removing the device passcode requires that passcode, and leaves nothing to authenticate against.
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === LocalAuthentication.SecurityLevel.NONE) return true;
  return (await LocalAuthentication.authenticateAsync({ promptMessage }))
    .success;
}

export const nativeBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'unsupported';
    return (await LocalAuthentication.isEnrolledAsync())
      ? 'available'
      : 'not_enrolled';
  },
  authenticate(reason) {
    pendingPrompt ??= showPrompt(reason).finally(() => {
      pendingPrompt = undefined;
    });
    return pendingPrompt;
  },
};
