import axios from 'axios';
import { getRuntime } from '@/runtime';
import type { Services } from '@/services/types';
import {
  createFakes,
  createFakeServices,
  type Fakes,
} from '@dev/fakes/createFakes';
import { seedRuntime, type Seed } from '@dev/seedRuntime';
import { cloudflare } from './fakeCloudflare';

export type RuntimeOptions = Seed & {
  /** Pass the fakes of an earlier runtime to restart the app on the same device. */
  fakes?: Fakes;
  services?: Partial<Services>;
};

/** Creates the app's state without any UI. By default the agency login is saved, on the free tier. */
export async function createTestRuntime({
  fakes = createFakes(),
  services,
  logins = ['agency'],
  isPro,
}: RuntimeOptions = {}) {
  const runtime = getRuntime({
    ...createFakeServices(fakes, {
      cloudflareOrigin: cloudflare.origin,
      httpAdapter: axios.getAdapter('http'),
      TabNavigator: () => null,
    }),
    ...services,
  });
  await seedRuntime(runtime, fakes, { logins, isPro });
  return { runtime, fakes };
}
