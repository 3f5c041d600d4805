import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { collectPages } from '@/cloudflare/pagination';
import { listZones } from '@/cloudflare/zones';
import {
  buildRecords,
  getGeneratedSeeds,
} from '@dev/fake-cloudflare/fixtures/records';
import {
  addFault,
  cloudflare,
  countRoundTrips,
  createTestClient,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

function buildPage(ids: string[], resultInfo = {}) {
  return { result: ids.map(id => ({ id })), resultInfo };
}

it('lists the 51st zone', async () => {
  cloudflare.state.zones = cloudflare.state.zones.filter(
    zone => zone.name <= 'site-051.example',
  );

  expect(await listZones(createTestClient('large'))).toHaveLength(51);
});

it('loads 500 zones in 2 round trips', async () => {
  cloudflare.state.latencyMs = 1000;

  const zones = await listZones(createTestClient('large'));

  expect(zones).toHaveLength(500);
  expect(countRoundTrips(getRequests())).toBe(2);
});

it('loads 3,500 records in 1 request', async () => {
  const records = await listDnsRecords(
    createTestClient('large'),
    getFakeZone('site-001.example').id,
  );

  expect(records).toHaveLength(3500);
  expect(getRequests()).toHaveLength(1);
});

it('lists the 5,001st record', async () => {
  const zone = getFakeZone('tidepool.example');
  zone.records = buildRecords(zone, getGeneratedSeeds(5001));

  expect(await listDnsRecords(createTestClient(), zone.id)).toHaveLength(5001);
});

it('fails instead of returning a shorter list when a later page fails', async () => {
  addFault({ kind: 'server_error', skipCount: 3, count: 1 });

  await expect(listZones(createTestClient('large'))).rejects.toMatchObject({
    kind: 'server',
  });
});

it('fetches a list again when its total changes between pages', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(
      buildPage(['a', 'b'], { total_pages: 2, total_count: 4 }),
    )
    .mockResolvedValueOnce(buildPage(['d'], { total_pages: 2, total_count: 3 }))
    .mockResolvedValueOnce(
      buildPage(['b', 'c'], { total_pages: 2, total_count: 3 }),
    )
    .mockResolvedValueOnce(
      buildPage(['d'], { total_pages: 2, total_count: 3 }),
    );

  expect(await collectPages(fetchPage, 2)).toEqual([
    { id: 'b' },
    { id: 'c' },
    { id: 'd' },
  ]);
});

it('stops at a short page when the response has no page count', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['a', 'b']))
    .mockResolvedValueOnce(buildPage(['c']));

  expect(await collectPages(fetchPage, 2)).toHaveLength(3);
});

it('continues after a short page while total_count reports more items', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['a', 'b'], { total_count: 3 }))
    .mockResolvedValueOnce(buildPage(['c'], { total_count: 3 }));

  expect(await collectPages(fetchPage, 500)).toHaveLength(3);
});

it('stops at an empty page when total_count overstates the items', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage(['a'], { total_count: 3 }))
    .mockResolvedValueOnce(buildPage([], { total_count: 3 }));

  expect(await collectPages(fetchPage, 500)).toHaveLength(1);
});
