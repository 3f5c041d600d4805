import { canAddCredential } from '@/billing/freeTier';
import { createId } from '@/lib/createId';
import { UserFacingError } from '@/lib/errors';
import { getAccountsKey, getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import type { Credential } from '@/stores/credentialStore';
import { removeSecrets, storeNewSecret } from './secretRefs';
import type { VerifiedCredential } from './verifyCredential';

function createLabel(
  { email, accounts }: VerifiedCredential,
  savedCredentials: Credential[],
): string {
  const name = email ?? accounts[0]?.name ?? 'Cloudflare';
  const usedLabels = new Set(
    savedCredentials.map(credential => credential.label),
  );
  let label = name;
  for (let suffix = 2; usedLabels.has(label); suffix += 1)
    label = `${name} ${suffix}`;
  return label;
}

/**
 * Stores a verified credential and makes it the active one. When it replaces `replacedId`, or is
 * already saved, that credential keeps its id, and with it its label, pins, history and widgets.
 */
export async function saveCredential(
  { services, stores, queryCache }: Runtime,
  verified: VerifiedCredential,
  replacedId?: string,
): Promise<Credential> {
  const { credentials, addCredential, updateCredential } =
    stores.credentials.getState();
  const previous =
    credentials.find(({ id }) => id === replacedId) ??
    credentials.find(
      ({ kind, subjectId }) =>
        kind === verified.kind && subjectId === verified.subjectId,
    );
  if (
    !previous &&
    !canAddCredential(
      credentials.length,
      stores.entitlement.getState().entitlement.isPro,
    )
  ) {
    throw new UserFacingError('A second account needs Zonelight Pro.');
  }

  const requiresBiometrics =
    verified.kind !== 'oauth' &&
    previous?.requiresBiometrics === true &&
    (await services.biometrics.getAvailability()) === 'available';
  const credential: Credential = {
    id: previous?.id ?? createId(),
    label: previous?.label ?? createLabel(verified, credentials),
    kind: verified.kind,
    subjectId: verified.subjectId,
    email: verified.email,
    accountId:
      (verified.kind === 'account_token' && verified.accountId) || undefined,
    secretRef: await storeNewSecret(
      services.secrets,
      verified.secret,
      requiresBiometrics,
    ),
    refreshRef:
      verified.refreshToken &&
      (await storeNewSecret(services.secrets, verified.refreshToken, false)),
    expiresAt: verified.expiresAt,
    createdAt: previous?.createdAt ?? new Date().toISOString(),
    requiresBiometrics,
    status: 'active',
  };

  // All three take effect in memory before React renders, so the first screen finds its data cached.
  await Promise.all([
    previous
      ? updateCredential(credential.id, credential)
      : addCredential(credential),
    queryCache.replaceData(getZonesKey(credential.id), verified.zones),
    queryCache.replaceData(getAccountsKey(credential.id), verified.accounts),
  ]);

  const { activeCredentialId, selectAccount } = stores.settings.getState();
  if (activeCredentialId !== credential.id) selectAccount(credential.id);
  if (previous) {
    void queryCache.queryClient.invalidateQueries({
      queryKey: [credential.id],
    });
    await removeSecrets(services.secrets, previous);
  }
  return credential;
}
