import { readFile } from 'node:fs/promises';
import { chooseZoneFile } from './support/chooseZoneFile';
import { expect, test } from './support/test';

test('an exported file, edited and imported, changes only the edited record', async ({
  app,
  page,
}) => {
  await app.openZone('northwind.example', 'dns');
  const download = page.waitForEvent('download');
  await app.pressButton('DNS menu');
  await app.pressButton(/^Export/);
  const text = await readFile(await (await download).path(), 'utf8');

  await app.pressButton('DNS menu');
  await app.pressButton(/^Import/);
  await chooseZoneFile(page, text.replace('203.0.113.24', '192.0.2.24'));
  await app.pressButton('Review 1 change');
  await app.pressButton('Apply 1 change');

  await expect(
    app.getButton(/^A record api, 192.0.2.24, .*proxied/),
  ).toBeVisible();
});
