import type { AppDriver } from './AppDriver';

export const SEARCH_LABEL = 'Search domains, records or IPs';
export const OLD_ADDRESS = '203.0.113.7';
export const NEW_ADDRESS = '198.51.100.42';

/** Goes from the zone list, with no records cached, to the review of replacing `OLD_ADDRESS`. */
export async function openReplaceReview(app: AppDriver): Promise<void> {
  await app.fillField(SEARCH_LABEL, OLD_ADDRESS);
  await app.pressButton('Search all domains');
  await app.getButton('Refresh').waitFor();
  await app.pressButton(/^Replace in/);
  await app.fillField('New IPv4 address', NEW_ADDRESS);
  await app.pressButton('Review changes');
}
