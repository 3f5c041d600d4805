import { Router } from 'express';
import { z } from 'zod';
import { authorizeAccount } from '../access';
import { parseBody, sendResult } from '../envelope';
import { getAuditEvents, type FakeAuditEvent } from '../fixtures/auditEvents';
import type { FakeState, FakeZone } from '../state';

const INVALID_QUERY_CODE = 1001;

const querySchema = z.object({
  since: z.coerce.date(),
  before: z.coerce.date(),
  zone_id: z.string().optional(),
  direction: z.enum(['asc', 'desc']).default('desc'),
  limit: z.coerce.number().min(1).max(1000).default(100),
  /** The id of the previous page's last event. */
  cursor: z.string().optional(),
});

type ZoneEvent = FakeAuditEvent & { zone: FakeZone };

function toWireEntry(event: ZoneEvent): object {
  const { id, zone, type, description, time, actor, product, response } = event;
  return {
    id,
    account: zone.account,
    zone: { id: zone.id, name: zone.name },
    action: {
      type,
      description,
      time,
      result: event.hasFailed ? 'failure' : 'success',
    },
    actor,
    resource: { product, response },
  };
}

export function createAuditLogRouter(state: FakeState): Router {
  const router = Router();

  router.get('/accounts/:accountId/logs/audit', (request, response) => {
    const account = authorizeAccount(state, request, 'account-settings.read');
    const query = parseBody(querySchema, request.query, INVALID_QUERY_CODE);
    const events = state.zones
      .filter(zone => zone.account.id === account.id)
      .filter(zone => !query.zone_id || zone.id === query.zone_id)
      .flatMap(zone => getAuditEvents(zone).map(event => ({ ...event, zone })))
      .filter(
        ({ time }) =>
          new Date(time) >= query.since && new Date(time) <= query.before,
      )
      .sort((left, right) => Date.parse(right.time) - Date.parse(left.time));
    if (query.direction === 'asc') events.reverse();

    const startIndex = events.findIndex(({ id }) => id === query.cursor) + 1;
    const endIndex = startIndex + query.limit;
    const pageEvents = events.slice(startIndex, endIndex);
    sendResult(response, pageEvents.map(toWireEntry), {
      count: String(pageEvents.length),
      cursor: endIndex < events.length ? pageEvents.at(-1)?.id : undefined,
    });
  });

  return router;
}
