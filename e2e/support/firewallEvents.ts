import {
  buildEvent,
  getEventSource,
} from '@dev/fake-cloudflare/fixtures/firewallEvents';
import type { FakeCloudflare } from '@dev/fake-cloudflare/server';

export const EVENT_ZONE_NAME = 'northwind.example';
const START_SECONDS = Math.floor(Date.now() / 1000) - 3600;

/** Gives the zone one event per second, with the paths /1 (the oldest) to /`eventCount`. */
export function setEventCount(cloudflare: FakeCloudflare, eventCount: number) {
  const zone = cloudflare.state.zones.find(
    ({ name }) => name === EVENT_ZONE_NAME,
  );
  if (!zone)
    throw new Error(`The fixtures have no zone named ${EVENT_ZONE_NAME}`);
  getEventSource(zone).fixedEvents = Array.from(
    { length: eventCount },
    (_, index) => ({
      ...buildEvent(zone, START_SECONDS + index),
      clientRequestPath: `/${index + 1}`,
    }),
  );
}
