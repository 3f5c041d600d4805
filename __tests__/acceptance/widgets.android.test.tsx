import { screen } from '@testing-library/react-native';
import { formatBytes, formatCompact } from '@/lib/formatNumber';
import { getDrawing, startAndroidLauncher } from '../support/androidLauncher';
import { renderApp } from '../support/renderApp';
import { fetchAnalyticsTotals, toRoutePath } from '../support/widgets';

const WIDGET_A = { widgetId: 1, zoneName: 'northwind.example' };
const WIDGET_B = { widgetId: 2, zoneName: 'bluefern.example' };

async function addBothWidgets() {
  const { runtime, fakes, addWidget } = await startAndroidLauncher();
  const now = Date.now();
  jest.spyOn(fakes.clock, 'getWallTime').mockReturnValue(now);
  await addWidget(WIDGET_A.widgetId, WIDGET_A.zoneName);
  await addWidget(WIDGET_B.widgetId, WIDGET_B.zoneName);
  return { runtime, fakes, now };
}

it('acceptance 12: each of two widgets shows the numbers of its own zone', async () => {
  const { runtime, now } = await addBothWidgets();

  for (const { widgetId, zoneName } of [WIDGET_A, WIDGET_B]) {
    const { requests, bytes, threats } = await fetchAnalyticsTotals(
      runtime,
      zoneName,
      now,
    );
    expect(getDrawing(widgetId).texts).toEqual(
      expect.arrayContaining([
        zoneName,
        formatCompact(requests),
        formatBytes(bytes),
        formatCompact(threats),
      ]),
    );
  }
});

it('acceptance 12: tapping the second widget opens the Analytics of its zone', async () => {
  const { fakes } = await addBothWidgets();

  await renderApp({
    fakes,
    url: toRoutePath(getDrawing(WIDGET_B.widgetId).url),
  });

  expect(
    await screen.findByRole('heading', { name: WIDGET_B.zoneName }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Analytics' })).toBeSelected();
});
