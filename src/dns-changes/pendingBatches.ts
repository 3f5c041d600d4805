import { CloudflareError } from '@/cloudflare/errors';
import { findAppliedChanges } from '@/dns/rebase';
import type { Runtime } from '@/runtime';
import type { PendingBatch } from '@/stores/dnsHistoryStore';
import { readCurrentRecords } from './readCurrentRecords';
import { isZoneLocked } from './zoneAccess';

/** Learns the outcome of a batch whose response was lost, and records it. Resolves to whether it was applied. */
export async function resolvePendingBatch(
  runtime: Runtime,
  batch: PendingBatch,
): Promise<boolean> {
  const currentRecords = await readCurrentRecords(
    runtime,
    batch.zone,
    batch.changes,
  );
  const changes = findAppliedChanges(batch.changes, currentRecords);
  // A batch is one transaction. If only some of its changes are in effect, the others were edited since.
  const isApplied = changes.length > 0;
  await runtime.stores.dnsHistory
    .getState()
    .saveBatch(
      isApplied
        ? { ...batch, status: 'applied', changes }
        : { ...batch, status: 'failed' },
    );
  return isApplied;
}

/** The caller must hold the zone's queue, so that no batch of the zone is in flight. */
export async function resolveZoneBatches(
  runtime: Runtime,
  zoneId: string,
): Promise<void> {
  for (const batch of await runtime.stores.dnsHistory
    .getState()
    .loadPendingBatches(zoneId)) {
    if (await isZoneLocked(runtime, batch.zone)) continue;
    try {
      await resolvePendingBatch(runtime, batch);
    } catch (error) {
      // The batch stays pending until the next launch, reconnect or write.
      if (!(error instanceof CloudflareError)) throw error;
    }
  }
}

/** Resolves the batches that a lost connection or a terminated app left pending. Sends no write. */
export async function recoverPendingChanges(runtime: Runtime): Promise<void> {
  const batches = await runtime.stores.dnsHistory
    .getState()
    .loadPendingBatches();
  const zoneIds = new Set(batches.map(batch => batch.zone.id));
  await Promise.all(
    Array.from(zoneIds, zoneId =>
      runtime.enqueueZoneTask(zoneId, () =>
        resolveZoneBatches(runtime, zoneId),
      ),
    ),
  );
}
