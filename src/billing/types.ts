export type PlanId = 'monthly' | 'annual' | 'lifetime';

export type Plan = {
  id: PlanId;
  /** Localized by the store, such as "$19.99". */
  displayPrice: string;
  /** In the store's currency; used only to compare plans. */
  price: number;
  /** 0 when the plan has no trial or the user is not eligible for it. */
  trialDays: number;
};

export type Entitlement = {
  isPro: boolean;
  plan: PlanId | 'none';
  inTrial: boolean;
  /** RFC 3339. Absent for a lifetime purchase, and where the store does not report it. */
  expiresAt?: string;
};

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: 'none',
  inTrial: false,
};

/** Each method rejects with a `BillingError` when it fails. */
export type BillingService = {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};
