import { useState, type ReactNode } from 'react';
import { saveCredential } from '@/auth/saveCredential';
import {
  verifyCredential,
  type CredentialInput,
} from '@/auth/verifyCredential';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { getErrorMessage } from '@/lib/errors';
import type { Runtime } from '@/runtime';
import { TEST_LOGINS } from '../testLogins';

type Props = { runtime: Runtime; onSignedIn: () => void };

export function LoginControls({ runtime, onSignedIn }: Props): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(login: CredentialInput): Promise<void> {
    await saveCredential(
      runtime,
      await verifyCredential(runtime.services, login),
    );
    onSignedIn();
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Card>
        {Object.values(TEST_LOGINS).map(login => (
          <Row
            key={login.secret}
            aria-label={`Sign in as ${login.title}`}
            title={login.title}
            subtitle={`${login.description} · ${login.secret}`}
            onPress={() =>
              signIn(login).catch((error: unknown) =>
                setErrorMessage(getErrorMessage(error)),
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
