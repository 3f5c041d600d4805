import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getFakeAccount } from '../support/accountFixtures';
import {
  addFault,
  getFakeCredential,
  getRequests,
} from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';

const getRows = () => screen.queryAllByText(/^(Worker|Pages) · /);

it('filters the list by kind', async () => {
  await renderApp({ url: '/compute' });
  await screen.findByText('All 7');

  await pressByRole('radio', 'Pages 3');

  await waitFor(() => expect(getRows()).toHaveLength(3));
});

it('finds the last of 400 Workers from a search in any case and with spaces', async () => {
  await renderApp({ url: '/compute', logins: ['large'] });

  await fillField('Search Workers and Pages', ' SITE-400 ');

  expect(await screen.findByText('site-400-router')).toBeOnTheScreen();
});

it('shows Pages projects to a token that cannot read Workers', async () => {
  getFakeCredential('agency').scopes = ['zone.read', 'page.read'];

  await renderApp({ url: '/compute' });

  expect(
    await screen.findByText(/lacks permission Account › Workers Scripts/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('storefront')).toBeOnTheScreen();
});

it('shows an empty state in an account without Workers or projects', async () => {
  await renderApp({ url: '/compute', logins: ['empty'] });

  expect(await screen.findByText('Nothing deployed yet')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  addFault({ kind: 'dropped', path: '/accounts/' });

  await renderApp({ url: '/compute' });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('does not load a linked Worker of another account', async () => {
  await renderApp({
    url: `/compute/worker/booking-proxy?accountId=${getFakeAccount('Northwind Clients').id}`,
  });

  expect(await screen.findByText('Not in this account')).toBeOnTheScreen();
  expect(getRequests('booking-proxy')).toEqual([]);
});

describe('in the wide layout', () => {
  const phoneWindow = Dimensions.get('window');

  beforeAll(() =>
    Dimensions.set({ window: { ...phoneWindow, width: 1280, height: 800 } }),
  );
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('empties the detail pane when the account is switched', async () => {
    const { runtime } = await renderApp({ url: '/compute' });
    await pressButton(/^api-gateway/);
    await screen.findByText('Roll back to version 141');

    runtime.stores.settings.setState({
      activeAccountId: getFakeAccount('Northwind Clients').id,
    });

    await screen.findByText('booking-proxy');
    expect(screen.queryByText('api-gateway')).toBeNull();
  });
});
