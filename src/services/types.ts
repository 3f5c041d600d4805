import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { BillingService } from '@/billing/types';
import type { WidgetHost } from './widgetHost';

/** Registers `listener` and returns the function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type SecretOptions = { requireAuthentication: boolean };

export type SecretStorage = {
  getSecret: (key: string, options?: SecretOptions) => Promise<string | null>;
  setSecret: (
    key: string,
    value: string,
    options?: SecretOptions,
  ) => Promise<void>;
  removeSecret: (key: string) => Promise<void>;
};

export type BiometricAvailability =
  'available' | 'not_enrolled' | 'unsupported';

export type Biometrics = {
  getAvailability: () => Promise<BiometricAvailability>;
  /** Shows the system prompt, with the device passcode as fallback. Resolves to whether it succeeded. */
  authenticate: (reason: string) => Promise<boolean>;
};

export type AppStatus = 'active' | 'inactive' | 'background';

export type Clock = {
  /** Epoch milliseconds. The user can change it. */
  getWallTime: () => number;
  /** Milliseconds that never decrease, but may stop while the device sleeps. */
  getMonotonicTime: () => number;
};

export type AuthBrowser = {
  /** The address to which the server's OAuth callback forwards. */
  returnUrl: string;
  /** Opens `authorizationUrl`. Resolves to the full return address, or to undefined when the user closes the browser. */
  openSession: (authorizationUrl: string) => Promise<string | undefined>;
};

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
};

export type Files = {
  /** Resolves to undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  shareTextFile: (name: string, text: string) => Promise<void>;
};

/** Whatever differs between a phone, the browser preview and a test. */
export type Services = {
  urls: {
    cloudflareApi: string;
    cloudflareAuthorization: string;
    server: string;
    terms: string;
  };
  oauthClientId: string;
  httpAdapter: AxiosAdapter;
  requestTimeoutMs: number;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  biometrics: Biometrics;
  /** Reports whether the device has a connection. */
  network: { subscribe: Subscribe<boolean> };
  /** Reports the current status at once, then each change. */
  appState: { subscribe: Subscribe<AppStatus> };
  clock: Clock;
  /** Hides the app's content in the system's app switcher. */
  appSwitcher: { setContentHidden: (isHidden: boolean) => Promise<void> };
  authBrowser: AuthBrowser;
  billing: BillingService;
  /** Reports a transaction that arrives outside a purchase: an approval, a renewal or a refund. */
  billingUpdates: { subscribe: Subscribe<void> };
  files: Files;
  widgetHost: WidgetHost;
  TabNavigator: ComponentType;
};
