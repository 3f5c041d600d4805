import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addFault,
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import {
  fillField,
  pressButton,
  pressByRole,
  renderZone,
} from '../support/renderApp';

const ZONE_NAME = 'northwind.example';
const NEW_ADDRESS = '198.51.100.42';

function getVpnRecord() {
  return getFakeRecord(ZONE_NAME, 'A', `vpn.${ZONE_NAME}`);
}

function findVpnRow(address: string) {
  return screen.findByRole('button', {
    name: new RegExp(`^A record vpn, ${address},`),
  });
}

async function openEditor(buttonName: string | RegExp) {
  await renderZone(ZONE_NAME, 'dns');
  await pressButton(buttonName);
}

async function editVpnAddress() {
  await openEditor(/^A record vpn/);
  await fillField('IPv4 address', NEW_ADDRESS);
}

async function enterCustomTtl(ttl: string) {
  await openEditor(/^A record vpn/);
  await pressButton(/^TTL/);
  await pressByRole('radio', 'Custom');
  await fillField('TTL in seconds', ttl);
}

describe('saving', () => {
  it('shows the edit in the list', async () => {
    await editVpnAddress();

    await pressButton('Save');

    expect(await findVpnRow(NEW_ADDRESS)).toBeOnTheScreen();
  });

  it('can be undone from the toast', async () => {
    await editVpnAddress();
    await pressButton('Save');

    await pressButton('Undo');

    await screen.findByText('Change undone');
    expect(await findVpnRow('198.51.100.9')).toBeOnTheScreen();
  });

  it('sends one write for a double tap', async () => {
    await editVpnAddress();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await findVpnRow(NEW_ADDRESS);
    expect(getRequests('/batch')).toHaveLength(1);
  });

  it('keeps the input after a failure', async () => {
    await editVpnAddress();
    addFault({ kind: 'server_error', path: '/batch' });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Cloudflare had a problem/,
    );
    expect(screen.getByLabelText('IPv4 address')).toHaveDisplayValue(
      NEW_ADDRESS,
    );
  });

  it('shows Cloudflare’s error at its field until that field is edited', async () => {
    await openEditor(/^A record vpn/);
    await fillField('Name', 'www');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A CNAME record with that host already exists.',
    );

    await fillField('Name', 'web');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });
});

describe('a custom TTL', () => {
  it('is saved', async () => {
    await enterCustomTtl('90');

    await pressButton('Save');

    await screen.findByText('Updated A record “vpn”');
    expect(getVpnRecord().ttl).toBe(90);
  });

  it('is refused below a minute', async () => {
    await enterCustomTtl('59');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /from 60 to 86400/,
    );
  });
});

describe('a record changed elsewhere', () => {
  async function saveOverRemoteEdit() {
    await editVpnAddress();
    getVpnRecord().content = '192.0.2.99';
    await pressButton('Save');
    await screen.findByText('This record was changed elsewhere');
  }

  it('is shown beside the user’s version, and not overwritten', async () => {
    await saveOverRemoteEdit();

    expect(screen.getByLabelText('After: vpn A 192.0.2.99')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`After: vpn A ${NEW_ADDRESS}`),
    ).toBeOnTheScreen();
    expect(getRequests('/batch')).toEqual([]);
  });

  it('is overwritten once the user continues with their change', async () => {
    await saveOverRemoteEdit();

    await pressButton('Continue with my change');
    await pressButton('Save');

    expect(await findVpnRow(NEW_ADDRESS)).toBeOnTheScreen();
  });

  it('replaces the input when the user takes Cloudflare’s version', async () => {
    await saveOverRemoteEdit();

    await pressButton('Use Cloudflare’s version');

    expect(await screen.findByLabelText('IPv4 address')).toHaveDisplayValue(
      '192.0.2.99',
    );
  });
});

it('can add again a record that was deleted elsewhere, with its tags', async () => {
  await openEditor(/^A record northwind.example/);
  await fillField('IPv4 address', NEW_ADDRESS);
  getFakeZone(ZONE_NAME).records = [];
  await pressButton('Save');
  await screen.findByText('This record was deleted elsewhere');

  await pressButton('Continue with my change');
  await pressButton('Save');

  await screen.findByText(/^Added A record/);
  expect(getFakeRecord(ZONE_NAME, 'A', ZONE_NAME)).toMatchObject({
    content: NEW_ADDRESS,
    tags: ['env:production'],
  });
});

describe('closing with unsaved input', () => {
  it('keeps the input on Keep editing', async () => {
    await editVpnAddress();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('IPv4 address')).toHaveDisplayValue(
      NEW_ADDRESS,
    );
  });

  it('returns to the unchanged list on Discard', async () => {
    await editVpnAddress();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await findVpnRow('198.51.100.9')).toBeOnTheScreen();
    expect(screen.queryByLabelText('IPv4 address')).toBeNull();
  });
});

it('shows a managed record without Save or Delete', async () => {
  await openEditor(/^AAAA record gateway/);

  expect(await screen.findByText('Managed by Cloudflare')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
});

it('names the number field that an error is about', async () => {
  await openEditor('Add record');
  await pressByRole('radio', 'SRV');

  await pressButton('Save');

  expect(
    await screen.findByText('Port: Enter a whole number from 0 to 65535.'),
  ).toBeOnTheScreen();
});

it('adds a record of a type chosen under More', async () => {
  await openEditor('Add record');
  await pressButton('More');
  await pressByRole('radio', 'TLSA');
  await fillField('Name', '_25._tcp');
  await fillField('Certificate data', 'AB12 CD34');

  await pressButton('Save');

  await screen.findByText('Added TLSA record “_25._tcp”');
  expect(
    getFakeRecord(ZONE_NAME, 'TLSA', `_25._tcp.${ZONE_NAME}`).content,
  ).toBe('3 1 1 ab12cd34');
});
