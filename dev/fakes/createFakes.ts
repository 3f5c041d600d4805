import { AxiosError } from 'axios';
import type { AppStatus, KeyValueStorage, Services } from '@/services/types';
import { FakeBilling } from '../FakeBilling';
import oauthClient from '../oauth-client.json';
import { FakeAuthBrowser } from './FakeAuthBrowser';
import { FAKE_BACKEND_URL, FakeBackend } from './FakeBackend';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { FakeSecrets } from './FakeSecrets';
import { FakeSignal } from './FakeSignal';
import { FakeStorage } from './FakeStorage';
import { FakeWidgetHost } from './FakeWidgetHost';

/** The stand-ins of one device. They outlive a restart of the app. */
export type Fakes = {
  appState: FakeSignal<AppStatus>;
  authBrowser: FakeAuthBrowser;
  backend: FakeBackend;
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  files: FakeFiles;
  isConnected: FakeSignal<boolean>;
  isHiddenInAppSwitcher: FakeSignal<boolean>;
  secrets: FakeSecrets;
  storage: FakeStorage;
  widgetHost: FakeWidgetHost;
};

export function createFakes(
  secretStorage: KeyValueStorage = new FakeStorage(),
): Fakes {
  const biometrics = new FakeBiometrics();
  return {
    appState: new FakeSignal<AppStatus>('active'),
    authBrowser: new FakeAuthBrowser(),
    backend: new FakeBackend(),
    billing: new FakeBilling(),
    biometrics,
    clock: new FakeClock(),
    files: new FakeFiles(),
    isConnected: new FakeSignal(true),
    isHiddenInAppSwitcher: new FakeSignal(false),
    secrets: new FakeSecrets(secretStorage, biometrics),
    storage: new FakeStorage(),
    widgetHost: new FakeWidgetHost(),
  };
}

type Options = Pick<Services, 'httpAdapter' | 'TabNavigator'> & {
  cloudflareOrigin: string;
  serverUrl?: string;
};

export function createFakeServices(
  fakes: Fakes,
  {
    cloudflareOrigin,
    serverUrl = FAKE_BACKEND_URL,
    httpAdapter,
    TabNavigator,
  }: Options,
): Services {
  return {
    urls: {
      cloudflareApi: `${cloudflareOrigin}/client/v4`,
      cloudflareAuthorization: `${cloudflareOrigin}/oauth2/auth`,
      server: serverUrl,
      terms: 'https://zonelight.example/terms',
    },
    oauthClientId: oauthClient.clientId,
    async httpAdapter(config) {
      if (!fakes.isConnected.getValue())
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return config.baseURL === FAKE_BACKEND_URL
        ? fakes.backend.handleRequest(config)
        : httpAdapter(config);
    },
    requestTimeoutMs: 20_000,
    storage: fakes.storage,
    secrets: fakes.secrets,
    biometrics: fakes.biometrics,
    network: fakes.isConnected,
    appState: fakes.appState,
    clock: fakes.clock,
    appSwitcher: {
      setContentHidden: async isHidden =>
        fakes.isHiddenInAppSwitcher.setValue(isHidden),
    },
    authBrowser: fakes.authBrowser,
    billing: fakes.billing,
    billingUpdates: fakes.billing.updates,
    files: fakes.files,
    widgetHost: fakes.widgetHost,
    TabNavigator,
  };
}
