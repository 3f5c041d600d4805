import dayjs from 'dayjs';
import { delay } from 'es-toolkit/promise';
import { BillingError, type BillingFailure } from '@/billing/errors';
import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Entitlement,
  type Plan,
  type PlanId,
} from '@/billing/types';
import { FakeSignal } from './fakes/FakeSignal';

const TRIAL_DAYS = 7;

/** An app store that keeps one entitlement in memory. */
export class FakeBilling implements BillingService {
  /** `unavailable` fails every call; the other failures apply to purchases. */
  readonly failure = new FakeSignal<BillingFailure | 'none'>('none');
  readonly delayMs = new FakeSignal(0);
  readonly updates = new FakeSignal<void>(undefined);
  /** What the store holds. Setting it directly sends no update, like a purchase on another device. */
  entitlement = FREE_ENTITLEMENT;
  isTrialEligible = true;
  private pendingPlanId?: PlanId;

  private async contactStore(): Promise<void> {
    if (this.delayMs.getValue() > 0) await delay(this.delayMs.getValue());
    if (this.failure.getValue() === 'unavailable')
      throw new BillingError('unavailable');
  }

  async getPlans(): Promise<Plan[]> {
    await this.contactStore();
    const trialDays = this.isTrialEligible ? TRIAL_DAYS : 0;
    return [
      { id: 'annual', displayPrice: '$19.99', price: 19.99, trialDays },
      { id: 'monthly', displayPrice: '$2.99', price: 2.99, trialDays },
      { id: 'lifetime', displayPrice: '$49.99', price: 49.99, trialDays: 0 },
    ];
  }

  async purchase(planId: PlanId): Promise<Entitlement> {
    await this.contactStore();
    const failure = this.failure.getValue();
    if (failure === 'pending') this.pendingPlanId = planId;
    if (failure !== 'none') throw new BillingError(failure);
    this.grantPlan(planId);
    return this.entitlement;
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.contactStore();
    return this.entitlement;
  }

  grantPlan(plan: PlanId): void {
    if (plan === 'lifetime') {
      this.entitlement = { isPro: true, plan, inTrial: false };
    } else {
      const inTrial = this.isTrialEligible;
      const periodEnd = dayjs().add(1, plan === 'annual' ? 'year' : 'month');
      const expiresAt = (
        inTrial ? dayjs().add(TRIAL_DAYS, 'day') : periodEnd
      ).toISOString();
      this.entitlement = { isPro: true, plan, inTrial, expiresAt };
      this.isTrialEligible = false;
    }
    this.updates.setValue();
  }

  approvePendingPurchase(): void {
    if (this.pendingPlanId) this.grantPlan(this.pendingPlanId);
    this.pendingPlanId = undefined;
  }

  expireEntitlement(): void {
    this.entitlement = FREE_ENTITLEMENT;
    this.updates.setValue();
  }
}
