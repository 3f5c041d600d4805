import fc from 'fast-check';
import type { Traffic, TrafficPoint } from '@/cloudflare/traffic';
import {
  describeChart,
  formatBucket,
  listTimeTicks,
} from '@/components/charts/chartLabels';
import {
  computeChartLayout,
  listValueTicks,
  PLOT_BOTTOM,
  PLOT_TOP,
} from '@/components/charts/chartLayout';
import {
  buildChartPaths,
  buildSparklinePaths,
} from '@/components/charts/chartPaths';
import { INTERVAL_MS, listBucketStarts } from '@/lib/timeBuckets';
import { sumByStatusClass } from '@/screens/analytics/statusClasses';
import {
  buildChartData,
  getChangeRatio,
  getSparklineValues,
} from '@/screens/analytics/trafficMetrics';

function buildPoints(requestCounts: number[]): TrafficPoint[] {
  return requestCounts.map((requests, hour) => ({
    timestamp: new Date(2020, 5, 1, hour).getTime(),
    requests,
    cachedRequests: requests * 0.75,
    bytes: 0,
    cachedBytes: 0,
    threats: 0,
  }));
}

function buildTraffic(
  requestCounts: number[],
  overrides: Partial<Traffic> = {},
): Traffic {
  return {
    points: buildPoints(requestCounts),
    previousPoints: [],
    lastBucketFraction: 1,
    countries: [],
    statusCounts: [],
    ...overrides,
  };
}

function buildRequestChart(requestCounts: number[]) {
  return buildChartData(buildTraffic(requestCounts), '24h', 'requests');
}

/** Returns the y coordinates of a path's end points and control points. */
function listPathYs(path: string) {
  return (path.match(/-?[\d.]+/g) ?? [])
    .map(Number)
    .filter((_, index) => index % 2 === 1);
}

describe('paths', () => {
  it('never overshoots the data', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1000), { minLength: 2 }), values => {
        const { linePath } = buildChartPaths(
          values.map((value, index) => [index * 10, value]),
          0,
        );

        expect(Math.min(...listPathYs(linePath))).toBe(Math.min(...values));
        expect(Math.max(...listPathYs(linePath))).toBe(Math.max(...values));
      }),
    );
  });

  it.each([
    ['no values as an empty path', [], ''],
    ['zeros along the bottom', [0, 0], 'M0,18L100,18'],
    ['one value as a level line', [7], 'M0,2L100,2'],
  ])('draws a sparkline of %s', (_, values, expectedPath) => {
    expect(buildSparklinePaths(values, 100, 20).linePath).toBe(expectedPath);
  });
});

describe('layout', () => {
  it('has integer ticks from zero to at least the maximum', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom('count' as const, 'bytes' as const),
        (maxValue, unit) => {
          const ticks = listValueTicks(maxValue, unit);

          expect(ticks[0]).toBe(0);
          expect(ticks.at(-1)).toBeGreaterThanOrEqual(maxValue);
          expect(ticks.every(Number.isInteger)).toBe(true);
        },
      ),
    );
  });

  it('rounds byte ticks in their binary unit', () => {
    const gibibyte = 1024 ** 3;

    expect(listValueTicks(2.6 * gibibyte, 'bytes')).toEqual([
      0,
      gibibyte,
      2 * gibibyte,
      3 * gibibyte,
    ]);
  });

  it('draws zero traffic on the baseline', () => {
    expect(
      computeChartLayout(buildRequestChart([0, 0]), 340).lines[0]?.points,
    ).toEqual([
      [0, PLOT_BOTTOM],
      [300, PLOT_BOTTOM],
    ]);
  });

  it('centres a single point', () => {
    const { bucketXs, plotWidth } = computeChartLayout(
      buildRequestChart([8]),
      340,
    );

    expect(bucketXs).toEqual([plotWidth / 2]);
  });

  it('keeps a spike inside the plot', () => {
    const { lines } = computeChartLayout(
      buildRequestChart([4, 9_000_000, 4]),
      340,
    );

    expect(lines[0]?.points[1]?.[1]).toBeGreaterThanOrEqual(PLOT_TOP);
  });
});

describe('labels', () => {
  const days = listBucketStarts(
    Date.parse('2027-01-09T03:00:00Z'),
    INTERVAL_MS.day,
    30,
  );

  it('names an hourly bucket in local time', () => {
    expect(formatBucket(buildRequestChart([4, 4, 4]), 1)).toBe(
      '1 Jun 2020 01:00–02:00',
    );
  });

  it('names a daily bucket by its UTC date', () => {
    expect(formatBucket({ timestamps: days, interval: 'day' }, 28)).toBe(
      'Fri 8 Jan (UTC)',
    );
  });

  it('marks the last bucket as incomplete', () => {
    expect(formatBucket({ timestamps: days, interval: 'day' }, 29)).toBe(
      'Sat 9 Jan (UTC) so far',
    );
  });

  it('labels every seventh of 30 days', () => {
    expect(listTimeTicks(days, 'day').map(tick => tick.label)).toEqual([
      '12 Dec',
      '19 Dec',
      '26 Dec',
      '2 Jan',
      '9 Jan',
    ]);
  });

  it('summarizes the total and the peak', () => {
    expect(describeChart(buildRequestChart([4, 1200, 4]))).toBe(
      'Total 1,208. Peak 1,200, 1 Jun 2020 01:00–02:00',
    );
  });
});

describe('metrics', () => {
  it('splits requests into cached and uncached', () => {
    expect(buildRequestChart([100]).series).toMatchObject([
      { label: 'Cached', values: [75] },
      { label: 'Uncached', values: [25] },
    ]);
  });

  it('computes the change against the previous period', () => {
    const traffic = buildTraffic([150, 150], {
      previousPoints: buildPoints([100, 100]),
    });

    expect(getChangeRatio(traffic, 'requests')).toBe(0.5);
  });

  it('reports no change for constant traffic in an incomplete bucket', () => {
    const traffic = buildTraffic([100, 25], {
      previousPoints: buildPoints([100, 100]),
      lastBucketFraction: 0.25,
    });

    expect(getChangeRatio(traffic, 'requests')).toBe(0);
  });

  it('has no change ratio after a period without traffic', () => {
    const traffic = buildTraffic([100, 100], {
      previousPoints: buildPoints([0, 0]),
    });

    expect(getChangeRatio(traffic, 'requests')).toBeUndefined();
  });

  it.each([
    [
      'omits an incomplete bucket that would read as a drop',
      [90, 100, 8],
      [90, 100],
    ],
    ['keeps a spike in the incomplete bucket', [90, 100, 800], [90, 100, 800]],
  ])('a sparkline %s', (_, requestCounts, expectedValues) => {
    expect(getSparklineValues(buildTraffic(requestCounts), 'requests')).toEqual(
      expectedValues,
    );
  });

  it('adds up status codes by class, with nonstandard codes last', () => {
    const statusCounts = [999, 522, 200, 204].map(status => ({
      status,
      requests: 1,
    }));

    expect(sumByStatusClass(statusCounts)).toMatchObject([
      { label: 'Successful', requests: 2 },
      { label: 'Server errors', requests: 1 },
      { label: 'Other', requests: 1 },
    ]);
  });
});
