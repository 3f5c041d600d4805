import { TEST_LOGINS } from '@dev/testLogins';
import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('sign-in', async ({ app, capture }) => {
      await app.open('/', { logins: [] });
      await capture('welcome');
      await app.pressButton('Use API token / key');
      await capture('token');
    });

    test('settings and paywall', async ({ app, capture }) => {
      await app.open('/settings', { logins: ['personal'], isPro: false });
      await capture('settings-free');
      await app.pressButton('Add account');
      await capture('paywall');
    });
  });
}

for (const deviceName of ['tablet', 'desktop'] as const) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('settings panes', async ({ app, capture }) => {
      await app.open('/settings', { logins: ['agency', 'globalKey'] });
      await capture('settings-pro');

      await app.pressButton(/^Widgets/);
      await capture('settings-widgets');

      await app.pressButton(/^About/);
      await capture('settings-about');
    });
  });
}

test('sign-in states', async ({ app, page, capture }) => {
  await app.open('/', { logins: [] });
  await app.pressButton('Use API token / key');
  await app.fillField('API token', 'cfut_wrong_wrong_wrong');
  await app.pressButton('Verify');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('token-error');

  await app.pressButton('Close');
  await capture('token-discard');
  await app.pressButton('Keep editing');

  await app.fillField('API token', TEST_LOGINS.globalKey.secret);
  await app.fillField('Cloudflare e-mail', TEST_LOGINS.globalKey.email);
  await capture('token-global-key');
  app.addFault({ kind: 'no_response' });
  await app.pressButton('Verify');
  await capture('token-verifying', { isLoading: true });
});

test('OAuth states', async ({ app, page, capture }) => {
  await app.open('/', { logins: [] });
  await expect(app.getButton('Sign in with Cloudflare')).toBeVisible();
  await page.evaluate(() => {
    const { fakes, runtime } = globalThis.zonelight;
    runtime.services.authBrowser = fakes.authBrowser;
    fakes.backend.mode.setValue('timeout');
  });
  await app.pressButton('Sign in with Cloudflare');
  await expect(app.getButton('Retry')).toBeVisible();
  await capture('oauth-slow');

  await page.evaluate(() =>
    globalThis.zonelight.fakes.backend.mode.setValue('success'),
  );
  app.addFault({ kind: 'no_response' });
  await app.pressButton('Retry');
  await capture('oauth-verifying', { isLoading: true });
});

test('accounts', async ({ app, page, capture }) => {
  await app.open('/', { logins: ['agency', 'globalKey'] });
  await app.pressButton('Northwind Switch account');
  await capture('account-switcher');
  await app.pressButton('Add account');
  await capture('account-add');
  await app.pressButton('Close');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture('settings-pro');
  await app.pressButton(/^Global key/);
  await capture('account-detail');
  await app.pressButton('Remove account');
  await capture('account-remove');
  await app.pressButton('Remove');

  await app.pressButton(/^Privacy/);
  await capture('privacy');
  await app.lockApp();
  await capture('lock');
});

test('revoked token', async ({ app, page, cloudflare, capture }) => {
  cloudflare.state.credentials = [];
  await app.open('/');
  await expect(page.getByText('Sign in again')).toBeVisible();
  await capture('account-rejected');
});

test('paywall states', async ({ app, page, capture }) => {
  await app.openZone('evergreen.example', 'dns', {
    logins: ['personal'],
    isPro: false,
  });
  await capture('zone-locked');
  await page.evaluate(() =>
    globalThis.zonelight.fakes.billing.failure.setValue('unavailable'),
  );
  await app.pressButton('See Pro plans');
  await capture('paywall-unavailable');

  await page.evaluate(() =>
    globalThis.zonelight.fakes.billing.failure.setValue('pending'),
  );
  await app.pressButton('Retry');
  await app.pressButton('Start 7-day free trial');
  await capture('paywall-pending');
});

test('dev panel', async ({ app, capture }) => {
  await app.open('/', { isPanelHidden: false });
  await app.pressButton('Device');
  await capture('dev-panel');
});
