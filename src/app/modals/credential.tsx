import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CredentialModal } from '@/modals/accounts/CredentialModal';

export default function CredentialRoute(): ReactNode {
  const { credentialId } = useLocalSearchParams<{ credentialId: string }>();
  return <CredentialModal credentialId={credentialId} />;
}
