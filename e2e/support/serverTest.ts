import type { Page } from '@playwright/test';
import { startServer } from '@dev/server/startServer';
import { test as base, expect } from './test';

/** Adds the real Django server, pointed at the test's fake Cloudflare. */
export const test = base.extend<{ serverUrl: string }>({
  async serverUrl({ cloudflare, baseURL }, provide) {
    const server = await startServer({
      cloudflareOrigin: cloudflare.origin,
      previewOrigin: baseURL,
    });
    await provide(server.url);
    await server.stop();
  },
});

export async function answerConsentPage(page: Page, buttonName: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with Cloudflare' }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: buttonName }).click();
}

export { expect };
