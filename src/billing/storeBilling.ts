import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import type {
  ProductReference,
  StoreBillingFunctions,
  StorePurchase,
} from '../../modules/store-billing/types';
import { BillingError } from './errors';
import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Entitlement,
  type Plan,
  type PlanId,
} from './types';

dayjs.extend(duration);

const PRODUCTS: Record<PlanId, ProductReference> = {
  annual: { id: 'zonelight.pro.annual', isSubscription: true },
  monthly: { id: 'zonelight.pro.monthly', isSubscription: true },
  lifetime: { id: 'zonelight.pro.lifetime', isSubscription: false },
};

const DISPLAY_ORDER: PlanId[] = ['annual', 'monthly', 'lifetime'];
const ENTITLEMENT_PRECEDENCE: PlanId[] = ['lifetime', 'annual', 'monthly'];

/** The store lists only purchases that grant access, including those in a billing grace period. */
function deriveEntitlement(purchases: StorePurchase[]): Entitlement {
  for (const plan of ENTITLEMENT_PRECEDENCE) {
    const purchase = purchases.find(
      ({ productId }) => productId === PRODUCTS[plan].id,
    );
    if (!purchase) continue;
    const trialEndsAt = purchase.trialPeriod
      ? purchase.purchasedAt +
        dayjs.duration(purchase.trialPeriod).asMilliseconds()
      : 0;
    const inTrial = trialEndsAt > Date.now();
    const expiresAt = inTrial ? trialEndsAt : purchase.expiresAt;
    return {
      isPro: true,
      plan,
      inTrial,
      expiresAt: expiresAt ? new Date(expiresAt).toISOString() : undefined,
    };
  }
  return FREE_ENTITLEMENT;
}

function throwUnavailable(): never {
  throw new BillingError('unavailable');
}

/** Adapts the native store module. Every native failure becomes `unavailable`. */
export function createStoreBilling(
  store: StoreBillingFunctions,
): BillingService {
  async function getPlans(): Promise<Plan[]> {
    const products = await store
      .getProducts(Object.values(PRODUCTS))
      .catch(throwUnavailable);
    const plans = DISPLAY_ORDER.flatMap(id => {
      const product = products.find(
        candidate => candidate.id === PRODUCTS[id].id,
      );
      if (!product) return [];
      const trialDays = product.trialPeriod
        ? Math.round(dayjs.duration(product.trialPeriod).asDays())
        : 0;
      return [
        {
          id,
          displayPrice: product.displayPrice,
          price: product.price,
          trialDays,
        },
      ];
    });
    return plans.length > 0 ? plans : throwUnavailable();
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = deriveEntitlement(
      await store.getPurchases().catch(throwUnavailable),
    );
    // Offline, both stores answer from a cache that may lack a renewal. "No purchase" counts only if the store responds.
    if (!entitlement.isPro) await getPlans();
    return entitlement;
  }

  return {
    getPlans,
    getEntitlement,
    async purchase(planId) {
      const outcome = await store
        .purchase(PRODUCTS[planId])
        .catch(throwUnavailable);
      if (outcome !== 'completed') throw new BillingError(outcome);
      const entitlement = await getEntitlement();
      if (!entitlement.isPro) throw new BillingError('pending');
      return entitlement;
    },
    async restore() {
      await store.syncPurchases().catch(throwUnavailable);
      return getEntitlement();
    },
  };
}
