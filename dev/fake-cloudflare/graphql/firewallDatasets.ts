import { z } from 'zod';
import { listEvents, type FakeEvent } from '../fixtures/firewallEvents';
import type { FakeZone } from '../state';
import { GraphqlError, type DatasetQuery, type ZoneDatasets } from './dataset';

const MAX_RANGE_SECONDS = 30 * 86_400;
const RETENTION_SECONDS = 31 * 86_400;
const SUPPORTED_ORDERS = ['datetime_DESC', 'datetime_DESC,rayName_DESC'];
// Cloudflare does not document whether a Free zone has these, so the fake assumes that it does not.
const PAID_PLAN_FIELDS = ['matchIndex', 'description'];

const conditionSchema = z
  .strictObject({
    datetime_geq: z.iso.datetime(),
    datetime_leq: z.iso.datetime(),
    datetime_lt: z.iso.datetime(),
    action_in: z.array(z.string()),
    clientIP: z.string(),
    rayName: z.string(),
    rayName_leq: z.string(),
  })
  .partial();

const filterSchema = conditionSchema
  .required({ datetime_geq: true, datetime_leq: true })
  .extend({ OR: z.array(conditionSchema).default([{}]) });

type Filter = z.infer<typeof filterSchema>;

function matchesCondition(
  event: FakeEvent,
  condition: z.infer<typeof conditionSchema>,
): boolean {
  const time = Date.parse(event.datetime);
  return (
    (!condition.datetime_geq || time >= Date.parse(condition.datetime_geq)) &&
    (!condition.datetime_leq || time <= Date.parse(condition.datetime_leq)) &&
    (!condition.datetime_lt || time < Date.parse(condition.datetime_lt)) &&
    (!condition.action_in || condition.action_in.includes(event.action)) &&
    (!condition.clientIP || event.clientIP === condition.clientIP) &&
    (!condition.rayName || event.rayName === condition.rayName) &&
    (!condition.rayName_leq || event.rayName <= condition.rayName_leq)
  );
}

function parseFilter({ filter, orderBy }: DatasetQuery): Filter {
  const result = filterSchema.safeParse(filter);
  if (!result.success)
    throw new GraphqlError(
      `error parsing args for "filter": ${z.prettifyError(result.error)}`,
    );
  if (!SUPPORTED_ORDERS.includes(orderBy.join()))
    throw new GraphqlError(`error parsing args for "orderBy": ${orderBy}`);
  return result.data;
}

function queryEvents(zone: FakeZone, query: DatasetQuery): FakeEvent[] {
  const paidField = query.fieldNames.find(name =>
    PAID_PLAN_FIELDS.includes(name),
  );
  if (zone.plan === 'free' && paidField)
    throw new GraphqlError(
      `zone '${zone.id}' does not have access to the field '${paidField.toLowerCase()}'`,
    );

  const filter = parseFilter(query);
  const startMs = Date.parse(filter.datetime_geq);
  const endMs = Date.parse(filter.datetime_leq);
  if (endMs - startMs > MAX_RANGE_SECONDS * 1000)
    throw new GraphqlError(
      `cannot request a time range wider than ${MAX_RANGE_SECONDS}s`,
    );
  if (Date.now() - startMs > RETENTION_SECONDS * 1000)
    throw new GraphqlError(
      `cannot request data older than ${RETENTION_SECONDS}s`,
    );

  const events: FakeEvent[] = [];
  for (const event of listEvents(zone, startMs, endMs)) {
    if (
      matchesCondition(event, filter) &&
      filter.OR.some(condition => matchesCondition(event, condition))
    )
      events.push(event);
    if (events.length === query.limit) break;
  }
  return events;
}

export const FIREWALL_DATASETS: ZoneDatasets = {
  firewallEventsAdaptive: queryEvents,
};
