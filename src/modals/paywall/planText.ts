import type { Plan, PlanId } from '@/billing/types';

export const PLAN_NAMES: Record<PlanId, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

const PERIODS = {
  annual: { adverb: 'yearly', noun: 'year' },
  monthly: { adverb: 'monthly', noun: 'month' },
};

export function getPlanText({ id, displayPrice, trialDays }: Plan): {
  description: string;
  actionLabel: string;
  terms: string;
} {
  if (id === 'lifetime') {
    return {
      description: 'Pay once',
      actionLabel: `Buy for ${displayPrice}`,
      terms: 'One payment. No subscription.',
    };
  }
  const { adverb, noun } = PERIODS[id];
  const renewal = `${displayPrice} a ${noun}. Renews until you cancel.`;
  return trialDays > 0
    ? {
        description: `${trialDays} days free, then ${adverb}`,
        actionLabel: `Start ${trialDays}-day free trial`,
        terms: `Then ${renewal}`,
      }
    : {
        description: `Billed ${adverb}`,
        actionLabel: `Subscribe for ${displayPrice}`,
        terms: renewal,
      };
}

/** Compares the annual plan with 12 monthly payments. Rounds down, so that it never overstates. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'annual' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price)));
}
