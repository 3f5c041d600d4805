import { ExtensionStorage } from '@bacons/apple-targets';
import { createIosWidgetHost } from '@/services/iosWidgetHost';
import { getZoneKey, type WidgetCatalog } from '@/services/widgetHost';
import { syncWidgets } from '@/widgets/syncWidgets';
import { listConfiguredZoneKeys } from '../../modules/widget-configurations';
import { getRequests } from '../support/fakeCloudflare';
import type { RuntimeOptions } from '../support/testRuntime';
import { createWidgetRuntime, getTrackedZone } from '../support/widgets';

const mockDefaults = new Map<string, string>();

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(() => mockDefaults),
    { reloadWidget: jest.fn() },
  ),
}));
jest.mock('../../modules/widget-configurations', () => ({
  listConfiguredZoneKeys: jest.fn(),
}));
jest.mock('@/services/nativeBackgroundTask', () => ({
  setBackgroundRefreshEnabled: jest.fn(),
}));

afterEach(() => {
  mockDefaults.clear();
  jest.clearAllMocks();
});

function getKey(zoneName: string) {
  return getZoneKey(getTrackedZone(zoneName));
}

function setInstalledZones(...zoneNames: string[]) {
  jest.mocked(listConfiguredZoneKeys).mockResolvedValue(zoneNames.map(getKey));
}

function readCatalog(): WidgetCatalog {
  return JSON.parse(mockDefaults.get('catalog') ?? '');
}

function findOption(zoneName: string) {
  return readCatalog().zones.find(zone => zone.name === zoneName);
}

function saveExtensionSnapshot(zoneName: string) {
  const snapshot = {
    requests: 42,
    bytes: 4200,
    threats: 1,
    hourlyRequests: [40, 2],
    fetchedAt: Date.now(),
  };
  const refreshes = {
    [getKey(zoneName)]: { attemptedAt: snapshot.fetchedAt, snapshot },
  };
  mockDefaults.set('refreshes', JSON.stringify(refreshes));
  return snapshot;
}

async function createIosRuntime(options: RuntimeOptions = {}) {
  setInstalledZones('bluefern.example');
  const services = { widgetHost: createIosWidgetHost('group.test') };
  return (await createWidgetRuntime({ ...options, services })).runtime;
}

it('lists every cached zone for the widget editor', async () => {
  await syncWidgets(await createIosRuntime());

  expect(readCatalog().zones).toHaveLength(24);
});

it('writes a snapshot for a zone that WidgetKit reports', async () => {
  await syncWidgets(await createIosRuntime());

  expect(findOption('bluefern.example')?.content.state).toBe('ready');
});

it('adopts a recent snapshot of the extension instead of fetching', async () => {
  const runtime = await createIosRuntime();
  const snapshot = saveExtensionSnapshot('bluefern.example');

  await syncWidgets(runtime);

  expect(findOption('bluefern.example')?.content).toMatchObject({ snapshot });
  expect(getRequests('/graphql')).toEqual([]);
});

it('keeps the order of configuration when WidgetKit reports another', async () => {
  const runtime = await createIosRuntime({ isPro: false });
  await syncWidgets(runtime);

  setInstalledZones(
    'atlas-docs.example',
    'bluefern.example',
    'bluefern.example',
  );
  await syncWidgets(runtime);

  expect(readCatalog()).toMatchObject({
    trackedKeys: [getKey('bluefern.example'), getKey('atlas-docs.example')],
    overLimit: { state: 'locked' },
  });
});

it('does not reload the widgets when nothing changed', async () => {
  const runtime = await createIosRuntime();
  await syncWidgets(runtime);
  jest.mocked(ExtensionStorage.reloadWidget).mockClear();

  await syncWidgets(runtime);

  expect(ExtensionStorage.reloadWidget).not.toHaveBeenCalled();
});

it('names the keychain item for usable zones only', async () => {
  await syncWidgets(await createIosRuntime({ isPro: false }));

  expect(readCatalog().zones.filter(zone => zone.access)).toHaveLength(3);
});

it('names no keychain item that requires biometrics', async () => {
  const runtime = await createIosRuntime();
  await runtime.stores.credentials
    .getState()
    .updateCredential('agency', { requiresBiometrics: true });

  await syncWidgets(runtime);

  expect(mockDefaults.get('catalog')).not.toContain('secretRef');
});

it('removes the zones and snapshots of a removed credential from the App Group', async () => {
  const runtime = await createIosRuntime();
  saveExtensionSnapshot('bluefern.example');
  await syncWidgets(runtime);

  await runtime.stores.credentials.getState().removeCredential('agency');
  await syncWidgets(runtime);

  expect([...mockDefaults.values()].join()).not.toMatch(
    /agency|\.example|hourlyRequests/,
  );
});
