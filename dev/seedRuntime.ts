import type { Runtime } from '@/runtime';
import type { Fakes } from './fakes/createFakes';
import { TEST_LOGINS, type TestLoginName } from './testLogins';

export type Seed = { logins?: TestLoginName[]; isPro?: boolean };

/** Saves test logins without any request. Each credential's id is its login name, and the first is active. */
export async function seedRuntime(
  runtime: Runtime,
  fakes: Fakes,
  { logins = [], isPro = false }: Seed,
): Promise<void> {
  await runtime.waitUntilHydrated();
  const { hasCredential, addCredential } =
    runtime.stores.credentials.getState();

  for (const name of logins.filter(login => !hasCredential(login))) {
    const login = TEST_LOGINS[name];
    const secretRef = `secret.${name}`;
    await runtime.services.secrets.setSecret(secretRef, login.secret);
    await addCredential({
      id: name,
      label: login.title,
      kind: login.kind,
      subjectId: name,
      secretRef,
      email: 'email' in login ? login.email : undefined,
      createdAt: new Date().toISOString(),
      requiresBiometrics: false,
      status: 'active',
    });
  }

  if (isPro) {
    fakes.billing.isTrialEligible = false;
    fakes.billing.grantPlan('annual');
    runtime.stores.entitlement
      .getState()
      .setEntitlement(fakes.billing.entitlement);
  }
}
