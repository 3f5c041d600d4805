import { removeCredential } from '@/auth/removeCredential';
import { saveCredential } from '@/auth/saveCredential';
import { setBiometricRequirement } from '@/auth/setBiometricRequirement';
import { verifyCredential } from '@/auth/verifyCredential';
import { listZones } from '@/cloudflare/zones';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import { FIXED_TOKENS } from '@dev/fakes/FakeBackend';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';
import { openZone } from '../support/dnsChanges';
import { buildDnsRecord } from '../support/factories';
import { saveExpiredOauthCredential } from '../support/oauth';
import { createTestRuntime } from '../support/testRuntime';

async function signIn(
  runtime: Runtime,
  login: TestLoginName,
  replacedId?: string,
) {
  return saveCredential(
    runtime,
    await verifyCredential(runtime.services, TEST_LOGINS[login]),
    replacedId,
  );
}

function getFirstCredential(runtime: Runtime) {
  const [credential] = runtime.stores.credentials.getState().credentials;
  if (!credential) throw new Error('The runtime has no credential');
  return credential;
}

describe('saving', () => {
  it('keeps the id and label when an account signs in again', async () => {
    const { runtime } = await createTestRuntime();

    expect(await signIn(runtime, 'dnsOnly', 'agency')).toMatchObject({
      id: 'agency',
      label: 'Agency',
    });
  });

  it('deletes the secret that a new sign-in replaces', async () => {
    const { runtime, fakes } = await createTestRuntime();

    const { secretRef } = await signIn(runtime, 'dnsOnly', 'agency');

    expect(await fakes.secrets.storage.getAllKeys()).toEqual([secretRef]);
  });

  it('saves a token that is added twice once', async () => {
    const { runtime } = await createTestRuntime({ logins: [], isPro: true });
    await signIn(runtime, 'personal');

    await signIn(runtime, 'personal');

    expect(runtime.stores.credentials.getState().credentials).toHaveLength(1);
  });

  it('refuses a second credential on the free tier', async () => {
    const { runtime } = await createTestRuntime();

    await expect(signIn(runtime, 'personal')).rejects.toThrow(
      /needs Zonelight Pro/,
    );
  });

  it('adds no credential when secure storage throws', async () => {
    const { runtime, fakes } = await createTestRuntime({ logins: [] });
    fakes.secrets.isFailing.setValue(true);

    await expect(signIn(runtime, 'personal')).rejects.toThrow(/secure storage/);

    expect(runtime.stores.credentials.getState().credentials).toEqual([]);
  });
});

describe('reading a secret', () => {
  it('asks for a sign-in when secure storage comes back empty', async () => {
    const { runtime, fakes } = await createTestRuntime();
    await fakes.secrets.removeSecret('secret.agency');

    await Promise.allSettled([listZones(runtime.clients.getClient('agency'))]);

    expect(getFirstCredential(runtime).status).toBe('rejected');
  });

  it('recovers once secure storage stops throwing', async () => {
    const { runtime, fakes } = await createTestRuntime();
    fakes.secrets.isFailing.setValue(true);
    await Promise.allSettled([listZones(runtime.clients.getClient('agency'))]);
    fakes.secrets.isFailing.setValue(false);

    await listZones(runtime.clients.getClient('agency'));

    expect(getFirstCredential(runtime).status).toBe('active');
  });
});

describe('a token that requires biometrics', () => {
  async function setUpProtectedToken() {
    const { runtime, fakes } = await createTestRuntime();
    await setBiometricRequirement(runtime, getFirstCredential(runtime), true);
    fakes.biometrics.promptCount = 0;
    return { runtime, fakes, client: runtime.clients.getClient('agency') };
  }

  it('prompts once for concurrent requests', async () => {
    const { client, fakes } = await setUpProtectedToken();

    await Promise.all([listZones(client), listZones(client)]);

    expect(fakes.biometrics.promptCount).toBe(1);
  });

  it('prompts only after the app lock has been passed', async () => {
    const { runtime, client, fakes } = await setUpProtectedToken();
    await runtime.stores.settings.getState().setBiometricLock(true);

    const request = listZones(client);
    await new Promise(setImmediate);
    expect(fakes.biometrics.promptCount).toBe(0);
    runtime.stores.lock.getState().markAuthenticated();
    await request;

    expect(fakes.biometrics.promptCount).toBe(1);
  });

  it('does not prompt again after a dismissal', async () => {
    const { client, fakes } = await setUpProtectedToken();
    fakes.biometrics.isAccepting.setValue(false);
    await Promise.allSettled([listZones(client)]);

    await Promise.allSettled([listZones(client)]);

    expect(fakes.biometrics.promptCount).toBe(1);
  });

  it('prompts again after a minute in the background', async () => {
    const { runtime, client, fakes } = await setUpProtectedToken();
    await listZones(client);
    runtime.stores.lock.getState().setAppStatus('background');
    fakes.clock.advance(61_000);
    runtime.stores.lock.getState().setAppStatus('active');

    await listZones(client);

    expect(fakes.biometrics.promptCount).toBe(2);
  });

  it('keeps the requirement when the prompt to remove it fails', async () => {
    const { runtime, fakes } = await setUpProtectedToken();
    fakes.biometrics.isAccepting.setValue(false);

    await Promise.allSettled([
      setBiometricRequirement(runtime, getFirstCredential(runtime), false),
    ]);

    expect(getFirstCredential(runtime).requiresBiometrics).toBe(true);
  });
});

describe('removing', () => {
  it('leaves no secret, cache, pin or history', async () => {
    const { runtime, fakes, zone, applyChanges } = await openZone();
    await applyChanges({
      kind: 'create',
      after: buildDnsRecord({ name: 'new.northwind.example' }),
    });
    await runtime.queryCache.replaceData(getZonesKey('agency'), [zone]);
    runtime.stores.settings.getState().togglePin('agency', zone.id);

    await removeCredential(runtime, getFirstCredential(runtime));

    expect(await fakes.secrets.storage.getAllKeys()).toEqual([]);
    expect(JSON.stringify([...fakes.storage.entries])).not.toContain(zone.id);
  });

  it('revokes an OAuth grant', async () => {
    const { runtime, fakes } = await createTestRuntime({ logins: [] });

    await removeCredential(runtime, await saveExpiredOauthCredential(runtime));

    expect(fakes.backend.requests).toEqual([
      {
        path: '/oauth/revoke',
        body: { refresh_token: FIXED_TOKENS.refresh_token },
      },
    ]);
  });

  it('reports a grant that it could not revoke', async () => {
    const { runtime, fakes } = await createTestRuntime({ logins: [] });
    fakes.backend.mode.setValue('unreachable');

    expect(
      await removeCredential(
        runtime,
        await saveExpiredOauthCredential(runtime),
      ),
    ).toEqual({ isGrantActive: true });
  });
});
