import { removeCredential } from '@/auth/removeCredential';
import { saveCredential } from '@/auth/saveCredential';
import { verifyCredential } from '@/auth/verifyCredential';
import { listZones } from '@/cloudflare/zones';
import { FIXED_TOKENS } from '@dev/fakes/FakeBackend';
import { TEST_LOGINS } from '@dev/testLogins';
import { addFault, clearFaults, getRequests } from '../support/fakeCloudflare';
import { ROTATED_TOKENS, saveExpiredOauthCredential } from '../support/oauth';
import { createTestRuntime } from '../support/testRuntime';

async function setUpExpiredToken() {
  const { runtime, fakes } = await createTestRuntime({ isPro: true });
  const credential = await saveExpiredOauthCredential(runtime);
  fakes.backend.tokens = ROTATED_TOKENS;
  return {
    runtime,
    fakes,
    credential,
    client: runtime.clients.getClient(credential.id),
    getRefreshToken: () =>
      fakes.secrets.storage.getItem(credential.refreshRef ?? ''),
    getStatuses: () =>
      runtime.stores.credentials
        .getState()
        .credentials.map(({ status }) => status),
    markExpired: () =>
      runtime.stores.credentials.getState().updateCredential(credential.id, {
        expiresAt: new Date().toISOString(),
      }),
    /** Runs `action` after the server has received the refresh, and before it answers. */
    runDuringRefresh(action: () => unknown) {
      jest
        .spyOn(fakes.backend, 'handleRequest')
        .mockImplementationOnce(async config => {
          await action();
          return fakes.backend.handleRequest(config);
        });
    },
  };
}

it('refreshes once when ten requests meet an expired token', async () => {
  const { client, fakes } = await setUpExpiredToken();

  await Promise.all(Array.from({ length: 10 }, () => listZones(client)));

  expect(fakes.backend.requests).toEqual([
    {
      path: '/oauth/refresh',
      body: { refresh_token: FIXED_TOKENS.refresh_token },
    },
  ]);
});

it('stores the new tokens under the original credential when the account is switched meanwhile', async () => {
  const { runtime, client, getRefreshToken, runDuringRefresh } =
    await setUpExpiredToken();
  runDuringRefresh(() =>
    runtime.stores.settings.getState().selectAccount('agency'),
  );

  await listZones(client);

  expect(await getRefreshToken()).toBe(ROTATED_TOKENS.refresh_token);
});

it('refreshes before sending when the token is known to have expired', async () => {
  const { client, markExpired } = await setUpExpiredToken();
  await markExpired();
  const earlierRequestCount = getRequests().length;

  await listZones(client);

  expect(getRequests()).toHaveLength(earlierRequestCount + 1);
});

it('uses the rotated token after a restart that precedes its first use', async () => {
  const { client, credential, fakes } = await setUpExpiredToken();
  addFault({ kind: 'dropped', skipCount: 1 });
  await Promise.allSettled([listZones(client)]);
  clearFaults();
  const restarted = await createTestRuntime({ fakes });

  await listZones(restarted.runtime.clients.getClient(credential.id));

  expect(fakes.backend.requests).toHaveLength(1);
});

it('never reuses a refresh token whose successor could not be stored', async () => {
  const { client, fakes, runDuringRefresh } = await setUpExpiredToken();
  runDuringRefresh(() => fakes.secrets.isFailing.setValue(true));
  await Promise.allSettled([listZones(client)]);
  fakes.secrets.isFailing.setValue(false);

  await listZones(client);

  expect(fakes.backend.requests.at(-1)?.body).toEqual({
    refresh_token: ROTATED_TOKENS.refresh_token,
  });
});

it('stores nothing when the credential is removed during the refresh', async () => {
  const { runtime, client, credential, fakes, runDuringRefresh } =
    await setUpExpiredToken();
  runDuringRefresh(() => removeCredential(runtime, credential));

  await Promise.allSettled([listZones(client)]);

  expect(await fakes.secrets.storage.getAllKeys()).toEqual(['secret.agency']);
});

it('leaves no secret when the credential is removed while its new tokens are being stored', async () => {
  const { runtime, client, credential, fakes } = await setUpExpiredToken();
  jest
    .spyOn(fakes.secrets, 'setSecret')
    .mockImplementationOnce(async (key, value) => {
      await removeCredential(runtime, credential);
      await fakes.secrets.setSecret(key, value);
    });

  await Promise.allSettled([listZones(client)]);

  expect(await fakes.secrets.storage.getAllKeys()).toEqual(['secret.agency']);
});

it('keeps a new sign-in active when an earlier refresh fails afterwards', async () => {
  const { runtime, client, credential, fakes, getStatuses, runDuringRefresh } =
    await setUpExpiredToken();
  const verified = await verifyCredential(
    runtime.services,
    TEST_LOGINS.personal,
  );
  fakes.backend.mode.setValue('timeout');
  runDuringRefresh(() => saveCredential(runtime, verified, credential.id));

  await Promise.allSettled([listZones(client)]);

  expect(getStatuses()).toEqual(['active', 'active']);
});

it('sends only that account to sign-in when the grant is refused', async () => {
  const { client, fakes, getStatuses, getRefreshToken } =
    await setUpExpiredToken();
  fakes.backend.mode.setValue('refused');

  await Promise.allSettled([listZones(client)]);

  expect(getStatuses()).toEqual(['active', 'rejected']);
  expect(await getRefreshToken()).toBeNull();
});

it.each([
  'captive_portal',
  'timeout',
  'unreachable',
  'unavailable',
  'misconfigured',
] as const)('keeps the refresh token after the failure %s', async mode => {
  const { client, fakes, getStatuses, getRefreshToken } =
    await setUpExpiredToken();
  fakes.backend.mode.setValue(mode);

  await Promise.allSettled([listZones(client)]);

  expect(getStatuses()).toEqual(['active', 'interrupted']);
  expect(await getRefreshToken()).toBe(FIXED_TOKENS.refresh_token);
});

it('recovers from an interrupted refresh on the next request', async () => {
  const { client, fakes, getStatuses } = await setUpExpiredToken();
  fakes.backend.mode.setValue('timeout');
  await Promise.allSettled([listZones(client)]);
  fakes.backend.mode.setValue('success');

  await listZones(client);

  expect(getStatuses()).toEqual(['active', 'active']);
});

it('reports a refresh in airplane mode as a network error', async () => {
  const { runtime, client, fakes, getStatuses, markExpired } =
    await setUpExpiredToken();
  await markExpired();
  fakes.isConnected.setValue(false);
  runtime.stores.connectivity.setState({ isConnected: false });

  await expect(listZones(client)).rejects.toMatchObject({ kind: 'network' });

  expect(getStatuses()).toEqual(['active', 'active']);
});
