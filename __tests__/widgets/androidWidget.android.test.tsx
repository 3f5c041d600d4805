import 'react-native-gesture-handler/jestSetup';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { Runtime } from '@/runtime';
import { createConfigurationRoot } from '@/screens/widgets/createConfigurationRoot';
import palettes from '@/theme/palettes.json';
import {
  getDrawing,
  installWidget,
  listBackgroundTasks,
  startAndroidLauncher,
} from '../support/androidLauncher';
import { fillField, pressButton, pressByRole } from '../support/renderApp';

// The real provider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function renderConfiguration(runtime: Runtime, widgetId: number) {
  const ConfigurationRoot = createConfigurationRoot(runtime.services);
  const setResult = jest.fn();
  render(
    <ConfigurationRoot
      widgetInfo={installWidget(widgetId)}
      renderWidget={jest.fn()}
      setResult={setResult}
    />,
  );
  return setResult;
}

describe('the task handler', () => {
  it('asks for a domain in a new widget', async () => {
    const launcher = await startAndroidLauncher();

    await launcher.addWidget(1);

    expect(getDrawing(1).texts).toContain('Choose a domain');
  });

  it('draws a light and a dark widget', async () => {
    const launcher = await startAndroidLauncher();

    await launcher.addWidget(1, 'kiln.example');

    expect(getDrawing(1)).toMatchObject({
      light: { props: { backgroundColor: palettes.light.surface } },
      dark: { props: { backgroundColor: palettes.dark.surface } },
    });
  });

  it('puts traffic and threats on one line after the widget narrows', async () => {
    const launcher = await startAndroidLauncher();
    await launcher.addWidget(1, 'kiln.example');

    await launcher.resizeWidget(1, 170);

    expect(getDrawing(1).texts.at(-1)).toMatch(/iB · .+ threats$/);
  });

  it('schedules the background refresh for 15 minutes', async () => {
    const launcher = await startAndroidLauncher();

    await launcher.addWidget(1, 'kiln.example');

    expect(listBackgroundTasks()).toEqual([{ minimumInterval: 15 }]);
  });

  it('removes the data and the schedule with the last widget', async () => {
    const launcher = await startAndroidLauncher();
    await launcher.addWidget(1, 'kiln.example');

    await launcher.removeWidget(1);

    const { configs, refreshes } = launcher.runtime.stores.widgets.getState();
    expect({ configs, refreshes }).toEqual({ configs: [], refreshes: {} });
    expect(listBackgroundTasks()).toEqual([]);
  });
});

describe('the configuration screen', () => {
  it('confirms the widget and fills it with the chosen zone', async () => {
    const { runtime } = await startAndroidLauncher();
    const setResult = renderConfiguration(runtime, 1);

    await pressByRole('radio', /bluefern\.example/);

    await waitFor(() =>
      expect(getDrawing(1).texts).toEqual(
        expect.arrayContaining(['bluefern.example', 'Threats']),
      ),
    );
    expect(setResult).toHaveBeenCalledWith('ok');
  });

  it('searches the zones of all credentials', async () => {
    const { runtime } = await startAndroidLauncher({
      logins: ['agency', 'personal'],
    });
    renderConfiguration(runtime, 1);

    await fillField('Search domains', ' Birch');

    expect(await screen.findByRole('radio')).toHaveAccessibleName(
      /birchwood\.example/,
    );
  });

  it('marks the current zone of a configured widget', async () => {
    const launcher = await startAndroidLauncher();
    await launcher.addWidget(1, 'bluefern.example');

    renderConfiguration(launcher.runtime, 1);

    expect(
      await screen.findByRole('radio', { name: /bluefern\.example/ }),
    ).toBeChecked();
  });

  it('warns a free user about a second widget', async () => {
    const launcher = await startAndroidLauncher({ isPro: false });
    await launcher.addWidget(1, 'bluefern.example');

    renderConfiguration(launcher.runtime, 2);

    expect(
      await screen.findByText('Free includes one widget'),
    ).toBeOnTheScreen();
  });

  it('reports a failed save and stays open', async () => {
    const { runtime, fakes } = await startAndroidLauncher();
    const setResult = renderConfiguration(runtime, 1);
    await screen.findByLabelText('Search domains');
    fakes.storage.maxTotalLength = 0;

    await pressByRole('radio', /bluefern\.example/);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(setResult).not.toHaveBeenCalled();
  });

  it('cancels the widget', async () => {
    const { runtime } = await startAndroidLauncher();
    const setResult = renderConfiguration(runtime, 1);

    await pressButton('Cancel');

    expect(setResult).toHaveBeenCalledWith('cancel');
  });

  it('asks for a sign-in when no credential is saved', async () => {
    const { runtime } = await startAndroidLauncher({ logins: [] });

    renderConfiguration(runtime, 1);

    expect(await screen.findByText('Sign in first')).toBeOnTheScreen();
  });

  it('hides the zones behind the app lock', async () => {
    const { runtime, fakes } = await startAndroidLauncher();
    await runtime.stores.settings.getState().setBiometricLock(true);
    fakes.biometrics.isAccepting.setValue(false);

    renderConfiguration(runtime, 1);
    await screen.findByText('bluefern.example', {
      includeHiddenElements: true,
    });

    expect(screen.getByText('Zonelight is locked')).toBeOnTheScreen();
    expect(screen.queryByText('bluefern.example')).toBeNull();
  });
});
