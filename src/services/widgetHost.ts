import type { TrafficSnapshot } from '@/cloudflare/trafficSnapshots';

export const WIDGET_REFRESH_MINUTES = 15;

export type TrackedZone = { credentialId: string; zoneId: string };

export function getZoneKey({ credentialId, zoneId }: TrackedZone): string {
  return `${credentialId}/${zoneId}`;
}

export function parseZoneKey(zoneKey: string): TrackedZone {
  const [credentialId = '', zoneId = ''] = zoneKey.split('/');
  return { credentialId, zoneId };
}

export type WidgetNotice = {
  state: 'unconfigured' | 'reconfigure' | 'sign_in' | 'locked' | 'no_data';
  title: string;
  message: string;
  /** The deep link that a tap opens. */
  url: string;
};

export type WidgetTraffic = {
  state: 'ready';
  /** The zone's name. */
  title: string;
  snapshot: TrafficSnapshot;
  url: string;
};

export type WidgetContent = WidgetTraffic | WidgetNotice;

/** A zone that a widget can track. */
export type WidgetZoneOption = {
  key: string;
  zoneId: string;
  name: string;
  accountName: string;
  /** What a widget shows for this zone, unless the free tier's widget limit applies. */
  content: WidgetContent;
  /** The app's latest fetch of this zone, in epoch milliseconds. */
  attemptedAt?: number;
  /** Names the keychain item with which the iOS extension may fetch. `expiresAt` is in epoch milliseconds. */
  access?: { secretRef: string; email?: string; expiresAt?: number };
};

/** What the iOS extension needs for a widget that is added or edited while the app is closed. */
export type WidgetCatalog = {
  zones: WidgetZoneOption[];
  /** In the order in which they were configured. */
  trackedKeys: string[];
  unconfigured: WidgetNotice;
  reconfigure: WidgetNotice;
  /** Present on the free tier, where it replaces every tracked zone but the first. */
  overLimit?: WidgetNotice;
};

/** It holds no secret. */
export type WidgetPayload = {
  widgets: { widgetId: string; content: WidgetContent }[];
  catalog: WidgetCatalog;
};

export type InstalledWidget = {
  widgetId: string;
  /** Set on iOS, where the system stores the user's choice. */
  zone?: TrackedZone;
  /** The latest fetch of the iOS extension. */
  refresh?: { attemptedAt: number; snapshot?: TrafficSnapshot };
};

/** The home screen. */
export type WidgetHost = {
  listWidgets: () => Promise<InstalledWidget[]>;
  publishPayload: (payload: WidgetPayload) => Promise<void>;
};
