import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/runtime';
import type { Credential } from '@/stores/credentialStore';
import { storeNewSecret } from './secretRefs';

/** Moves a token or key to a keychain item that does, or does not, require biometrics. */
export async function setBiometricRequirement(
  { services: { secrets }, stores }: Runtime,
  credential: Credential,
  requiresBiometrics: boolean,
): Promise<void> {
  // The read rejects when the user dismisses the prompt.
  const secret = await secrets
    .getSecret(credential.secretRef, {
      requireAuthentication: credential.requiresBiometrics,
    })
    .catch(() => null);
  if (!secret)
    throw new UserFacingError(
      'Couldn’t unlock this account, so nothing changed.',
    );

  const secretRef = await storeNewSecret(secrets, secret, requiresBiometrics);
  await stores.credentials
    .getState()
    .updateCredential(credential.id, { secretRef, requiresBiometrics });
  await secrets.removeSecret(credential.secretRef);
}
