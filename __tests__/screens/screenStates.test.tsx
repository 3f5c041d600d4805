import { screen, waitFor } from '@testing-library/react-native';
import { getDeploymentUrl } from '../support/accountFixtures';
import {
  addFault,
  clearFaults,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { pressButton, renderApp } from '../support/renderApp';

function getZoneUrl(screenPath: string) {
  return `/zones/${getFakeZone('northwind.example').id}/${screenPath}`;
}

const SCREENS = [
  {
    title: 'Activity',
    getUrl: () => getZoneUrl('activity'),
    requestPath: '/logs/audit',
    content: 'Security level: Under attack',
    permission: 'Account › Account Settings',
  },
  {
    title: 'Attack surface',
    getUrl: () => getZoneUrl('security-issues'),
    requestPath: '/insights',
    content: 'HSTS is off',
    permission: 'Zone › Zone Settings',
  },
  {
    title: 'Blocked IPs',
    getUrl: () => getZoneUrl('blocked-addresses'),
    requestPath: '/access_rules',
    content: '203.0.113.201',
    permission: 'Zone › Firewall Services',
  },
  {
    title: 'Compute',
    getUrl: () => '/compute',
    requestPath: '/accounts/',
    content: 'api-gateway',
    permission: 'Account › Workers Scripts',
  },
  {
    title: 'a Worker',
    getUrl: () => '/compute/worker/api-gateway',
    requestPath: '/deployments',
    content: 'Roll back to version 141',
    permission: 'Account › Workers Scripts',
  },
  {
    title: 'the deployment history',
    getUrl: () => '/compute/worker/api-gateway/deployments',
    requestPath: '/deployments',
    content: 'Version 141',
    permission: 'Account › Workers Scripts',
  },
  {
    title: 'a Pages project',
    getUrl: () => '/compute/pages/storefront',
    requestPath: '/deployments',
    content: 'Launch the winter sale',
    permission: 'Account › Cloudflare Pages',
  },
  {
    title: 'a Pages deployment',
    getUrl: () => getDeploymentUrl('storefront', 'Launch'),
    requestPath: '/deployments',
    content: 'Launch the winter sale',
    permission: 'Account › Cloudflare Pages',
  },
  {
    title: 'Storage',
    getUrl: () => '/storage',
    requestPath: '/accounts/',
    content: 'product-images',
    permission: 'Account › D1',
  },
];

describe.each(SCREENS)(
  '$title',
  ({ getUrl, requestPath, content, permission }) => {
    it('shows a skeleton while loading', async () => {
      addFault({ kind: 'no_response', path: requestPath });

      await renderApp({ url: getUrl(), isPro: true });
      await waitFor(() => expect(getRequests(requestPath)).not.toEqual([]));

      expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
    });

    it('recovers from a server error with Retry', async () => {
      addFault({ kind: 'server_error', path: requestPath });
      await renderApp({ url: getUrl(), isPro: true });
      await screen.findByText('Couldn’t load this');

      clearFaults();
      await pressButton('Retry');

      expect(await screen.findByText(content)).toBeOnTheScreen();
    });

    it('names the missing permission once', async () => {
      await renderApp({ url: getUrl(), isPro: true, logins: ['dnsOnly'] });

      // A section that is refused before the main query shows its own notice for a moment.
      await waitFor(() => {
        expect(screen.queryByLabelText('Loading')).toBeNull();
        expect(
          screen.getAllByText(
            `This token lacks permission ${permission} › Read`,
          ),
        ).toHaveLength(1);
      });
    });

    it('keeps its data under the offline banner', async () => {
      const { fakes } = await renderApp({ url: getUrl(), isPro: true });
      await screen.findByText(content);

      fakes.isConnected.setValue(false);

      expect(await screen.findByText(/^Offline · updated/)).toBeOnTheScreen();
      expect(screen.getByText(content)).toBeOnTheScreen();
    });
  },
);
