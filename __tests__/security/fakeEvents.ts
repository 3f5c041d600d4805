import {
  buildEvent,
  getEventSource,
  type FakeEvent,
} from '@dev/fake-cloudflare/fixtures/firewallEvents';
import { getFakeZone } from '../support/fakeCloudflare';

export const ZONE_NAME = 'northwind.example';

const START_SECONDS = Math.floor(Date.now() / 1000);

export function buildFakeEvent(
  ageSeconds: number,
  overrides: Partial<FakeEvent> = {},
): FakeEvent {
  return {
    ...buildEvent(getFakeZone(ZONE_NAME), START_SECONDS - ageSeconds),
    ...overrides,
  };
}

/** Builds one event per second, newest first. */
export function buildFakeEvents(eventCount: number, newestAgeSeconds = 0) {
  return Array.from({ length: eventCount }, (_, index) =>
    buildFakeEvent(newestAgeSeconds + index),
  );
}

/** The first call replaces the zone's generated events. */
export function addFakeEvents(events: FakeEvent[]) {
  const source = getEventSource(getFakeZone(ZONE_NAME));
  source.fixedEvents = [...(source.fixedEvents ?? []), ...events];
}
