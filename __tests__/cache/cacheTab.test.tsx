import { screen } from '@testing-library/react-native';
import { addFault, getRequests } from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderZone,
} from '../support/renderApp';

const URLS = Array.from(
  { length: 250 },
  (_, index) => `https://kiln.example/${index}`,
);

async function enterUrls(text: string) {
  await renderZone('kiln.example', 'cache');
  await pressButton(/^URLs/);
  await fillField('URLs to purge', text);
}

async function confirmPurge(buttonName: string) {
  await pressButton(buttonName);
  await pressButton('Purge');
}

describe('Purge everything', () => {
  it('sends nothing when the confirmation is cancelled', async () => {
    await renderZone('kiln.example', 'cache');

    await pressButton('Purge everything');
    await pressButton('Cancel');

    await screen.findByRole('switch', { name: 'Development mode' });
    expect(getRequests('/purge_cache')).toEqual([]);
  });

  it('shows an error toast and keeps the confirmation open after a server error', async () => {
    addFault({ kind: 'server_error', path: '/purge_cache' });
    await renderZone('kiln.example', 'cache');

    await confirmPurge('Purge everything');

    expect(
      await screen.findByText(/^Cloudflare had a problem/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Purge everything?')).toBeOnTheScreen();
  });

  it('is enabled while development mode is still loading', async () => {
    addFault({ kind: 'no_response', path: '/development_mode' });
    await renderZone('kiln.example', 'cache');

    expect(
      await screen.findByRole('button', { name: 'Purge everything' }),
    ).toBeEnabled();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('names the missing permission', async () => {
    await renderZone('kiln.example', 'cache', { logins: ['dnsOnly'] });

    await confirmPurge('Purge everything');

    expect(
      await screen.findByText(
        'This token lacks permission Zone › Cache Purge › Purge',
      ),
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { fakes } = await renderZone('kiln.example', 'cache');
    await screen.findByRole('switch', { name: 'Development mode' });

    fakes.isConnected.setValue(false);

    await screen.findByText(/^Offline · updated/);
    expect(
      screen.getByRole('button', { name: 'Purge everything' }),
    ).toBeDisabled();
  });

  it('is available from the zone menu', async () => {
    await renderZone('kiln.example', 'dns');

    await pressButton('Domain menu');
    await confirmPurge('Purge everything');

    expect(await screen.findByText('Cache purged')).toBeOnTheScreen();
  });
});

describe('custom purge', () => {
  it('purges the entries of the chosen kind', async () => {
    await enterUrls('blog, images');

    await pressByRole('radio', 'Tags');
    await confirmPurge('Purge 2 tags');

    await screen.findByText('Purged 2 tags');
    expect(getRequests('/purge_cache')).toMatchObject([
      { body: { tags: ['blog', 'images'] } },
    ]);
  });

  it('refuses a blank list', async () => {
    await enterUrls(' \n');

    await pressButton('Purge URLs');

    expect(
      await screen.findByText('Enter at least one URL.'),
    ).toBeOnTheScreen();
  });

  it('names an entry outside the zone', async () => {
    await enterUrls('kiln.example/a\number.example/b');

    await pressButton('Purge URLs');

    expect(
      await screen.findByText('“umber.example/b” is outside kiln.example.'),
    ).toBeOnTheScreen();
  });

  it('shows the progress of a long list', async () => {
    addFault({ kind: 'no_response', path: '/purge_cache', skipCount: 1 });
    await enterUrls(URLS.join('\n'));

    await confirmPurge('Purge 250 URLs');

    expect(await screen.findByText('Sent 100 of 250')).toBeOnTheScreen();
  });

  describe('when one batch of 250 URLs fails', () => {
    beforeEach(async () => {
      addFault({
        kind: 'server_error',
        path: '/purge_cache',
        skipCount: 1,
        count: 1,
      });
      await enterUrls(URLS.join('\n'));
      await confirmPurge('Purge 250 URLs');
      await screen.findByRole('button', {
        name: 'Purge 100 URLs',
        busy: false,
      });
    });

    it('says which URLs were not purged', () => {
      expect(
        screen.getByRole('status', { name: '100 of 250 URLs not purged' }),
      ).toBeOnTheScreen();
      expect(screen.getByLabelText('URLs to purge')).toHaveDisplayValue(
        URLS.slice(100, 200).join('\n'),
      );
    });

    it('retries only those URLs', async () => {
      await confirmPurge('Purge 100 URLs');

      await screen.findByText('Purged 100 URLs');
      expect(getRequests('/purge_cache').at(-1)?.body).toEqual({
        files: URLS.slice(100, 200),
      });
    });
  });
});
