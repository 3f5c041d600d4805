import {
  detectIncident,
  getIncident,
  type StatusSample,
} from '@/cloudflare/serverErrors';
import { MINUTE_MS } from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import { createTestClient, getFakeZone } from '../support/fakeCloudflare';
import { updateTrafficProfile } from '../support/traffic';

const NOW = Date.parse('2027-01-09T12:00:00Z');

function buildSamples(
  ageMinutes: number,
  requestsByStatus: Record<number, number>,
): StatusSample[] {
  return Object.entries(requestsByStatus).map(([status, requests]) => ({
    timestamp: NOW - ageMinutes * MINUTE_MS,
    status: Number(status),
    requests,
  }));
}

function fetchIncident(zoneName: string) {
  return getIncident(createTestClient(), getFakeZone(zoneName).id, Date.now());
}

describe('detectIncident', () => {
  it.each<[string, Record<number, number>]>([
    ['no traffic', {}],
    ['a 5xx share below 2%', { 200: 981, 522: 19 }],
    ['fewer than 5 errors', { 200: 6, 522: 4 }],
    ['4xx responses', { 200: 10, 404: 500, 499: 500 }],
  ])('ignores %s', (_, requestsByStatus) => {
    expect(detectIncident(buildSamples(5, requestsByStatus), NOW)).toBeNull();
  });

  it('reports 5 errors that are 2% of the requests', () => {
    expect(
      detectIncident(buildSamples(5, { 200: 245, 522: 5 }), NOW)?.errorRatio,
    ).toBe(0.02);
  });

  it('orders the codes by their count across buckets', () => {
    const samples = [
      ...buildSamples(10, { 521: 30, 522: 20 }),
      ...buildSamples(5, { 522: 20 }),
    ];

    expect(detectIncident(samples, NOW)?.statusCounts).toEqual([
      { status: 522, requests: 40 },
      { status: 521, requests: 30 },
    ]);
  });

  it('ends an incident after 10 minutes of successful responses', () => {
    const samples = [
      ...buildSamples(15, { 522: 90 }),
      ...buildSamples(10, { 200: 90 }),
      ...buildSamples(5, { 200: 90 }),
    ];

    expect(detectIncident(samples, NOW)?.isOngoing).toBe(false);
  });

  it('keeps an incident ongoing when no request has followed the errors', () => {
    expect(detectIncident(buildSamples(30, { 522: 90 }), NOW)?.isOngoing).toBe(
      true,
    );
  });
});

describe('getIncident', () => {
  it('returns null for a healthy zone', async () => {
    expect(await fetchIncident('northwind.example')).toBeNull();
  });

  it('finds an outage of a Free zone', async () => {
    updateTrafficProfile('atlas-docs.example', {
      incident: {
        start: 0,
        end: Infinity,
        errorRatio: 1,
        statusWeights: { 521: 1 },
      },
    });

    expect(await fetchIncident('atlas-docs.example')).toMatchObject({
      errorRatio: 1,
      statusCounts: [{ status: 521 }],
    });
  });

  it('ignores an outage that ended over 60 minutes ago', async () => {
    updateTrafficProfile('northwind.example', {
      incident: {
        start: 0,
        end: Date.now() - 61 * MINUTE_MS,
        errorRatio: 1,
        statusWeights: { 521: 1 },
      },
    });

    expect(await fetchIncident('northwind.example')).toBeNull();
  });
});
