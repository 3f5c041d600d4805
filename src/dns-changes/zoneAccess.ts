import { getLockedZoneIds, isCredentialLocked } from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import type { ZoneReference } from '@/dns/types';
import { UserFacingError } from '@/lib/errors';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import {
  findActiveCredential,
  type Credential,
} from '@/stores/credentialStore';

function hasPro({ stores }: Runtime): boolean {
  return stores.entitlement.getState().entitlement.isPro;
}

/** Returns the credentials that neither the free tier nor biometrics lock, the active one first. */
export function getUnlockedCredentials(runtime: Runtime): Credential[] {
  const { credentials } = runtime.stores.credentials.getState();
  const activeId = findActiveCredential(
    credentials,
    runtime.stores.settings.getState().activeCredentialId,
  )?.id;
  return credentials
    .filter(({ id, requiresBiometrics, status }) =>
      requiresBiometrics
        ? id === activeId && status === 'active'
        : !isCredentialLocked(id, activeId, hasPro(runtime)),
    )
    .sort(
      (left, right) =>
        Number(right.id === activeId) - Number(left.id === activeId),
    );
}

/** Returns the credential's zone list as it is in memory, and the ids in it that the free tier locks. */
export function getListedZones(
  runtime: Runtime,
  credentialId: string,
): { zones: Zone[] | undefined; lockedIds: Set<string> } {
  const zones = runtime.queryCache.queryClient.getQueryData<Zone[]>(
    getZonesKey(credentialId),
  );
  return { zones, lockedIds: getLockedZoneIds(zones ?? [], hasPro(runtime)) };
}

/** Resolves to whether `zone` or its credential is locked or removed at this moment. Sends no request. */
export async function isZoneLocked(
  runtime: Runtime,
  { credentialId, id: zoneId }: ZoneReference,
): Promise<boolean> {
  if (!hasPro(runtime) && !getListedZones(runtime, credentialId).zones)
    await runtime.queryCache.restoreQueries(getZonesKey(credentialId));
  return (
    !getUnlockedCredentials(runtime).some(({ id }) => id === credentialId) ||
    getListedZones(runtime, credentialId).lockedIds.has(zoneId)
  );
}

export async function assertZoneUnlocked(
  runtime: Runtime,
  zone: ZoneReference,
): Promise<void> {
  if (!(await isZoneLocked(runtime, zone))) return;
  throw new UserFacingError(
    hasPro(runtime)
      ? 'This domain’s account is locked or was removed.'
      : 'This domain is locked in the free version.',
  );
}
