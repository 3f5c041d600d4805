import { DEVICE_NAMES, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('list and details', async ({ app, capture }) => {
      await app.open('/storage');
      await capture('storage');

      await app.pressButton(/^invoices/);
      await capture('storage-bucket');
    });
  });
}

test('sorting, filtering and offline', async ({ app, capture }) => {
  await app.open('/storage');
  await app.pressButton(/^Sort/);
  await capture('storage-sort');

  await app.chooseOption('Size');
  await app.chooseOption('KV');
  await app.setConnected(false);
  await capture('storage-offline');

  await app.fillField('Search by name or ID', 'billing');
  await capture('storage-no-matches');
});

test('free tier', async ({ app, capture }) => {
  await app.open('/storage', { isPro: false });
  await capture('storage-locked');
});

for (const [login, state] of [
  ['personal', 'r2-not-enabled'],
  ['empty', 'empty'],
  ['large', 'large'],
  ['dnsOnly', 'forbidden'],
] as const) {
  test(state, async ({ app, capture }) => {
    await app.open('/storage', { logins: [login] });
    await capture(`storage-${state}`);
  });
}

test('loading', async ({ app, capture }) => {
  app.addFault({ kind: 'no_response', path: '/accounts/' });
  await app.open('/storage');
  await capture('storage-loading', { isLoading: true });
});

test('failed sizes', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', path: '/graphql' });
  await app.open('/storage');
  await capture('storage-size-error');
});
