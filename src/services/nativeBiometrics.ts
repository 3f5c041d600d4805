import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from './types';

export const nativeBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'unsupported';
    return (await LocalAuthentication.isEnrolledAsync())
      ? 'available'
      : 'not_enrolled';
  },
  async authenticate(reason) {
    // Removing the device passcode requires that passcode, and leaves nothing to authenticate against.
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return true;

    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: reason,
    });
    return result.success;
  },
};
