import { getChartPosition, scrubChart } from './support/charts';
import { expect, test } from './support/test';

test('acceptance 8: a free user gets 24 h charts with countries, and the paywall for 7 d', async ({
  app,
  page,
}) => {
  await app.openZone('alpine-notes.example', 'analytics', {
    logins: ['personal'],
    isPro: false,
  });
  const chart = page.getByRole('slider', {
    name: 'Requests chart, last 24 hours',
  });
  await expect(chart.locator('path').first()).toBeVisible();
  await expect(page.getByText('United States')).toBeVisible();

  await app.chooseOption('7 d');

  await expect(page.getByText('Zonelight Pro', { exact: true })).toBeVisible();
});

test('a horizontal drag reads out the hour under the pointer', async ({
  app,
  page,
}) => {
  await app.openZone('northwind.example', 'analytics');

  await scrubChart(page, 0.5);

  await expect(
    page.getByText(/^Requests · \w+ \d\d:\d\d–\d\d:\d\d$/),
  ).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical swipe that starts on the chart scrolls the tab', async ({
    app,
    page,
  }) => {
    await app.openZone('northwind.example', 'analytics');
    const { x, y } = await getChartPosition(page, 0.5);
    const session = await page.context().newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
    });
    for (const distance of [30, 100, 200, 300]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y - distance }],
      });
    }

    await expect(
      page.getByRole('radio', { name: /^Threats/ }),
    ).not.toBeInViewport();
  });
});
