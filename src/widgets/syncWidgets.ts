import { uniqBy } from 'es-toolkit/array/uniqBy';
import { groupBy } from '@/lib/collections';
import type { Runtime } from '@/runtime';
import {
  getZoneKey,
  WIDGET_REFRESH_MINUTES,
  type TrackedZone,
} from '@/services/widgetHost';
import { listTrackedZones } from '@/stores/widgetStore';
import { publishWidgets } from './publishWidgets';
import { refreshZones } from './refreshZones';
import { getWidgetContent, getZoneContent, isTracking } from './widgetContent';
import {
  getWidgetInputs,
  readZoneLists,
  type WidgetInputs,
} from './widgetInputs';

export const REFRESH_INTERVAL_MS = WIDGET_REFRESH_MINUTES * 60_000;

type SyncOptions = {
  /** Whether the app is in front and unlocked. */
  isAppOpen?: boolean;
  /** Pass false to skip the fetch, so that the zones are still due when the connection returns. */
  isConnected?: boolean;
};

/** Reading a secret that requires biometrics prompts, which the user expects only for the account on screen. */
function canReadSecret(
  { credentials, activeCredentialId }: WidgetInputs,
  credentialId: string,
  isAppOpen: boolean,
): boolean {
  const credential = credentials.find(({ id }) => id === credentialId);
  if (!credential?.requiresBiometrics) return true;
  return (
    isAppOpen &&
    credentialId === activeCredentialId &&
    credential.status === 'active'
  );
}

function listDueZones(inputs: WidgetInputs, now: number): TrackedZone[] {
  const trackingConfigs = inputs.configs.filter(({ widgetId }) =>
    isTracking(getWidgetContent(inputs, widgetId)),
  );
  return uniqBy(listTrackedZones(trackingConfigs), getZoneKey).filter(zone => {
    const attemptedAt = inputs.refreshes[getZoneKey(zone)]?.attemptedAt ?? 0;
    // `attemptedAt` lies in the future after the device's clock was set back.
    return Math.abs(now - attemptedAt) >= REFRESH_INTERVAL_MS;
  });
}

/** Redraws the widgets and fetches the zones that are due. It needs no mounted UI. */
export async function syncWidgets(
  runtime: Runtime,
  { isAppOpen = false, isConnected = true }: SyncOptions = {},
): Promise<void> {
  await publishWidgets(runtime);
  if (!isConnected) return;

  const inputs = getWidgetInputs(runtime, await readZoneLists(runtime));
  const now = runtime.services.clock.getWallTime();
  const dueZones = listDueZones(inputs, now).filter(zone =>
    canReadSecret(inputs, zone.credentialId, isAppOpen),
  );
  if (dueZones.length === 0) return;

  // The attempts are recorded in the same tick as the check, so a concurrent call finds nothing due.
  await Promise.all(
    dueZones.map(zone =>
      runtime.stores.widgets.getState().updateRefresh(zone, {
        attemptedAt: now,
        zoneName: getZoneContent(inputs, zone).title,
      }),
    ),
  );

  const zonesByCredential = groupBy(dueZones, zone => zone.credentialId);
  await Promise.all(
    [...zonesByCredential].map(async ([credentialId, zones]) => {
      await refreshZones(runtime, {
        credentialId,
        zoneIds: zones.map(zone => zone.zoneId),
        hasZoneList: inputs.zoneLists[credentialId] !== undefined,
      });
      await publishWidgets(runtime);
    }),
  );
}

/** Starts a sync that nothing waits for. The next sync makes up for a failure. */
export function requestWidgetSync(
  runtime: Runtime,
  options?: SyncOptions,
): void {
  syncWidgets(runtime, options).catch((error: unknown) =>
    console.warn('syncWidgets failed', error),
  );
}

/** Resolves once the widget is saved and drawn. Its first fetch continues afterwards. */
export async function configureWidget(
  runtime: Runtime,
  widgetId: string,
  zone: TrackedZone,
): Promise<void> {
  await runtime.stores.widgets.getState().saveConfig({ widgetId, zone });
  await publishWidgets(runtime);
  requestWidgetSync(runtime);
}
