import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState } from 'react';
import { authorizeWithOauth } from '@/auth/authorizeWithOauth';
import { saveCredential } from '@/auth/saveCredential';
import {
  verifyCredential,
  type CredentialInput,
} from '@/auth/verifyCredential';
import { createBackendClient } from '@/backend/backendClient';
import { useRuntime } from './useRuntime';
import { useWrite } from './useWrite';

export type VerificationStep = 'exchanging' | 'verifying' | 'saving';

export type SignInState =
  | { step: 'idle' | 'authorizing' }
  | { step: VerificationStep }
  | { step: 'failed'; error: unknown };

type SignIn = {
  state: SignInState;
  /** Signs in with `input`, or through OAuth without it. Resolves to whether the credential was saved. */
  signIn: (input?: CredentialInput) => Promise<boolean>;
};

/** Returns a function that replaces every open screen with the zone list. */
export function useLeaveSignIn(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(CommonActions.reset({ routes: [{ name: '(tabs)' }] }));
}

export function useSignIn(
  replacedId?: string,
  onError?: (error: unknown) => void,
): SignIn {
  const runtime = useRuntime();
  const { services } = runtime;
  const [state, setState] = useState<SignInState>({ step: 'idle' });

  async function obtainOauthInput(): Promise<CredentialInput> {
    setState({ step: 'authorizing' });
    const { code, codeVerifier } = await authorizeWithOauth(services);
    setState({ step: 'exchanging' });
    const { accessToken, ...tokens } = await createBackendClient(
      services.urls.server,
      services.httpAdapter,
    ).exchangeCode(code, codeVerifier);
    return { kind: 'oauth', secret: accessToken, ...tokens };
  }

  const { run } = useWrite(
    async (tokenInput: CredentialInput | undefined) => {
      const input = tokenInput ?? (await obtainOauthInput());
      setState({ step: 'verifying' });
      const verified = await verifyCredential(services, input);
      setState({ step: 'saving' });
      await saveCredential(runtime, verified, replacedId);
    },
    error => {
      setState({ step: 'failed', error });
      onError?.(error);
    },
  );

  return { state, signIn: run };
}
