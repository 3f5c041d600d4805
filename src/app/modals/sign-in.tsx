import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInGate } from '@/modals/sign-in/SignInGate';
import { SignInModal } from '@/modals/sign-in/SignInModal';

export default function SignInRoute(): ReactNode {
  const { credentialId } = useLocalSearchParams<{ credentialId?: string }>();
  return (
    <SignInGate credentialId={credentialId}>
      <SignInModal credentialId={credentialId} />
    </SignInGate>
  );
}
