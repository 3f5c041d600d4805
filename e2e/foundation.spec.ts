import { TEST_LOGINS } from '@dev/testLogins';
import { expect, test } from './support/test';

const FREE_PERSONAL = { logins: ['personal' as const], isPro: false };

test('a pasted token opens its zones', async ({ app, page }) => {
  await app.open('/', { logins: [], isPro: false });
  await app.pressButton('Use API token / key');
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    `${TEST_LOGINS.personal.secret}\n`,
  );

  await app.pressButton('Paste');
  await expect(page.getByLabel('API token', { exact: true })).toHaveValue(
    TEST_LOGINS.personal.secret,
  );
  await app.pressButton('Verify');

  await expect(page.getByText('alpine-notes.example')).toBeVisible();
});

test('the dev panel signs in with one tap', async ({ app, page }) => {
  await app.open('/', { logins: [], isPanelHidden: false });
  await app.pressButton('Logins');

  await app.pressButton('Sign in as Agency');

  await expect(page.getByText('northwind.example')).toBeVisible();
});

test('acceptance 2: an invalid token shows an inline error and stores nothing', async ({
  app,
  page,
}) => {
  await app.open('/', { logins: [], isPro: false });

  await app.pressButton('Use API token / key');
  await app.fillField('API token', 'cfut_wrong');
  await app.pressButton('Verify');

  await expect(page.getByText(/doesn’t recognize this token/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'cfut_wrong',
  );
});

test('acceptance 3: a proxied A record added to an empty zone is listed with TTL Auto', async ({
  app,
  page,
}) => {
  await app.openZone('birchwood.example', 'dns', FREE_PERSONAL);

  await app.pressButton('Add record');
  await app.fillField('Name', 'www');
  await app.fillField('IPv4 address', '203.0.113.7');
  await page.getByRole('switch', { name: 'Proxied' }).click();
  await app.pressButton('Save');

  await expect(
    app.getButton(/^A record www, 203.0.113.7.*proxied/),
  ).toContainText('Auto');
});

test('acceptance 4: an AAAA record with an IPv4 address is not saved', async ({
  app,
  page,
}) => {
  await app.openZone('birchwood.example', 'dns', FREE_PERSONAL);

  await app.pressButton('Add record');
  await app.chooseOption('AAAA');
  await app.fillField('Name', 'www');
  await app.fillField('IPv6 address', '1.2.3.4');
  await app.pressButton('Save');

  await expect(page.getByText(/Enter an IPv6 address/)).toBeVisible();
});

test('acceptance 5: a deleted record is gone, also after a refresh', async ({
  app,
  page,
}) => {
  await app.openZone('alpine-notes.example', 'dns', FREE_PERSONAL);

  await app.pressButton(/^CNAME record www/);
  await app.pressButton('Delete record');
  await app.pressButton('Delete');
  await expect(app.getButton('Undo')).toBeVisible();
  await page.evaluate(() =>
    globalThis.zonelight.runtime.queryCache.queryClient.refetchQueries(),
  );

  await expect(page.getByLabel('Search 5 records')).toBeVisible();
  await expect(app.getButton(/^CNAME record www/)).toHaveCount(0);
});

test('acceptance 7: a free user has 2 locked rows of 5, which open the paywall', async ({
  app,
  page,
}) => {
  await app.open('/', FREE_PERSONAL);
  await expect(app.getButton(/Upgrade/)).toHaveCount(2);

  await app.pressButton(/evergreen/);

  await expect(page.getByText('Manage all 5 domains.')).toBeVisible();
});

test('acceptance 10: the app locks after 60 s in the background, and unlocks to the last screen', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await app.lockApp();
  await app.unlockApp();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the lock keeps the input of an open editor', async ({ app, page }) => {
  await app.openZone('birchwood.example', 'dns', FREE_PERSONAL);
  await app.pressButton('Add record');
  await app.fillField('Name', 'draft');

  await app.lockApp();
  await app.unlockApp();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'draft',
  );
});

test('acceptance 11: offline, cached zones show with a banner and DNS cannot be saved', async ({
  app,
  page,
}) => {
  await app.openZone('alpine-notes.example', 'dns', FREE_PERSONAL);
  await expect(page.getByLabel('Search 6 records')).toBeVisible();

  await app.setConnected(false);
  await app.pressButton(/^CNAME record www/);
  await expect(app.getButton('Save')).toBeDisabled();
  await app.pressButton('Close');
  await app.pressButton('Back');

  await expect(page.getByText('cedar-studio.example')).toBeVisible();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
});
