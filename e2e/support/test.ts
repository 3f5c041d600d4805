import { test as base, expect } from '@playwright/test';
import {
  startFakeCloudflare,
  type FakeCloudflare,
} from '@dev/fake-cloudflare/server';
import { AppDriver } from './AppDriver';

export const test = base.extend<{ cloudflare: FakeCloudflare; app: AppDriver }>(
  {
    async cloudflare({}, provide) {
      const cloudflare = await startFakeCloudflare();
      await provide(cloudflare);
      await cloudflare.stop();
    },
    async app({ page, cloudflare }, provide) {
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', error => uncaughtErrors.push(error));
      // Against a development server, a saved file would otherwise reload the page mid-test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await provide(new AppDriver(page, cloudflare));
      expect(uncaughtErrors).toEqual([]);
    },
  },
);

export { expect };
