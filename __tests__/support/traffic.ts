import type { TrafficProfile } from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import { getTrafficProfile } from '@dev/fake-cloudflare/fixtures/trafficProfiles';
import { getFakeZone } from './fakeCloudflare';

export function updateTrafficProfile(
  zoneName: string,
  changes: Partial<TrafficProfile>,
) {
  Object.assign(getTrafficProfile(getFakeZone(zoneName)), changes);
}
