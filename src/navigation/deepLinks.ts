import type { TrackedZone } from '@/services/widgetHost';

export const APP_URL = 'zonelight://';
export const OAUTH_RETURN_URL = `${APP_URL}oauth/callback`;
export const WIDGET_HELP_URL = `${APP_URL}settings/widgets`;
export const WIDGET_PAYWALL_URL = `${APP_URL}modals/paywall?feature=widgets`;

/** Returns the link that opens the zone's Analytics under its credential. */
export function getWidgetUrl({ credentialId, zoneId }: TrackedZone): string {
  return `${APP_URL}widget/${encodeURIComponent(credentialId)}/${encodeURIComponent(zoneId)}`;
}
