import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { canAddCredential, isCredentialLocked } from '@/billing/freeTier';
import { useIsPro } from '@/hooks/usePro';
import { useActiveCredential, useCredentials } from '@/hooks/useSession';

type Props = { credentialId: string | undefined; children: ReactNode };

/** Applies the free tier's credential limit to the sign-in routes, however they were opened. */
export function SignInGate({ credentialId, children }: Props): ReactNode {
  const credentialCount = useCredentials().length;
  const activeCredential = useActiveCredential();
  const isPro = useIsPro();
  // Decided once: a successful sign-in reaches the limit while its screen is still open.
  const [isAllowed] = useState(
    canAddCredential(credentialCount, isPro) ||
      (credentialId !== undefined &&
        !isCredentialLocked(credentialId, activeCredential?.id, isPro)),
  );
  return isAllowed ? (
    children
  ) : (
    <Redirect
      href={{ pathname: '/modals/paywall', params: { feature: 'credentials' } }}
    />
  );
}
