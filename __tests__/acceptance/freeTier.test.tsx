import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

it('acceptance 7: a free user has 3 usable zones and 2 locked rows, which open the paywall', async () => {
  await renderApp({ logins: ['personal'] });
  expect(await screen.findAllByText(/^Active/)).toHaveLength(3);
  expect(screen.getAllByText('Upgrade')).toHaveLength(2);

  await pressButton(/evergreen/);

  expect(await screen.findByText('Manage all 5 domains.')).toBeOnTheScreen();
});
