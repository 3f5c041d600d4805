import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SignInCancelledError } from '@/auth/authorizeWithOauth';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSignIn } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/lib/errors';
import { AccountVerification } from './AccountVerification';

type Props = {
  /** The saved credential to sign in again. Undefined adds one. */
  credentialId?: string;
  onSignedIn?: () => void;
};

function SignInFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  if (error instanceof SignInCancelledError)
    return <Banner icon={Info} color="muted" text={error.message} />;
  return (
    <Notice
      icon={TriangleAlert}
      color="warning"
      title={getErrorMessage(error)}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}

export function SignInActions({ credentialId, onSignedIn }: Props): ReactNode {
  const { state, signIn } = useSignIn(credentialId);

  async function signInWithOauth(): Promise<void> {
    if (await signIn()) onSignedIn?.();
  }

  if (
    state.step === 'exchanging' ||
    state.step === 'verifying' ||
    state.step === 'saving'
  ) {
    return (
      <AccountVerification
        steps={['exchanging', 'verifying', 'saving']}
        currentStep={state.step}
      />
    );
  }
  return (
    <View className="gap-3">
      {state.step === 'failed' && (
        <SignInFailure error={state.error} onRetry={signInWithOauth} />
      )}
      <Button
        label="Sign in with Cloudflare"
        isLoading={state.step === 'authorizing'}
        onPress={signInWithOauth}
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label="Use API token / key"
        onPress={() =>
          router.navigate({
            pathname: '/modals/token',
            params: { credentialId },
          })
        }
      />
      <View className="flex-row items-center justify-center gap-2">
        <Icon icon={ShieldCheck} color="primary" size={16} />
        <Text variant="caption" color="muted" className="shrink">
          Credentials are stored only on this device.
        </Text>
      </View>
    </View>
  );
}
