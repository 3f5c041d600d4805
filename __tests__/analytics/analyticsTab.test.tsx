import { act, screen } from '@testing-library/react-native';
import {
  addFault,
  clearFaults,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderZone,
} from '../support/renderApp';
import type { RuntimeOptions } from '../support/testRuntime';

const HOURLY_CHART = 'Requests chart, last 24 hours';

function renderAnalytics(options?: RuntimeOptions) {
  return renderZone('atlas-docs.example', 'analytics', options);
}

function countQueries(dataset: string) {
  return getRequests('/graphql').filter(({ body }) =>
    JSON.stringify(body).includes(dataset),
  ).length;
}

describe('ranges', () => {
  it.each([
    ['7 d', 'Requests chart, last 7 days'],
    ['30 d', 'Requests chart, last 30 days'],
  ])(
    'shows %s of a zone on Cloudflare’s Free plan',
    async (option, chartLabel) => {
      await renderAnalytics();

      await pressByRole('radio', option);

      expect(await screen.findByLabelText(chartLabel)).toBeOnTheScreen();
    },
  );

  it('does not fetch a locked range', async () => {
    await renderAnalytics({ isPro: false });

    await pressByRole('radio', '30 d');
    await screen.findByText('Zonelight Pro');

    expect(countQueries('httpRequests1dGroups')).toBe(0);
  });

  it('continues to the tapped range after a purchase', async () => {
    await renderAnalytics({ isPro: false });

    await pressByRole('radio', '7 d');
    await pressButton(/free trial/);

    expect(
      await screen.findByLabelText('Requests chart, last 7 days'),
    ).toBeOnTheScreen();
  });

  it('returns to 24 h when Pro lapses', async () => {
    const { runtime } = await renderAnalytics();
    await pressByRole('radio', '7 d');
    await screen.findByLabelText('Requests chart, last 7 days');

    const { entitlement, setEntitlement } =
      runtime.stores.entitlement.getState();
    await act(async () => setEntitlement({ ...entitlement, isPro: false }));

    expect(await screen.findByLabelText(HOURLY_CHART)).toBeOnTheScreen();
  });

  it('limits a free user’s deep link to the country list to 24 h', async () => {
    await renderApp({
      url: `/modals/countries?zoneId=${getFakeZone('atlas-docs.example').id}&range=30d`,
    });

    expect(
      await screen.findByText('atlas-docs.example · last 24 hours'),
    ).toBeOnTheScreen();
  });
});

describe('content', () => {
  it.each(['Bandwidth', 'Threats'])(
    'charts %s without another request',
    async metric => {
      await renderAnalytics();

      await pressByRole('radio', new RegExp(`^${metric}`));

      expect(
        screen.getByLabelText(`${metric} chart, last 24 hours`),
      ).toBeOnTheScreen();
      expect(countQueries('httpRequests1hGroups')).toBe(1);
    },
  );

  it('opens the full country list in the chosen order', async () => {
    await renderAnalytics();

    await pressByRole('radio', 'By bandwidth');
    await pressButton(/^See all \d+$/);

    expect(
      await screen.findByText('atlas-docs.example · last 24 hours'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'By bandwidth' })).toBeChecked();
  });

  it('shows origin time, and why TTFB is missing, on Cloudflare’s Free plan', async () => {
    await renderAnalytics();

    expect(
      await screen.findByText('Not in this domain’s Cloudflare plan'),
    ).toBeOnTheScreen();
    expect(await screen.findByText(/^\d+ ms$/)).toBeOnTheScreen();
  });

  it('keeps the chart when the timings fail', async () => {
    addFault({ kind: 'server_error', bodyText: 'originResponseDurationMs' });
    await renderAnalytics();

    await screen.findByText('Couldn’t load this');

    expect(screen.getByLabelText(HOURLY_CHART)).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    addFault({ kind: 'no_response', path: '/graphql' });
    await renderAnalytics();

    await screen.findByRole('radio', { name: '24 h' });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('explains why a pending zone has no traffic', async () => {
    await renderZone('harbor.example', 'analytics');

    expect(
      await screen.findByText(/once this domain uses Cloudflare’s nameservers/),
    ).toBeOnTheScreen();
  });

  it('shows a dash for the cache ratio at zero requests', async () => {
    await renderZone('oldshop.example', 'analytics');

    expect(await screen.findByText('–')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    addFault({ kind: 'server_error', path: '/graphql' });
    await renderAnalytics();
    await screen.findByText('Couldn’t load this');

    clearFaults();
    await pressButton('Retry');

    expect(await screen.findByLabelText(HOURLY_CHART)).toBeOnTheScreen();
  });

  it('names the missing permission', async () => {
    await renderAnalytics({ logins: ['dnsOnly'] });

    expect(
      await screen.findByText(
        'This token lacks permission Zone › Analytics › Read',
      ),
    ).toBeOnTheScreen();
  });

  it('says that a range is not saved when Cloudflare is unreachable', async () => {
    addFault({ kind: 'dropped', bodyText: 'httpRequests1dGroups' });
    await renderAnalytics();

    await pressByRole('radio', '7 d');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('keeps the chart under the offline banner', async () => {
    const { fakes } = await renderAnalytics();
    await screen.findByLabelText(HOURLY_CHART);

    act(() => fakes.isConnected.setValue(false));

    expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText(HOURLY_CHART)).toBeOnTheScreen();
  });
});
