import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BillingError } from '@/billing/errors';
import type { Plan, PlanId } from '@/billing/types';
import { UserFacingError } from '@/lib/errors';
import { MEMORY_ONLY } from '@/query/queryCache';
import type { Runtime } from '@/runtime';
import { useRuntime } from './useRuntime';
import { useWrite, type Write } from './useWrite';

async function recheckEntitlement({
  services,
  stores,
}: Runtime): Promise<void> {
  try {
    await stores.entitlement
      .getState()
      .recheck(() => services.billing.getEntitlement());
  } catch (error) {
    // A store that cannot be reached leaves the cached entitlement in force.
    if (!(error instanceof BillingError)) throw error;
  }
}

/** Rechecks the entitlement on launch, on resume, and when the store reports a transaction. */
export function useEntitlementSync(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const { appState, billingUpdates } = runtime.services;
    const recheck = (): void => void recheckEntitlement(runtime);
    const unsubscribeFunctions = [
      billingUpdates.subscribe(recheck),
      appState.subscribe(status => status === 'active' && recheck()),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [runtime]);
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useRuntime().services;
  // Trial eligibility changes with a purchase, so the plans are not kept once the paywall closes.
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['store', 'plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
}

export function usePurchase(onError: (error: unknown) => void): Write<PlanId> {
  const { services, stores } = useRuntime();
  return useWrite(async (planId: PlanId) => {
    stores.entitlement
      .getState()
      .setEntitlement(await services.billing.purchase(planId));
  }, onError);
}

export function useRestorePurchases(
  onError?: (error: unknown) => void,
): Write<void> {
  const { services, stores } = useRuntime();
  return useWrite(async () => {
    const entitlement = await services.billing.restore();
    stores.entitlement.getState().setEntitlement(entitlement);
    if (!entitlement.isPro)
      throw new UserFacingError(
        'This store account has no purchase to restore.',
      );
  }, onError);
}
