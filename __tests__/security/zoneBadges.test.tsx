import { screen, within } from '@testing-library/react-native';
import type { TestLoginName } from '@dev/testLogins';
import { getZoneInsights } from '@dev/fake-cloudflare/fixtures/insights';
import {
  getFakeCredential,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

async function findTextInRow(zoneName: string, text: string | RegExp) {
  const row = await screen.findByRole('button', { name: zoneName });
  return within(row).findByText(text);
}

function removeAccountPermissions(login: TestLoginName) {
  getFakeCredential(login).scopes = ['zone.read', 'zone-settings.read'];
}

it('shows the highest severity of each zone from one request', async () => {
  await renderApp({ isPro: true });

  expect(await findTextInRow('bluefern.example', 'Critical')).toBeOnTheScreen();
  expect(await findTextInRow('kiln.example', 'Medium')).toBeOnTheScreen();
  expect(await findTextInRow('oldshop.example', 'Low')).toBeOnTheScreen();
  expect(getRequests('/insights')).toHaveLength(1);
});

it('requests only the visible rows when the account’s insights are refused', async () => {
  removeAccountPermissions('large');
  getZoneInsights(getFakeZone('site-002.example')).push({ severity: 'Low' });

  await renderApp({ logins: ['large'], isPro: true });

  expect(await findTextInRow('site-002.example', 'Low')).toBeOnTheScreen();
  expect(getRequests('/insights').length).toBeLessThan(40);
});

it('shows no badge and requests no insights without Pro', async () => {
  await renderApp();

  await findTextInRow('bluefern.example', /Flexible SSL/);

  expect(screen.queryByText('Critical')).toBeNull();
  expect(getRequests('/insights')).toEqual([]);
});

it('lists a medium insight under Needs attention, but not a low one', async () => {
  await renderApp({ logins: ['personal'], isPro: true });

  await pressByRole('radio', 'Needs attention 1');

  expect(
    await findTextInRow('cedar-studio.example', 'Medium'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('alpine-notes.example')).toBeNull();
});

it('counts the loaded rows under Needs attention when the account’s insights are refused', async () => {
  removeAccountPermissions('personal');

  await renderApp({ logins: ['personal'], isPro: true });

  expect(
    await screen.findByRole('radio', { name: 'Needs attention 1' }),
  ).toBeOnTheScreen();
});

it('lowers the badge when the most severe issue is dismissed', async () => {
  await renderApp({ isPro: true });
  await findTextInRow('bluefern.example', 'Critical');
  await pressButton('bluefern.example');
  await pressByRole('tab', 'Security');
  await pressButton(/^Traffic isn’t encrypted/);

  await pressButton('Dismiss');
  await pressButton('Back');

  expect(await findTextInRow('bluefern.example', 'Low')).toBeOnTheScreen();
});
