import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('zone list', async ({ app, capture }) => {
      await app.open('/');
      await capture('zones');

      await app.setConnected(false);
      await capture('zones-offline');
    });
  });
}

test('free tier', async ({ app, capture }) => {
  await app.open('/', { logins: ['personal'], isPro: false });
  await capture('zones-free');
});

test('no domains', async ({ app, capture }) => {
  await app.open('/', { logins: ['empty'] });
  await capture('zones-empty');
});

test('loading', async ({ app, capture }) => {
  app.addFault({ kind: 'no_response' });
  await app.open('/');
  await capture('zones-loading', { isLoading: true });
});

for (const kind of ['server_error', 'dropped', 'forbidden'] as const) {
  test(`failure: ${kind}`, async ({ app, capture }) => {
    app.addFault({ kind });
    await app.open('/');
    await capture(`zones-${kind}`);
  });
}

test('interrupted sign-in', async ({ app, page, capture }) => {
  const interruptCredential = (requiresBiometrics: boolean) =>
    page.evaluate(
      changes =>
        globalThis.zonelight.runtime.stores.credentials
          .getState()
          .updateCredential('agency', changes),
      { status: 'interrupted' as const, requiresBiometrics },
    );
  await app.open('/');
  await app.waitUntilLoaded();

  await interruptCredential(false);
  await expect(page.getByText('Couldn’t renew your sign-in')).toBeVisible();
  await capture('zones-sign-in-interrupted');

  await interruptCredential(true);
  await capture('zones-account-locked');
});

test('unknown route', async ({ app, capture }) => {
  await app.open('/unknown');
  await capture('not-found');
});

test('unreadable storage', async ({ app, page, capture }) => {
  await page.addInitScript(() =>
    localStorage.setItem('dev:store:credentials', '{'),
  );
  await app.open('/');
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('crash');
});
