import { REFRESH_INTERVAL_MS, syncWidgets } from '@/widgets/syncWidgets';
import { NORTHWIND_ZONES } from '@dev/fake-cloudflare/fixtures/zones';
import { addFault, getRequests } from '../support/fakeCloudflare';
import { ROTATED_TOKENS, saveExpiredOauthCredential } from '../support/oauth';
import { createTestRuntime } from '../support/testRuntime';
import { createWidgetRuntime } from '../support/widgets';

const MINUTE_MS = 60_000;

async function createSyncedWidget() {
  const context = await createWidgetRuntime();
  const widgetId = await context.addWidget('kiln.example');
  await syncWidgets(context.runtime);
  return { ...context, widgetId, initialContent: context.getContent(widgetId) };
}

describe('the refresh interval', () => {
  it.each([
    {
      title: 'skips a zone after 14 minutes',
      minuteCount: 14,
      expectedCount: 1,
    },
    {
      title: 'fetches a zone after 15 minutes',
      minuteCount: 15,
      expectedCount: 2,
    },
    {
      title: 'fetches a zone after the clock was set back',
      minuteCount: -120,
      expectedCount: 2,
    },
  ])('$title', async ({ minuteCount, expectedCount }) => {
    const { runtime, fakes } = await createSyncedWidget();

    fakes.clock.advance(minuteCount * MINUTE_MS);
    await syncWidgets(runtime);

    expect(getRequests('/graphql')).toHaveLength(expectedCount);
  });

  it('holds across a restart', async () => {
    const { fakes } = await createSyncedWidget();

    await syncWidgets((await createTestRuntime({ fakes })).runtime);

    expect(getRequests('/graphql')).toHaveLength(1);
  });

  it('holds for concurrent syncs', async () => {
    const { runtime, addWidget } = await createWidgetRuntime();
    await addWidget('kiln.example');

    await Promise.all([syncWidgets(runtime), syncWidgets(runtime)]);

    expect(getRequests('/graphql')).toHaveLength(1);
  });

  it('holds after a failed fetch', async () => {
    const { runtime, addWidget } = await createWidgetRuntime();
    await addWidget('kiln.example');
    addFault({ kind: 'server_error' });

    await syncWidgets(runtime);
    await syncWidgets(runtime);

    expect(getRequests('/graphql')).toHaveLength(1);
  });

  it('does not start while the device is offline', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime();
    const widgetId = await addWidget('kiln.example');
    await syncWidgets(runtime, { isConnected: false });
    const offlineState = getContent(widgetId)?.state;

    await syncWidgets(runtime);

    expect([offlineState, getContent(widgetId)?.state]).toEqual([
      'no_data',
      'ready',
    ]);
  });
});

it('fetches 11 zones with 2 queries', async () => {
  const { runtime, addWidget, getContent } = await createWidgetRuntime();
  const widgetIds = await Promise.all(
    NORTHWIND_ZONES.slice(0, 11).map(zone => addWidget(zone.name)),
  );

  await syncWidgets(runtime);

  expect(widgetIds.map(id => getContent(id)?.state)).toEqual(
    Array(11).fill('ready'),
  );
  expect(getRequests('/graphql')).toHaveLength(2);
});

describe('a failed refresh', () => {
  it.each([
    'server_error',
    'dropped',
    'forbidden',
    'html_body',
    'truncated_json',
    'unsuccessful_200',
  ] as const)('keeps the last snapshot and its time: %s', async kind => {
    const { runtime, fakes, widgetId, initialContent, getContent } =
      await createSyncedWidget();

    addFault({ kind });
    fakes.clock.advance(REFRESH_INTERVAL_MS);
    await syncWidgets(runtime);

    expect(getContent(widgetId)).toEqual({ ...initialContent, state: 'ready' });
  });

  it('shows no numbers when there is no earlier snapshot', async () => {
    const { runtime, addWidget, getContent } = await createWidgetRuntime();
    const widgetId = await addWidget('kiln.example');

    addFault({ kind: 'server_error' });
    await syncWidgets(runtime);

    expect(getContent(widgetId)?.state).toBe('no_data');
  });

  it('keeps the snapshot on both platforms when the cached zone list is lost', async () => {
    const { runtime, fakes, initialContent } = await createSyncedWidget();

    await runtime.queryCache.removeCredentialData('agency');
    addFault({ kind: 'server_error' });
    fakes.clock.advance(REFRESH_INTERVAL_MS);
    await syncWidgets(runtime);

    expect(fakes.widgetHost.payload.getValue()).toMatchObject({
      widgets: [{ content: initialContent }],
      catalog: { zones: [{ content: initialContent }] },
    });
  });
});

describe('an expired OAuth token', () => {
  async function addOauthWidget() {
    const context = await createWidgetRuntime({ logins: [] });
    const { id } = await saveExpiredOauthCredential(context.runtime);
    context.fakes.backend.tokens = ROTATED_TOKENS;
    return {
      ...context,
      widgetId: await context.addWidget('alpine-notes.example', id),
    };
  }

  it.each([
    { mode: 'success', expectedState: 'ready' },
    { mode: 'refused', expectedState: 'sign_in' },
    { mode: 'timeout', expectedState: 'no_data' },
  ] as const)(
    'leads to $expectedState when a headless refresh ends in $mode',
    async ({ mode, expectedState }) => {
      const { fakes, widgetId, getContent } = await addOauthWidget();
      fakes.backend.mode.setValue(mode);

      await syncWidgets(
        (await createTestRuntime({ fakes, logins: [] })).runtime,
      );

      expect(getContent(widgetId)?.state).toBe(expectedState);
    },
  );
});

describe('a credential that requires biometrics', () => {
  it.each([
    {
      title: 'is not used in the background',
      isAppOpen: false,
      activeId: 'agency',
      expectedCount: 0,
    },
    {
      title: 'is not used while another is active',
      isAppOpen: true,
      activeId: 'personal',
      expectedCount: 0,
    },
    {
      title: 'is used while it is open in the app',
      isAppOpen: true,
      activeId: 'agency',
      expectedCount: 1,
    },
  ])('$title', async ({ isAppOpen, activeId, expectedCount }) => {
    const { runtime, addWidget } = await createWidgetRuntime({
      logins: ['agency', 'personal'],
    });
    await addWidget('kiln.example');
    await runtime.stores.credentials
      .getState()
      .updateCredential('agency', { requiresBiometrics: true });
    runtime.stores.settings.getState().selectAccount(activeId);

    await syncWidgets(runtime, { isAppOpen });

    expect(getRequests('/graphql')).toHaveLength(expectedCount);
  });
});
