import { z } from 'zod';
import {
  countTraffic,
  listBuckets,
  listCountryRows,
  listStatusRows,
} from '../fixtures/traffic';
import {
  DAY_MS,
  getTrafficProfile,
  HOUR_MS,
  MINUTE_MS,
  type Period,
} from '../fixtures/trafficProfiles';
import { formatTimeScalar } from '../fixtures/values';
import type { FakePlan, FakeZone } from '../state';
import { GraphqlError, type DatasetQuery, type ZoneDatasets } from './dataset';

const HOURLY_RETENTION_DAYS: Record<FakePlan, number> = {
  free: 3,
  pro: 7,
  business: 30,
  enterprise: 90,
};
const DAILY_RETENTION_DAYS = 365;
const ADAPTIVE_RETENTION_DAYS = 31;
const ADAPTIVE_MAX_RANGE_DAYS = 30;
const EDGE_DURATION_MS = 18;

const timeSchema = z.iso.datetime().transform(Date.parse);
const dateSchema = z.iso.date().transform(Date.parse);

const timeFilterSchema = z.union([
  z
    .strictObject({ datetime_geq: timeSchema, datetime_lt: timeSchema })
    .transform(filter => ({
      start: filter.datetime_geq,
      end: filter.datetime_lt,
    })),
  z
    .strictObject({ datetime_geq: timeSchema, datetime_leq: timeSchema })
    .transform(filter => ({
      start: filter.datetime_geq,
      end: filter.datetime_leq + 1,
    })),
]);

const dateFilterSchema = z
  .strictObject({ date_geq: dateSchema, date_leq: dateSchema })
  .transform(filter => ({ start: filter.date_geq, end: filter.date_leq + 1 }));

/** A filter key that the fake does not implement is an error, never ignored. */
function parsePeriod(schema: z.ZodType<Period>, filter: unknown): Period {
  const result = schema.safeParse(filter);
  if (result.success) return result.data;
  throw new GraphqlError(
    `error parsing args for "filter": ${z.prettifyError(result.error)}`,
  );
}

function enforceRangeLimits(
  zone: FakeZone,
  { start, end }: Period,
  retentionDays: number,
  maxRangeDays = retentionDays,
): void {
  if (start < Date.now() - retentionDays * DAY_MS)
    throw new GraphqlError(
      `zone "${zone.id}" cannot request data older than ${(retentionDays * DAY_MS) / 1000}s`,
    );
  if (end - start > maxRangeDays * DAY_MS)
    throw new GraphqlError(
      `zone "${zone.id}" cannot request a time range wider than ${maxRangeDays}d`,
    );
}

/** The filter selects whole buckets by their start. Without `dimensions`, they form one group. */
function listRollupGroups(
  zone: FakeZone,
  { fieldNames, orderBy }: DatasetQuery,
  period: Period,
  durationMs: number,
): object[] {
  const alignedPeriod = {
    start: Math.ceil(period.start / durationMs) * durationMs,
    end: Math.ceil(period.end / durationMs) * durationMs,
  };
  const buckets = fieldNames.includes('dimensions')
    ? listBuckets(alignedPeriod, durationMs)
    : [alignedPeriod];
  // Cloudflare guarantees no order without `orderBy`.
  if (!orderBy[0]?.endsWith('_ASC')) buckets.reverse();

  return buckets
    .map(bucket => {
      const datetime = formatTimeScalar(bucket.start);
      return {
        dimensions: { datetime, date: datetime.slice(0, 10) },
        sum: {
          ...countTraffic(zone, bucket),
          get countryMap() {
            return listCountryRows(zone, bucket);
          },
          get responseStatusMap() {
            return listStatusRows(zone, bucket);
          },
        },
      };
    })
    .filter(group => group.sum.requests > 0);
}

function listStatusGroups(zone: FakeZone, period: Period): object[] {
  return listBuckets(period, 5 * MINUTE_MS).flatMap(bucket =>
    listStatusRows(zone, bucket, period).map(
      ({ edgeResponseStatus, requests }) => ({
        count: requests,
        dimensions: {
          datetimeFiveMinutes: formatTimeScalar(bucket.start),
          edgeResponseStatus,
        },
      }),
    ),
  );
}

function listTimingGroups(zone: FakeZone, period: Period): object[] {
  const { requests, cachedRequests } = countTraffic(zone, period);
  if (requests === 0) return [];
  const { originDurationMs } = getTrafficProfile(zone);
  const uncachedRatio = 1 - cachedRequests / requests;
  return [
    {
      count: requests,
      avg: {
        originResponseDurationMs: originDurationMs,
        edgeTimeToFirstByteMs:
          EDGE_DURATION_MS + uncachedRatio * originDurationMs,
      },
    },
  ];
}

export const TRAFFIC_DATASETS: ZoneDatasets = {
  httpRequests1mGroups(zone, query) {
    if (zone.plan === 'free')
      throw new GraphqlError(
        `zone '${zone.id}' does not have access to the path`,
      );
    const period = parsePeriod(timeFilterSchema, query.filter);
    enforceRangeLimits(zone, period, 1);
    return listRollupGroups(zone, query, period, MINUTE_MS);
  },

  httpRequests1hGroups(zone, query) {
    const period = parsePeriod(timeFilterSchema, query.filter);
    enforceRangeLimits(zone, period, HOURLY_RETENTION_DAYS[zone.plan]);
    return listRollupGroups(zone, query, period, HOUR_MS);
  },

  httpRequests1dGroups(zone, query) {
    const period = parsePeriod(dateFilterSchema, query.filter);
    enforceRangeLimits(zone, period, DAILY_RETENTION_DAYS);
    return listRollupGroups(zone, query, period, DAY_MS);
  },

  httpRequestsAdaptiveGroups(zone, { filter, fieldNames }) {
    const paidField = fieldNames.find(name =>
      name.startsWith('edgeTimeToFirstByteMs'),
    );
    if (paidField && zone.plan === 'free')
      throw new GraphqlError(
        `zone '${zone.id}' does not have access to the field '${paidField.toLowerCase()}' from the path`,
      );

    // All of the fake's traffic comes from visitors, which Cloudflare calls "eyeball".
    const { requestSource = 'eyeball', ...timeFilter } = filter;
    const period = parsePeriod(timeFilterSchema, timeFilter);
    enforceRangeLimits(
      zone,
      period,
      ADAPTIVE_RETENTION_DAYS,
      ADAPTIVE_MAX_RANGE_DAYS,
    );
    if (requestSource !== 'eyeball') return [];
    return fieldNames.includes('dimensions')
      ? listStatusGroups(zone, period)
      : listTimingGroups(zone, period);
  },
};
