import {
  buildRecords,
  getSiteSeeds,
} from '@dev/fake-cloudflare/fixtures/records';
import type { FakeState, FakeZone } from '@dev/fake-cloudflare/state';
import {
  NEW_ADDRESS,
  OLD_ADDRESS,
  openReplaceReview,
  SEARCH_LABEL,
} from './support/replaceFlow';
import { expect, test } from './support/test';

/** Leaves the large login with 300 zones, and returns the 40 that use `OLD_ADDRESS` in an A and an SPF record. */
function seedZones(state: FakeState): FakeZone[] {
  state.zones = state.zones
    .filter(zone => zone.name.startsWith('site-'))
    .slice(0, 300);
  const affectedZones = state.zones
    .filter((_, index) => index % 7 === 1)
    .slice(0, 40);
  for (const zone of affectedZones) {
    zone.records = buildRecords(zone, [
      ...getSiteSeeds(zone.name, `${OLD_ADDRESS}0`),
      {
        type: 'A',
        name: 'app',
        content: OLD_ADDRESS,
        ttl: 300,
        comment: 'App server',
      },
      { type: 'TXT', name: 'app', content: `"v=spf1 ip4:${OLD_ADDRESS} -all"` },
    ]);
  }
  return affectedZones;
}

function copyRecords(zones: FakeZone[]) {
  return zones.flatMap(zone =>
    zone.records.map(record => ({ ...record, modified_on: undefined })),
  );
}

test('an address used in 40 of 300 zones is replaced in 6 taps plus typing', async ({
  app,
  page,
  cloudflare,
}) => {
  const zones = seedZones(cloudflare.state);
  await app.open('/', { logins: ['large'] });

  await page.getByLabel(SEARCH_LABEL).click();
  await page.keyboard.type(OLD_ADDRESS);
  await app.pressButton('Search all domains');
  await app.pressButton('Replace in 80 records');
  await expect(page.getByLabel('New IPv4 address')).toBeFocused();
  await page.keyboard.type(NEW_ADDRESS);
  await app.pressButton('Review changes');
  await app.pressButton('Apply 80 changes');
  await expect(page.getByText('Saved in 40 domains')).toBeVisible();
  await app.pressButton('Done');

  expect(
    copyRecords(zones).filter(record => record.content.includes(NEW_ADDRESS)),
  ).toHaveLength(80);
});

test('a replace in 40 of 300 zones is undone to identical records', async ({
  app,
  page,
  cloudflare,
}) => {
  const zones = seedZones(cloudflare.state);
  const originalRecords = copyRecords(zones);
  await app.open('/', { logins: ['large'] });
  await openReplaceReview(app);
  await app.pressButton('Apply 80 changes');
  await app.pressButton('Done');

  await app.pressButton('Undo');

  await expect(page.getByText('Change undone')).toBeVisible();
  expect(copyRecords(zones)).toEqual(originalRecords);
});
