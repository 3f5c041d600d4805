import { chooseZoneFile } from '../support/chooseZoneFile';
import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

const VALID_FILE = `$ORIGIN northwind.example.
$TTL 1h
@ IN SOA ns1.host.example. hostmaster.host.example. 1 7200 900 1209600 300
@ IN NS ns1.host.example.
@ IN A 203.0.113.7
www IN CNAME @
api IN A 198.51.100.24
status IN CNAME status.monitor.example.
_dmarc IN TXT "v=DMARC1; p=none"`;

const FAULTY_FILE = `blog IN A 203.0.113.256
$INCLUDE mail.zone
shop 2d IN CNAME shops.store.example`;

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('import', async ({ app, page, capture }) => {
      await app.openZone('northwind.example', 'dns');
      await app.pressButton('DNS menu');
      await app.pressButton(/^Import/);
      await capture('import-source');

      await chooseZoneFile(page, VALID_FILE);
      await expect(app.getButton('Review 3 changes')).toBeVisible();
      await capture('import-preview');

      await app.pressButton('Review 3 changes');
      await capture('import-review');
    });
  });
}

test('files that change little or nothing', async ({ app, page, capture }) => {
  await app.openZone('northwind.example', 'dns');
  await app.pressButton('DNS menu');
  await app.pressButton(/^Import/);
  await chooseZoneFile(page, ';'.repeat(6_000_000));
  await expect(page.getByText(/at most 5 MB/)).toBeVisible();
  await capture('import-too-large');

  const textsByName = {
    'import-errors': FAULTY_FILE,
    'import-up-to-date': 'www IN CNAME @',
    'import-no-records': 'Type,Name,Value\nA,www,203.0.113.7',
  };
  for (const [name, text] of Object.entries(textsByName)) {
    await chooseZoneFile(page, text);
    await expect(app.getButton('Change')).toBeVisible();
    await capture(name);
    await app.pressButton('Change');
  }
});
