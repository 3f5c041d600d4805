import { expect, test } from '../support/screenshotTest';

test('record list and editor', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await capture('dns-list');

  await app.pressButton(/^A record vpn/);
  await app.fillField('IPv4 address', '198.51.100.42');
  await capture('dns-editor');

  await app.pressButton(/^TTL/);
  await capture('dns-ttl-picker');
  await app.chooseOption('1 h');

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
