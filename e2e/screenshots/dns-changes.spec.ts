import { createStableId } from '@dev/fake-cloudflare/random';
import {
  NEW_ADDRESS,
  OLD_ADDRESS,
  openReplaceReview,
  SEARCH_LABEL,
} from '../support/replaceFlow';
import { DEVICE_NAMES, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('search, replace and history', async ({ app, capture }) => {
      await app.open('/');
      await app.fillField(SEARCH_LABEL, OLD_ADDRESS);
      await app.pressButton('Search all domains');
      await app.getButton('Refresh').waitFor();
      await capture('search-results');

      await app.pressButton('Replace in 5 records');
      await app.fillField('New IPv4 address', NEW_ADDRESS);
      await capture('replace');

      await app.pressButton('Review changes');
      await app.getButton('Apply 5 changes').waitFor();
      await capture('review');

      await app.pressButton('Apply 5 changes');
      await app.getButton('Done').waitFor();
      await capture('review-applied');

      await app.pressButton('Done');
      await app.pressButton('Cancel');
      await app.pressButton('History of all domains');
      await app.pressButton(/^Replaced/);
      await capture('history-entry');
    });

    test('selection', async ({ app, page, capture }) => {
      await app.openZone('northwind.example', 'dns');
      await app.pressButton('DNS menu');
      await capture('dns-menu');

      await app.pressButton('Select records');
      await page.getByRole('checkbox', { name: /^A record api/ }).click();
      await page.getByRole('checkbox', { name: /^A record vpn/ }).click();
      await capture('dns-selection');

      await app.pressButton('Delete');
      await capture('review-delete');
    });
  });
}

test('search states', async ({ app, page, capture }) => {
  await app.open('/', { logins: ['agency', 'personal'] });
  await page.getByLabel(SEARCH_LABEL).click();
  await capture('search-start');

  await app.fillField(SEARCH_LABEL, '203.0.113.0/24');
  await capture('search-not-loaded');

  await app.pressButton('Search all domains');
  await app.getButton('Refresh').waitFor();
  await app.fillField(SEARCH_LABEL, 'wood');
  await capture('search-accounts');

  await app.pressButton('Clear search');
  await capture('search-recent');

  await app.fillField(SEARCH_LABEL, '192.0.2.255');
  await capture('search-no-matches');

  await app.setConnected(false);
  await app.fillField(SEARCH_LABEL, OLD_ADDRESS);
  await capture('search-offline');
});

test('search while loading', async ({ app, page, capture }) => {
  app.addFault({ kind: 'no_response', path: '/dns_records', skipCount: 10 });
  await app.open('/');
  await app.fillField(SEARCH_LABEL, OLD_ADDRESS);
  await app.pressButton('Search all domains');
  await page.getByText(/^10 of 24 domains/).waitFor();
  await capture('search-loading', { isLoading: true });
});

test('search on the free tier, with a failed zone', async ({
  app,
  page,
  capture,
}) => {
  app.addFault({
    kind: 'server_error',
    path: `${createStableId('atlas-docs.example')}/dns_records`,
  });
  await app.open('/', { isPro: false });
  await app.fillField(SEARCH_LABEL, OLD_ADDRESS);
  await app.pressButton('Search all domains');
  await page.getByText(/^2 of 3 domains/).waitFor();
  await capture('search-failed');
});

test('review while applying', async ({ app, page, capture }) => {
  await app.open('/');
  await openReplaceReview(app);
  app.addFault({ kind: 'no_response', path: '/batch', skipCount: 2 });
  await app.pressButton('Apply 5 changes');
  await page.getByText('2 of 3 domains done').waitFor();
  await capture('review-applying', { isLoading: true });
});

test('review with a failure and a conflict', async ({
  app,
  cloudflare,
  capture,
}) => {
  await app.open('/');
  await openReplaceReview(app);
  await app.getButton('Apply 5 changes').waitFor();
  app.addFault({
    kind: 'server_error',
    path: `${createStableId('kiln.example')}/dns_records/batch`,
  });
  const northwind = cloudflare.state.zones.find(
    ({ name }) => name === 'northwind.example',
  );
  for (const record of northwind?.records ?? []) {
    if (record.name.startsWith('staging.')) record.content = '192.0.2.99';
  }
  await app.pressButton('Apply 5 changes');
  await app.getButton('Done').waitFor();
  await capture('review-failed');

  await app.pressButton('Done');
  await app.pressButton('History');
  await app.pressButton(/^Replaced/);
  await capture('history-entry-partial');
});

test('history list', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await app.pressButton('History');
  await capture('history-empty');
  await app.pressButton('Back');

  await app.pressButton(/^A record vpn/);
  await app.fillField('IPv4 address', NEW_ADDRESS);
  await app.pressButton('Save');
  await app.pressButton('DNS menu');
  await app.pressButton('Select records');
  await app.pressButton('Select all');
  await app.pressButton('TTL');
  await app.pressButton('1 h');
  await capture('review-ttl');

  await app.pressButton(/^Apply/);
  await page.getByText(/^Set the TTL of/).waitFor();
  await app.pressButton('Undo');
  await page.getByText('Change undone').waitFor();
  await app.pressButton('History');
  await capture('history');
});
