import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import { addFault, getFakeZone } from '../support/fakeCloudflare';
import { runPollTimers } from '../support/polling';
import { pressButton, renderZone } from '../support/renderApp';
import { updateTrafficProfile } from '../support/traffic';

it('opens Analytics from the traffic card with the chart already loaded', async () => {
  addFault({
    kind: 'no_response',
    bodyText: 'httpRequests1hGroups',
    skipCount: 1,
  });
  await renderZone('northwind.example', 'overview');

  await pressButton(/Requests · last 24 hours/);

  expect(
    await screen.findByLabelText('Requests chart, last 24 hours'),
  ).toBeOnTheScreen();
});

it('shows a dash for the cache ratio of a zone without traffic', async () => {
  await renderZone('oldshop.example', 'overview');

  expect(await screen.findByText('–')).toBeOnTheScreen();
});

it('explains the codes of an ongoing incident', async () => {
  await renderZone('bluefern.example', 'overview');

  await screen.findByText('Visitors are getting errors');

  expect(
    screen.getByLabelText(/^Error 522, .+ Server doesn’t answer/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Error 521, .+ Server refuses to connect/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Error 525, .+ SSL handshake failed/),
  ).toBeOnTheScreen();
});

it('says when the errors have stopped', async () => {
  updateTrafficProfile('northwind.example', {
    incident: {
      start: 0,
      end: Date.now() - 30 * MINUTE_MS,
      errorRatio: 1,
      statusWeights: { 521: 1 },
    },
  });

  await renderZone('northwind.example', 'overview');

  expect(await screen.findByText('Errors have stopped')).toBeOnTheScreen();
});

it('lists the codes beyond the first three on request', async () => {
  updateTrafficProfile('northwind.example', {
    incident: {
      start: 0,
      end: Infinity,
      errorRatio: 1,
      statusWeights: { 520: 4, 521: 3, 522: 2, 599: 1 },
    },
  });
  await renderZone('northwind.example', 'overview');

  await pressButton('Show 1 more code');

  expect(
    screen.getByLabelText(/^Error 599, .+ Server error/),
  ).toBeOnTheScreen();
});

it('shows no incident for a healthy zone', async () => {
  const { runtime } = await renderZone('northwind.example', 'overview');
  const incidentKey = [
    'agency',
    'incident',
    getFakeZone('northwind.example').id,
  ];

  await waitFor(() =>
    expect(
      runtime.queryCache.queryClient.getQueryState(incidentKey)?.status,
    ).toBe('success'),
  );
  await screen.findByText('Requests · last 24 hours');

  expect(screen.queryByText(/of requests failed/)).toBeNull();
});

it('reports a failed check instead of implying a healthy zone', async () => {
  addFault({ kind: 'server_error', bodyText: 'GetStatusSamples' });

  await renderZone('northwind.example', 'overview');

  expect(
    await screen.findByText('Couldn’t check for server errors'),
  ).toBeOnTheScreen();
});

it('updates the incident every minute', async () => {
  await renderZone('bluefern.example', 'overview');
  await screen.findByText('Visitors are getting errors');
  updateTrafficProfile('bluefern.example', {
    incident: {
      start: 0,
      end: Infinity,
      errorRatio: 1,
      statusWeights: { 521: 1 },
    },
  });

  runPollTimers(60_000);

  expect(
    await screen.findByText('100% of requests failed in the last hour'),
  ).toBeOnTheScreen();
});
