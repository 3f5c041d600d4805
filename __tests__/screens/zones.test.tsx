import { act, screen, waitFor } from '@testing-library/react-native';
import type { Fakes } from '@dev/fakes/createFakes';
import { addFault, clearFaults, getRequests } from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  renderZone,
} from '../support/renderApp';

const ZONES_ENTRY_KEY = 'query-["agency","zones"]';

async function cacheZonesAndQuit(): Promise<Fakes> {
  const { app, fakes } = await renderApp();
  await waitFor(() =>
    expect(fakes.storage.entries.has(ZONES_ENTRY_KEY)).toBe(true),
  );
  app.unmount();
  return fakes;
}

it('shows the status, plan and SSL mode in a row', async () => {
  await renderApp({ isPro: true });

  expect(await screen.findByText('Paused · Free · SSL off')).toBeOnTheScreen();
});

it.each(['CAFÉ', 'xn--caf'])(
  'finds an internationalized zone by %s',
  async text => {
    await renderApp({ isPro: true });

    await fillField(/^Search domains/, text);

    await waitFor(() =>
      expect(screen.queryByText('bluefern.example')).toBeNull(),
    );
    expect(screen.getByText('café-lumen.example')).toBeOnTheScreen();
  },
);

it('lists only zones that are not active under "Needs attention" on the free tier', async () => {
  await renderApp();

  await pressByRole('radio', 'Needs attention 3');

  expect(
    screen
      .getAllByText(/\.example$/)
      .map(text => text.props.children)
      .sort(),
  ).toEqual(['harbor.example', 'oldshop.example', 'saltmarsh.example']);
});

it('pins a zone from its menu', async () => {
  await renderZone('zephyr-cycles.example', 'dns');

  await pressButton('Domain menu');
  await pressButton('Pin to top');
  await pressButton('Back');

  expect(
    await screen.findByRole('radio', { name: 'Pinned 1' }),
  ).toBeOnTheScreen();
});

it('links to Cloudflare when the account has no domains', async () => {
  await renderApp({ logins: ['empty'] });

  expect(await screen.findByText('No domains yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add a domain' }),
  ).toBeOnTheScreen();
});

it('sends at most 40 requests to open an account of 500 zones', async () => {
  const { runtime } = await renderApp({ logins: ['large'], isPro: true });

  await screen.findAllByText(/Strict SSL/);
  await waitFor(() =>
    expect(runtime.queryCache.queryClient.isFetching()).toBe(0),
  );

  expect(getRequests().length).toBeLessThanOrEqual(40);
});

it('shows cached zones after a restart before any response arrives', async () => {
  const fakes = await cacheZonesAndQuit();
  addFault({ kind: 'no_response' });

  await renderApp({ fakes });

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

it('fetches the zones again when their cache entry is corrupt', async () => {
  const fakes = await cacheZonesAndQuit();
  fakes.storage.entries.set(ZONES_ENTRY_KEY, '{"state":{"da');

  await renderApp({ fakes });

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

it('shows a toast while it waits out a rate limit', async () => {
  addFault({ kind: 'rate_limit', retryAfterSeconds: 300 });

  await renderApp();

  expect(await screen.findByText(/Pausing for 5 min/)).toBeOnTheScreen();
});

it('loads the list through Retry after a server error', async () => {
  addFault({ kind: 'server_error' });
  await renderApp();
  await screen.findByText('Couldn’t load this');
  clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('atlas-docs.example')).toBeOnTheScreen();
});

it('removes the offline banner on reconnect', async () => {
  const { fakes } = await renderApp();
  await screen.findByText('atlas-docs.example');
  act(() => fakes.isConnected.setValue(false));
  await screen.findByText(/^Offline/);

  act(() => fakes.isConnected.setValue(true));

  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

it('loads by itself once an unreachable Cloudflare answers again', async () => {
  addFault({ kind: 'dropped' });
  await renderApp();
  await screen.findByText('You’re offline');

  clearFaults();

  expect(
    await screen.findByText('atlas-docs.example', {}, { timeout: 60_000 }),
  ).toBeOnTheScreen();
});
