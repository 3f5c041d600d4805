import { addWidget, openHomeScreen } from './support/homeScreen';
import { expect, test } from './support/test';

test('acceptance 12: two widgets show their own numbers, and the second opens its Analytics', async ({
  app,
  page,
}) => {
  await openHomeScreen(app);
  await addWidget(app, 'medium', 'northwind.example');
  await addWidget(app, 'medium', 'bluefern.example');
  const firstWidget = app.getButton(/^northwind\.example: .+ requests/);
  const secondWidget = app.getButton(/^bluefern\.example: .+ requests/);

  const firstTraffic = await firstWidget.getByText(/iB$/).innerText();
  await expect(secondWidget.getByText(/iB$/)).not.toHaveText(firstTraffic);
  await secondWidget.click();

  await expect(
    page.getByRole('heading', { name: 'bluefern.example' }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Analytics', selected: true }),
  ).toBeVisible();
});

test('a widget replaces the open zone, so that Back leads to Zones', async ({
  app,
  page,
}) => {
  await openHomeScreen(app);
  await addWidget(app, 'small', 'northwind.example');
  await addWidget(app, 'small', 'bluefern.example');
  await app.pressButton(/^northwind\.example: /);
  await page.getByRole('heading', { name: 'northwind.example' }).waitFor();

  await app.pressButton('Home screen');
  await app.pressButton(/^bluefern\.example: /);
  await page.getByRole('heading', { name: 'bluefern.example' }).waitFor();
  await app.pressButton('Back');

  await expect(page.getByRole('heading', { name: 'Zones' })).toBeVisible();
});

test('a widget of another account fills the detail pane in the wide layout', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openHomeScreen(app);
  await addWidget(app, 'small', 'foxglove.example');

  await app.pressButton(/^foxglove\.example: /);

  await expect(page.getByRole('heading', { name: 'Zones' })).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'foxglove.example' }),
  ).toBeVisible();
});

test('the second widget of a free user opens the paywall', async ({
  app,
  page,
}) => {
  await openHomeScreen(app, { isPro: false });
  await addWidget(app, 'small', 'atlas-docs.example');
  await addWidget(app, 'small', 'bluefern.example');

  await app.pressButton(/^Unlock with Pro/);

  await expect(page.getByRole('heading', { name: /widget/i })).toBeVisible();
});
