import {
  getTrafficProfile,
  MINUTE_MS,
} from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import { scrubChart } from '../support/charts';
import { expect, test } from '../support/screenshotTest';

test('charts and breakdowns', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'analytics');
  await capture('analytics');

  await scrubChart(page, 0.55);
  await capture('analytics-scrubbing');
  await page.mouse.up();

  await app.chooseOption('7 d');
  await app.chooseOption(/^Bandwidth/);
  await capture('analytics-7-days');

  await app.chooseOption('30 d');
  await app.chooseOption(/^Threats/);
  await capture('analytics-30-days');

  await page.getByText('Time to first byte').scrollIntoViewIfNeeded();
  await capture('analytics-breakdowns');

  await app.pressButton(/^See all/);
  await capture('analytics-countries');
});

test('a spike', async ({ app, capture }) => {
  await app.openZone('kiln.example', 'analytics');
  await capture('analytics-spike');
});

test('one point', async ({ app, cloudflare, capture }) => {
  const start = Date.now() - 5 * MINUTE_MS;
  for (const zone of cloudflare.state.zones)
    getTrafficProfile(zone).activePeriod = { start, end: start + MINUTE_MS };
  await app.openZone('northwind.example', 'analytics');
  await capture('analytics-one-point');
});

test('free tier on a Free zone', async ({ app, page, capture }) => {
  await app.openZone('alpine-notes.example', 'analytics', {
    logins: ['personal'],
    isPro: false,
  });
  await capture('analytics-free');

  await app.chooseOption('By bandwidth');
  await page.getByText('Time to first byte').scrollIntoViewIfNeeded();
  await capture('analytics-free-breakdowns');
});

test('no traffic', async ({ app, capture }) => {
  await app.openZone('harbor.example', 'analytics');
  await capture('analytics-empty');
});

test('missing permission', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'analytics', { logins: ['dnsOnly'] });
  await capture('analytics-permission');
});

test('error and loading', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', bodyText: 'httpRequests1hGroups' });
  app.addFault({ kind: 'no_response', bodyText: 'httpRequests1dGroups' });
  await app.openZone('northwind.example', 'analytics');
  await capture('analytics-error');

  await app.chooseOption('7 d');
  await capture('analytics-loading', { isLoading: true });
});

test('offline', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'analytics');
  await expect(page.getByText('Time to first byte')).toBeAttached();
  await app.setConnected(false);
  await capture('analytics-offline');
});

test('server errors on Overview', async ({ app, page, capture }) => {
  await app.openZone('bluefern.example', 'overview');
  await expect(page.getByText('Visitors are getting errors')).toBeVisible();
  await capture('analytics-server-errors');
});

for (const deviceName of ['small', 'tablet', 'desktop'] as const) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('charts and countries', async ({ app, page, capture }) => {
      await app.openZone('northwind.example', 'analytics');
      await expect(page.getByRole('slider')).toBeVisible();
      await capture('analytics');

      await app.chooseOption(/^Bandwidth/);
      await scrubChart(page, 0.2);
      await capture('analytics-scrubbing');
      await page.mouse.up();

      await page.getByText('Time to first byte').scrollIntoViewIfNeeded();
      await capture('analytics-breakdowns');
    });
  });
}
