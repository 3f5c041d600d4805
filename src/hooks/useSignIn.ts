import { router } from 'expo-router';
import { useState } from 'react';
import { authorizeWithOauth } from '@/auth/authorizeWithOauth';
import { saveCredential } from '@/auth/saveCredential';
import {
  verifyCredential,
  type CredentialInput,
} from '@/auth/verifyCredential';
import { createBackendClient } from '@/backend/backendClient';
import { useRuntime } from './useRuntime';
import { useCredentials } from './useSession';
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

/** Returns a function that goes from a sign-in modal to the zone list. */
export function useLeaveSignIn(): () => void {
  const isFirstSignIn = useCredentials().length === 0;
  return () => {
    // Welcome redirects by itself once a credential exists.
    if (!isFirstSignIn) router.dismissTo('/');
  };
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
