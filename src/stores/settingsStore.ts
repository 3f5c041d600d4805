import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

export type ThemeSetting = 'system' | 'light' | 'dark';

type SettingsState = {
  theme: ThemeSetting;
  biometricLock: boolean;
  activeCredentialId?: string;
  activeAccountId?: string;
  pins: { credentialId: string; zoneId: string }[];
  setTheme: (theme: ThemeSetting) => void;
  setBiometricLock: (biometricLock: boolean) => Promise<void>;
  selectAccount: (credentialId: string, accountId?: string) => void;
  togglePin: (credentialId: string, zoneId: string) => void;
  removeCredentialData: (credentialId: string) => Promise<void>;
};

export function createSettingsStore(
  storage: KeyValueStorage,
): PersistedStore<SettingsState> {
  return createPersistedStore<SettingsState>(
    {
      storage,
      name: 'settings',
      version: 1,
      partialize: ({
        theme,
        biometricLock,
        activeCredentialId,
        activeAccountId,
        pins,
      }) => ({
        theme,
        biometricLock,
        activeCredentialId,
        activeAccountId,
        pins,
      }),
    },
    set => ({
      theme: 'system',
      biometricLock: false,
      pins: [],
      setTheme: theme => set({ theme }),
      async setBiometricLock(biometricLock) {
        await set({ biometricLock });
      },
      selectAccount: (activeCredentialId, activeAccountId) =>
        set({ activeCredentialId, activeAccountId }),
      togglePin: (credentialId, zoneId) =>
        set(({ pins }) => {
          const otherPins = pins.filter(
            pin => pin.credentialId !== credentialId || pin.zoneId !== zoneId,
          );
          return {
            pins:
              otherPins.length < pins.length
                ? otherPins
                : [...pins, { credentialId, zoneId }],
          };
        }),
      async removeCredentialData(credentialId) {
        await set(({ pins }) => ({
          pins: pins.filter(pin => pin.credentialId !== credentialId),
        }));
      },
    }),
  );
}
