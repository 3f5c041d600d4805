import { createId } from '@/lib/createId';
import { UserFacingError } from '@/lib/errors';
import type { SecretStorage } from '@/services/types';
import type { Credential } from '@/stores/credentialStore';

/** Stores `secret` under a new key and returns the key. The old secret stays usable until its credential is updated. */
export async function storeNewSecret(
  secrets: SecretStorage,
  secret: string,
  requireAuthentication: boolean,
): Promise<string> {
  const secretRef = `secret.${createId()}`;
  try {
    await secrets.setSecret(secretRef, secret, { requireAuthentication });
  } catch (cause) {
    throw new UserFacingError(
      'Couldn’t save to this device’s secure storage. Try again.',
      { cause },
    );
  }
  return secretRef;
}

export async function removeSecrets(
  secrets: SecretStorage,
  { secretRef, refreshRef }: Credential,
): Promise<void> {
  await secrets.removeSecret(secretRef);
  if (refreshRef) await secrets.removeSecret(refreshRef);
}
