import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakes } from '@dev/fakes/createFakes';
import { leaveApp, renderWithLock } from '../support/lock';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';

it('hides a deep link’s content from screen readers at launch', async () => {
  const fakes = createFakes();
  fakes.biometrics.isAccepting.setValue(false);

  await renderWithLock({ fakes });
  await screen.findByLabelText('Search 6 records', {
    includeHiddenElements: true,
  });

  expect(screen.getByText('Zonelight is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search 6 records')).toBeNull();
});

it('does not lock after a short absence', async () => {
  const { fakes } = await renderWithLock();
  await screen.findByLabelText('Search 6 records');

  leaveApp(fakes, 5000);

  expect(screen.getByLabelText('Search 6 records')).toBeOnTheScreen();
});

it.each(['inactive', 'background'] as const)(
  'covers the content in the app switcher while the app state is %s',
  async appStatus => {
    const { fakes } = await renderWithLock();
    await screen.findByLabelText('Search 6 records');

    act(() => fakes.appState.setValue(appStatus));

    expect(screen.queryByLabelText('Search 6 records')).toBeNull();
    expect(fakes.isHiddenInAppSwitcher.getValue()).toBe(true);
  },
);

it('covers an open editor and keeps its unsaved input', async () => {
  const { fakes } = await renderWithLock();
  await pressButton('Add record');
  await fillField('Name', 'draft');

  leaveApp(fakes, 61_000);
  await screen.findByText(/That didn’t unlock it/);
  expect(screen.queryByLabelText('Name')).toBeNull();
  fakes.biometrics.isAccepting.setValue(true);
  await pressButton('Unlock');

  expect(await screen.findByDisplayValue('draft')).toBeOnTheScreen();
});

it('turns the lock on without locking the open app', async () => {
  await renderApp({ url: '/settings' });
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeEnabled(),
  );

  await pressByRole('switch', 'App lock');

  expect(
    await screen.findByRole('switch', { name: 'App lock', checked: true }),
  ).toBeOnTheScreen();
});

it('keeps the lock on when the prompt to turn it off fails', async () => {
  const { fakes } = await renderWithLock({ url: '/settings' });
  await screen.findByRole('switch', { name: 'App lock' });
  fakes.biometrics.isAccepting.setValue(false);

  await pressByRole('switch', 'App lock');

  await waitFor(() => expect(fakes.biometrics.promptCount).toBe(2));
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

it('disables the switch with an explanation when no biometrics are enrolled', async () => {
  const fakes = createFakes();
  fakes.biometrics.availability.setValue('not_enrolled');

  await renderApp({ url: '/settings', fakes });

  expect(
    await screen.findByText(/Set up face or fingerprint unlock/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
});
