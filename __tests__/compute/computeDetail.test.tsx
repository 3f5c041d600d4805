import { screen, waitFor } from '@testing-library/react-native';
import { getLiveVersionNumber } from '@dev/fake-cloudflare/fixtures/workers';
import {
  getDeploymentUrl,
  getFakeProject,
  getFakeWorker,
} from '../support/accountFixtures';
import { addFault, getRequests } from '../support/fakeCloudflare';
import { pressButton, renderApp } from '../support/renderApp';

function renderDeployment(projectName: string, messagePrefix: string) {
  return renderApp({ url: getDeploymentUrl(projectName, messagePrefix) });
}

function expectDisabledButton(name: string) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name })).toBeDisabled(),
  );
}

describe('a Worker', () => {
  it('names both versions before it sends a rollback', async () => {
    await renderApp({ url: '/compute/worker/api-gateway' });

    await pressButton('Roll back to version 141');

    await screen.findByText('Roll back api-gateway?');
    expect(screen.getByText('Version 142')).toBeOnTheScreen();
    expect(screen.getByText('Version 141')).toBeOnTheScreen();
    expect(getRequests('/deployments', 'POST')).toEqual([]);
  });

  it('shows a version from the history as live after a rollback to it', async () => {
    await renderApp({ url: '/compute/worker/api-gateway' });

    await pressButton(/^Version 139/);
    await pressButton('Roll back to this version');
    await pressButton('Roll back');

    expect(
      await screen.findByRole('heading', { name: 'Version 139' }),
    ).toBeOnTheScreen();
  });

  it('rolls back past changed secrets after a second confirmation', async () => {
    await renderApp({ url: '/compute/worker/auth-edge' });

    await pressButton('Roll back to version 8');
    await pressButton('Roll back');
    await pressButton('Roll back anyway');

    await screen.findByText('Rolled back to version 8');
    expect(getLiveVersionNumber(getFakeWorker('auth-edge'))).toBe(8);
  });

  it('shows what is live, without a second write, when the response to a rollback is lost', async () => {
    addFault({
      kind: 'dropped_after_write',
      method: 'POST',
      path: '/deployments',
    });
    await renderApp({ url: '/compute/worker/api-gateway' });

    await pressButton('Roll back to version 141');
    await pressButton('Roll back');

    expect(
      await screen.findByRole('heading', { name: 'Version 141' }),
    ).toBeOnTheScreen();
    expect(getRequests('/deployments', 'POST')).toHaveLength(1);
  });

  it('shows the cached deployment with its rollback disabled after an offline restart', async () => {
    const url = '/compute/worker/api-gateway';
    const { app, fakes } = await renderApp({ url });
    await screen.findByText('Roll back to version 141');
    app.unmount();

    fakes.isConnected.setValue(false);
    await renderApp({ url, fakes });

    await expectDisabledButton('Roll back to version 141');
  });

  it('keeps its history when an older page cannot be reached', async () => {
    await renderApp({ url: '/compute/worker/api-gateway/deployments' });
    await screen.findByText('Version 142');
    addFault({ kind: 'dropped', path: '/deployments' });

    await pressButton('Show older deployments');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Version 142')).toBeOnTheScreen();
  });

  it('persists the name of a variable but not the value that it has shown', async () => {
    const { fakes } = await renderApp({ url: '/compute/worker/api-gateway' });

    await pressButton('Show values');
    await screen.findByText('https://origin.northwind.example');

    const storedText = [...fakes.storage.entries.values()].join();
    expect(storedText).toContain('ORIGIN_URL');
    expect(storedText).not.toContain('origin.northwind.example');
  });

  it('does not search 500 zones for routes', async () => {
    await renderApp({
      url: '/compute/worker/site-001-router',
      logins: ['large'],
    });

    expect(await screen.findByText('No routes reported')).toBeOnTheScreen();
    expect(getRequests('/workers/routes')).toEqual([]);
  });

  it('says so when it has no traffic, domains or routes', async () => {
    await renderApp({ url: '/compute/worker/nightly-report' });

    expect(
      await screen.findByText('No requests in the last 24 hours'),
    ).toBeOnTheScreen();
    expect(await screen.findByText(/^No custom domain/)).toBeOnTheScreen();
    expect(await screen.findByText('No routes')).toBeOnTheScreen();
  });
});

describe('a Pages project', () => {
  it('shows the last successful deployment as live when the latest has failed', async () => {
    await renderApp({ url: '/compute/pages/storefront' });

    expect(
      await screen.findByRole('heading', {
        name: 'Show delivery dates in the cart',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText('The latest deployment failed')).toBeOnTheScreen();
  });

  it('says so when it has no deployment', async () => {
    await renderApp({
      url: '/compute/pages/cedar-portfolio',
      logins: ['personal'],
    });

    expect(await screen.findByText('No deployments yet')).toBeOnTheScreen();
  });

  it('shows a deployment as live after a rollback to it', async () => {
    await renderDeployment('storefront', 'Launch the winter sale');

    await pressButton('Roll back to this version');
    await pressButton('Roll back');

    expect(await screen.findByText(/^Live · /)).toBeOnTheScreen();
  });

  it('follows the new deployment after a retry', async () => {
    await renderDeployment('storefront', 'Add gift cards');

    await pressButton('Retry deployment');
    await pressButton('Start build');

    await screen.findByText('New deployment started');
    const [newDeployment] = getFakeProject('storefront').deployments;
    expect(
      await screen.findByText(`Deployment ${newDeployment?.id.slice(0, 8)}`),
    ).toBeOnTheScreen();
  });

  it('disables rollback and retry offline', async () => {
    const { fakes } = await renderDeployment(
      'storefront',
      'Launch the winter sale',
    );
    await screen.findByText('Retry deployment');

    fakes.isConnected.setValue(false);

    await expectDisabledButton('Roll back to this version');
    await expectDisabledButton('Retry deployment');
  });

  it('reveals the start of a long build log on request', async () => {
    await renderDeployment('atlas-docs', 'Fix broken links');

    await pressButton('Show 1,970 earlier lines');

    expect(await screen.findByText('Restored cache entry 1')).toBeOnTheScreen();
  });
});
