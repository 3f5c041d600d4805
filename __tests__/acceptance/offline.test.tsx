import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, renderZone } from '../support/renderApp';

/** Visits a zone's records, closes the app, and turns on airplane mode. */
async function cacheDataAndDisconnect() {
  const { app, fakes } = await renderZone('atlas-docs.example', 'dns');
  await waitFor(() =>
    expect([...fakes.storage.entries.keys()].join()).toContain('dns-records'),
  );
  app.unmount();
  fakes.isConnected.setValue(false);
  return fakes;
}

it('acceptance 11: cached zones show with the offline banner after a restart', async () => {
  await renderApp({ fakes: await cacheDataAndDisconnect() });

  expect(await screen.findByText('northwind.example')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · updated .*\d\d:\d\d$/)).toBeOnTheScreen();
});

it('acceptance 11: the DNS save button is disabled offline', async () => {
  await renderZone('atlas-docs.example', 'dns', {
    fakes: await cacheDataAndDisconnect(),
  });

  await pressButton(/^CNAME record www/);

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});
