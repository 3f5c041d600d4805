import { addWidget, openHomeScreen } from '../support/homeScreen';
import { DEVICE_NAMES, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('widget help', async ({ app, capture }) => {
      await app.open('/settings/widgets', { isPro: false });
      await capture('widget-help');

      await app.chooseOption('Small');
      await app.setConnected(false);
      await capture('widget-help-offline');
    });
  });
}

test('widget help without the analytics permission', async ({
  app,
  capture,
}) => {
  await app.open('/settings/widgets', { logins: ['dnsOnly'] });
  await capture('widget-help-permission');
});

test('widgets', async ({ app, capture, cloudflare }) => {
  await openHomeScreen(app);
  await addWidget(app, 'medium', 'northwind.example');
  await addWidget(app, 'small', 'bluefern.example');
  await addWidget(app, 'small', 'kiln.example');
  cloudflare.state.zones = cloudflare.state.zones.filter(
    zone => zone.name !== 'kiln.example',
  );
  await app.pressButton('Skip 15 minutes');
  await app.getButton(/^Reconfigure/).waitFor();
  await capture('widgets');

  for (const credential of cloudflare.state.credentials)
    credential.status = 'expired';
  await app.pressButton('Skip 15 minutes');
  await app
    .getButton(/^Sign in again/)
    .first()
    .waitFor();
  await capture('widgets-sign-in');
});

test('widgets on the free tier', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', path: '/graphql' });
  await openHomeScreen(app, { isPro: false });
  await addWidget(app, 'small', 'atlas-docs.example');
  await app.pressButton('Edit');
  await capture('widget-configuration');

  await app.pressButton('Cancel');
  await addWidget(app, 'small', 'bluefern.example');
  await addWidget(app, 'small', 'kiln.example');
  await app.pressButton('Add small');
  await capture('widget-configuration-limit');

  await app.fillField('Search domains', 'nothing');
  await capture('widget-configuration-no-matches');

  await app.pressButton('Cancel');
  await capture('widgets-free');
});

test('widget configuration without a sign-in', async ({ app, capture }) => {
  await app.open('/', { logins: [], isPanelHidden: false });
  await app.pressButton('Home screen');
  await app.pressButton('Add small');
  await capture('widget-configuration-signed-out');
});

test('link to a removed account', async ({ app, capture }) => {
  await app.open('/widget/removed/zone');
  await capture('widget-link-unknown-account');
});

test('link to a locked account', async ({ app, capture }) => {
  await app.open('/widget/personal/zone', {
    logins: ['agency', 'personal'],
    isPro: false,
  });
  await capture('widget-link-locked-account');
});
