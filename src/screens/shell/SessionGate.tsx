import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { SessionContext, useActiveCredential } from '@/hooks/useSession';

type Props = { children: ReactNode };

/** Provides `useSession` to a route, or redirects to Welcome when no credential is saved. */
export function SessionGate({ children }: Props): ReactNode {
  const { clients } = useRuntime();
  const credential = useActiveCredential();
  if (!credential) return <Redirect href="/welcome" />;
  return (
    <SessionContext
      value={{ credential, client: clients.getClient(credential.id) }}
    >
      {children}
    </SessionContext>
  );
}
