import {
  buildRecords,
  type RecordSeed,
} from '@dev/fake-cloudflare/fixtures/records';
import { createStableId } from '@dev/fake-cloudflare/random';
import { DEVICE_NAMES, test } from '../support/screenshotTest';

const FAULTY_SEEDS: RecordSeed[] = [
  { type: 'CNAME', name: 'shop', content: 'store.kiln.example' },
  { type: 'CNAME', name: 'help', content: 'support.northwind.example' },
  { type: 'CNAME', name: 'support', content: 'help.northwind.example' },
  { type: 'TXT', name: '@', content: '"v=spf1 ip4:198.51.100.9 ~all"' },
  { type: 'A', name: 'ftp', content: '203.0.113.7' },
];

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('findings', async ({ app, cloudflare, capture }) => {
      const zone = cloudflare.state.zones.find(
        ({ name }) => name === 'northwind.example',
      );
      zone?.records.push(...buildRecords(zone, FAULTY_SEEDS));
      await app.openZone('northwind.example', 'overview');
      await app.getButton('See all 5 DNS issues').scrollIntoViewIfNeeded();
      await capture('dns-checks-overview');

      await app.pressButton('See all 5 DNS issues');
      await capture('dns-checks');

      await app.pressButton(/^Origin address is exposed/);
      await capture('dns-finding');
      await app.pressButton('Close');

      await app.pressButton(/^Several SPF records/);
      await capture('dns-finding-merge');
    });
  });
}

test('a fix', async ({ app, page, capture }) => {
  await app.open(`/zones/${createStableId('northwind.example')}/dns-checks`);
  await app.pressButton(/^No DMARC record/);
  await capture('dns-finding-fix');

  await app.pressButton('Review fix');
  await capture('dns-fix-review');

  await app.pressButton('Apply 1 change');
  await page.getByText('Fixed “No DMARC record”').waitFor();
  await capture('dns-checks-empty');
});
