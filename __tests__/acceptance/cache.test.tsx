import { screen } from '@testing-library/react-native';
import { getRequests } from '../support/fakeCloudflare';
import { pressButton, renderZone } from '../support/renderApp';

it('acceptance 6: a free user purges everything and sees a success toast', async () => {
  await renderZone('alpine-notes.example', 'cache', {
    logins: ['personal'],
    isPro: false,
  });

  await pressButton('Purge everything');
  await pressButton('Purge');

  expect(await screen.findByText('Cache purged')).toBeOnTheScreen();
  expect(getRequests('/purge_cache')).toMatchObject([
    { body: { purge_everything: true } },
  ]);
});
