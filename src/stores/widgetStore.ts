import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TrafficSnapshot } from '@/cloudflare/trafficSnapshots';
import type { KeyValueStorage } from '@/services/types';
import { getZoneKey, type TrackedZone } from '@/services/widgetHost';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

export type WidgetConfig = {
  widgetId: string;
  /** Absent once the zone's credential has been removed. */
  zone?: TrackedZone;
};

export type ZoneRefresh = {
  /** The start of the latest fetch, successful or not, in epoch milliseconds. */
  attemptedAt?: number;
  /** The result of the latest successful fetch. */
  snapshot?: TrafficSnapshot;
  /** Titles the snapshot while the credential's zone list is missing from the query cache. */
  zoneName?: string;
  /** Whether Cloudflare refused this zone's analytics to the credential. */
  isRefused?: boolean;
};

export type WidgetData = {
  /** In the order in which the widgets were first configured. */
  configs: WidgetConfig[];
  /** By zone key, for tracked zones only. */
  refreshes: Partial<Record<string, ZoneRefresh>>;
};

type WidgetState = WidgetData & {
  saveConfig: (config: WidgetConfig) => Promise<void>;
  /** Removes the configs of all widgets but `widgetIds`. */
  retainWidgets: (widgetIds: string[]) => Promise<void>;
  updateRefresh: (zone: TrackedZone, changes: ZoneRefresh) => Promise<void>;
  removeCredentialData: (credentialId: string) => Promise<void>;
};

export function listTrackedZones(configs: WidgetConfig[]): TrackedZone[] {
  return configs.flatMap(config => config.zone ?? []);
}

function selectData({ configs, refreshes }: WidgetData): WidgetData {
  return { configs, refreshes };
}

export function createWidgetStore(
  storage: KeyValueStorage,
): PersistedStore<WidgetState> {
  return createPersistedStore<WidgetState>(
    { storage, name: 'widgets', version: 1, partialize: selectData },
    (set, get) => {
      /** Drops the refreshes of untracked zones, and writes only when the data differs. */
      async function saveData(changes: Partial<WidgetData>): Promise<void> {
        const { configs, refreshes } = { ...get(), ...changes };
        const trackedKeys = listTrackedZones(configs).map(getZoneKey);
        const data = {
          configs,
          refreshes: pickBy(refreshes, (_, key) => trackedKeys.includes(key)),
        };
        if (!isEqual(data, selectData(get()))) await set(data);
      }

      return {
        configs: [],
        refreshes: {},
        saveConfig(config) {
          const configsById = new Map(
            [...get().configs, config].map(entry => [entry.widgetId, entry]),
          );
          return saveData({ configs: [...configsById.values()] });
        },
        retainWidgets: widgetIds =>
          saveData({
            configs: get().configs.filter(({ widgetId }) =>
              widgetIds.includes(widgetId),
            ),
          }),
        updateRefresh(zone, changes) {
          const { refreshes } = get();
          const key = getZoneKey(zone);
          return saveData({
            refreshes: {
              ...refreshes,
              [key]: { ...refreshes[key], ...changes },
            },
          });
        },
        removeCredentialData: credentialId =>
          saveData({
            configs: get().configs.map(config =>
              config.zone?.credentialId === credentialId
                ? { widgetId: config.widgetId }
                : config,
            ),
          }),
      };
    },
  );
}
