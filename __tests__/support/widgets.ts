import { getTraffic, sumTraffic } from '@/cloudflare/traffic';
import { listZones } from '@/cloudflare/zones';
import { APP_URL } from '@/navigation/deepLinks';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import { getFakeZone } from './fakeCloudflare';
import { createTestRuntime, type RuntimeOptions } from './testRuntime';

export function getTrackedZone(zoneName: string, credentialId = 'agency') {
  return { credentialId, zoneId: getFakeZone(zoneName).id };
}

/** `renderApp` starts at a path, not at a URL with the app's scheme. */
export function toRoutePath(url: string) {
  return url.replace(APP_URL, '/');
}

/** Returns the totals that the Analytics tab computes for 24 h at the time `now`. */
export async function fetchAnalyticsTotals(
  runtime: Runtime,
  zoneName: string,
  now: number,
) {
  const client = runtime.clients.getClient('agency');
  const { points } = await getTraffic(
    client,
    getFakeZone(zoneName).id,
    '24h',
    now,
  );
  const { requests, bytes, threats } = sumTraffic(points);
  return { requests, bytes, threats };
}

/** Creates a runtime, with Pro by default, whose zone lists are cached as they are after a sign-in. */
export async function createWidgetRuntime(options: RuntimeOptions = {}) {
  const { runtime, fakes } = await createTestRuntime({
    isPro: true,
    ...options,
  });
  for (const { id } of runtime.stores.credentials.getState().credentials) {
    const zones = await listZones(runtime.clients.getClient(id));
    await runtime.queryCache.replaceData(getZonesKey(id), zones);
  }

  return {
    runtime,
    fakes,
    /** Installs and configures a widget without syncing, and returns its id. */
    async addWidget(zoneName: string, credentialId?: string) {
      const widgetId = fakes.widgetHost.addWidget();
      const zone = getTrackedZone(zoneName, credentialId);
      await runtime.stores.widgets.getState().saveConfig({ widgetId, zone });
      return widgetId;
    },
    getContent: (widgetId: string) =>
      fakes.widgetHost.payload
        .getValue()
        ?.widgets.find(widget => widget.widgetId === widgetId)?.content,
  };
}
