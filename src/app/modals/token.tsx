import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInGate } from '@/modals/sign-in/SignInGate';
import { TokenModal } from '@/modals/sign-in/TokenModal';

export default function TokenRoute(): ReactNode {
  const { credentialId } = useLocalSearchParams<{ credentialId?: string }>();
  return (
    <SignInGate credentialId={credentialId}>
      <TokenModal credentialId={credentialId} />
    </SignInGate>
  );
}
