import { screen } from '@testing-library/react-native';
import { addFault, clearFaults, getFakeZone } from '../support/fakeCloudflare';
import { pressButton, renderApp, renderZone } from '../support/renderApp';
import type { RuntimeOptions } from '../support/testRuntime';

function renderActivity(zoneName: string, options?: RuntimeOptions) {
  return renderApp({
    url: `/zones/${getFakeZone(zoneName).id}/activity`,
    isPro: true,
    ...options,
  });
}

it('opens from the overview and lists a change with its actor and time', async () => {
  await renderZone('umber.example', 'overview');

  await pressButton(/^Activity/);

  expect(
    await screen.findByRole('button', { name: /Under attack/ }),
  ).toHaveTextContent(/oncall@northwind\.example\d\d:\d\d$/);
});

it('shows the address that a change came from', async () => {
  await renderActivity('umber.example');

  await pressButton(/Under attack/);

  expect(await screen.findByText('198.51.100.9')).toBeOnTheScreen();
});

it('says so when nothing has changed', async () => {
  await renderActivity('birchwood.example', { logins: ['personal'] });

  expect(await screen.findByText('No recent changes')).toBeOnTheScreen();
});

it('loads a failed later page on retry', async () => {
  addFault({ kind: 'server_error', path: '/logs/audit', skipCount: 1 });
  await renderActivity('northwind.example');
  await pressButton('Show older changes');
  await screen.findByText('Couldn’t load this');

  clearFaults();
  await pressButton('Retry');

  expect(await screen.findByText(/^That’s all/)).toBeOnTheScreen();
});

it('shows the cached log after an offline restart', async () => {
  const { app, fakes } = await renderActivity('umber.example');
  await screen.findByText('SSL mode: Full (strict)');
  app.unmount();

  fakes.isConnected.setValue(false);
  await renderActivity('umber.example', { fakes });

  expect(await screen.findByText('SSL mode: Full (strict)')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
});
