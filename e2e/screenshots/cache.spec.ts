import { expect, test } from '../support/screenshotTest';

const URL_LIST = Array.from(
  { length: 250 },
  (_, index) => `northwind.example/p/${index + 1}`,
).join('\n');

test('purge everything', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'cache');
  await capture('cache');

  await app.pressButton('Purge everything');
  await capture('cache-confirm');
  await app.pressButton('Purge');
  await expect(page.getByText('Cache purged')).toBeVisible();
  await capture('cache-purged');
});

test('offline', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'cache');
  await expect(page.getByRole('switch')).toBeAttached();
  await app.setConnected(false);
  await capture('cache-offline');
});

test('purge without permission', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'cache', { logins: ['dnsOnly'] });
  await app.pressButton('Purge everything');
  await app.pressButton('Purge');
  await expect(page.getByText(/Cache Purge/)).toBeVisible();
  await capture('cache-forbidden');
});

test('custom purge', async ({ app, page, capture }) => {
  app.addFault({
    kind: 'server_error',
    path: '/purge_cache',
    skipCount: 1,
    count: 1,
  });
  await app.openZone('northwind.example', 'cache');
  await app.pressButton(/^URLs/);
  await capture('purge-form');

  await app.fillField(
    'URLs to purge',
    'northwind.example/pricing\nkiln.example/app.css\n/logo.svg',
  );
  await app.pressButton('Purge URLs');
  await capture('purge-form-errors');

  await app.fillField('URLs to purge', URL_LIST);
  await app.pressButton('Purge 250 URLs');
  await capture('purge-confirm');
  await app.pressButton('Purge');
  await expect(page.getByText(/holds only what was not purged/)).toBeVisible();
  await capture('purge-partial-failure');
});

test('custom purge in progress', async ({ app, page, capture }) => {
  app.addFault({ kind: 'no_response', path: '/purge_cache', skipCount: 1 });
  await app.openZone('northwind.example', 'cache');
  await app.pressButton(/^URLs/);
  await app.fillField('URLs to purge', URL_LIST);
  await app.pressButton('Purge 250 URLs');
  await app.pressButton('Purge');
  await expect(page.getByText('Sent 100 of 250')).toBeVisible();
  await capture('purge-progress', { isLoading: true });
});

for (const deviceName of ['small', 'tablet', 'desktop'] as const) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('cache tab and custom purge', async ({ app, capture }) => {
      await app.openZone('northwind.example', 'cache');
      await capture('cache');

      await app.pressButton(/^URLs/);
      await capture('purge-form');
    });
  });
}
