import { screen } from '@testing-library/react-native';
import { acceptAccessToken } from '../support/oauth';
import { fillField, pressButton, renderApp } from '../support/renderApp';

it('acceptance 1: an approved OAuth sign-in opens that account’s zones', async () => {
  acceptAccessToken();
  await renderApp({ logins: [] });

  await pressButton('Sign in with Cloudflare');

  expect(await screen.findByText('alpine-notes.example')).toBeOnTheScreen();
});

it('acceptance 2: an invalid token shows an inline error and stores nothing', async () => {
  const { runtime, fakes } = await renderApp({ logins: [] });

  await pressButton('Use API token / key');
  await fillField('API token', 'cfut_wrong');
  await pressButton('Verify');

  expect(
    await screen.findByText(/doesn’t recognize this token/),
  ).toBeOnTheScreen();
  expect(await fakes.secrets.storage.getAllKeys()).toEqual([]);
  expect(runtime.stores.credentials.getState().credentials).toEqual([]);
});
