import { TEST_LOGINS } from '@dev/testLogins';
import { addWidget } from './support/homeScreen';
import { answerConsentPage, expect, test } from './support/serverTest';

// Every token, key and refresh token that the fake accepts starts with one of these prefixes.
const SECRET_PATTERN = /cf(ut|at|k|oat|ort)_/;

test('no secret reaches plain storage, a widget, a log, a URL or the screen', async ({
  app,
  page,
  context,
  serverUrl,
}) => {
  const observedTexts: string[] = [];
  context.on('console', message => observedTexts.push(message.text()));
  context.on('request', request => observedTexts.push(request.url()));
  page.on('framenavigated', frame => observedTexts.push(frame.url()));
  await app.open('/modals/token', { serverUrl, isPanelHidden: false });

  await app.fillField('API token', TEST_LOGINS.globalKey.secret);
  await app.fillField('Cloudflare e-mail', TEST_LOGINS.globalKey.email);
  await app.pressButton('Verify');
  await app.pressButton('Personal Switch account');
  await app.pressButton('Add account');
  await answerConsentPage(page, 'ops@northwind.example');
  await expect(app.getButton('Northwind Switch account')).toBeVisible();
  for (const name of ['Compute', 'Storage', 'Zones']) await app.selectTab(name);
  await app.pressButton('Home screen');
  await addWidget(app, 'medium', 'alpine-notes.example');
  await app.pressButton(/^alpine-notes\.example: .+ requests/);
  for (const name of ['Overview', 'DNS', 'Security', 'Cache'])
    await app.selectTab(name);
  app.addFault({ kind: 'dropped' });
  await app.pressButton('Purge everything');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Purge/ })
    .click();
  await expect(page.getByRole('dialog').getByRole('status')).toBeVisible();

  observedTexts.push(
    await page.evaluate(() =>
      JSON.stringify({
        plainStorage: Object.entries(localStorage).filter(
          ([key]) => !key.startsWith('dev-secrets:'),
        ),
        widgetPayload: globalThis.zonelight.fakes.widgetHost.payload.getValue(),
        screenText: document.body.innerText,
      }),
    ),
  );
  expect(observedTexts.filter(text => SECRET_PATTERN.test(text))).toEqual([]);
});
