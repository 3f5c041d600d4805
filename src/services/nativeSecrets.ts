import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from './types';

type KeychainLocation = Pick<
  SecureStore.SecureStoreOptions,
  'keychainService' | 'accessGroup'
>;

export function createNativeSecrets(location: KeychainLocation): SecretStorage {
  const baseOptions: SecureStore.SecureStoreOptions = {
    ...location,
    // Widgets refresh while the phone is locked, and a secret never leaves the device in a backup.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    authenticationPrompt: 'Unlock this Cloudflare account',
  };
  return {
    getSecret: (key, options) =>
      SecureStore.getItemAsync(key, { ...baseOptions, ...options }),
    setSecret: (key, value, options) =>
      SecureStore.setItemAsync(key, value, { ...baseOptions, ...options }),
    removeSecret: key => SecureStore.deleteItemAsync(key, baseOptions),
  };
}
