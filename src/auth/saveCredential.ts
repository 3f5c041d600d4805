import { createId } from '@/lib/createId';
import { getAccountsKey, getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import type { VerifiedCredential } from './verifyCredential';

export async function saveCredential(
  { services, stores, queryCache }: Runtime,
  verified: VerifiedCredential,
  _replacedId?: string,
): Promise<string> {
  const id = createId();
  const secretRef = `secret.${id}`;
  await services.secrets.setSecret(secretRef, verified.secret);
  await stores.credentials.getState().addCredential({
    id,
    label: verified.email ?? verified.accounts[0]?.name ?? 'Cloudflare',
    kind: verified.kind,
    subjectId: verified.subjectId,
    secretRef,
    email: verified.email,
    createdAt: new Date().toISOString(),
    requiresBiometrics: false,
    status: 'active',
  });
  await queryCache.replaceData(getZonesKey(id), verified.zones);
  await queryCache.replaceData(getAccountsKey(id), verified.accounts);
  stores.settings.getState().selectAccount(id);
  return id;
}
