import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { INTERVAL_MS } from '@/lib/timeBuckets';
import {
  getDeploymentUrl,
  getFakeDeployment,
} from '../support/accountFixtures';
import { leaveApp, renderWithLock } from '../support/lock';
import { listPollTimers, runPollTimers } from '../support/polling';
import { pressButton, renderApp } from '../support/renderApp';

const RUNNING_BUILD = 'Document the webhooks API';

function waitUntilPolling() {
  return waitFor(() => expect(listPollTimers()).not.toEqual([]));
}

it('refreshes a running build until its last log line', async () => {
  await renderApp({ url: getDeploymentUrl('atlas-docs', RUNNING_BUILD) });
  await screen.findByText('building for production...');
  getFakeDeployment('atlas-docs', RUNNING_BUILD).stageSeconds = [1, 1, 1, 1, 1];

  runPollTimers(5000);

  expect(
    await screen.findByText('Success: Your site was deployed!'),
  ).toBeOnTheScreen();
});

it('does not poll a project without a running build', async () => {
  await renderApp({ url: '/compute/pages/storefront' });
  await screen.findByText('The latest deployment failed');
  await screen.findByText('Launch the winter sale');

  expect(listPollTimers()).toEqual([]);
});

it.each([
  ['the list', () => '/compute'],
  ['a project', () => '/compute/pages/atlas-docs'],
  ['a deployment', () => getDeploymentUrl('atlas-docs', RUNNING_BUILD)],
])('stops polling %s while another route covers it', async (_title, getUrl) => {
  await renderApp({ url: getUrl() });
  await waitUntilPolling();

  act(() => router.navigate('/sheets/accounts'));

  await waitFor(() => expect(listPollTimers()).toEqual([]));
});

it('stops polling behind the lock screen', async () => {
  const { fakes } = await renderWithLock({ url: '/compute/pages/atlas-docs' });
  await waitUntilPolling();

  leaveApp(fakes, 61_000);

  await waitFor(() => expect(listPollTimers()).toEqual([]));
});

describe('relative times', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('updates the age of a deployment on return to the list', async () => {
    await renderApp({ url: '/compute' });
    await pressButton(/^api-gateway/);
    await screen.findByText('Roll back to version 141');
    const returnTime = Date.now() + 5 * INTERVAL_MS.hour;
    jest.spyOn(Date, 'now').mockReturnValue(returnTime);

    await pressButton('Back');

    expect(await screen.findByText('Worker · 5 h ago')).toBeOnTheScreen();
  });
});
