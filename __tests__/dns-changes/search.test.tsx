import { act, screen, waitFor } from '@testing-library/react-native';
import * as recordValues from '@/dns/recordValues';
import { getDnsRecordsKey } from '@/query/queryKeys';
import {
  createLoadedRuntime,
  NEW_ADDRESS,
  OLD_ADDRESS,
  revokePro,
} from '../support/crossZone';
import {
  addFault,
  clearFaults,
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import type { RuntimeOptions } from '../support/testRuntime';

const SEARCH_LABEL = /^Search domains/;

/** Starts the app on a device whose storage holds the records of every zone. */
async function renderWithCachedRecords(options: RuntimeOptions = {}) {
  const { fakes } = await createLoadedRuntime(options);
  return renderApp({ fakes, isPro: true, ...options });
}

async function openReplaceForm() {
  const app = await renderWithCachedRecords();
  await fillField(SEARCH_LABEL, OLD_ADDRESS);
  await pressButton('Replace in 5 records');
  return app;
}

async function submitNewValue(text: string) {
  await fillField('New IPv4 address', text);
  await pressButton('Review changes');
}

async function openReview() {
  const app = await openReplaceForm();
  await submitNewValue(NEW_ADDRESS);
  await screen.findByRole('button', { name: 'Apply 5 changes' });
  return app;
}

describe('search', () => {
  it('loads no records until the user asks', async () => {
    await renderApp({ isPro: true });

    await fillField(SEARCH_LABEL, OLD_ADDRESS);

    expect(await screen.findByText('0 of 24 domains loaded')).toBeOnTheScreen();
    expect(getRequests('/dns_records')).toEqual([]);
  });

  it('states the matches, the coverage and the age after loading', async () => {
    await renderApp({ isPro: true });
    await fillField(SEARCH_LABEL, OLD_ADDRESS);

    await pressButton('Search all domains');

    expect(
      await screen.findByText(/^24 of 24 domains, as of \d/),
    ).toBeOnTheScreen();
    expect(screen.getByText('5 records in 3 domains')).toBeOnTheScreen();
  });

  it('restores no records at launch', async () => {
    const { runtime } = await renderWithCachedRecords();

    await screen.findByText('atlas-docs.example');

    expect(
      runtime.queryCache.queryClient.getQueriesData({
        queryKey: getDnsRecordsKey('agency'),
      }),
    ).toEqual([]);
  });

  it('finds cached records offline, with Replace disabled', async () => {
    const { fakes } = await renderWithCachedRecords();
    await screen.findByText('atlas-docs.example');
    act(() => fakes.isConnected.setValue(false));

    await fillField(SEARCH_LABEL, OLD_ADDRESS);

    expect(
      await screen.findByRole('button', { name: 'Replace in 5 records' }),
    ).toBeDisabled();
  });

  it('opens a record of another credential in the editor', async () => {
    await renderWithCachedRecords({ logins: ['personal', 'agency'] });
    await fillField(SEARCH_LABEL, 'office gateway');

    await pressButton(/^A record vpn/);

    expect(await screen.findByLabelText('IPv4 address')).toHaveDisplayValue(
      '198.51.100.9',
    );
  });

  it('repeats a recent search', async () => {
    await renderWithCachedRecords();
    await fillField(SEARCH_LABEL, OLD_ADDRESS);
    await pressButton('Clear search');

    await pressButton(OLD_ADDRESS);

    expect(await screen.findByText('5 records in 3 domains')).toBeOnTheScreen();
  });

  it('re-renders no result that a keystroke keeps', async () => {
    const { user } = await renderWithCachedRecords();
    await fillField(SEARCH_LABEL, 'office gate');
    await screen.findByRole('button', { name: /^A record vpn/ });
    // Every render of a record row formats its TTL.
    const formatTtl = jest.spyOn(recordValues, 'formatTtl');

    await user.type(screen.getByLabelText(SEARCH_LABEL), 'w');

    expect(formatTtl).not.toHaveBeenCalled();
  });
});

describe('replace', () => {
  it('rejects a new value of another kind', async () => {
    await openReplaceForm();

    await submitNewValue('app.example.net');

    expect(await screen.findByText(/Enter an IPv4 address/)).toBeOnTheScreen();
  });

  it('reviews a record that a stale zone gained since it was cached', async () => {
    const { runtime } = await openReplaceForm();
    const queryKey = getDnsRecordsKey(
      'agency',
      getFakeZone('umber.example').id,
    );
    runtime.queryCache.queryClient.setQueryData(queryKey, [], { updatedAt: 1 });
    getFakeRecord('umber.example', 'A', 'umber.example').content = OLD_ADDRESS;

    await submitNewValue(NEW_ADDRESS);

    expect(
      await screen.findByRole('button', { name: 'Apply 6 changes' }),
    ).toBeOnTheScreen();
  });

  it('warns that a changed record carries mail', async () => {
    await openReview();

    expect(
      await screen.findByText('Mail for kiln.example goes through “mail”.'),
    ).toBeOnTheScreen();
  });

  it('leaves an unchecked record unchanged', async () => {
    await openReview();

    await pressByRole('checkbox', /^Changed: staging/);
    await pressButton('Apply 4 changes');

    await screen.findByText('Saved in 3 domains');
    expect(
      getFakeRecord('northwind.example', 'A', 'staging.northwind.example')
        .content,
    ).toBe(OLD_ADDRESS);
  });

  it('retries only the zone that failed', async () => {
    await openReview();
    addFault({
      kind: 'server_error',
      method: 'GET',
      path: `${getFakeZone('kiln.example').id}/dns_records`,
    });
    await pressButton('Apply 5 changes');
    await screen.findByText('Saved in 2 of 3 domains');
    clearFaults();

    await pressButton('Retry 1 domain');

    await screen.findByText('Saved in 3 domains');
    expect(getRequests('/batch')).toHaveLength(3);
  });

  it('applies the rest of a zone when a conflicting record is skipped', async () => {
    await openReview();
    getFakeRecord(
      'northwind.example',
      'A',
      'staging.northwind.example',
    ).content = '192.0.2.99';
    await pressButton('Apply 5 changes');

    await pressButton('Skip 1 record, apply the rest');

    await screen.findByText('Saved in 3 domains');
    expect(
      getFakeRecord('northwind.example', 'A', 'northwind.example').content,
    ).toBe(NEW_ADDRESS);
    expect(
      getFakeRecord('northwind.example', 'A', 'staging.northwind.example')
        .content,
    ).toBe('192.0.2.99');
  });

  it('writes no locked zone when Pro lapses while the review is open', async () => {
    const { runtime } = await openReview();
    act(() => revokePro(runtime));

    await pressButton('Apply 5 changes');

    await screen.findByText('Saved in 1 of 3 domains');
    await waitFor(() =>
      expect(screen.getAllByText(/locked in the free version/)).toHaveLength(2),
    );
    expect(getRequests('/batch')).toHaveLength(1);
  });
});
