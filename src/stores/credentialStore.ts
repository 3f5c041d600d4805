import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

export type CredentialKind =
  'oauth' | 'user_token' | 'account_token' | 'global_key';

/** Describes a credential. Its secrets are in secure storage, under `secretRef` and `refreshRef`. */
export type Credential = {
  id: string;
  label: string;
  kind: CredentialKind;
  /** Cloudflare's id of the token or user. It recognizes a credential that is added twice. */
  subjectId: string;
  secretRef: string;
  email?: string;
  /** The account that the user named for an account token that cannot list it. */
  accountId?: string;
  refreshRef?: string;
  /** When the OAuth access token expires. RFC 3339, like `createdAt`. */
  expiresAt?: string;
  createdAt: string;
  requiresBiometrics: boolean;
  /** `rejected`: Cloudflare refused it. `interrupted`: a refresh or a secret read failed without a verdict. */
  status: 'active' | 'rejected' | 'interrupted';
};

type CredentialState = {
  credentials: Credential[];
  hasCredential: (id: string) => boolean;
  addCredential: (credential: Credential) => Promise<void>;
  updateCredential: (id: string, changes: Partial<Credential>) => Promise<void>;
  removeCredential: (id: string) => Promise<void>;
};

export function createCredentialStore(
  storage: KeyValueStorage,
): PersistedStore<CredentialState> {
  return createPersistedStore<CredentialState>(
    {
      storage,
      name: 'credentials',
      version: 1,
      partialize: ({ credentials }) => ({ credentials }),
    },
    (set, get) => ({
      credentials: [],
      hasCredential: id =>
        get().credentials.some(credential => credential.id === id),
      async addCredential(credential) {
        await set(state => ({
          credentials: [...state.credentials, credential],
        }));
      },
      async updateCredential(id, changes) {
        await set(state => ({
          credentials: state.credentials.map(credential =>
            credential.id === id ? { ...credential, ...changes } : credential,
          ),
        }));
      },
      async removeCredential(id) {
        await set(state => ({
          credentials: state.credentials.filter(
            credential => credential.id !== id,
          ),
        }));
      },
    }),
  );
}

/** Falls back to the first credential when `activeCredentialId` names none. */
export function findActiveCredential(
  credentials: Credential[],
  activeCredentialId: string | undefined,
): Credential | undefined {
  return (
    credentials.find(credential => credential.id === activeCredentialId) ??
    credentials[0]
  );
}
