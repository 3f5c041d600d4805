import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getLockedZoneIds } from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import {
  getZoneKey,
  type WidgetCatalog,
  type WidgetZoneOption,
} from '@/services/widgetHost';
import type { Credential } from '@/stores/credentialStore';
import { listTrackedZones } from '@/stores/widgetStore';
import {
  getUnconfiguredNotice,
  getZoneContent,
  isTracking,
} from './widgetContent';
import type { WidgetInputs } from './widgetInputs';
import { NOTICES } from './widgetNotices';

function getAccess(credential: Credential): WidgetZoneOption['access'] {
  const { kind, secretRef, email, expiresAt, requiresBiometrics } = credential;
  if (requiresBiometrics) return undefined;
  return {
    secretRef,
    email: kind === 'global_key' ? email : undefined,
    expiresAt: expiresAt ? Date.parse(expiresAt) : undefined,
  };
}

/** Falls back to the tracked zones, because the extension shows "Reconfigure" for a zone that the catalog lacks. */
function listKnownZones(
  { zoneLists, configs, refreshes }: WidgetInputs,
  { id, label }: Credential,
): Pick<Zone, 'id' | 'displayName' | 'accountName'>[] {
  return (
    zoneLists[id] ??
    uniqBy(listTrackedZones(configs), getZoneKey)
      .filter(zone => zone.credentialId === id)
      .map(zone => ({
        id: zone.zoneId,
        displayName: refreshes[getZoneKey(zone)]?.zoneName ?? label,
        accountName: label,
      }))
  );
}

export function listZoneOptions(
  inputs: WidgetInputs,
  credential: Credential,
): WidgetZoneOption[] {
  const zones = listKnownZones(inputs, credential);
  const lockedZoneIds = getLockedZoneIds(zones, inputs.isPro);
  return zones.map(({ id: zoneId, displayName, accountName }) => {
    const zone = { credentialId: credential.id, zoneId };
    const key = getZoneKey(zone);
    const content = getZoneContent(inputs, zone, lockedZoneIds, displayName);
    return {
      key,
      zoneId,
      name: displayName,
      accountName: accountName || credential.label,
      content,
      attemptedAt: inputs.refreshes[key]?.attemptedAt,
      access: isTracking(content) ? getAccess(credential) : undefined,
    };
  });
}

export function buildCatalog(inputs: WidgetInputs): WidgetCatalog {
  return {
    zones: inputs.credentials.flatMap(credential =>
      listZoneOptions(inputs, credential),
    ),
    trackedKeys: listTrackedZones(inputs.configs).map(getZoneKey),
    unconfigured: getUnconfiguredNotice(inputs),
    reconfigure: NOTICES.reconfigure,
    overLimit: inputs.isPro ? undefined : NOTICES.overLimit,
  };
}
