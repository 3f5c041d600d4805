import type { Page } from '@playwright/test';
import { EVENT_ZONE_NAME, setEventCount } from './support/firewallEvents';
import { expect, test } from './support/test';

function getEventRow(page: Page, eventNumber: number) {
  return page.getByRole('button', { name: ` /${eventNumber}, ` });
}

function getListHeight(page: Page) {
  return page
    .locator('div')
    .evaluateAll(views => Math.max(...views.map(view => view.scrollHeight)));
}

async function scrollList(page: Page, deltaY: number) {
  await page.mouse.move(200, 700);
  await page.mouse.wheel(0, deltaY);
}

test('acceptance 9: the Block filter lists only block events for a Pro user', async ({
  app,
}) => {
  const otherEvents = app.getButton(/^Firewall event: (?!.*, Block, )/);
  await app.openZone(EVENT_ZONE_NAME, 'security');
  await app.chooseOption('Log');
  await expect(otherEvents.first()).toBeVisible();

  await app.chooseOption('Block');

  await expect(
    app.getButton(/^Firewall event: .*, Block, /).first(),
  ).toBeVisible();
  await expect(otherEvents).toHaveCount(0);
});

test('the 30 s refresh does not move the rows being read', async ({
  app,
  cloudflare,
  page,
}) => {
  setEventCount(cloudflare, 80);
  await page.clock.install();
  await app.openZone(EVENT_ZONE_NAME, 'security');
  await expect(getEventRow(page, 80)).toBeVisible();
  await expect(app.getButton('See all 6 issues')).toBeVisible();
  await scrollList(page, 2000);
  await getEventRow(page, 50).hover();
  const expectedBox = await getEventRow(page, 50).boundingBox();
  const initialHeight = await getListHeight(page);

  setEventCount(cloudflare, 90);
  await page.clock.fastForward(30_000);
  await expect
    .poll(() => getListHeight(page))
    .toBeGreaterThan(initialHeight + 300);

  await expect
    .poll(() => getEventRow(page, 50).boundingBox())
    .toEqual(expectedBox);
});

test('scrolling loads the older pages', async ({ app, cloudflare, page }) => {
  setEventCount(cloudflare, 250);
  await app.openZone(EVENT_ZONE_NAME, 'security');
  await expect(getEventRow(page, 250)).toBeVisible();

  await expect(async () => {
    await scrollList(page, 10_000);
    await expect(getEventRow(page, 1)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
