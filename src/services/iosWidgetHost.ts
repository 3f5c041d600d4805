import { ExtensionStorage } from '@bacons/apple-targets';
import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';
import { listConfiguredZoneKeys } from '../../modules/widget-configurations';
import { setBackgroundRefreshEnabled } from './nativeBackgroundTask';
import { parseZoneKey, type WidgetHost } from './widgetHost';

// targets/widget/_shared/AppGroup.swift declares the same keys.
const CATALOG_KEY = 'catalog';
const REFRESHES_KEY = 'refreshes';

const refreshesSchema = z.record(
  z.string(),
  z.object({
    attemptedAt: z.number(),
    snapshot: z
      .object({
        requests: z.number(),
        bytes: z.number(),
        threats: z.number(),
        hourlyRequests: z.array(z.number()),
        fetchedAt: z.number(),
      })
      .optional(),
  }),
);

/** WidgetKit gives widgets no id, so all widgets of one zone count as one, identified by the zone key. */
export function createIosWidgetHost(appGroup: string): WidgetHost {
  const storage = new ExtensionStorage(appGroup);

  function readRefreshes(): z.infer<typeof refreshesSchema> {
    return refreshesSchema.parse(
      JSON.parse(storage.get(REFRESHES_KEY) ?? '{}'),
    );
  }

  function retainRefreshes(zoneKeys: Set<string>): void {
    const refreshes = pickBy(readRefreshes(), (_, key) => zoneKeys.has(key));
    storage.set(REFRESHES_KEY, JSON.stringify(refreshes));
  }

  return {
    async listWidgets() {
      const zoneKeys = new Set(await listConfiguredZoneKeys());
      const refreshes = readRefreshes();
      return [...zoneKeys].map(zoneKey => ({
        widgetId: zoneKey,
        zone: parseZoneKey(zoneKey),
        refresh: refreshes[zoneKey],
      }));
    },
    async publishPayload({ catalog }) {
      const catalogJson = JSON.stringify(catalog);
      // WidgetKit limits the number of reloads per day.
      if (catalogJson !== storage.get(CATALOG_KEY)) {
        storage.set(CATALOG_KEY, catalogJson);
        retainRefreshes(new Set(catalog.zones.map(zone => zone.key)));
        ExtensionStorage.reloadWidget();
      }
      // A widget can be added while the app is closed, and then depends on this task for token refreshes.
      await setBackgroundRefreshEnabled(catalog.zones.length > 0);
    },
  };
}
