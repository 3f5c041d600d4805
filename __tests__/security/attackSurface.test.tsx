import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addFault,
  clearFaults,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { pressButton, renderApp, renderZone } from '../support/renderApp';
import { findEventRows } from './support';

const CRITICAL_ISSUE = /^Record points to a dead host/;

async function openCriticalIssue() {
  const app = await renderZone('northwind.example', 'security');
  await pressButton(CRITICAL_ISSUE);
  return app;
}

describe('report', () => {
  it('counts the open issues of each severity', async () => {
    await renderZone('northwind.example', 'security');

    for (const name of ['1 Critical', '0 High', '2 Medium', '3 Low', '0 Info'])
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('says when a zone has no issues', async () => {
    await renderZone('quarry.example', 'security');

    expect(await screen.findByText('No open issues')).toBeOnTheScreen();
  });

  it('lists only the issues of the pressed severity', async () => {
    await renderZone('northwind.example', 'security');

    await pressButton('2 Medium');

    expect(await screen.findByText('No valid DMARC record')).toBeOnTheScreen();
    expect(screen.queryByText('HSTS is off')).toBeNull();
  });

  it('names its missing permission while the events still load', async () => {
    addFault({ kind: 'forbidden', path: '/insights' });

    await renderZone('northwind.example', 'security');

    expect(
      await screen.findByText(
        'This token lacks permission Zone › Zone Settings › Read',
      ),
    ).toBeOnTheScreen();
    expect(await findEventRows()).not.toHaveLength(0);
  });

  it('loads on Retry after a server error', async () => {
    addFault({ kind: 'server_error', path: '/insights' });
    await renderZone('northwind.example', 'security');
    await screen.findByText('Couldn’t load this');
    clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('6 open issues')).toBeOnTheScreen();
  });
});

describe('issue sheet', () => {
  it('leads from a DNS issue to the DNS tab', async () => {
    await openCriticalIssue();

    await pressButton('Open DNS records');

    expect(
      await screen.findByRole('tab', { name: 'DNS', selected: true }),
    ).toBeOnTheScreen();
  });

  it('removes a dismissed issue from the report', async () => {
    await openCriticalIssue();

    await pressButton('Dismiss');

    expect(await screen.findByText('5 open issues')).toBeOnTheScreen();
  });

  it('reopens a dismissed issue on Undo', async () => {
    await openCriticalIssue();
    await pressButton('Dismiss');
    await screen.findByText('5 open issues');

    await pressButton('Undo');

    expect(await screen.findByText('6 open issues')).toBeOnTheScreen();
    expect(getRequests('/dismiss').at(-1)?.body).toEqual({ dismiss: false });
  });

  it('stays open and names the permission when the dismissal is refused', async () => {
    addFault({ kind: 'forbidden', path: '/dismiss' });
    await openCriticalIssue();

    await pressButton('Dismiss');

    expect(await screen.findByText(/Zone Settings › Edit/)).toBeOnTheScreen();
    expect(screen.getByText('What to do')).toBeOnTheScreen();
  });

  it('disables Dismiss while offline', async () => {
    const { fakes } = await openCriticalIssue();

    act(() => fakes.isConnected.setValue(false));

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
  });
});

describe('without Pro', () => {
  it('opens the paywall from the locked report', async () => {
    await renderZone('bluefern.example', 'security', { isPro: false });

    await pressButton('Unlock the report');

    expect(await screen.findByText('Zonelight Pro')).toBeOnTheScreen();
  });

  it('requests no insights for a link to the issue list', async () => {
    const { id } = getFakeZone('bluefern.example');

    await renderApp({ url: `/zones/${id}/security-issues` });

    expect(await screen.findByText('Unlock the report')).toBeOnTheScreen();
    expect(getRequests('/insights')).toEqual([]);
  });

  it('hides the cached report when Pro lapses', async () => {
    const { fakes } = await renderZone('bluefern.example', 'security');
    await screen.findByText('2 open issues');

    act(() => fakes.billing.expireEntitlement());

    await waitFor(() => expect(screen.queryByText('2 open issues')).toBeNull());
    expect(screen.getByText('Unlock the report')).toBeOnTheScreen();
  });
});
