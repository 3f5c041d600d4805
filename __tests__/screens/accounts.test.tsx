import { screen } from '@testing-library/react-native';
import { TEST_LOGINS } from '@dev/testLogins';
import {
  addFault,
  getFakeCredential,
  getFakeZone,
} from '../support/fakeCloudflare';
import { ROTATED_TOKENS, saveExpiredOauthCredential } from '../support/oauth';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import { createTestRuntime } from '../support/testRuntime';

async function switchAccount(name: string) {
  await pressButton(/^Switch account/);
  await pressByRole('radio', name);
}

it('switches to another account of the same credential', async () => {
  await renderApp({ isPro: true });
  await screen.findByText('northwind.example');

  await switchAccount('Northwind Clients');

  expect(await screen.findByText('foxglove.example')).toBeOnTheScreen();
});

it('shows none of the previous account’s zones while the next one loads', async () => {
  await renderApp({ logins: ['agency', 'personal'], isPro: true });
  await screen.findByText('northwind.example');
  addFault({ kind: 'no_response' });

  await switchAccount('Personal');

  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('northwind.example')).toBeNull();
});

it('opens the paywall for another credential after a lapse', async () => {
  await renderApp({ logins: ['agency', 'personal'] });

  await switchAccount('Personal');

  expect(await screen.findByText('Zonelight Pro')).toBeOnTheScreen();
});

it('returns to the zones when a revoked token is replaced', async () => {
  getFakeCredential('agency').status = 'disabled';
  await renderApp();

  await pressButton('Sign in');
  await pressButton('Use API token / key');
  await fillField('API token', TEST_LOGINS.dnsOnly.secret);
  await pressButton('Verify');

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

it('recovers through Retry when a refresh timed out', async () => {
  const { runtime, fakes } = await createTestRuntime({ logins: [] });
  await saveExpiredOauthCredential(runtime);
  fakes.backend.tokens = ROTATED_TOKENS;
  fakes.backend.mode.setValue('timeout');
  await renderApp({
    fakes,
    logins: [],
    url: `/zones/${getFakeZone('alpine-notes.example').id}?tab=dns`,
  });
  await screen.findByText('Couldn’t renew your sign-in');
  fakes.backend.mode.setValue('success');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Search 6 records')).toBeOnTheScreen();
});

it('renames a credential', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Agency/);
  await fillField('Name', ' Work ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Work/ })).toBeOnTheScreen();
});

it('returns to Welcome when the last credential is removed', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Agency/);
  await pressButton('Remove account');
  await pressButton('Remove');

  expect(
    await screen.findByRole('button', { name: 'Sign in with Cloudflare' }),
  ).toBeOnTheScreen();
});

it('keeps the chosen theme after a restart', async () => {
  const { app, fakes } = await renderApp({ url: '/settings' });
  await pressByRole('radio', 'Dark');
  app.unmount();

  await renderApp({ url: '/settings', fakes });

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
