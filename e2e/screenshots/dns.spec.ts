import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('record list and editor', async ({ app, capture }) => {
      await app.openZone('northwind.example', 'dns');
      await capture('dns-list');

      await app.pressButton(/^A record vpn/);
      await app.fillField('IPv4 address', '198.51.100.42');
      await capture('dns-editor');

      await app.pressButton('More');
      await capture('dns-type-picker');
      await app.chooseOption('TLSA');
      await capture('dns-editor-tlsa');
    });
  });
}

test('TTL, discard and delete', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await app.pressButton(/^A record vpn/);
  await app.pressButton(/^TTL/);
  await capture('dns-ttl-picker');

  await app.chooseOption('Custom');
  await app.fillField('TTL in seconds', '90');
  await capture('dns-editor-custom-ttl');

  await app.pressButton('Close');
  await capture('dns-editor-discard');
  await app.pressButton('Keep editing');

  await app.pressButton('Delete record');
  await capture('dns-delete');
  await app.pressButton('Delete');
  await expect(page.getByLabel('Search 17 records')).toBeVisible();
  await capture('dns-deleted');
});

test('empty zone and a new record', async ({ app, capture }) => {
  await app.openZone('birchwood.example', 'dns', { logins: ['personal'] });
  await capture('dns-empty');

  await app.pressButton('Add record');
  await app.chooseOption('SRV');
  await app.pressButton('Save');
  await capture('dns-editor-errors');
});

test('failed saves', async ({ app, page, cloudflare, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await app.pressButton(/^A record vpn/);
  await app.fillField('Name', 'www');
  await app.pressButton('Save');
  await expect(page.getByText(/already exists/)).toBeVisible();
  await capture('dns-editor-refused');

  await app.fillField('Name', 'vpn');
  await app.fillField('IPv4 address', '198.51.100.42');
  app.addFault({ kind: 'server_error', path: '/batch', method: 'POST' });
  await app.pressButton('Save');
  await expect(page.getByText(/had a problem/)).toBeVisible();
  await capture('dns-editor-failed');

  const zone = cloudflare.state.zones.find(
    ({ name }) => name === 'northwind.example',
  );
  for (const record of zone?.records ?? []) {
    if (record.content === '198.51.100.9') record.content = '192.0.2.99';
  }
  await app.pressButton('Save');
  await expect(page.getByText(/changed elsewhere/)).toBeVisible();
  await capture('dns-editor-conflict');

  await app.pressButton('Continue with my change');
  await app.setConnected(false);
  await capture('dns-editor-offline');
});

test('records of other kinds', async ({ app, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await app.pressButton(/^AAAA record gateway/);
  await capture('dns-managed-record');
  await app.pressButton('Close');

  await app.chooseOption('LOC 1');
  await app.pressButton(/^LOC record/);
  await capture('dns-location-record');
  await app.pressButton('Close');

  await app.chooseOption('HTTPS 1');
  await app.pressButton(/^HTTPS record/);
  await capture('dns-editor-https');
});
