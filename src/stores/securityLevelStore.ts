import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

type PreviousLevel = { credentialId: string; zoneId: string; level: string };

type SecurityLevelState = {
  /** The security level that each zone had before Under Attack mode, which Cloudflare does not keep. */
  previousLevels: PreviousLevel[];
  savePreviousLevel: (previousLevel: PreviousLevel) => Promise<void>;
  removePreviousLevel: (zoneId: string) => Promise<void>;
  removeCredentialData: (credentialId: string) => Promise<void>;
};

export function createSecurityLevelStore(
  storage: KeyValueStorage,
): PersistedStore<SecurityLevelState> {
  return createPersistedStore<SecurityLevelState>(
    {
      storage,
      name: 'security-levels',
      version: 1,
      partialize: ({ previousLevels }) => ({ previousLevels }),
    },
    set => ({
      previousLevels: [],
      async savePreviousLevel(previousLevel) {
        await set(state => ({
          previousLevels: [
            ...state.previousLevels.filter(
              entry => entry.zoneId !== previousLevel.zoneId,
            ),
            previousLevel,
          ],
        }));
      },
      async removePreviousLevel(zoneId) {
        await set(state => ({
          previousLevels: state.previousLevels.filter(
            entry => entry.zoneId !== zoneId,
          ),
        }));
      },
      async removeCredentialData(credentialId) {
        await set(state => ({
          previousLevels: state.previousLevels.filter(
            entry => entry.credentialId !== credentialId,
          ),
        }));
      },
    }),
  );
}
