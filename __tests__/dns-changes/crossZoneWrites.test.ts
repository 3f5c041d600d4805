import {
  applyDnsChanges,
  createOperation,
} from '@/dns-changes/applyDnsChanges';
import { recoverPendingChanges } from '@/dns-changes/pendingBatches';
import { undoOperation } from '@/dns-changes/undoOperation';
import { MAX_HISTORY_OPERATIONS } from '@/stores/dnsHistoryStore';
import {
  createLoadedRuntime,
  getHistoryEntries,
  NEW_ADDRESS,
  planAddressChanges,
  revokePro,
} from '../support/crossZone';
import {
  addFault,
  clearFaults,
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { createTestRuntime } from '../support/testRuntime';

// Of the three zones that the replace changes, only this one is usable on the free tier.
const FREE_ZONE = 'bluefern.example';
const KILN = 'kiln.example';
const NORTHWIND = 'northwind.example';

async function prepareReplace() {
  const { runtime, fakes } = await createLoadedRuntime();
  const changes = planAddressChanges(runtime);
  const operation = createOperation('Replace');
  return {
    runtime,
    fakes,
    operation,
    applyReplace: () => applyDnsChanges(runtime, changes, operation),
  };
}

function getChangedZoneNames() {
  return [FREE_ZONE, KILN, NORTHWIND].filter(name =>
    getFakeZone(name).records.some(record => record.content === NEW_ADDRESS),
  );
}

/** One zone succeeds, one is written without a response, and one is never reached. */
function dropConnectionMidway() {
  const path = getFakeZone(KILN).id;
  addFault({ kind: 'dropped_after_write', method: 'POST', path });
  // The conflict check reads the zone's two names first.
  addFault({ kind: 'dropped', method: 'GET', path, skipCount: 2 });
  addFault({ kind: 'dropped', path: getFakeZone(NORTHWIND).id });
}

describe('a connection dropped midway', () => {
  it('leaves each zone in history with what is known about it', async () => {
    const { runtime, applyReplace } = await prepareReplace();
    dropConnectionMidway();

    await applyReplace();

    expect(getHistoryEntries(runtime)[0]?.batches).toMatchObject([
      { zone: { name: FREE_ZONE }, status: 'applied' },
      { zone: { name: KILN }, status: 'pending' },
      { zone: { name: NORTHWIND }, status: 'failed' },
    ]);
  });

  it('leaves history equal to Cloudflare after a restart', async () => {
    const { fakes, applyReplace } = await prepareReplace();
    dropConnectionMidway();
    await applyReplace();
    clearFaults();
    const { runtime } = await createTestRuntime({ fakes, isPro: true });

    await recoverPendingChanges(runtime);
    await runtime.stores.dnsHistory.getState().loadAllBatches();

    expect(getChangedZoneNames()).toEqual([FREE_ZONE, KILN]);
    expect(getHistoryEntries(runtime)).toMatchObject([
      { status: 'partly_applied', appliedCount: 3, changeCount: 5 },
    ]);
  });

  it('writes each zone once when the whole replace is retried', async () => {
    const { applyReplace } = await prepareReplace();
    dropConnectionMidway();
    await applyReplace();
    clearFaults();

    await applyReplace();

    expect(getChangedZoneNames()).toHaveLength(3);
    expect(getRequests('/batch')).toHaveLength(3);
  });

  it('leaves one complete history entry after the retry', async () => {
    const { runtime, applyReplace } = await prepareReplace();
    dropConnectionMidway();
    await applyReplace();
    clearFaults();

    await applyReplace();

    expect(getHistoryEntries(runtime)).toMatchObject([
      { status: 'applied', changeCount: 5 },
    ]);
  });
});

describe('after Pro lapses', () => {
  it('sends no request for the locked zones of a planned replace', async () => {
    const { runtime, applyReplace } = await prepareReplace();
    revokePro(runtime);

    await applyReplace();

    expect(getChangedZoneNames()).toEqual([FREE_ZONE]);
    expect(getRequests()).toEqual(getRequests(getFakeZone(FREE_ZONE).id));
  });

  it('undoes nothing in a locked zone', async () => {
    const { runtime, operation, applyReplace } = await prepareReplace();
    await applyReplace();
    revokePro(runtime);

    await undoOperation(runtime, operation);

    expect(getChangedZoneNames()).toEqual([KILN, NORTHWIND]);
  });

  it('leaves the pending batch of a locked zone unread after a restart', async () => {
    const { runtime, fakes, applyReplace } = await prepareReplace();
    dropConnectionMidway();
    await applyReplace();
    clearFaults();
    revokePro(runtime);
    const { runtime: restartedRuntime } = await createTestRuntime({ fakes });

    await recoverPendingChanges(restartedRuntime);

    expect(
      await restartedRuntime.stores.dnsHistory.getState().loadPendingBatches(),
    ).toHaveLength(1);
  });
});

describe('history', () => {
  it('marks an entry as undone', async () => {
    const { runtime, operation, applyReplace } = await prepareReplace();
    await applyReplace();

    await undoOperation(runtime, operation);

    expect(getHistoryEntries(runtime).map(entry => entry.status)).toEqual([
      'applied',
      'undone',
    ]);
  });

  it('marks an entry as partly undone when one zone has a conflict', async () => {
    const { runtime, operation, applyReplace } = await prepareReplace();
    await applyReplace();
    getFakeRecord(KILN, 'A', 'mail.kiln.example').content = '192.0.2.99';

    await undoOperation(runtime, operation);

    expect(getHistoryEntries(runtime).map(entry => entry.status)).toEqual([
      'partly_applied',
      'partly_undone',
    ]);
  });

  it('marks an entry as applied again when its undo is undone', async () => {
    const { runtime, operation, applyReplace } = await prepareReplace();
    await applyReplace();
    const undo = await undoOperation(runtime, operation);

    await undoOperation(runtime, undo.operation);

    expect(getHistoryEntries(runtime).at(-1)?.status).toBe('applied');
  });

  it('stores none of the unchanged records of a zone', async () => {
    const { runtime, applyReplace } = await prepareReplace();

    await applyReplace();

    expect(JSON.stringify(getHistoryEntries(runtime))).not.toContain(
      'vpn.northwind.example',
    );
  });

  it('drops the oldest entry beyond its limit', async () => {
    const { runtime, operation, applyReplace } = await prepareReplace();
    const zone = {
      credentialId: 'agency',
      id: 'zone-1',
      name: 'example.com',
      isFreePlan: true,
    };
    for (let index = 0; index < MAX_HISTORY_OPERATIONS; index += 1) {
      await runtime.stores.dnsHistory.getState().saveBatch({
        id: 'batch',
        operation: createOperation('Newer'),
        zone,
        status: 'applied',
        changes: [],
      });
    }

    await applyReplace();

    const operationIds = getHistoryEntries(runtime).map(
      entry => entry.operation.id,
    );
    expect(operationIds).toHaveLength(MAX_HISTORY_OPERATIONS);
    expect(operationIds).not.toContain(operation.id);
  });
});
