import { screen } from '@testing-library/react-native';
import { pressByRole, renderZone } from '../support/renderApp';

function renderFreeAnalytics() {
  return renderZone('alpine-notes.example', 'analytics', {
    logins: ['personal'],
    isPro: false,
  });
}

it('acceptance 8: a free user sees the 24 h chart with a country table', async () => {
  await renderFreeAnalytics();

  expect(
    await screen.findByLabelText('Requests chart, last 24 hours'),
  ).toHaveAccessibilityValue({
    text: /^Total [1-9]/,
  });
  expect(
    screen.getByLabelText(/^United States, [\d,]+ requests, .+iB$/),
  ).toBeOnTheScreen();
});

it('acceptance 8: a free user who picks 7 d sees the paywall', async () => {
  await renderFreeAnalytics();

  await pressByRole('radio', '7 d');

  expect(await screen.findByText('Zonelight Pro')).toBeOnTheScreen();
});
