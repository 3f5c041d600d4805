import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getSslMode,
  getZoneSetting,
  SSL_MODE_SETTING,
  updateZoneSetting,
  type SslMode,
  type ZoneSetting,
} from '@/cloudflare/zoneSettings';
import { refetchOnFailure } from '@/query/refetchOnFailure';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

// Every visible zone row costs one request, so scrolling back must not repeat it.
const SSL_MODE_STALE_TIME_MS = 15 * 60_000;

function getSettingKey(
  credentialId: string,
  zoneId: string,
  setting: ZoneSetting<unknown>,
): QueryKey {
  return [credentialId, setting.name, zoneId];
}

export function useZoneSetting<Value>(
  zoneId: string,
  setting: ZoneSetting<Value>,
): UseQueryResult<Value> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getSettingKey(credential.id, zoneId, setting),
    queryFn: ({ signal }) => getZoneSetting(client, zoneId, setting, signal),
  });
}

/** For a row of the zone list. */
export function useSslMode(zoneId: string): UseQueryResult<SslMode> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getSettingKey(credential.id, zoneId, SSL_MODE_SETTING),
    queryFn: ({ signal }) => getSslMode(client, zoneId, signal),
    staleTime: SSL_MODE_STALE_TIME_MS,
  });
}

type SettingRequests<Value> = {
  /** Reads the setting from Cloudflare, never from the cache. */
  fetchValue: () => Promise<Value>;
  updateValue: (value: string) => Promise<Value>;
};

/** Each request stores its result in the cache of `useZoneSetting`. */
export function useZoneSettingRequests<Value>(
  zoneId: string,
  setting: ZoneSetting<Value>,
): SettingRequests<Value> {
  const { queryCache } = useRuntime();
  const { credential, client } = useSession();
  const queryKey = getSettingKey(credential.id, zoneId, setting);

  async function cacheValue(value: Value): Promise<Value> {
    await queryCache.replaceData(queryKey, value);
    return value;
  }

  return {
    fetchValue: () => getZoneSetting(client, zoneId, setting).then(cacheValue),
    updateValue: value =>
      refetchOnFailure(
        queryCache,
        queryKey,
        updateZoneSetting(client, zoneId, setting, value),
      ).then(cacheValue),
  };
}
