import { TEST_LOGINS } from '@dev/testLogins';
import { answerConsentPage, expect, test } from './support/serverTest';

const USER_EMAIL = TEST_LOGINS.globalKey.email;
const ZONE_NAME = 'alpine-notes.example';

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
