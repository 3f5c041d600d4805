import { DEVICE_NAMES, expect, test } from '../support/screenshotTest';

for (const deviceName of DEVICE_NAMES) {
  test.describe(deviceName, () => {
    test.use({ deviceName });

    test('list and Worker', async ({ app, capture }) => {
      await app.open('/compute');
      await capture('compute');

      await app.pressButton(/^api-gateway/);
      await capture('worker');

      await app.pressButton('Roll back to version 141');
      await capture('worker-rollback');
    });

    test('Pages project and deployment', async ({ app, capture }) => {
      await app.open('/compute');
      await app.pressButton(/^storefront/);
      await capture('pages');

      await app.pressButton(/^Add gift cards/);
      await capture('pages-deployment-failed');
    });
  });
}

test('Worker sections and history', async ({ app, page, capture }) => {
  await app.open('/compute/worker/api-gateway');
  await app.getButton('See all deployments').scrollIntoViewIfNeeded();
  await capture('worker-triggers');

  await app.pressButton('Show values');
  await page.getByText('nodejs_compat').scrollIntoViewIfNeeded();
  await capture('worker-bindings');

  await app.pressButton('See all deployments');
  await capture('worker-history');

  await app.pressButton(/^Version 136/);
  await capture('worker-version-menu');
});

test('Worker whose secrets have changed', async ({ app, page, capture }) => {
  await app.open('/compute/worker/auth-edge');
  await app.pressButton('Roll back to version 8');
  await app.pressButton('Roll back');
  await expect(app.getButton('Roll back anyway')).toBeVisible();
  await capture('worker-rollback-secrets');

  await app.pressButton('Roll back anyway');
  await expect(page.getByText('Rolled back to version 8')).toBeVisible();
  await capture('worker-rolled-back');
});

test('idle Worker, offline', async ({ app, capture }) => {
  await app.open('/compute');
  await app.pressButton(/^nightly-report/);
  await capture('worker-idle');

  await app.setConnected(false);
  await capture('worker-offline');

  await app.pressButton('Back');
  await capture('compute-offline');
});

test('Pages configuration and rollback', async ({ app, page, capture }) => {
  await app.open('/compute/pages/storefront');
  await page.getByText('Root directory').scrollIntoViewIfNeeded();
  await capture('pages-configuration');

  await app.pressButton('See all deployments');
  await capture('pages-history');

  await app.pressButton(/^Launch the winter sale/);
  await capture('pages-deployment');

  await app.pressButton('Roll back to this version');
  await capture('pages-rollback');
});

test('Pages build log and retry', async ({ app, page, capture }) => {
  await app.open('/compute/pages/storefront');
  await app.pressButton(/^Add gift cards/);
  await page.getByText(/^Failed: build command/).scrollIntoViewIfNeeded();
  await capture('pages-build-log');

  await app.pressButton('Retry deployment');
  await capture('pages-retry');

  await app.pressButton('Start build');
  await expect(page.getByText('Running')).toBeVisible();
  await capture('pages-deployment-running');
});

test('project without deployments', async ({ app, capture }) => {
  await app.open('/compute/pages/cedar-portfolio', { logins: ['personal'] });
  await capture('pages-empty');
});

test('large account and a search without matches', async ({ app, capture }) => {
  await app.open('/compute', { logins: ['large'] });
  await capture('compute-large');

  await app.fillField('Search Workers and Pages', 'billing');
  await capture('compute-no-matches');
});

test('empty account', async ({ app, capture }) => {
  await app.open('/compute', { logins: ['empty'] });
  await capture('compute-empty');
});

test('loading', async ({ app, capture }) => {
  app.addFault({ kind: 'no_response', path: '/accounts/' });
  await app.open('/compute');
  await capture('compute-loading', { isLoading: true });
});

test('server error', async ({ app, capture }) => {
  app.addFault({ kind: 'server_error', path: '/accounts/' });
  await app.open('/compute');
  await capture('compute-error');
});

test('token without the Pages permission', async ({ app, capture }) => {
  app.addFault({ kind: 'forbidden', path: '/pages/' });
  await app.open('/compute');
  await capture('compute-forbidden');
});

test('link to another account', async ({ app, capture }) => {
  await app.open('/compute/worker/api-gateway?accountId=other');
  await capture('compute-other-account');
});
