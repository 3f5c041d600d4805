import { createStableId } from '@dev/fake-cloudflare/random';
import { expect, test } from '../support/screenshotTest';

function getActivityUrl(zoneName: string) {
  return `/zones/${createStableId(zoneName)}/activity`;
}

test('overview and its modes', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'overview');
  await capture('overview');

  await page.getByRole('switch', { name: 'Dev mode' }).click();
  await capture('overview-development-confirm');
  await app.pressButton('Turn on');
  await page.getByRole('switch', { name: 'Under attack' }).click();
  await capture('overview-under-attack-confirm');
  await app.pressButton('Turn on');
  await expect(page.getByText('Under Attack mode is on')).toBeVisible();
  await capture('overview-modes-on');

  await expect(page.getByText('Under Attack mode turned on')).toBeHidden();
  await app.setConnected(false);
  await capture('overview-offline');
});

test('zone menu and pausing', async ({ app, page, capture }) => {
  await app.openZone('atlas-docs.example', 'overview');
  await app.pressButton('Domain menu');
  await capture('zone-menu');

  await app.pressButton('Pause Cloudflare');
  await capture('overview-pause-confirm');
  await app.pressButton('Pause');
  await expect(page.getByText('Cloudflare is paused')).toBeVisible();
  await capture('overview-paused');
});

for (const [name, zoneName] of [
  ['pending', 'harbor.example'],
  ['moved', 'saltmarsh.example'],
  ['warnings', 'quarry.example'],
  ['incident', 'bluefern.example'],
] as const) {
  test(`overview: ${name}`, async ({ app, capture }) => {
    await app.openZone(zoneName, 'overview');
    await capture(`overview-${name}`);
  });
}

test('overview without permissions', async ({ app, capture }) => {
  await app.openZone('atlas-docs.example', 'overview', { logins: ['dnsOnly'] });
  await capture('overview-forbidden');

  await app.pressButton(/^SSL/);
  await capture('ssl-forbidden');
});

test('overview with failed sections', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', path: '/zones/' });
  await app.openZone('atlas-docs.example', 'overview');
  await capture('overview-error');
});

test('overview while loading', async ({ app, page, capture }) => {
  app.addFault({ kind: 'no_response', path: '/zones/' });
  app.addFault({ kind: 'no_response', path: '/graphql' });
  await app.openZone('atlas-docs.example', 'overview');
  await expect(page.getByRole('heading', { name: 'Health' })).toBeVisible();
  await capture('overview-loading', { isLoading: true });
});

test('SSL mode and certificates', async ({ app, page, capture }) => {
  await app.openZone('quarry.example', 'overview');
  await app.pressButton(/^SSL/);
  await capture('ssl');

  await page
    .getByText('Issuer', { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('ssl-certificates');

  await app.chooseOption('Flexible');
  await capture('ssl-confirm');
});

test('activity', async ({ app, capture }) => {
  await app.open(getActivityUrl('northwind.example'));
  await capture('activity');

  await app.pressButton(/Under attack/);
  await capture('activity-entry');
});

test('no activity', async ({ app, capture }) => {
  await app.open(getActivityUrl('birchwood.example'), { logins: ['personal'] });
  await capture('activity-empty');
});

for (const kind of ['server_error', 'forbidden'] as const) {
  test(`activity failure: ${kind}`, async ({ app, capture }) => {
    app.addFault({ kind, path: '/logs/audit' });
    await app.open(getActivityUrl('northwind.example'));
    await capture(`activity-${kind}`);
  });
}

for (const deviceName of ['small', 'tablet', 'desktop'] as const) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('overview, SSL and activity', async ({ app, capture }) => {
      await app.openZone('northwind.example', 'overview');
      await capture('overview');

      await app.pressButton(/^SSL/);
      await capture('ssl');
      await app.pressButton('Close');

      await app.pressButton(/^Activity/);
      await capture('activity');
    });
  });
}
