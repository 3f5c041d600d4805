import { screen } from '@testing-library/react-native';
import { getSettingChangeTimes } from '@dev/fake-cloudflare/routes/zoneSettings';
import { addFault, getFakeZone, getRequests } from '../support/fakeCloudflare';
import { pressButton, pressByRole, renderZone } from '../support/renderApp';
import { createTestRuntime, type RuntimeOptions } from '../support/testRuntime';

const ZONE_NAME = 'umber.example';

function renderOverview(options?: RuntimeOptions) {
  return renderZone(ZONE_NAME, 'overview', options);
}

function getSettings() {
  return getFakeZone(ZONE_NAME).settings;
}

async function enableUnderAttackMode() {
  await pressByRole('switch', 'Under attack');
  await pressButton('Turn on');
}

async function disableUnderAttackMode() {
  await pressButton('Turn off');
  await screen.findByText(/^Under Attack mode turned off/);
}

describe('Under Attack mode', () => {
  it('shows a banner once it is on', async () => {
    await renderOverview();

    await enableUnderAttackMode();

    expect(
      await screen.findByText('Under Attack mode is on'),
    ).toBeOnTheScreen();
    expect(getSettings().security_level).toBe('under_attack');
  });

  it('restores the previous level after a restart', async () => {
    getSettings().security_level = 'high';
    const { app, fakes } = await renderOverview();
    await enableUnderAttackMode();
    await screen.findByText('Under Attack mode is on');
    app.unmount();
    await renderOverview({ fakes });

    await disableUnderAttackMode();

    expect(getSettings().security_level).toBe('high');
  });

  it('restores the default level when it was turned on elsewhere', async () => {
    getSettings().security_level = 'under_attack';
    await renderOverview();

    await disableUnderAttackMode();

    expect(getSettings().security_level).toBe('medium');
  });

  it('keeps a level that was chosen elsewhere in the meantime', async () => {
    getSettings().security_level = 'under_attack';
    await renderOverview();
    await screen.findByText('Under Attack mode is on');

    getSettings().security_level = 'low';
    await disableUnderAttackMode();

    expect(getSettings().security_level).toBe('low');
  });

  it('shows the banner when the connection drops after the write', async () => {
    addFault({ kind: 'dropped_after_write', method: 'PATCH' });
    await renderOverview();

    await enableUnderAttackMode();
    await screen.findByText(/^Can’t reach Cloudflare/);
    await screen.findByRole('button', { name: 'Cancel', disabled: false });
    await pressButton('Cancel');

    expect(
      await screen.findByText('Under Attack mode is on'),
    ).toBeOnTheScreen();
    expect(getRequests('/security_level', 'PATCH')).toHaveLength(1);
  });

  it('is disabled without the Zone Settings permission', async () => {
    await renderOverview({ logins: ['dnsOnly'] });

    expect(
      await screen.findByRole('switch', {
        name: 'Under attack',
        disabled: true,
      }),
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { fakes } = await renderOverview();
    await screen.findByText('All good');

    fakes.isConnected.setValue(false);

    expect(
      await screen.findByRole('switch', {
        name: 'Under attack',
        disabled: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('development mode', () => {
  it('starts with 3 hours left', async () => {
    await renderOverview();

    await pressByRole('switch', 'Dev mode');
    await pressButton('Turn on');

    expect(
      await screen.findByText('Development mode · 3 h left'),
    ).toBeOnTheScreen();
  });

  it('shows the time left when it was turned on earlier', async () => {
    getSettings().development_mode = 'on';
    getSettingChangeTimes(getFakeZone(ZONE_NAME)).set(
      'development_mode',
      Date.now() - 90 * 60_000,
    );

    await renderOverview();

    expect(
      await screen.findByText(/^Development mode · 1 h \d+ min left/),
    ).toBeOnTheScreen();
  });

  it('is shown as off once its cached end time has passed', async () => {
    const { runtime, fakes } = await createTestRuntime();
    await runtime.queryCache.replaceData(
      ['agency', 'development-mode', getFakeZone(ZONE_NAME).id],
      {
        isOn: true,
        endsAt: Date.now() - 1000,
      },
    );
    addFault({ kind: 'no_response', path: '/development_mode' });

    await renderZone(ZONE_NAME, 'cache', { fakes });

    expect(
      await screen.findByRole('switch', { name: 'Development mode' }),
    ).not.toBeChecked();
  });

  it('can be ended from its banner', async () => {
    getSettings().development_mode = 'on';
    await renderOverview();

    await pressButton('End now');

    await screen.findByText('Development mode turned off');
    expect(getSettings().development_mode).toBe('off');
  });
});

describe('pausing', () => {
  it('pauses the zone from its menu', async () => {
    await renderOverview();

    await pressButton('Domain menu');
    await pressButton('Pause Cloudflare');
    await pressButton('Pause');

    expect(await screen.findByText('Cloudflare is paused')).toBeOnTheScreen();
    expect(getFakeZone(ZONE_NAME).paused).toBe(true);
  });

  it('resumes a paused zone from its menu', async () => {
    getFakeZone(ZONE_NAME).paused = true;
    await renderOverview();

    await pressButton('Domain menu');
    await pressButton('Resume Cloudflare');
    await pressButton('Resume now');

    expect(await screen.findByText('Active · Free plan')).toBeOnTheScreen();
    expect(getFakeZone(ZONE_NAME).paused).toBe(false);
  });
});
