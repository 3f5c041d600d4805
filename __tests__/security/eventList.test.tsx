import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { addFault, clearFaults, getRequests } from '../support/fakeCloudflare';
import { listPollTimers, runPollTimers } from '../support/polling';
import {
  fillField,
  pressButton,
  pressByRole,
  renderZone,
} from '../support/renderApp';
import {
  addFakeEvents,
  buildFakeEvent,
  buildFakeEvents,
  ZONE_NAME,
} from './fakeEvents';
import { EVENT_ROW_NAME, findEventRows, openFirstEvent } from './support';

const END_OF_LIST = /^No more events in the last 7 days/;

async function renderEvents() {
  const app = await renderZone(ZONE_NAME, 'security');
  await findEventRows();
  return app;
}

async function renderFreeEvents() {
  await renderZone('bluefern.example', 'security', { isPro: false });
  await findEventRows();
}

describe('refresh', () => {
  it('shows a new event after 30 s', async () => {
    addFakeEvents([buildFakeEvent(60)]);
    await renderEvents();
    addFakeEvents([buildFakeEvent(1, { clientRequestPath: '/new' })]);

    runPollTimers(30_000);

    expect(await findEventRows(/\/new, /)).toHaveLength(1);
  });

  it('stops while another screen covers the list', async () => {
    await renderEvents();

    await openFirstEvent();
    await screen.findByText('Firewall event');

    expect(listPollTimers()).toEqual([]);
  });

  it('keeps the rows and stops saying Live when a refresh fails', async () => {
    addFakeEvents(buildFakeEvents(3));
    await renderEvents();
    addFault({ kind: 'server_error', path: '/graphql' });

    runPollTimers(30_000);

    expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    expect(await findEventRows()).toHaveLength(3);
    expect(screen.queryByText(/^Live/)).toBeNull();
  });
});

describe('older events', () => {
  it('mounts a bounded number of rows', async () => {
    await renderEvents();

    expect((await findEventRows()).length).toBeLessThan(40);
  });

  it('loads a failed page on Retry', async () => {
    addFakeEvents(buildFakeEvents(150));
    await renderEvents();
    addFault({ kind: 'server_error', path: '/graphql' });
    await pressButton('Load');
    await screen.findByText('Couldn’t load more events');
    clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText(END_OF_LIST)).toBeOnTheScreen();
  });

  it('writes no event to storage', async () => {
    addFakeEvents(buildFakeEvents(150));
    const { fakes } = await renderEvents();

    await pressButton('Load');
    await screen.findByText(END_OF_LIST);

    const storedText = [...fakes.storage.entries].join();
    expect(storedText).toContain('insights');
    expect(storedText).not.toContain('rayId');
  });
});

describe('search', () => {
  it('lists only the events of a pasted Ray ID', async () => {
    addFakeEvents(buildFakeEvents(150));
    addFakeEvents([
      buildFakeEvent(900, {
        rayName: '8f2c41d07be39a56',
        clientRequestPath: '/reported',
      }),
    ]);
    await renderEvents();

    await fillField('IP or Ray ID', '8f2c41d07be39a56-AMS');

    await findEventRows(/\/reported, /);
    expect(await findEventRows()).toHaveLength(1);
  });

  it('asks for the whole address in place of the rows', async () => {
    await renderEvents();

    await fillField('IP or Ray ID', '192.0.2');

    expect(await screen.findByText(/^Enter a whole IP/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: EVENT_ROW_NAME })).toBeNull();
  });

  it('returns from No matches to all events', async () => {
    addFakeEvents(buildFakeEvents(3));
    await renderEvents();
    await fillField('IP or Ray ID', '192.0.2.99');

    await pressButton('Show all');

    expect(await findEventRows()).toHaveLength(3);
  });
});

describe('states', () => {
  it('shows a skeleton until the events arrive', async () => {
    addFault({ kind: 'no_response', path: '/graphql' });

    await renderZone(ZONE_NAME, 'security');
    await screen.findByText('6 open issues');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('explains why a paused zone has no events', async () => {
    await renderZone('oldshop.example', 'security');

    expect(await screen.findByText(/sees no traffic/)).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    addFault({ kind: 'server_error', path: '/graphql' });
    await renderZone(ZONE_NAME, 'security');
    await screen.findByText('Couldn’t load this');
    clearFaults();

    await pressButton('Retry');

    expect(await findEventRows()).not.toHaveLength(0);
  });

  it('names the missing permission', async () => {
    await renderZone(ZONE_NAME, 'security', { logins: ['dnsOnly'] });

    expect(
      await screen.findByText(
        'This token lacks permission Zone › Analytics › Read',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the rows under the offline banner', async () => {
    addFakeEvents(buildFakeEvents(3));
    const { fakes } = await renderEvents();

    act(() => fakes.isConnected.setValue(false));

    expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
    expect(await findEventRows()).toHaveLength(3);
  });
});

describe('without Pro', () => {
  it('opens the paywall from an action chip', async () => {
    await renderFreeEvents();

    await pressByRole('radio', 'Block');

    expect(await screen.findByText('Zonelight Pro')).toBeOnTheScreen();
  });

  it('does not refresh on an interval', async () => {
    await renderFreeEvents();

    expect(listPollTimers()).toEqual([]);
  });

  it('refreshes on a pull', async () => {
    await renderFreeEvents();
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);

    act(() => refreshControl?.props.onRefresh());

    await waitFor(() => expect(getRequests('/graphql')).toHaveLength(2));
  });

  it('drops the chosen filter when Pro lapses', async () => {
    const { fakes } = await renderZone('bluefern.example', 'security');
    await pressByRole('radio', 'Block');

    act(() => fakes.billing.expireEntitlement());

    expect(
      await screen.findByRole('radio', { name: 'All', checked: true }),
    ).toBeOnTheScreen();
  });
});
