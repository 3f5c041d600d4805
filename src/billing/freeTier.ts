import { compareStrings } from '@/lib/collections';

export const FREE_ZONE_LIMIT = 3;
const FREE_CREDENTIAL_LIMIT = 1;
const FREE_WIDGET_LIMIT = 1;

/**
 * What the free tier lacks. `analytics_range` is any range over 24 h, `firewall_filter` includes the
 * automatic refresh, and `attack_surface` includes the badges. The functions below decide the counted ones.
 */
export const PRO_FEATURES = [
  'zones',
  'credentials',
  'analytics_range',
  'firewall_filter',
  'attack_surface',
  'storage',
  'widgets',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** `zones` are all zones of one credential, across its accounts. The free tier covers the first 3 by name. */
export function getLockedZoneIds(
  zones: { id: string; displayName: string }[],
  isPro: boolean,
): Set<string> {
  if (isPro) return new Set();
  const sortedZones = [...zones].sort((left, right) =>
    compareStrings(left.displayName, right.displayName),
  );
  return new Set(sortedZones.slice(FREE_ZONE_LIMIT).map(zone => zone.id));
}

export function canAddCredential(
  credentialCount: number,
  isPro: boolean,
): boolean {
  return isPro || credentialCount < FREE_CREDENTIAL_LIMIT;
}

/** After a lapse, the active credential stays usable and the others are kept but locked. */
export function isCredentialLocked(
  credentialId: string,
  activeCredentialId: string | undefined,
  isPro: boolean,
): boolean {
  return !isPro && credentialId !== activeCredentialId;
}

/** `widgetIndex` counts from 0, in the order in which the widgets were configured. */
export function isWidgetLocked(widgetIndex: number, isPro: boolean): boolean {
  return !isPro && widgetIndex >= FREE_WIDGET_LIMIT;
}
