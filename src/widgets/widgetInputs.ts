import type { Zone } from '@/cloudflare/zones';
import { createQueryCache } from '@/query/queryCache';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import {
  findActiveCredential,
  type Credential,
} from '@/stores/credentialStore';
import type { WidgetData } from '@/stores/widgetStore';

/** By credential id. A credential whose list is not cached has no entry. */
export type ZoneLists = Partial<Record<string, Zone[]>>;

/** Everything on which the content of a widget depends. */
export type WidgetInputs = WidgetData & {
  credentials: Credential[];
  activeCredentialId: string | undefined;
  isPro: boolean;
  zoneLists: ZoneLists;
};

async function readCachedZones(
  { services, stores, queryCache }: Runtime,
  credentialId: string,
): Promise<Zone[] | undefined> {
  const queryKey = getZonesKey(credentialId);
  const zones = queryCache.queryClient.getQueryData<Zone[]>(queryKey);
  if (zones) return zones;

  // Restoring into the app's cache while a screen mounts this query would make it skip its revalidation.
  const { restoreQueries, queryClient } = createQueryCache(
    services.storage,
    stores.credentials.getState().hasCredential,
  );
  await restoreQueries(queryKey);
  return queryClient.getQueryData<Zone[]>(queryKey);
}

/** Reads the cached zone lists of all credentials, without any request. */
export async function readZoneLists(runtime: Runtime): Promise<ZoneLists> {
  const zoneLists: ZoneLists = {};
  for (const { id } of runtime.stores.credentials.getState().credentials)
    zoneLists[id] = await readCachedZones(runtime, id);
  return zoneLists;
}

export function getWidgetInputs(
  { stores }: Runtime,
  zoneLists: ZoneLists,
): WidgetInputs {
  const { credentials } = stores.credentials.getState();
  const { configs, refreshes } = stores.widgets.getState();
  return {
    configs,
    refreshes,
    credentials,
    activeCredentialId: findActiveCredential(
      credentials,
      stores.settings.getState().activeCredentialId,
    )?.id,
    isPro: stores.entitlement.getState().entitlement.isPro,
    zoneLists,
  };
}
