import type { Page } from '@playwright/test';
import { startServer } from '@dev/server/startServer';
import { TEST_LOGINS } from '@dev/testLogins';
import { test as base, expect } from './support/test';

const USER_EMAIL = TEST_LOGINS.globalKey.email;
const ZONE_NAME = 'alpine-notes.example';

const test = base.extend<{ serverUrl: string }>({
  async serverUrl({ cloudflare, baseURL }, provide) {
    const server = await startServer({
      cloudflareOrigin: cloudflare.origin,
      previewOrigin: baseURL,
    });
    await provide(server.url);
    await server.stop();
  },
});

async function answerConsentPage(page: Page, buttonName: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with Cloudflare' }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: buttonName }).click();
}

test.beforeEach(async ({ app, serverUrl }) => {
  await app.open('/', { logins: [], isPro: false, serverUrl });
});

test("acceptance 1: approving the OAuth sign-in shows the account's zones", async ({
  page,
}) => {
  await answerConsentPage(page, USER_EMAIL);

  await expect(page.getByText(ZONE_NAME)).toBeVisible();
});

test('denying consent shows the reason on the Welcome screen', async ({
  app,
  page,
}) => {
  await answerConsentPage(page, 'Deny');

  await expect(page.getByText(/Access was denied/)).toBeVisible();
  await expect(app.getButton('Sign in with Cloudflare')).toBeEnabled();
});

test('an expired access token is refreshed without a prompt', async ({
  cloudflare,
  page,
  request,
}) => {
  await answerConsentPage(page, USER_EMAIL);
  await expect(page.getByText(ZONE_NAME)).toBeVisible();

  await request.post(`${cloudflare.origin}/control/expire-access-tokens`);
  await page.getByText('birchwood.example').click();
  await page.getByRole('tab', { name: 'DNS' }).click();

  await expect(page.getByText('No records', { exact: true })).toBeVisible();
  expect(
    cloudflare.state.requests.filter(({ path }) => path === '/oauth2/token'),
  ).toMatchObject([
    { body: { grant_type: 'authorization_code' } },
    { body: { grant_type: 'refresh_token' } },
  ]);
});
