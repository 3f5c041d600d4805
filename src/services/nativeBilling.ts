import { createStoreBilling } from '@/billing/storeBilling';
import { storeBillingModule } from '../../modules/store-billing';
import type { Services } from './types';

export const nativeBilling = createStoreBilling(storeBillingModule);

export const nativeBillingUpdates: Services['billingUpdates'] = {
  subscribe(listener) {
    const subscription = storeBillingModule.addListener(
      'onPurchasesChanged',
      listener,
    );
    return () => subscription.remove();
  },
};
