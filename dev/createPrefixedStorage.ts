import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/types';

/** Keeps development data apart from a production build's on the same device. */
export function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
  };
}
