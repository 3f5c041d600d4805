import { screen } from '@testing-library/react-native';
import { leaveApp, renderWithLock } from '../support/lock';
import { pressButton } from '../support/renderApp';

it('acceptance 10: the app locks after 60 s in the background, and unlocks to the last screen', async () => {
  const { fakes } = await renderWithLock();
  await screen.findByLabelText('Search 6 records');

  leaveApp(fakes, 61_000);
  await screen.findByText(/That didn’t unlock it/);
  fakes.biometrics.isAccepting.setValue(true);
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Search 6 records')).toBeOnTheScreen();
});
