import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_LOGINS } from '@dev/testLogins';
import { addFault } from '../support/fakeCloudflare';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const OAUTH_LABEL = 'Sign in with Cloudflare';

describe('OAuth', () => {
  it('requests offline access with PKCE', async () => {
    const { fakes } = await renderApp({ logins: [] });
    fakes.authBrowser.outcome = 'cancelled';

    await pressButton(OAUTH_LABEL);
    await screen.findByText(/cancelled/);

    expect(
      Object.fromEntries(
        new URL(fakes.authBrowser.openedUrls[0] ?? '').searchParams,
      ),
    ).toMatchObject({
      code_challenge_method: 'S256',
      code_challenge: expect.stringMatching(/^[\w-]{43}$/),
      scope: expect.stringContaining('offline_access'),
    });
  });

  it.each([
    ['cancelled', /was cancelled/],
    ['denied', /Access was denied/],
    ['wrong_state', /didn’t complete this sign-in/],
  ] as const)(
    'exchanges no code after the outcome %s',
    async (outcome, expectedMessage) => {
      const { fakes } = await renderApp({ logins: [] });
      fakes.authBrowser.outcome = outcome;

      await pressButton(OAUTH_LABEL);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(fakes.backend.requests).toEqual([]);
    },
  );

  it.each([
    ['timeout', 'Sign-in is taking longer than usual'],
    ['unreachable', /Can’t reach the sign-in server/],
    ['refused', /refused this sign-in/],
  ] as const)(
    'offers Retry after the server failure %s',
    async (mode, expectedMessage) => {
      const { fakes } = await renderApp({ logins: [] });
      fakes.backend.mode.setValue(mode);

      await pressButton(OAUTH_LABEL);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    },
  );

  it('shows the progress of the account verification', async () => {
    addFault({ kind: 'no_response' });
    await renderApp({ logins: [] });

    await pressButton(OAUTH_LABEL);

    expect(
      await screen.findByLabelText('Finding your accounts and domains'),
    ).toBeOnTheScreen();
  });
});

describe('token entry', () => {
  async function enterSecret(secret: string) {
    const rendered = await renderApp({ logins: [] });
    await pressButton('Use API token / key');
    await fillField('API token', secret);
    return rendered;
  }

  it('opens the zones, with no way back to Welcome', async () => {
    await enterSecret(`Bearer ${TEST_LOGINS.personal.secret}\n`);

    await pressButton('Verify');

    expect(await screen.findByText('alpine-notes.example')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('preselects the kind from the prefix', async () => {
    await enterSecret(TEST_LOGINS.accountToken.secret);

    expect(screen.getByRole('radio', { name: 'Account token' })).toBeChecked();
  });

  it('requires an e-mail address with a global key', async () => {
    await enterSecret(TEST_LOGINS.globalKey.secret);

    await pressButton('Verify');

    expect(
      await screen.findByText(/Enter the e-mail address/),
    ).toBeOnTheScreen();
  });

  it('signs in with a global key', async () => {
    await enterSecret(TEST_LOGINS.globalKey.secret);
    await fillField('Cloudflare e-mail', ` ${TEST_LOGINS.globalKey.email} `);

    await pressButton('Verify');

    expect(await screen.findByText('alpine-notes.example')).toBeOnTheScreen();
  });
});
