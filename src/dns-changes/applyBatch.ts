import { sendDnsBatch } from '@/cloudflare/dnsBatch';
import { CloudflareError, hasErrorKind } from '@/cloudflare/errors';
import { mergeChanges } from '@/dns/diff';
import type { DnsRecord, RecordChange } from '@/dns/types';
import { UserFacingError } from '@/lib/errors';
import { getDnsRecordsKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import type { PendingBatch } from '@/stores/dnsHistoryStore';
import { resolvePendingBatch } from './pendingBatches';

/** The batch was sent, and neither its response nor a later read arrived. */
export class UnconfirmedWriteError extends UserFacingError {
  constructor() {
    super(
      'Cloudflare didn’t confirm this change, so it may or may not be saved. Trying again is safe.',
    );
  }
}

/** Throws `sendError` unless a read shows that the batch was applied despite it. */
async function settleFailedSend(
  runtime: Runtime,
  batch: PendingBatch,
  sendError: unknown,
): Promise<void> {
  if (!hasErrorKind(sendError, 'network', 'server')) {
    await runtime.stores.dnsHistory
      .getState()
      .saveBatch({ ...batch, status: 'failed' });
    throw sendError;
  }
  const isApplied = await resolvePendingBatch(runtime, batch).catch(
    (readError: unknown) => {
      throw readError instanceof CloudflareError
        ? new UnconfirmedWriteError()
        : readError;
    },
  );
  if (!isApplied) throw sendError;
}

/** Saves `batch` as pending, sends it once, then records its outcome in history and in the cache. */
export async function applyBatch(
  runtime: Runtime,
  batch: PendingBatch,
): Promise<void> {
  const { saveBatch } = runtime.stores.dnsHistory.getState();
  const { credentialId, id: zoneId } = batch.zone;
  await saveBatch(batch);

  let changes: RecordChange<DnsRecord>[];
  try {
    changes = await sendDnsBatch(
      runtime.clients.getClient(credentialId),
      zoneId,
      batch.changes,
    );
  } catch (error) {
    return settleFailedSend(runtime, batch, error);
  }

  await runtime.queryCache.updateData<DnsRecord[]>(
    getDnsRecordsKey(credentialId, zoneId),
    records => mergeChanges(records, changes),
  );
  await saveBatch({ ...batch, status: 'applied', changes });
}
