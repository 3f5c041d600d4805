import { act, screen, waitFor } from '@testing-library/react-native';
import {
  applyDnsChanges,
  createOperation,
} from '@/dns-changes/applyDnsChanges';
import {
  createLoadedRuntime,
  OLD_ADDRESS,
  planAddressChanges,
  revokePro,
} from '../support/crossZone';
import { getFakeRecord, getFakeZone } from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  renderZone,
} from '../support/renderApp';

const NORTHWIND = 'northwind.example';

async function startSelection(zoneName = NORTHWIND, options = {}) {
  await renderZone(zoneName, 'dns', options);
  await pressButton('DNS menu');
  await pressButton('Select records');
}

/** Restarts the app at `url` after a replace in three zones. */
async function renderAfterReplace(url = '/history') {
  const { runtime, fakes } = await createLoadedRuntime();
  await applyDnsChanges(
    runtime,
    planAddressChanges(runtime),
    createOperation('Replaced an address'),
  );
  return renderApp({ fakes, url, isPro: true });
}

describe('selection', () => {
  it('deletes every record except the read-only one', async () => {
    await startSelection();

    await pressButton('Select all');
    await pressButton('Delete');
    await pressButton('Delete 17 records');

    await screen.findByText('Deleted 17 records');
    expect(getFakeZone(NORTHWIND).records).toMatchObject([
      { meta: { read_only: true } },
    ]);
  });

  it.each([
    ['Proxy', 'Turn proxy on', { proxied: true, ttl: 1 }],
    ['TTL', '1 h', { ttl: 3600 }],
  ])(
    'sets the %s of the selected record',
    async (action, option, expectedFields) => {
      await startSelection();
      await pressByRole('checkbox', /^A record vpn/);

      await pressButton(action);
      await pressButton(option);
      await pressButton('Apply 1 change');

      await screen.findByRole('button', { name: 'Undo' });
      expect(
        getFakeRecord(NORTHWIND, 'A', 'vpn.northwind.example'),
      ).toMatchObject(expectedFields);
    },
  );

  it('is kept when the review is closed', async () => {
    await startSelection();
    await pressByRole('checkbox', /^A record vpn/);
    await pressButton('Delete');

    await pressButton('Close');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('cannot be applied with every change unchecked', async () => {
    await startSelection();
    await pressButton('Select all');
    await pressButton('Delete');

    await pressButton('Uncheck all');

    expect(
      await screen.findByRole('button', { name: 'Apply 0 changes' }),
    ).toBeDisabled();
  });

  it('mounts a bounded number of rows in a review of 3,500 changes', async () => {
    await startSelection('site-001.example', { logins: ['large'] });

    await pressButton('Select all');
    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Delete 3,500 records' });
    expect(
      (await screen.findAllByRole('checkbox', { name: /^Deleted/ })).length,
    ).toBeLessThan(40);
  });
});

it('names the dependents and the cache time in the editor', async () => {
  await renderZone(NORTHWIND, 'dns');
  await pressButton(/^A record vpn/);

  await fillField('IPv4 address', '192.0.2.1');

  expect(
    await screen.findByText(
      /^2 records point to this name: .*remote \(CNAME\).* up to 5 min\.$/,
    ),
  ).toBeOnTheScreen();
});

describe('history', () => {
  it('undoes a whole replace after a restart', async () => {
    await renderAfterReplace();

    await pressButton(/^Replaced an address/);
    await pressButton('Undo 5 changes');
    await pressButton('Apply 5 changes');

    await screen.findByText('Saved in 3 domains');
    expect(getFakeRecord(NORTHWIND, 'A', NORTHWIND).content).toBe(OLD_ADDRESS);
  });

  it('stops the undo of a zone whose record was changed since, and shows the new value', async () => {
    await renderAfterReplace();
    getFakeRecord(NORTHWIND, 'A', NORTHWIND).content = '192.0.2.99';

    await pressButton(/^Replaced an address/);
    await pressButton('Undo 5 changes');
    await pressButton('Apply 5 changes');

    await screen.findByText('Saved in 2 of 3 domains');
    expect(await screen.findByText('@ A 192.0.2.99')).toBeOnTheScreen();
  });

  it('lists no entry of other zones in the history of one zone', async () => {
    await renderAfterReplace(
      `/history?zoneId=${getFakeZone('umber.example').id}`,
    );

    expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
  });

  it('states how many entries are kept', async () => {
    await renderAfterReplace();

    expect(
      await screen.findByText(/last 200 entries are kept/),
    ).toBeOnTheScreen();
  });

  it('hides the changes of zones that a lapse has locked', async () => {
    const { runtime } = await renderAfterReplace();
    await pressButton(/^Replaced an address/);
    await screen.findByText('staging');

    act(() => revokePro(runtime));

    await waitFor(() => expect(screen.queryByText('staging')).toBeNull());
    expect(
      screen.getByRole('button', { name: 'Undo 1 change' }),
    ).toBeOnTheScreen();
  });
});
