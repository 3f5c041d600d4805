import type { Page } from '@playwright/test';

/** Returns the viewport position at `fraction` of the chart's width, halfway down. */
export async function getChartPosition(page: Page, fraction: number) {
  const chart = page.getByRole('slider');
  await chart.locator('svg').scrollIntoViewIfNeeded();
  const box = await chart.boundingBox();
  if (!box) throw new Error('The chart has no bounding box');
  return { x: box.x + box.width * fraction, y: box.y + box.height / 2 };
}

/** Drags from the chart's left edge to `fraction` of its width, and keeps the button pressed. */
export async function scrubChart(page: Page, fraction: number) {
  const start = await getChartPosition(page, 0.02);
  const end = await getChartPosition(page, fraction);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
}
