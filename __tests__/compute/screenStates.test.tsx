import { screen, waitFor } from '@testing-library/react-native';
import { getFakeDeployment } from '../support/accountFixtures';
import { addFault, clearFaults, getRequests } from '../support/fakeCloudflare';
import { pressButton, renderApp } from '../support/renderApp';

const SCREENS = [
  {
    title: 'Compute',
    getUrl: () => '/compute',
    requestPath: '/accounts/',
    content: 'api-gateway',
    permission: 'Workers Scripts',
  },
  {
    title: 'a Worker',
    getUrl: () => '/compute/worker/api-gateway',
    requestPath: '/deployments',
    content: 'Roll back to version 141',
    permission: 'Workers Scripts',
  },
  {
    title: 'a Pages project',
    getUrl: () => '/compute/pages/storefront',
    requestPath: '/deployments',
    content: 'Launch the winter sale',
    permission: 'Cloudflare Pages',
  },
  {
    title: 'a Pages deployment',
    getUrl: () =>
      `/compute/pages-deployment?name=storefront&deploymentId=${getFakeDeployment('storefront', 'Launch').id}`,
    requestPath: '/deployments',
    content: 'Launch the winter sale',
    permission: 'Cloudflare Pages',
  },
  {
    title: 'Storage',
    getUrl: () => '/storage',
    requestPath: '/accounts/',
    content: 'product-images',
    permission: 'D1',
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

      expect(
        await screen.findByText(
          `This token lacks permission Account › ${permission} › Read`,
        ),
      ).toBeOnTheScreen();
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
