import { Router } from 'express';
import { z } from 'zod';
import { authorizeAccount } from '../access';
import { ApiError, getPage, parseBody, sendResult } from '../envelope';
import { getAccountStorage, type FakeStorageItem } from '../fixtures/storage';
import { createStableUuid, DAY_MS, formatTimestamp } from '../fixtures/values';
import { createStableId, getSeededFraction } from '../random';
import type { FakeState } from '../state';

const DATABASE_PAGE_SIZES = { minimum: 10, maximum: 10_000, default: 1000 };
const NAMESPACE_PAGE_SIZES = { minimum: 1, maximum: 1000, default: 20 };

const EARLIEST_CREATION_TIME = Date.parse('2025-01-01T00:00:00Z');
const CREATION_PERIOD_MS = 700 * DAY_MS;

const bucketQuerySchema = z.object({
  per_page: z.coerce.number().int().min(1).max(1000).default(20),
  /** The fake's cursor is the offset of the next bucket. */
  cursor: z.coerce.number().int().default(0),
});

function getCreationDate({
  name,
  jurisdiction = 'default',
}: {
  name: string;
  jurisdiction?: string;
}): string {
  const fraction = getSeededFraction(`${jurisdiction} ${name}`);
  return formatTimestamp(
    EARLIEST_CREATION_TIME + fraction * CREATION_PERIOD_MS,
  );
}

function toWireBucket(bucket: FakeStorageItem): object {
  return {
    name: bucket.name,
    creation_date: getCreationDate(bucket),
    location: bucket.location,
    jurisdiction: bucket.jurisdiction ?? 'default',
    storage_class: 'Standard',
  };
}

function toWireDatabase(database: FakeStorageItem): object {
  return {
    uuid: createStableUuid(database.name),
    name: database.name,
    created_at: getCreationDate(database),
    version: 'production',
    file_size: database.sizeBytes,
    jurisdiction: database.jurisdiction ?? null,
  };
}

function toWireNamespace({ name }: FakeStorageItem): object {
  return { id: createStableId(name), title: name, supports_url_encoding: true };
}

export function createStorageRouter(state: FakeState): Router {
  const router = Router();

  router.get('/accounts/:accountId/r2/buckets', (request, response) => {
    const storage = getAccountStorage(
      authorizeAccount(state, request, 'workers-r2.read'),
    );
    if (!storage.isR2Enabled)
      throw new ApiError(
        403,
        10042,
        'Please enable R2 through the Cloudflare Dashboard.',
      );

    const { per_page, cursor } = parseBody(
      bucketQuerySchema,
      request.query,
      1001,
    );
    const requestedJurisdiction =
      request.get('cf-r2-jurisdiction') ?? 'default';
    const buckets = storage.buckets.filter(
      bucket => (bucket.jurisdiction ?? 'default') === requestedJurisdiction,
    );
    const endOffset = cursor + per_page;
    sendResult(
      response,
      { buckets: buckets.slice(cursor, endOffset).map(toWireBucket) },
      {
        per_page,
        total_count: buckets.length,
        cursor: endOffset < buckets.length ? String(endOffset) : '',
      },
    );
  });

  router.get('/accounts/:accountId/d1/database', (request, response) => {
    const { databases } = getAccountStorage(
      authorizeAccount(state, request, 'd1.read'),
    );
    const { pageItems, pageInfo } = getPage(
      request,
      databases,
      DATABASE_PAGE_SIZES,
    );
    // D1 reports no page count.
    sendResult(response, pageItems.map(toWireDatabase), {
      ...pageInfo,
      total_pages: undefined,
    });
  });

  router.get(
    '/accounts/:accountId/storage/kv/namespaces',
    (request, response) => {
      const { namespaces } = getAccountStorage(
        authorizeAccount(state, request, 'workers-kv-storage.read'),
      );
      const { pageItems, pageInfo } = getPage(
        request,
        namespaces,
        NAMESPACE_PAGE_SIZES,
      );
      sendResult(response, pageItems.map(toWireNamespace), pageInfo);
    },
  );

  return router;
}
