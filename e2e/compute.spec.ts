import { expect, test } from './support/test';

test('a Worker is rolled back from the list in three taps', async ({
  app,
  page,
}) => {
  await app.open('/compute');

  await app.pressButton(/^api-gateway/);
  await app.pressButton('Roll back to version 141');
  await app.pressButton('Roll back');

  await expect(
    page.getByRole('heading', { name: 'Version 141' }),
  ).toBeVisible();
});

test('scrolling the history of a Pages project reaches its first deployment', async ({
  app,
  page,
}) => {
  await app.open('/compute/pages/atlas-docs/deployments');
  await app.getButton(/^Try a new search index/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(
      await page.getByText('Publish content update 1', { exact: true }).count(),
    ).toBe(1);
  }).toPass();
});

test('the selected Worker stays open when the window narrows and widens', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open('/compute');
  await app.pressButton(/^image-resizer/);

  await page.setViewportSize({ width: 393, height: 852 });
  await expect(app.getButton('Back')).toBeVisible();
  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(
    page.getByRole('searchbox', { name: 'Search Workers and Pages' }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'image-resizer' }),
  ).toBeVisible();
});
