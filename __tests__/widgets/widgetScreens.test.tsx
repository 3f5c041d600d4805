import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { redirectSystemPath } from '@/app/+native-intent';
import { getWidgetUrl } from '@/navigation/deepLinks';
import type { TrackedZone } from '@/services/widgetHost';
import { createFakes } from '@dev/fakes/createFakes';
import { renderWithLock } from '../support/lock';
import {
  fillField,
  pressButton,
  renderApp,
  renderZone,
} from '../support/renderApp';
import {
  createWidgetRuntime,
  getTrackedZone,
  toRoutePath,
} from '../support/widgets';

function getLinkPath(zone: TrackedZone) {
  return toRoutePath(getWidgetUrl(zone));
}

function openLinkInRunningApp(zone: TrackedZone) {
  act(() =>
    router.navigate({
      pathname: '/widget/[credentialId]/[zoneId]',
      params: zone,
    }),
  );
}

async function expectAnalytics(zoneName: string) {
  expect(
    await screen.findByRole('heading', { name: zoneName }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Analytics' })).toBeSelected();
}

describe('the widget link', () => {
  it('leads back to Zones after a cold start', async () => {
    await renderApp({ url: getLinkPath(getTrackedZone('bluefern.example')) });
    await expectAnalytics('bluefern.example');

    await pressButton('Back');

    expect(
      await screen.findByRole('heading', { name: 'Zones' }),
    ).toBeOnTheScreen();
  });

  it('leads back to Zones when another tab was open', async () => {
    const { app } = await renderApp({ url: '/settings' });
    await screen.findByRole('heading', { name: 'Settings' });
    openLinkInRunningApp(getTrackedZone('bluefern.example'));
    await expectAnalytics('bluefern.example');

    await pressButton('Back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('switches to the credential of the widget', async () => {
    await renderZone('kiln.example', 'dns', { logins: ['agency', 'personal'] });
    await screen.findByRole('heading', { name: 'kiln.example' });

    openLinkInRunningApp(getTrackedZone('birchwood.example', 'personal'));

    await expectAnalytics('birchwood.example');
  });

  it('switches to the account of the zone', async () => {
    await renderApp({
      url: getLinkPath(getTrackedZone('foxglove.example')),
      isPro: true,
    });
    await expectAnalytics('foxglove.example');

    await pressButton('Back');

    expect(await screen.findByText('granite-gym.example')).toBeOnTheScreen();
  });

  async function openLinkOverUnsavedForm() {
    await renderZone('kiln.example', 'dns', { logins: ['agency', 'personal'] });
    await pressButton('Add record');
    await fillField('Name', 'draft');
    openLinkInRunningApp(getTrackedZone('birchwood.example', 'personal'));
  }

  it('continues after the user discards an unsaved form', async () => {
    await openLinkOverUnsavedForm();

    await pressButton('Discard');

    await expectAnalytics('birchwood.example');
  });

  it('keeps an unsaved form when the user declines to discard it', async () => {
    await openLinkOverUnsavedForm();

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('draft')).toBeOnTheScreen();
  });

  it('continues after the app is unlocked', async () => {
    const fakes = createFakes();
    fakes.biometrics.isAccepting.setValue(false);
    await renderWithLock({
      fakes,
      url: getLinkPath(getTrackedZone('bluefern.example')),
    });
    await screen.findByText(/That didn’t unlock it/);

    fakes.biometrics.isAccepting.setValue(true);
    await pressButton('Unlock');

    await expectAnalytics('bluefern.example');
  });

  it('does not switch to a credential that the free tier locks', async () => {
    const { runtime } = await renderApp({
      url: getLinkPath(getTrackedZone('birchwood.example', 'personal')),
      logins: ['agency', 'personal'],
    });

    expect(await screen.findByText('This account needs Pro')).toBeOnTheScreen();
    expect(runtime.stores.settings.getState().activeCredentialId).not.toBe(
      'personal',
    );
  });

  it('does not open a zone that the free tier locks', async () => {
    await renderApp({ url: getLinkPath(getTrackedZone('kiln.example')) });

    expect(await screen.findByText('This domain needs Pro')).toBeOnTheScreen();
  });

  it.each([
    { credentialId: 'agency', expectedTitle: 'Domain not found' },
    { credentialId: 'removed', expectedTitle: 'Account not found' },
  ])(
    'shows "$expectedTitle" for an outdated link',
    async ({ credentialId, expectedTitle }) => {
      await renderApp({
        url: getLinkPath({ credentialId, zoneId: 'deleted' }),
      });

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('the OAuth return address', () => {
  const path = 'zonelight://oauth/callback?code=abc&state=xyz';

  it('does not navigate a running app', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  it('starts a closed app at its first screen', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });
});

describe('the open app', () => {
  it('unlocks a widget as soon as Pro starts', async () => {
    const { fakes, addWidget, getContent } = await createWidgetRuntime({
      isPro: false,
    });
    const widgetId = await addWidget('kiln.example');
    await renderApp({ fakes });
    await waitFor(() => expect(getContent(widgetId)?.state).toBe('locked'));

    fakes.billing.grantPlan('annual');

    await waitFor(() => expect(getContent(widgetId)?.state).toBe('ready'));
  });

  it('withdraws the zones of a credential as soon as it is removed', async () => {
    const { runtime, fakes } = await renderApp();
    const getZones = () => fakes.widgetHost.payload.getValue()?.catalog.zones;
    await waitFor(() => expect(getZones()).toHaveLength(24));

    await runtime.stores.credentials.getState().removeCredential('agency');

    await waitFor(() => expect(getZones()).toEqual([]));
  });
});

describe('widget help', () => {
  it('previews the traffic of the first zone', async () => {
    await renderApp({ url: '/settings/widgets' });

    expect(
      await screen.findByLabelText(
        /^atlas-docs\.example: .+ requests in 24 hours/,
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the steps when the preview lacks permission', async () => {
    await renderApp({ url: '/settings/widgets', logins: ['dnsOnly'] });

    expect(
      await screen.findByText(/lacks permission Zone › Analytics/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Find Zonelight/)).toBeOnTheScreen();
  });
});
