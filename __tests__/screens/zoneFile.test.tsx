import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import {
  addFault,
  getFakeRecord,
  getFakeZone,
} from '../support/fakeCloudflare';
import { pressButton, pressByRole, renderZone } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const ZONE_NAME = 'atlas-docs.example';

async function openDnsMenu() {
  const { fakes } = await renderZone(ZONE_NAME, 'dns');
  await pressButton('DNS menu');
  return fakes;
}

async function importFile(text: string) {
  const fakes = await openDnsMenu();
  fakes.files.fileToPick = { name: 'backup.txt', text };
  await pressButton(/^Import/);
  await pressButton('Choose file');
  return fakes;
}

async function importClipboard(text: string) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await openDnsMenu();
  await pressButton(/^Import/);
  await pressButton('Paste from clipboard');
}

describe('export', () => {
  it('shares the current records rather than the cached ones', async () => {
    const { files } = await openDnsMenu();
    getFakeRecord(ZONE_NAME, 'A', ZONE_NAME).content = '192.0.2.99';

    await pressButton(/^Export/);

    await waitFor(() =>
      expect(files.sharedFiles).toEqual([
        {
          name: `${ZONE_NAME}.txt`,
          text: expect.stringContaining('A\t192.0.2.99'),
        },
      ]),
    );
  });

  it('shares the cached records while offline', async () => {
    const { fakes } = await renderZone(ZONE_NAME, 'dns');
    await screen.findByLabelText('Search 6 records');
    fakes.isConnected.setValue(false);
    await screen.findByText(/^Offline/);

    await pressButton('DNS menu');
    await pressButton(/^Export/);

    await waitFor(() => expect(fakes.files.sharedFiles).toHaveLength(1));
  });

  it('shares nothing when the records cannot be read', async () => {
    const { files } = await openDnsMenu();
    addFault({ kind: 'forbidden', path: '/dns_records' });

    await pressButton(/^Export/);

    expect(await screen.findByText(/lacks permission/)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });
});

describe('import', () => {
  it('adds the records of a file after the review, and deletes nothing', async () => {
    await importFile('api 300 IN A 192.0.2.1');

    await pressButton('Review 1 change');
    await pressButton('Apply 1 change');

    expect(
      await screen.findByRole('button', { name: /^A record api/ }),
    ).toBeOnTheScreen();
    expect(getFakeZone(ZONE_NAME).records).toHaveLength(7);
  });

  it('counts the added, changed, unchanged and skipped records of pasted text', async () => {
    await importClipboard(
      'api A 192.0.2.1\n@ A 192.0.2.2\nwww CNAME @\n@ NS ns1.example.net.',
    );

    expect(
      await screen.findAllByLabelText(/^(Added|Changed|Unchanged|Skipped): 1$/),
    ).toHaveLength(4);
  });

  it('deletes the other records when asked', async () => {
    await importFile('www CNAME @');

    await pressByRole('switch', 'Delete other records');
    await pressButton('Review 5 changes');
    await pressButton('Delete 5 records');

    expect(await screen.findByLabelText('Search 1 record')).toBeOnTheScreen();
  });

  it('names the line and cause of an error, and offers no deletion', async () => {
    await importFile('www CNAME @\n@ A 192.0.2');

    expect(await screen.findByText('Line 2')).toBeOnTheScreen();
    expect(
      screen.getByText(/IPv4 address “192.0.2” isn’t valid/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('switch', { name: 'Delete other records' }),
    ).toBeNull();
  });

  it('reads targets without a final dot as full names when asked', async () => {
    await importFile('shop CNAME shops.example.net');

    await pressByRole('switch', 'Targets are full names');

    expect(
      await screen.findByLabelText('After: shop CNAME shops.example.net'),
    ).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB', async () => {
    await importFile(';'.repeat(5 * 1024 * 1024 + 1));

    expect(await screen.findByRole('alert')).toHaveTextContent(/at most 5 MB/);
  });

  it('says when the clipboard is empty', async () => {
    await importClipboard('');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /clipboard has no text/,
    );
  });

  it('cannot continue while offline', async () => {
    const fakes = await importFile('api A 192.0.2.1');

    fakes.isConnected.setValue(false);

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Review 1 change' }),
      ).toBeDisabled(),
    );
  });
});
