import { EVENT_ZONE_NAME, setEventCount } from '../support/firewallEvents';
import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('report, events and their sheets', async ({ app, capture }) => {
      await app.openZone('northwind.example', 'security');
      await expect(app.getButton('See all 6 issues')).toBeVisible();
      await capture('security');

      await app
        .getButton(/^Firewall event: /)
        .first()
        .click();
      await capture('security-event');
      await app.pressButton('Close');

      await app.pressButton('See all 6 issues');
      await capture('security-issues');

      await app.pressButton(/^Server address is exposed/);
      await capture('security-issue');
    });
  });
}

test('badges on the zone list', async ({ app, capture }) => {
  await app.open();
  await expect(app.getButton(/bluefern.*Critical/)).toBeVisible();
  await capture('security-badges');

  await app.chooseOption(/^Needs attention/);
  await capture('security-needs-attention');
});

test('event search', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'security');
  await app.fillField('IP or Ray ID', '192.0.2');
  await capture('security-search-incomplete');

  await app.fillField('IP or Ray ID', '192.0.2.44');
  await app.chooseOption('Block');
  await capture('security-search');

  await app.fillField('IP or Ray ID', '8f2c41d07be39a56');
  await capture('security-search-no-matches');
});

test('more than a page of new events', async ({
  app,
  cloudflare,
  page,
  capture,
}) => {
  setEventCount(cloudflare, 3);
  await app.openZone(EVENT_ZONE_NAME, 'security');
  await expect(app.getButton(/^Firewall event: /)).toHaveCount(3);

  setEventCount(cloudflare, 300);
  await page.evaluate(() =>
    globalThis.zonelight.runtime.queryCache.queryClient.refetchQueries(),
  );
  await page.mouse.move(200, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('More events in between')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
  await capture('security-event-gap');
});

test('blocking an address', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'security');
  await app.fillField('IP or Ray ID', '2001:db8:85a3:91c2:7d10:8a2e:370:7334');
  await app
    .getButton(/, 2001:db8:85a3/)
    .first()
    .click();
  await app.pressButton('Block this IP');
  await capture('security-block-confirmation');

  await app.pressButton('Block');
  await expect(app.getButton('Undo')).toBeVisible();
  await capture('security-blocked');

  await app
    .getButton(/^Firewall event: /)
    .first()
    .click();
  await capture('security-event-blocked');
  await app.pressButton('Close');

  await app.pressButton('Cancel');
  await app.pressButton('Blocked IPs');
  await capture('security-blocked-addresses');
});

test('empty states', async ({ app, capture }) => {
  await app.openZone('birchwood.example', 'security', { logins: ['personal'] });
  await capture('security-empty');

  await app.pressButton('Blocked IPs');
  await capture('security-blocked-addresses-empty');
});

test('all issues dismissed', async ({ app, capture }) => {
  await app.openZone('bluefern.example', 'security');
  await app.pressButton('See all 2 issues');
  for (const title of [/^HSTS is off/, /^Traffic isn’t encrypted/]) {
    await app.pressButton(title);
    await app.pressButton('Dismiss');
  }
  await expect(app.getButton('Done')).toBeVisible();
  await capture('security-issues-empty');
});

test('free tier', async ({ app, capture }) => {
  await app.openZone('bluefern.example', 'security', { isPro: false });
  await capture('security-free');
});

test('missing permissions', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'security', { logins: ['dnsOnly'] });
  await capture('security-missing-permission');
});

test('loading', async ({ app, capture }) => {
  app.addFault({ kind: 'no_response', path: '/insights' });
  app.addFault({ kind: 'no_response', path: '/graphql' });
  await app.openZone('northwind.example', 'security');
  await expect(app.getButton('Blocked IPs')).toBeVisible();
  await capture('security-loading', { isLoading: true });
});

test('errors', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', path: '/insights' });
  app.addFault({ kind: 'server_error', path: '/graphql' });
  await app.openZone('northwind.example', 'security');
  await capture('security-error');
});

test('offline', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'security');
  await expect(app.getButton(/^Firewall event: /).first()).toBeVisible();
  await app.setConnected(false);
  await capture('security-offline');
});
