import { removeCredential } from '@/auth/removeCredential';
import { REFRESH_INTERVAL_MS, syncWidgets } from '@/widgets/syncWidgets';
import { TEST_LOGINS } from '@dev/testLogins';
import {
  cloudflare,
  getFakeCredential,
  getRequests,
} from '../support/fakeCloudflare';
import {
  createWidgetRuntime,
  fetchAnalyticsTotals,
  getTrackedZone,
} from '../support/widgets';

function deleteZone(zoneName: string) {
  cloudflare.state.zones = cloudflare.state.zones.filter(
    zone => zone.name !== zoneName,
  );
}

it('shows the same totals as the Analytics tab', async () => {
  const { runtime, fakes, addWidget, getContent } = await createWidgetRuntime();
  const now = Date.now();
  jest.spyOn(fakes.clock, 'getWallTime').mockReturnValue(now);
  const widgetId = await addWidget('northwind.example');

  await syncWidgets(runtime);

  expect(getContent(widgetId)).toMatchObject({
    title: 'northwind.example',
    snapshot: await fetchAnalyticsTotals(runtime, 'northwind.example', now),
  });
});

it('asks for a domain while the widget is unconfigured', async () => {
  const { runtime, fakes, getContent } = await createWidgetRuntime();
  const widgetId = fakes.widgetHost.addWidget();

  await syncWidgets(runtime);

  expect(getContent(widgetId)?.state).toBe('unconfigured');
});

it('asks for a sign-in while no credential is saved', async () => {
  const { runtime, fakes, getContent } = await createWidgetRuntime({
    logins: [],
  });
  const widgetId = fakes.widgetHost.addWidget();

  await syncWidgets(runtime);

  expect(getContent(widgetId)?.state).toBe('sign_in');
});

it('asks for a sign-in after Cloudflare rejects the credential', async () => {
  const { runtime, addWidget, getContent } = await createWidgetRuntime();
  const widgetId = await addWidget('kiln.example');
  getFakeCredential('agency').status = 'expired';

  await syncWidgets(runtime);

  expect(getContent(widgetId)?.title).toBe('Sign in again');
});

it('names a missing analytics permission', async () => {
  const { runtime, addWidget, getContent } = await createWidgetRuntime();
  const widgetId = await addWidget('kiln.example');
  getFakeCredential('agency').scopes = ['zone.read'];

  await syncWidgets(runtime);

  expect(getContent(widgetId)).toMatchObject({
    message: 'This token can’t read analytics.',
  });
});

describe('a deleted zone', () => {
  it('turns its widget into "Reconfigure"', async () => {
    const { runtime, fakes, addWidget, getContent } =
      await createWidgetRuntime();
    const widgetId = await addWidget('kiln.example');
    await syncWidgets(runtime);

    deleteZone('kiln.example');
    fakes.clock.advance(REFRESH_INTERVAL_MS);
    await syncWidgets(runtime);

    expect(getContent(widgetId)?.title).toBe('Reconfigure');
  });

  it('does not fail the other zones of its query', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime();
    await addWidget('kiln.example');
    const otherWidgetId = await addWidget('bluefern.example');

    deleteZone('kiln.example');
    await syncWidgets(runtime);

    expect(getContent(otherWidgetId)?.state).toBe('ready');
  });
});

describe('a removed credential', () => {
  async function removeTrackedCredential() {
    const context = await createWidgetRuntime();
    const { runtime } = context;
    const widgetId = await context.addWidget('kiln.example');
    await syncWidgets(runtime);
    for (const credential of runtime.stores.credentials.getState().credentials)
      await removeCredential(runtime, credential);
    await syncWidgets(runtime);
    return { ...context, widgetId };
  }

  it('turns its widget into "Reconfigure"', async () => {
    const { widgetId, getContent } = await removeTrackedCredential();

    expect(getContent(widgetId)?.title).toBe('Reconfigure');
  });

  it('leaves no zone name or snapshot in storage', async () => {
    const { fakes } = await removeTrackedCredential();

    expect([...fakes.storage.entries.values()].join()).not.toMatch(
      /kiln\.example|hourlyRequests/,
    );
  });
});

describe('the free tier', () => {
  async function addTwoFreeWidgets() {
    const context = await createWidgetRuntime({ isPro: false });
    const firstId = await context.addWidget('bluefern.example');
    const secondId = await context.addWidget('atlas-docs.example');
    return { ...context, firstId, secondId };
  }

  it('locks the second widget', async () => {
    const { runtime, firstId, secondId, getContent } =
      await addTwoFreeWidgets();

    await syncWidgets(runtime);

    expect([getContent(firstId)?.state, getContent(secondId)?.state]).toEqual([
      'ready',
      'locked',
    ]);
  });

  it('unlocks the second widget when the first is removed', async () => {
    const { runtime, fakes, firstId, secondId, getContent } =
      await addTwoFreeWidgets();

    fakes.widgetHost.removeWidget(firstId);
    await syncWidgets(runtime);

    expect(getContent(secondId)?.state).toBe('ready');
  });

  it('keeps the first widget unlocked when its zone changes', async () => {
    const { runtime, firstId, getContent } = await addTwoFreeWidgets();

    await runtime.stores.widgets.getState().saveConfig({
      widgetId: firstId,
      zone: getTrackedZone('xn--caf-lumen-d4a.example'),
    });
    await syncWidgets(runtime);

    expect(getContent(firstId)).toMatchObject({
      state: 'ready',
      title: 'café-lumen.example',
    });
  });

  it('locks a zone beyond the first three without fetching it', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime({
      isPro: false,
    });
    const widgetId = await addWidget('kiln.example');

    await syncWidgets(runtime);

    expect(getContent(widgetId)?.state).toBe('locked');
    expect(getRequests('/graphql')).toEqual([]);
  });

  it('does not count the widget of a locked zone', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime({
      isPro: false,
    });
    await addWidget('kiln.example');
    const widgetId = await addWidget('bluefern.example');

    await syncWidgets(runtime);

    expect(getContent(widgetId)?.state).toBe('ready');
  });

  it('locks the widget of an inactive credential', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime({
      logins: ['agency', 'personal'],
      isPro: false,
    });
    const widgetId = await addWidget('alpine-notes.example', 'personal');

    await syncWidgets(runtime);

    expect(getContent(widgetId)).toMatchObject({
      message: 'Free includes one account.',
    });
  });
});

it.each(['agency', 'globalKey'] as const)(
  'publishes no secret of the %s login',
  async login => {
    const { runtime, fakes } = await createWidgetRuntime({ logins: [login] });

    await syncWidgets(runtime);

    const payload = JSON.stringify(fakes.widgetHost.payload.getValue());
    expect(payload).toContain('secretRef');
    expect(payload).not.toContain(TEST_LOGINS[login].secret);
  },
);
