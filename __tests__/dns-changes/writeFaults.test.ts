import { recoverPendingChanges } from '@/dns-changes/pendingBatches';
import { openZone } from '../support/dnsChanges';
import { buildDnsRecord } from '../support/factories';
import {
  addFault,
  clearFaults,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

const CREATE = {
  kind: 'create',
  after: buildDnsRecord({ name: 'new.northwind.example' }),
} as const;

function countCreatedRecords() {
  return getFakeZone('northwind.example').records.filter(
    record => record.name === CREATE.after.name,
  ).length;
}

/** The write is applied, but its response and every later read are lost. */
function loseConnectionAfterWrite() {
  addFault({ kind: 'dropped_after_write', method: 'POST' });
  addFault({ kind: 'dropped', method: 'GET', skipCount: 1 });
}

it.each([
  'server_error',
  'html_body',
  'truncated_json',
  'unsuccessful_200',
  'dropped',
  'forbidden',
] as const)(
  'records a write that meets %s as failed and does not repeat it',
  async kind => {
    const { applyChanges, getHistoryStatuses } = await openZone();
    addFault({ kind, method: 'POST' });

    await applyChanges(CREATE);

    expect(getHistoryStatuses()).toEqual(['failed']);
    expect(getRequests('/batch')).toHaveLength(1);
  },
);

it('records a write that gets no response as failed', async () => {
  const { applyChanges, getHistoryStatuses } = await openZone(
    'northwind.example',
    { services: { requestTimeoutMs: 2000 } },
  );
  addFault({ kind: 'no_response', method: 'POST' });

  await applyChanges(CREATE);

  expect(getHistoryStatuses()).toEqual(['failed']);
});

it('applies a rate-limited write once', async () => {
  const { applyChanges } = await openZone();
  addFault({
    kind: 'rate_limit',
    method: 'POST',
    retryAfterSeconds: 0.05,
    count: 1,
  });

  await applyChanges(CREATE);

  expect(countCreatedRecords()).toBe(1);
});

it('reports success when the connection drops after the write was applied', async () => {
  const { applyChanges } = await openZone();
  addFault({ kind: 'dropped_after_write', method: 'POST' });

  const { outcome } = await applyChanges(CREATE);

  expect(outcome).toMatchObject({ status: 'applied', appliedCount: 1 });
});

it('reports an unconfirmed write when the outcome cannot be read', async () => {
  const { applyChanges } = await openZone();
  loseConnectionAfterWrite();

  const { outcome } = await applyChanges(CREATE);

  expect(outcome?.status).toBe('unconfirmed');
});

it('sends nothing when an unconfirmed write that was applied is retried', async () => {
  const { applyChanges, getHistoryStatuses } = await openZone();
  loseConnectionAfterWrite();
  await applyChanges(CREATE);
  clearFaults();

  await applyChanges(CREATE);

  expect(getRequests('/batch')).toHaveLength(1);
  expect(getHistoryStatuses()).toEqual(['applied']);
});

it('learns the outcome of an unconfirmed write after a restart', async () => {
  const { fakes, applyChanges } = await openZone();
  loseConnectionAfterWrite();
  await applyChanges(CREATE);
  clearFaults();
  const { runtime, getHistoryStatuses } = await openZone('northwind.example', {
    fakes,
  });

  await recoverPendingChanges(runtime);

  expect(getHistoryStatuses()).toEqual(['applied']);
});

it('applies the same change once when it is submitted twice at a time', async () => {
  const { applyChanges } = await openZone();

  await Promise.all([applyChanges(CREATE), applyChanges(CREATE)]);

  expect(getRequests('/batch')).toHaveLength(1);
});
