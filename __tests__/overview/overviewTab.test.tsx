import { screen } from '@testing-library/react-native';
import { addFault, clearFaults, getFakeZone } from '../support/fakeCloudflare';
import { pressButton, pressByRole, renderZone } from '../support/renderApp';

describe('health', () => {
  it('shows the SSL mode with the certificate’s expiry', async () => {
    await renderZone('northwind.example', 'overview');

    expect(await screen.findByText('SSL: Full (strict)')).toBeOnTheScreen();
    expect(
      await screen.findByText('Certificate active · expires in 61 days'),
    ).toBeOnTheScreen();
  });

  it('counts an expiring certificate and unfinished DNSSEC for review', async () => {
    await renderZone('quarry.example', 'overview');

    expect(await screen.findByText('2 to review')).toBeOnTheScreen();
  });

  it('counts a DNS finding and a security risk for review', async () => {
    await renderZone('northwind.example', 'overview');

    expect(await screen.findByText('2 to review')).toBeOnTheScreen();
  });

  it('leads from a security risk to the issues', async () => {
    await renderZone('northwind.example', 'overview');

    await pressButton(/Critical security risk/);

    expect(
      await screen.findByText('Record points to a dead host'),
    ).toBeOnTheScreen();
  });

  it('shows the record count while the certificate is still loading', async () => {
    addFault({ kind: 'no_response', path: '/certificate_packs' });

    await renderZone('umber.example', 'overview');

    expect(await screen.findByText('6 DNS records')).toBeOnTheScreen();
    expect(screen.queryByText('All good')).toBeNull();
  });

  it('completes a failed check on retry', async () => {
    addFault({ kind: 'server_error', path: '/certificate_packs' });
    await renderZone('umber.example', 'overview');
    await screen.findByText('Couldn’t load the certificate');

    clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('All good')).toBeOnTheScreen();
  });

  it('names the permission that a check lacks', async () => {
    await renderZone('umber.example', 'overview', { logins: ['dnsOnly'] });

    expect(
      await screen.findByText(
        'This token lacks permission Zone › SSL and Certificates › Read',
      ),
    ).toBeOnTheScreen();
  });

  it('hides a cached SSL mode once its permission is lost', async () => {
    const { runtime } = await renderZone('northwind.example', 'overview');
    await screen.findByText('SSL: Full (strict)');
    addFault({ kind: 'forbidden', path: '/settings/ssl' });

    await runtime.queryCache.queryClient.invalidateQueries();

    await screen.findByText(/lacks permission Zone › Zone Settings/);
    expect(screen.queryByText('SSL: Full (strict)')).toBeNull();
  });

  it('is shown from the cache after an offline restart', async () => {
    const { app, fakes } = await renderZone('umber.example', 'overview');
    await screen.findByText('All good');
    app.unmount();

    fakes.isConnected.setValue(false);
    await renderZone('umber.example', 'overview', { fakes });

    expect(await screen.findByText('All good')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  });
});

describe('SSL', () => {
  it('lists a certificate’s hosts and issuer', async () => {
    await renderZone('umber.example', 'overview');

    await pressButton(/^SSL/);

    expect(
      await screen.findByText('umber.example *.umber.example'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Google Trust Services')).toBeOnTheScreen();
  });

  it('shows a changed mode on the overview', async () => {
    await renderZone('umber.example', 'overview');

    await pressButton(/^SSL/);
    await pressByRole('radio', 'Flexible');
    await pressButton('Change SSL mode');
    await pressButton('Close');

    expect(await screen.findByText('SSL: Flexible')).toBeOnTheScreen();
    expect(getFakeZone('umber.example').settings.ssl).toBe('flexible');
  });
});

describe('a pending zone', () => {
  it('says which nameservers to set', async () => {
    await renderZone('harbor.example', 'overview');

    expect(
      await screen.findByText('Waiting for nameservers'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {
        name: 'Copy Nameserver: ada.ns.cloudflare.com',
      }),
    ).toBeOnTheScreen();
  });

  it('stays pending when the check has only been requested', async () => {
    await renderZone('harbor.example', 'overview');

    await pressButton('Check now');

    await screen.findByText(/^Check requested/);
    expect(screen.getByText('Pending · Free plan')).toBeOnTheScreen();
  });

  it('becomes active when the check finds the nameservers', async () => {
    await renderZone('harbor.example', 'overview');
    await screen.findByText('Waiting for nameservers');

    getFakeZone('harbor.example').status = 'active';
    await pressButton('Check now');

    expect(await screen.findByText('Active · Free plan')).toBeOnTheScreen();
  });
});
