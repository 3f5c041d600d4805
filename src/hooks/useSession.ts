import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { CloudflareClient } from '@/cloudflare/client';
import {
  findActiveCredential,
  type Credential,
} from '@/stores/credentialStore';
import { useStores } from './useRuntime';

export type Session = { credential: Credential; client: CloudflareClient };

export const SessionContext = createContext<Session | undefined>(undefined);

/** Returns the active credential and its client. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session)
    throw new Error('useSession requires a SessionGate or ZoneGate ancestor');
  return session;
}

export function useCredentials(): Credential[] {
  return useStore(useStores().credentials, state => state.credentials);
}

export function useActiveCredential(): Credential | undefined {
  const activeCredentialId = useStore(
    useStores().settings,
    state => state.activeCredentialId,
  );
  return findActiveCredential(useCredentials(), activeCredentialId);
}
