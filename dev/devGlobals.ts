import type { Runtime } from '@/runtime';
import type { Fakes } from './fakes/createFakes';
import type { Seed } from './seedRuntime';

/** Lets a browser test choose the servers and the saved logins before the app starts. */
export type LaunchOptions = Seed & {
  cloudflareOrigin?: string;
  serverUrl?: string;
  isPanelHidden?: boolean;
};

declare global {
  var zonelightLaunchOptions: LaunchOptions | undefined;
  /** Lets a browser test, or the browser's console, drive the stand-ins. */
  var zonelight: { fakes: Fakes; runtime: Runtime };
}
