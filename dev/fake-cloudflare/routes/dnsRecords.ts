import { Router } from 'express';
import { z } from 'zod';
import { authorizeZone } from '../access';
import { recordBodySchema } from '../dns/buildRecord';
import { runTransaction } from '../dns/transaction';
import {
  ApiError,
  getPage,
  getQueryText,
  parseBody,
  sendResult,
} from '../envelope';
import type { FakeState } from '../state';

const INVALID_BODY_CODE = 9207;

const identifiedBodySchema = recordBodySchema.extend({ id: z.string() });

const batchSchema = z.strictObject({
  deletes: z.array(z.object({ id: z.string() })).default([]),
  patches: z.array(identifiedBodySchema).default([]),
  puts: z.array(identifiedBodySchema).default([]),
  posts: z.array(recordBodySchema).default([]),
});

export function createDnsRecordRouter(state: FakeState): Router {
  const router = Router();

  router.get('/zones/:zoneId/dns_records', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.read');
    const name = getQueryText(request, 'name.exact')?.toLowerCase();
    const type = getQueryText(request, 'type');
    const records = zone.records.filter(
      record =>
        (!name || record.name === name) && (!type || record.type === type),
    );
    const { pageItems, pageInfo } = getPage(request, records, {
      minimum: 1,
      maximum: 5_000_000,
      default: 100,
    });
    sendResult(response, pageItems, pageInfo);
  });

  router.post('/zones/:zoneId/dns_records', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.write');
    const body = parseBody(recordBodySchema, request.body, INVALID_BODY_CODE);
    sendResult(
      response,
      runTransaction(zone, transaction => transaction.createRecord(body)),
    );
  });

  router.patch('/zones/:zoneId/dns_records/:recordId', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.write');
    const body = parseBody(recordBodySchema, request.body, INVALID_BODY_CODE);
    sendResult(
      response,
      runTransaction(zone, transaction =>
        transaction.patchRecord(request.params.recordId, body),
      ),
    );
  });

  router.put('/zones/:zoneId/dns_records/:recordId', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.write');
    const body = parseBody(recordBodySchema, request.body, INVALID_BODY_CODE);
    sendResult(
      response,
      runTransaction(zone, transaction =>
        transaction.replaceRecord(request.params.recordId, body),
      ),
    );
  });

  router.delete('/zones/:zoneId/dns_records/:recordId', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.write');
    const { id } = runTransaction(zone, transaction =>
      transaction.deleteRecord(request.params.recordId),
    );
    sendResult(response, { id });
  });

  router.post('/zones/:zoneId/dns_records/batch', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.write');
    const batch = parseBody(batchSchema, request.body, INVALID_BODY_CODE);
    const maxOperationCount = zone.plan === 'free' ? 200 : 3500;
    if (Object.values(batch).flat().length > maxOperationCount) {
      throw new ApiError(
        400,
        INVALID_BODY_CODE,
        `A batch may contain at most ${maxOperationCount} operations.`,
      );
    }
    sendResult(
      response,
      runTransaction(zone, transaction => ({
        deletes: batch.deletes.map(({ id }) => transaction.deleteRecord(id)),
        patches: batch.patches.map(({ id, ...body }) =>
          transaction.patchRecord(id, body),
        ),
        puts: batch.puts.map(({ id, ...body }) =>
          transaction.replaceRecord(id, body),
        ),
        posts: batch.posts.map(body => transaction.createRecord(body)),
      })),
    );
  });

  return router;
}
