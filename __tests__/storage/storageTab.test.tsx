import { screen, within } from '@testing-library/react-native';
import { getAccountStorage } from '@dev/fake-cloudflare/fixtures/storage';
import { createStableId } from '@dev/fake-cloudflare/random';
import { getFakeAccount } from '../support/accountFixtures';
import { addFault, getRequests } from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  type AppOptions,
} from '../support/renderApp';

function renderStorage(options: AppOptions = {}) {
  return renderApp({ url: '/storage', isPro: true, ...options });
}

it('leads a free user to the paywall without requesting storage', async () => {
  await renderStorage({ isPro: false });

  await pressButton('See Pro plans');

  expect(await screen.findByText('Zonelight Pro')).toBeOnTheScreen();
  expect(getRequests('/r2/')).toEqual([]);
});

it('locks a link to the detail sheet for a free user', async () => {
  await renderApp({
    url: `/sheets/storage-item?accountId=${getFakeAccount().id}&kind=r2&itemId=backups`,
  });

  expect(await screen.findByText('Storage needs Pro')).toBeOnTheScreen();
});

it('shows an empty state in an account without storage', async () => {
  await renderStorage({ logins: ['empty'] });

  expect(await screen.findByText('Nothing stored yet')).toBeOnTheScreen();
});

it('lists the other kinds when R2 is not enabled', async () => {
  await renderStorage({ logins: ['personal'] });

  expect(await screen.findByText('R2 is not enabled')).toBeOnTheScreen();
  expect(await screen.findByText('guestbook')).toBeOnTheScreen();
});

it('lists a bucket with a dash when sizes fail to load', async () => {
  addFault({ kind: 'server_error', bodyText: 'r2StorageAdaptiveGroups' });

  await renderStorage();

  await screen.findByText('Couldn’t load sizes');
  const row = screen.getByRole('button', { name: /^product-images/ });
  expect(within(row).getByText('–')).toBeOnTheScreen();
});

it('brings the largest of 1,011 databases into view when sorted by size', async () => {
  getAccountStorage(getFakeAccount('Fleet Hosting')).databases.push({
    name: 'warehouse',
    sizeBytes: 10 ** 10,
  });
  await renderStorage({ logins: ['large'] });
  await pressByRole('radio', 'D1');

  await pressButton(/^Sort/);
  await pressByRole('radio', 'Size');

  expect(await screen.findByText('warehouse')).toBeOnTheScreen();
});

it('finds a namespace by a pasted id', async () => {
  await renderStorage();

  await fillField(
    'Search by name or ID',
    ` ${createStableId('sessions').toUpperCase()} `,
  );

  expect(await screen.findByText('sessions')).toBeOnTheScreen();
  expect(screen.queryByText('feature-flags')).toBeNull();
});

it('shows the key count and id of a namespace in its sheet', async () => {
  await renderStorage();
  await pressByRole('radio', 'KV');

  await pressButton(/^sessions/);

  expect(await screen.findByText('928,114')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: `Copy Namespace ID: ${createStableId('sessions')}`,
    }),
  ).toBeOnTheScreen();
});
