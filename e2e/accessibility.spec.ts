import type { Page } from '@playwright/test';
import axe from 'axe-core';
import type { LaunchOptions } from '@dev/devGlobals';
import { createStableId } from '@dev/fake-cloudflare/random';
import { expect, test } from './support/test';

const ZONE_ID = createStableId('northwind.example');

const SCREENS: [name: string, url: string, options?: LaunchOptions][] = [
  ['Welcome', '/', { logins: [] }],
  ['Token entry', '/modals/token'],
  ['Zones', '/'],
  ['Overview', `/zones/${ZONE_ID}`],
  ['DNS', `/zones/${ZONE_ID}?tab=dns`],
  ['Record editor', `/modals/record?zoneId=${ZONE_ID}`],
  ['Analytics', `/zones/${ZONE_ID}?tab=analytics`],
  ['Security', `/zones/${ZONE_ID}?tab=security`],
  ['Cache', `/zones/${ZONE_ID}?tab=cache`],
  ['Compute', '/compute'],
  ['Worker', '/compute/worker/api-gateway'],
  ['Storage', '/storage'],
  ['Settings', '/settings'],
  ['Paywall', '/modals/paywall', { isPro: false }],
];

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  // The unnamed dialog is expo-router's wrapper of a modal in the browser; a phone has no such element.
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ rules: { 'aria-dialog-name': { enabled: false } } })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

for (const [name, url, options] of SCREENS) {
  test(`${name} has no serious axe finding in either theme`, async ({
    app,
    page,
  }) => {
    await app.open(url, options);
    await app.waitUntilLoaded();

    const lightViolations = await findSeriousViolations(page);
    await app.setColorScheme('dark');
    const darkViolations = await findSeriousViolations(page);

    expect([...lightViolations, ...darkViolations]).toEqual([]);
  });
}
