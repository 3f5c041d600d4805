import { act, screen } from '@testing-library/react-native';
import { getAccessRules } from '@dev/fake-cloudflare/fixtures/accessRules';
import type { FakeEvent } from '@dev/fake-cloudflare/fixtures/firewallEvents';
import { addFault, getFakeZone } from '../support/fakeCloudflare';
import { pressButton, renderApp, renderZone } from '../support/renderApp';
import { addFakeEvents, buildFakeEvent, ZONE_NAME } from './fakeEvents';
import { openFirstEvent } from './support';

const ADDRESS = '192.0.2.44';

function findFakeRule(address: string) {
  return getAccessRules(getFakeZone(ZONE_NAME)).find(
    rule => rule.configuration.value === address,
  );
}

async function renderEvent(overrides: Partial<FakeEvent> = {}) {
  addFakeEvents([buildFakeEvent(1, { clientIP: ADDRESS, ...overrides })]);
  const app = await renderZone(ZONE_NAME, 'security');
  await openFirstEvent();
  return app;
}

async function confirmBlock() {
  await pressButton('Block this IP');
  await pressButton('Block');
}

function renderBlockedAddresses(zoneName = ZONE_NAME) {
  return renderApp({
    url: `/zones/${getFakeZone(zoneName).id}/blocked-addresses`,
    isPro: true,
  });
}

describe('event sheet', () => {
  it('shows the visitor, the request and the rule', async () => {
    await renderEvent({
      rayName: '8f2c41d07be39a56',
      clientCountryName: 'BR',
      clientRequestPath: '/search',
      clientRequestQuery: '?q=1',
      userAgent: 'curl/8.16.0',
      source: 'rateLimit',
      description: 'Limit searches',
    });

    for (const text of [
      'Rate limiting',
      'Limit searches',
      ADDRESS,
      '🇧🇷 Brazil',
      'northwind.example/search?q=1',
      'curl/8.16.0',
      '8f2c41d07be39a56',
    ])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('blocks the address after a confirmation', async () => {
    await renderEvent();

    await confirmBlock();

    expect(await screen.findByText(`Blocked ${ADDRESS}`)).toBeOnTheScreen();
    expect(findFakeRule(ADDRESS)?.mode).toBe('block');
  });

  it('removes the new rule on Undo', async () => {
    await renderEvent();
    await confirmBlock();
    await screen.findByText('Firewall events');

    await pressButton('Undo');

    await screen.findByText('Change undone');
    expect(findFakeRule(ADDRESS)).toBeUndefined();
  });

  it('stays open and shows the error when the block fails', async () => {
    addFault({ kind: 'server_error', path: '/access_rules', method: 'POST' });
    await renderEvent();

    await confirmBlock();

    expect(await screen.findByText('Firewall event')).toBeOnTheScreen();
    expect(screen.getByText(/^Cloudflare had a problem/)).toBeOnTheScreen();
  });

  it('recognizes a blocked IPv6 address in another spelling', async () => {
    await renderEvent({ clientIP: '2001:0db8:0bad::7' });

    expect(await screen.findByText('This IP is blocked')).toBeOnTheScreen();
  });

  it('names the missing permission in place of the button', async () => {
    addFault({ kind: 'forbidden', path: '/access_rules' });

    await renderEvent();

    expect(await screen.findByText(/Firewall Services/)).toBeOnTheScreen();
    expect(screen.queryByText('Block this IP')).toBeNull();
  });

  it('disables the button while offline', async () => {
    const { fakes } = await renderEvent();

    act(() => fakes.isConnected.setValue(false));

    expect(
      screen.getByRole('button', { name: 'Block this IP' }),
    ).toBeDisabled();
  });
});

describe('blocked address list', () => {
  it('unblocks an address after a confirmation', async () => {
    await renderBlockedAddresses();

    await pressButton(/203.0.113.201/);
    await pressButton('Unblock');

    await screen.findByText('Blocked IPs');
    expect(screen.queryByText('203.0.113.201')).toBeNull();
    expect(findFakeRule('203.0.113.201')).toBeUndefined();
  });

  it('restores an unblocked range with its notes on Undo', async () => {
    await renderBlockedAddresses();
    await pressButton(/198.19.40.0/);
    await pressButton('Unblock');
    await screen.findByText('Blocked IPs');

    await pressButton('Undo');

    expect(
      await screen.findByText('Price scraper · just now'),
    ).toBeOnTheScreen();
  });

  it('offers no Unblock for a rule of the whole account', async () => {
    await renderBlockedAddresses();

    await screen.findByText('192.0.2.251');

    expect(screen.queryByRole('button', { name: /192.0.2.251/ })).toBeNull();
  });

  it('says when nothing is blocked', async () => {
    await renderBlockedAddresses('kiln.example');

    expect(await screen.findByText('No blocked IPs')).toBeOnTheScreen();
  });
});
