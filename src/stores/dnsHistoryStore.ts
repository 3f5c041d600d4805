import { createStore, type StoreApi } from 'zustand';
import type { DnsRecord, RecordChange, ZoneReference } from '@/dns/types';
import type { KeyValueStorage } from '@/services/types';

export const MAX_HISTORY_OPERATIONS = 200;

const FORMAT_VERSION = 1;
const BATCH_PREFIX = 'dns-history:';
// An empty entry under this prefix marks a pending batch, so that a launch reads no other history.
const PENDING_PREFIX = 'dns-pending:';

/** One user action. It is sent as one or more batches per zone. */
export type HistoryOperation = {
  /** Sorts by creation time. */
  id: string;
  title: string;
  createdAt: string;
  /** Set when this operation is the undo of another. */
  undoneOperationId?: string;
};

type BatchIdentity = {
  id: string;
  operation: HistoryOperation;
  zone: ZoneReference;
};

export type PendingBatch = BatchIdentity & {
  status: 'pending';
  changes: RecordChange[];
};

export type HistoryBatch =
  | PendingBatch
  | (BatchIdentity & { status: 'applied'; changes: RecordChange<DnsRecord>[] })
  | (BatchIdentity & { status: 'failed'; changes: RecordChange[] });

type DnsHistoryState = {
  /** The batches in memory, by path. Complete only after `loadAllBatches`. */
  batches: Record<string, HistoryBatch>;
  loadAllBatches: () => Promise<void>;
  loadPendingBatches: (zoneId?: string) => Promise<PendingBatch[]>;
  saveBatch: (batch: HistoryBatch) => Promise<void>;
  removeBatches: (batches: HistoryBatch[]) => Promise<void>;
  removeOldOperations: () => Promise<void>;
  removeCredentialData: (credentialId: string) => Promise<void>;
};

function getBatchPath({ id, operation, zone }: HistoryBatch): string {
  return [operation.id, zone.credentialId, zone.id, id].join('/');
}

function parseBatchPath(path: string): {
  operationId: string;
  credentialId: string;
  zoneId: string;
} {
  const [operationId = '', credentialId = '', zoneId = ''] = path.split('/');
  return { operationId, credentialId, zoneId };
}

/** Stores one entry per batch, since Android cannot read an entry of more than about 2 MB. */
export function createDnsHistoryStore(
  storage: KeyValueStorage,
  hasCredential: (credentialId: string) => boolean,
): StoreApi<DnsHistoryState> {
  async function listPaths(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  async function readBatches(paths: string[]): Promise<HistoryBatch[]> {
    const entries = await Promise.all(
      paths.map(path => storage.getItem(BATCH_PREFIX + path)),
    );
    return entries.flatMap((entry): HistoryBatch[] =>
      entry === null ? [] : [JSON.parse(entry).batch],
    );
  }

  return createStore<DnsHistoryState>()((set, get) => {
    async function removePaths(paths: string[]): Promise<void> {
      if (paths.length === 0) return;
      await Promise.all(
        paths.flatMap(path => [
          storage.removeItem(BATCH_PREFIX + path),
          storage.removeItem(PENDING_PREFIX + path),
        ]),
      );
      const removedPaths = new Set(paths);
      set(state => ({
        batches: Object.fromEntries(
          Object.entries(state.batches).filter(
            ([path]) => !removedPaths.has(path),
          ),
        ),
      }));
    }

    return {
      batches: {},
      async loadAllBatches() {
        const paths = await listPaths(BATCH_PREFIX);
        const batches = await readBatches(
          paths.filter(path => !get().batches[path]),
        );
        const loadedBatches = Object.fromEntries(
          batches.map(batch => [getBatchPath(batch), batch]),
        );
        set(state => ({ batches: { ...loadedBatches, ...state.batches } }));
      },
      async loadPendingBatches(zoneId) {
        const paths = await listPaths(PENDING_PREFIX);
        const batches = await readBatches(
          paths.filter(
            path => !zoneId || parseBatchPath(path).zoneId === zoneId,
          ),
        );
        return batches.filter(batch => batch.status === 'pending');
      },
      async saveBatch(batch) {
        // A write can complete after its credential, and with it its history, has been removed.
        if (!hasCredential(batch.zone.credentialId)) return;
        const path = getBatchPath(batch);
        if (batch.status === 'pending')
          await storage.setItem(PENDING_PREFIX + path, '');
        await storage.setItem(
          BATCH_PREFIX + path,
          JSON.stringify({ version: FORMAT_VERSION, batch }),
        );
        if (batch.status !== 'pending')
          await storage.removeItem(PENDING_PREFIX + path);
        set(state => ({ batches: { ...state.batches, [path]: batch } }));
      },
      removeBatches: batches => removePaths(batches.map(getBatchPath)),
      async removeOldOperations() {
        const paths = await listPaths(BATCH_PREFIX);
        const operationIds = [
          ...new Set(paths.map(path => parseBatchPath(path).operationId)),
        ].sort();
        const oldIds = new Set(operationIds.slice(0, -MAX_HISTORY_OPERATIONS));
        await removePaths(
          paths.filter(path => oldIds.has(parseBatchPath(path).operationId)),
        );
      },
      async removeCredentialData(credentialId) {
        const paths = await listPaths(BATCH_PREFIX);
        await removePaths(
          paths.filter(
            path => parseBatchPath(path).credentialId === credentialId,
          ),
        );
      },
    };
  });
}
