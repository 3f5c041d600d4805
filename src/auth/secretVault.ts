import { CloudflareError } from '@/cloudflare/errors';
import type { SecretStorage } from '@/services/types';
import { waitUntilAppOpen } from '@/stores/appOpenState';
import type { Credential } from '@/stores/credentialStore';
import type { Stores } from '@/stores/stores';

/** Reads the secrets of one saved credential, and records on the credential when that fails. */
export type SecretVault = {
  /** Throws when the credential has been removed, or must not be used until the user acts. */
  getUsableCredential: () => Credential;
  readSecret: (secretRef: string) => Promise<string>;
  /** Later reads return `value` even if storing it fails. */
  writeSecret: (secretRef: string, value: string) => Promise<void>;
  setStatus: (status: Credential['status']) => Promise<void>;
};

export function createInterruptionError(): CloudflareError {
  return new CloudflareError('invalid_credential', {
    message: 'Zonelight couldn’t renew this sign-in.',
  });
}

export function createSecretVault(
  secrets: SecretStorage,
  stores: Stores,
  credentialId: string,
): SecretVault {
  // Keychain reads are slow, and one that requires biometrics shows a prompt.
  const reads = new Map<string, Promise<string>>();
  let lockTimeoutCount = stores.lock.getState().timeoutCount;

  const findCredential = (): Credential | undefined =>
    stores.credentials
      .getState()
      .credentials.find(({ id }) => id === credentialId);

  async function setStatus(status: Credential['status']): Promise<void> {
    if (findCredential()?.status !== status)
      await stores.credentials
        .getState()
        .updateCredential(credentialId, { status });
  }

  function getUsableCredential(): Credential {
    const credential = findCredential();
    if (!credential || credential.status === 'rejected')
      throw new CloudflareError('invalid_credential');
    if (credential.requiresBiometrics && credential.status === 'interrupted')
      throw createInterruptionError();
    return credential;
  }

  async function readStoredSecret(
    secretRef: string,
    requireAuthentication: boolean,
  ): Promise<string> {
    const secret = await secrets
      .getSecret(secretRef, { requireAuthentication })
      .catch(() => undefined);
    if (secret) return secret;

    reads.delete(secretRef);
    // Null means that the secret is gone, as after a restore onto another device. Undefined is a failed read.
    await setStatus(secret === null ? 'rejected' : 'interrupted');
    throw createInterruptionError();
  }

  return {
    getUsableCredential,
    setStatus,
    async readSecret(secretRef) {
      const { requiresBiometrics } = getUsableCredential();
      // The system shows one prompt at a time, and only for the app in front. The app lock's goes first.
      if (requiresBiometrics) await waitUntilAppOpen(stores);
      const { timeoutCount } = stores.lock.getState();
      if (requiresBiometrics && timeoutCount !== lockTimeoutCount)
        reads.clear();
      lockTimeoutCount = timeoutCount;

      const read =
        reads.get(secretRef) ?? readStoredSecret(secretRef, requiresBiometrics);
      reads.set(secretRef, read);
      return read;
    },
    writeSecret(secretRef, value) {
      reads.set(secretRef, Promise.resolve(value));
      return secrets.setSecret(secretRef, value);
    },
  };
}
