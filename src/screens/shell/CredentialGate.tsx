import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyIllustration } from '@/components/illustrations/KeyIllustration';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';

type Props = { children: ReactNode };

/** Asks for a new sign-in when the active credential has stopped working. Other credentials are unaffected. */
export function CredentialGate({ children }: Props): ReactNode {
  const { stores, queryCache } = useRuntime();
  const { credential } = useSession();
  const signInAgain = (): void =>
    router.navigate({
      pathname: '/modals/sign-in',
      params: { credentialId: credential.id },
    });

  const retry = useWrite(async () => {
    await stores.credentials
      .getState()
      .updateCredential(credential.id, { status: 'active' });
    await queryCache.queryClient.invalidateQueries({
      queryKey: [credential.id],
    });
  });

  if (credential.status === 'rejected') {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={<KeyIllustration />}
          title="Sign in again"
          message={`The sign-in for “${credential.label}” no longer works. Its pins, history and widgets are kept.`}
        >
          <Button label="Sign in" onPress={signInAgain} />
          {credential.kind !== 'oauth' && (
            <Button variant="secondary" label="Retry" onPress={retry.run} />
          )}
        </EmptyState>
      </ScreenScrollView>
    );
  }

  if (credential.status === 'interrupted' && credential.requiresBiometrics) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={<KeyIllustration />}
          title="This account is locked"
          message={`“${credential.label}” opens with your face or fingerprint.`}
        >
          <Button label="Unlock account" onPress={retry.run} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <>
      {credential.status === 'interrupted' && (
        <View className="px-4 pt-3">
          <Notice
            icon={KeyRound}
            color="warning"
            title="Couldn’t renew your sign-in"
            message="You’re seeing saved data."
            actions={[
              { label: 'Retry', onPress: retry.run },
              { label: 'Sign in again', onPress: signInAgain },
            ]}
          />
        </View>
      )}
      {children}
    </>
  );
}
