import { act } from '@testing-library/react-native';
import { createFakes, type Fakes } from '@dev/fakes/createFakes';
import { getFakeZone } from './fakeCloudflare';
import { renderApp } from './renderApp';
import { createTestRuntime } from './testRuntime';

/** Launches the app with its lock on. By default it opens a DNS tab of 6 records. */
export async function renderWithLock({
  url = `/zones/${getFakeZone('atlas-docs.example').id}?tab=dns`,
  fakes = createFakes(),
} = {}) {
  const { runtime } = await createTestRuntime({ fakes });
  await runtime.stores.settings.getState().setBiometricLock(true);
  return renderApp({ url, fakes });
}

/** Puts the app in the background for `durationMs`. The prompt on return fails, so the lock screen stays. */
export function leaveApp(fakes: Fakes, durationMs: number) {
  fakes.biometrics.isAccepting.setValue(false);
  act(() => fakes.appState.setValue('background'));
  fakes.clock.advance(durationMs);
  act(() => fakes.appState.setValue('active'));
}
