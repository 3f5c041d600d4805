import { expect, test } from './support/test';

const PHONE = { width: 393, height: 852 };
const TABLET = { width: 820, height: 1180 };

test('a link to a zone opens it beside the list on a tablet', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET);

  await app.openZone('kiln.example', 'dns');

  await expect(page.getByRole('heading', { name: 'Zones' })).toBeVisible();
  await expect(
    page.getByRole('searchbox', { name: 'Search 6 records' }),
  ).toBeVisible();
});

test('the selected zone and tab survive narrowing the window', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET);
  await app.open('/');
  await app.pressButton(/^kiln/);
  await app.selectTab('DNS');

  await page.setViewportSize(PHONE);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(
    page.getByRole('searchbox', { name: 'Search 6 records' }),
  ).toBeVisible();
});
