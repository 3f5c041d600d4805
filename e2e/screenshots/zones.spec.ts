import { test } from '../support/screenshotTest';

test('zone list', async ({ app, capture }) => {
  await app.open('/');
  await capture('zones');

  await app.setConnected(false);
  await capture('zones-offline');
});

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
