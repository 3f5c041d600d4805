import { sumBy } from 'es-toolkit';
import { getTiming, type TimingField } from '@/cloudflare/performance';
import {
  getHourlyTrafficByZone,
  getTraffic,
  sumRequests,
  sumTraffic,
  type TrafficRange,
} from '@/cloudflare/traffic';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import {
  createTestClient,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { updateTrafficProfile } from '../support/traffic';

const RANGES: TrafficRange[] = ['24h', '7d', '30d'];
const FREE_ZONE = 'atlas-docs.example';
const PAID_ZONE = 'northwind.example';

function fetchTraffic(zoneName: string, range: TrafficRange, now = Date.now()) {
  return getTraffic(createTestClient(), getFakeZone(zoneName).id, range, now);
}

function fetchTiming(
  zoneName: string,
  field: TimingField,
  client = createTestClient(),
) {
  return getTiming(client, getFakeZone(zoneName).id, {
    field,
    range: '30d',
    now: Date.now(),
  });
}

/** Ends the zone's traffic before `now`, so that it does not grow between two requests. */
function freezeTraffic(zoneName: string, now: number) {
  updateTrafficProfile(zoneName, {
    activePeriod: { start: 0, end: now - MINUTE_MS },
  });
}

/** Returns a client whose every query is answered with `zones`. */
function createStubClient(zones: object[]) {
  return createTestClient('agency', {
    httpAdapter: async config => ({
      config,
      status: 200,
      statusText: 'OK',
      headers: {},
      data: { data: { viewer: { zones } }, errors: null },
    }),
  });
}

describe('getTraffic', () => {
  it.each([
    ['24h', 24],
    ['7d', 7],
    ['30d', 30],
  ] as const)(
    'returns %s of a Free zone as %i points',
    async (range, pointCount) => {
      const { points } = await fetchTraffic(FREE_ZONE, range);

      expect(points).toHaveLength(pointCount);
      expect(points[0]?.requests).toBeGreaterThan(0);
    },
  );

  it.each(RANGES)('needs one request for %s', async range => {
    await fetchTraffic(PAID_ZONE, range);

    expect(getRequests()).toHaveLength(1);
  });

  it.each(RANGES)(
    'has the same totals in the points, countries and status codes of %s',
    async range => {
      const { points, countries, statusCounts } = await fetchTraffic(
        'bluefern.example',
        range,
      );

      const { requests, bytes } = sumTraffic(points);
      expect(sumRequests(countries)).toBe(requests);
      expect(sumRequests(statusCounts)).toBe(requests);
      expect(sumBy(countries, stat => stat.bytes)).toBe(bytes);
    },
  );

  it('orders both periods as consecutive hours that end in the current one', async () => {
    const now = Date.now();
    const currentHour = now - (now % HOUR_MS);

    const { previousPoints, points } = await fetchTraffic(
      PAID_ZONE,
      '24h',
      now,
    );

    expect(
      [...previousPoints, ...points].map(point => point.timestamp),
    ).toEqual(
      Array.from(
        { length: 48 },
        (_, index) => currentHour - (47 - index) * HOUR_MS,
      ),
    );
  });

  it('reports a UTC day as the sum of its hours', async () => {
    const now = Date.now();
    const endOfYesterday = now - (now % DAY_MS) - 1;

    const hourly = await fetchTraffic(PAID_ZONE, '24h', endOfYesterday);
    const daily = await fetchTraffic(PAID_ZONE, '7d', endOfYesterday);

    expect(daily.points.at(-1)).toMatchObject(sumTraffic(hourly.points));
  });

  it('fills the hours that Cloudflare omits with zero', async () => {
    const now = Date.now();
    const start = now - (now % HOUR_MS) - 5 * HOUR_MS;
    updateTrafficProfile(PAID_ZONE, {
      activePeriod: { start, end: start + HOUR_MS },
    });

    const { points } = await fetchTraffic(PAID_ZONE, '24h', now);

    expect(points.filter(point => point.requests === 0)).toHaveLength(23);
  });

  it.each(['harbor.example', 'oldshop.example', 'saltmarsh.example'])(
    'returns no requests for the inactive zone %s',
    async zoneName => {
      const { points } = await fetchTraffic(zoneName, '30d');

      expect(sumRequests(points)).toBe(0);
    },
  );

  it('adds up a country across groups whose other fields are null', async () => {
    const group = {
      sum: {
        countryMap: [{ clientCountryName: 'DE', requests: 2, bytes: null }],
        responseStatusMap: null,
      },
    };
    const client = createStubClient([
      { buckets: [], breakdowns: [group, group] },
    ]);

    const { countries } = await getTraffic(client, 'zone', '24h', Date.now());

    expect(countries).toEqual([{ country: 'DE', requests: 4, bytes: 0 }]);
  });

  it('rejects when HTTP 200 carries a retention error', async () => {
    await expect(
      fetchTraffic(FREE_ZONE, '24h', Date.now() - 2 * DAY_MS),
    ).rejects.toMatchObject({
      kind: 'plan_restricted',
    });
  });

  it('rejects when the response lacks the zone', async () => {
    await expect(
      getTraffic(createStubClient([]), 'zone', '24h', Date.now()),
    ).rejects.toMatchObject({
      kind: 'not_found',
    });
  });
});

describe('getHourlyTrafficByZone', () => {
  it('returns the same points as the 24 h range', async () => {
    const now = Date.now();
    const { id } = getFakeZone(PAID_ZONE);
    freezeTraffic(PAID_ZONE, now);

    const pointsByZone = await getHourlyTrafficByZone(
      createTestClient(),
      [getFakeZone(FREE_ZONE).id, id],
      now,
    );

    const { points } = await fetchTraffic(PAID_ZONE, '24h', now);
    expect(pointsByZone.get(id)).toEqual(points);
  });

  it('matches results by zoneTag rather than by index', async () => {
    const client = createStubClient([{ zoneTag: 'second', buckets: [] }]);

    const pointsByZone = await getHourlyTrafficByZone(
      client,
      ['first', 'second'],
      Date.now(),
    );

    expect([...pointsByZone.keys()]).toEqual(['second']);
  });
});

describe('getTiming', () => {
  it.each([
    ['originResponseDurationMs', FREE_ZONE, 'measured'],
    ['edgeTimeToFirstByteMs', FREE_ZONE, 'plan_restricted'],
    ['edgeTimeToFirstByteMs', PAID_ZONE, 'measured'],
    ['originResponseDurationMs', 'harbor.example', 'no_data'],
  ] as const)('reports %s of %s as %s', async (field, zoneName, kind) => {
    expect(await fetchTiming(zoneName, field)).toMatchObject({ kind });
  });

  it('treats an average of -1 as no data', async () => {
    updateTrafficProfile(FREE_ZONE, { originDurationMs: -1 });

    expect(await fetchTiming(FREE_ZONE, 'originResponseDurationMs')).toEqual({
      kind: 'no_data',
    });
  });

  it('rejects when the token lacks the permission', async () => {
    await expect(
      fetchTiming(
        PAID_ZONE,
        'edgeTimeToFirstByteMs',
        createTestClient('dnsOnly'),
      ),
    ).rejects.toMatchObject({ kind: 'missing_permission' });
  });
});
