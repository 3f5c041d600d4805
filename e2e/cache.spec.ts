import { expect, test } from './support/test';

test('acceptance 6: a free user purges everything and sees a success toast', async ({
  app,
  page,
}) => {
  await app.openZone('alpine-notes.example', 'cache', {
    logins: ['personal'],
    isPro: false,
  });

  await app.pressButton('Purge everything');
  await app.pressButton('Purge');

  await expect(page.getByText('Cache purged')).toBeVisible();
});

test('purging everything takes three taps from the zone list', async ({
  app,
  page,
}) => {
  await app.open('/');

  await app.pressButton(/atlas-docs\.example/);
  await app.pressButton('Purge cache');
  await app.pressButton('Purge');

  await expect(page.getByText('Cache purged')).toBeVisible();
});

test('a purged list of URLs closes its form', async ({ app, page }) => {
  await app.openZone('atlas-docs.example', 'cache');

  await app.pressButton(/^URLs/);
  await app.fillField(
    'URLs to purge',
    'atlas-docs.example/a\natlas-docs.example/b',
  );
  await app.pressButton('Purge 2 URLs');
  await app.pressButton('Purge');

  await expect(page.getByText('Purged 2 URLs')).toBeVisible();
  await expect(page.getByLabel('URLs to purge')).toBeHidden();
});
