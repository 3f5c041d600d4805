import pLimit from 'p-limit';
import type { Runtime } from '@/runtime';
import { getZoneKey, type InstalledWidget } from '@/services/widgetHost';
import type { Stores } from '@/stores/stores';
import { listTrackedZones } from '@/stores/widgetStore';
import { buildCatalog } from './widgetCatalog';
import { getWidgetContent } from './widgetContent';
import { getWidgetInputs, readZoneLists } from './widgetInputs';

// An earlier payload must never reach the home screen after a later one.
const enqueuePublication = pLimit(1);

/** Copies the zone and the newer fetch result that the system reports for a widget into the store. */
async function importWidget(
  stores: Stores,
  { widgetId, zone, refresh }: InstalledWidget,
): Promise<void> {
  if (!zone || !stores.credentials.getState().hasCredential(zone.credentialId))
    return;
  await stores.widgets.getState().saveConfig({ widgetId, zone });
  if (!refresh) return;

  const { refreshes, updateRefresh } = stores.widgets.getState();
  const { attemptedAt = 0, snapshot } = refreshes[getZoneKey(zone)] ?? {};
  const hasNewerSnapshot =
    (refresh.snapshot?.fetchedAt ?? 0) > (snapshot?.fetchedAt ?? 0);
  await updateRefresh(zone, {
    attemptedAt: Math.max(attemptedAt, refresh.attemptedAt),
    snapshot: hasNewerSnapshot ? refresh.snapshot : snapshot,
  });
}

async function reconcileStore(
  stores: Stores,
  widgets: InstalledWidget[],
): Promise<void> {
  const { hasCredential } = stores.credentials.getState();
  const { configs, retainWidgets, removeCredentialData } =
    stores.widgets.getState();

  await retainWidgets(widgets.map(widget => widget.widgetId));
  for (const widget of widgets) await importWidget(stores, widget);
  for (const { credentialId } of listTrackedZones(configs)) {
    if (!hasCredential(credentialId)) await removeCredentialData(credentialId);
  }
}

/** Aligns the store with the installed widgets and redraws them from saved data, without any request. */
export function publishWidgets(runtime: Runtime): Promise<void> {
  const { widgetHost } = runtime.services;
  return enqueuePublication(async () => {
    await runtime.waitUntilHydrated();
    const widgets = await widgetHost.listWidgets();
    await reconcileStore(runtime.stores, widgets);

    const inputs = getWidgetInputs(runtime, await readZoneLists(runtime));
    await widgetHost.publishPayload({
      widgets: widgets.map(({ widgetId }) => ({
        widgetId,
        content: getWidgetContent(inputs, widgetId),
      })),
      catalog: buildCatalog(inputs),
    });
  });
}
