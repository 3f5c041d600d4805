import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakes } from '@dev/fakes/createFakes';
import { getFakeZone, getRequests } from '../support/fakeCloudflare';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderZone,
} from '../support/renderApp';
import { createTestRuntime } from '../support/testRuntime';

const BUY_LABEL = 'Start 7-day free trial';

async function openPaywall(fakes = createFakes()) {
  const rendered = await renderApp({ logins: ['personal'], fakes });
  await pressButton(/driftwood/);
  return {
    ...rendered,
    isPro: () =>
      rendered.runtime.stores.entitlement.getState().entitlement.isPro,
  };
}

function findZoneScreen() {
  return screen.findByRole('heading', { name: 'driftwood.example' });
}

it('continues to the tapped zone after a purchase', async () => {
  await openPaywall();

  await pressButton(BUY_LABEL);

  expect(await findZoneScreen()).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const { fakes } = await openPaywall();

  await pressByRole('radio', /Lifetime/);
  await pressButton('Buy for $49.99');

  await waitFor(() => expect(fakes.billing.entitlement.plan).toBe('lifetime'));
});

it.each([
  ['cancelled', /was cancelled/],
  ['pending', /waiting for approval/],
  ['unavailable', /can’t be reached/],
] as const)(
  'stays on the free tier with a message when the purchase is %s',
  async (failure, expectedMessage) => {
    const { fakes, isPro } = await openPaywall();
    await screen.findByRole('button', { name: BUY_LABEL });
    fakes.billing.failure.setValue(failure);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(isPro()).toBe(false);
  },
);

it('unlocks when a pending purchase is approved later', async () => {
  const { fakes } = await openPaywall();
  fakes.billing.failure.setValue('pending');
  await pressButton(BUY_LABEL);
  await screen.findByText(/waiting for approval/);

  fakes.billing.approvePendingPurchase();

  expect(await findZoneScreen()).toBeOnTheScreen();
});

it('mentions no trial to a user who is not eligible', async () => {
  const fakes = createFakes();
  fakes.billing.isTrialEligible = false;

  await openPaywall(fakes);

  expect(
    await screen.findByRole('button', { name: 'Subscribe for $19.99' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

it('offers Retry when the plans cannot be loaded', async () => {
  const fakes = createFakes();
  fakes.billing.failure.setValue('unavailable');

  await openPaywall(fakes);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('restores an earlier purchase', async () => {
  const { fakes } = await openPaywall();
  fakes.billing.entitlement = { isPro: true, plan: 'lifetime', inTrial: false };

  await pressButton('Restore purchases');

  expect(await findZoneScreen()).toBeOnTheScreen();
});

it('says so when there is no purchase to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
});

it('fetches nothing for a deep link to a locked zone', async () => {
  await renderZone('driftwood.example', 'dns', {
    logins: ['personal'],
    isPro: false,
  });

  expect(await screen.findByText('This domain needs Pro')).toBeOnTheScreen();
  expect(getRequests(getFakeZone('driftwood.example').id)).toEqual([]);
});

it('opens the paywall for a deep link that adds a second credential', async () => {
  await renderApp({ url: '/modals/token' });

  expect(await screen.findByText('Add all your accounts.')).toBeOnTheScreen();
});

it('keeps Pro after a restart while the store is unreachable', async () => {
  const { fakes } = await createTestRuntime({
    logins: ['personal'],
    isPro: true,
  });
  fakes.billing.failure.setValue('unavailable');

  await renderZone('driftwood.example', 'dns', {
    fakes,
    logins: [],
    isPro: false,
  });

  expect(await screen.findByLabelText('Search 6 records')).toBeOnTheScreen();
});

describe('a lapse', () => {
  async function lapseInOpenZone() {
    const rendered = await renderZone('driftwood.example', 'dns', {
      logins: ['personal', 'agency'],
    });
    await screen.findByLabelText('Search 6 records');
    rendered.fakes.billing.expireEntitlement();
    await screen.findByText('This domain needs Pro');
    return rendered;
  }

  it('locks the open zone and deletes nothing', async () => {
    const { runtime, fakes } = await lapseInOpenZone();

    expect(runtime.stores.credentials.getState().credentials).toHaveLength(2);
    expect((await fakes.storage.getAllKeys()).join()).toContain(
      getFakeZone('driftwood.example').id,
    );
  });

  it('ends with a new subscription', async () => {
    await lapseInOpenZone();

    await pressButton('See Pro plans');
    await pressButton('Subscribe for $19.99');

    expect(await screen.findByLabelText('Search 6 records')).toBeOnTheScreen();
  });

  it('is noticed on resume', async () => {
    const { fakes } = await renderZone('driftwood.example', 'dns', {
      logins: ['personal'],
    });
    await screen.findByLabelText('Search 6 records');
    fakes.billing.entitlement = { isPro: false, plan: 'none', inTrial: false };

    act(() => fakes.appState.setValue('active'));

    expect(await screen.findByText('This domain needs Pro')).toBeOnTheScreen();
  });
});
