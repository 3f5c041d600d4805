import {
  addNewestPage,
  addOlderPage,
  getCursor,
  type EventFeed,
} from '@/cloudflare/eventFeed';
import {
  EVENT_PAGE_SIZE,
  FILTER_ACTIONS,
  listFirewallEvents,
  type EventFilter,
  type WafEvent,
} from '@/cloudflare/firewallEvents';
import { createTestClient, getFakeZone } from '../support/fakeCloudflare';
import {
  addFakeEvents,
  buildFakeEvent,
  buildFakeEvents,
  ZONE_NAME,
} from './fakeEvents';

function fetchPage(filter: Partial<EventFilter> = {}, cursor?: WafEvent) {
  return listFirewallEvents(
    createTestClient(),
    getFakeZone(ZONE_NAME).id,
    { rangeHours: 24, ...filter },
    { cursor },
  );
}

async function refreshFeed(feed: EventFeed = []) {
  return addNewestPage(feed, await fetchPage());
}

async function loadRemainingPages(feed: EventFeed): Promise<EventFeed> {
  const cursor = getCursor(feed[0]);
  if (!cursor) return feed;
  return loadRemainingPages(
    addOlderPage(feed, cursor, await fetchPage({}, cursor)),
  );
}

function getSegmentLengths(feed: EventFeed) {
  return feed.map(segment => segment.events.length);
}

describe('filters', () => {
  it.each(FILTER_ACTIONS)('lists a full page of %s events', async action => {
    const { events } = await fetchPage({ action });

    expect(events.map(event => event.action)).toEqual(
      Array(EVENT_PAGE_SIZE).fill(action),
    );
  });

  it('finds an address whose only event is beyond the first page', async () => {
    addFakeEvents(buildFakeEvents(300));
    addFakeEvents([buildFakeEvent(900, { clientIP: '192.0.2.99' })]);

    const { events } = await fetchPage({ clientIp: '192.0.2.99' });

    expect(events).toMatchObject([{ clientIp: '192.0.2.99' }]);
  });

  it('finds every event of one Ray ID', async () => {
    const rayId = '8f2c41d07be39a56';
    addFakeEvents([
      buildFakeEvent(1),
      buildFakeEvent(2, { rayName: rayId, action: 'log', matchIndex: 1 }),
      buildFakeEvent(2, { rayName: rayId, action: 'block' }),
    ]);

    const { events } = await fetchPage({ rayId });

    expect(events.map(event => event.action)).toEqual(['log', 'block']);
  });

  it('leaves out events older than rangeHours', async () => {
    addFakeEvents([buildFakeEvent(60), buildFakeEvent(25 * 3600)]);

    expect((await fetchPage({ rangeHours: 24 })).events).toHaveLength(1);
  });
});

describe('responses', () => {
  it.each([
    ['jschallenge', 'js_challenge'],
    ['managedChallenge', 'managed_challenge'],
    ['quarantine', 'quarantine'],
  ])('parses the action %s as %s', async (action, expected) => {
    addFakeEvents([buildFakeEvent(1, { action })]);

    expect((await fetchPage()).events).toMatchObject([{ action: expected }]);
  });

  it('lists the basic fields when the plan refuses the others', async () => {
    const { events } = await listFirewallEvents(
      createTestClient(),
      getFakeZone('atlas-docs.example').id,
      { rangeHours: 24 },
    );

    expect(events[0]).toMatchObject({
      host: 'atlas-docs.example',
      ruleDescription: '',
    });
  });
});

describe('older pages', () => {
  it('loads every event once, in order', async () => {
    const fakeEvents = buildFakeEvents(250);
    addFakeEvents(fakeEvents);

    const [segment] = await loadRemainingPages(await refreshFeed());

    expect(segment?.events.map(event => event.rayId)).toEqual(
      fakeEvents.map(event => event.rayName),
    );
  });

  it('loads every event of a second that fills several pages', async () => {
    const { datetime } = buildFakeEvent(5);
    addFakeEvents(buildFakeEvents(350).map(event => ({ ...event, datetime })));

    const feed = await loadRemainingPages(await refreshFeed());

    expect(getSegmentLengths(feed)).toEqual([350]);
  });

  it('loads both events of a request that spans a page boundary', async () => {
    addFakeEvents(buildFakeEvents(EVENT_PAGE_SIZE));
    addFakeEvents([buildFakeEvent(EVENT_PAGE_SIZE - 1, { matchIndex: 1 })]);

    const feed = await loadRemainingPages(await refreshFeed());

    expect(getSegmentLengths(feed)).toEqual([EVENT_PAGE_SIZE + 1]);
  });

  it('is not shifted by events that arrive between two pages', async () => {
    addFakeEvents(buildFakeEvents(150, 1000));
    const firstPage = await refreshFeed();
    addFakeEvents(buildFakeEvents(40));

    const feed = await loadRemainingPages(firstPage);

    expect(getSegmentLengths(feed)).toEqual([150]);
  });
});

describe('refresh', () => {
  it('adds the new events and keeps the older pages', async () => {
    addFakeEvents(buildFakeEvents(250, 1000));
    const loadedFeed = await loadRemainingPages(await refreshFeed());
    addFakeEvents(buildFakeEvents(3));

    const feed = await refreshFeed(loadedFeed);

    expect(getSegmentLengths(feed)).toEqual([253]);
  });

  it('keeps the identity of a loaded event, so that its row does not render again', async () => {
    addFakeEvents([buildFakeEvent(60)]);
    const loadedFeed = await refreshFeed();
    addFakeEvents([buildFakeEvent(1)]);

    const feed = await refreshFeed(loadedFeed);

    expect(feed[0]?.events[1]).toBe(loadedFeed[0]?.events[0]);
  });

  it('leaves a gap when more than a page of events has arrived', async () => {
    addFakeEvents(buildFakeEvents(20, 1000));
    const loadedFeed = await refreshFeed();
    addFakeEvents(buildFakeEvents(250));

    const feed = await refreshFeed(loadedFeed);

    expect(getSegmentLengths(feed)).toEqual([EVENT_PAGE_SIZE, 20]);
  });

  it('closes a gap once its pages are loaded', async () => {
    addFakeEvents(buildFakeEvents(20, 1000));
    const loadedFeed = await refreshFeed();
    addFakeEvents(buildFakeEvents(250));

    const feed = await loadRemainingPages(await refreshFeed(loadedFeed));

    expect(getSegmentLengths(feed)).toEqual([270]);
  });
});
