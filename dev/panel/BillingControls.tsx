import type { ReactNode } from 'react';
import type { FakeBilling } from '../FakeBilling';
import { ActionList, SignalChoice } from './SignalControls';

type Props = { billing: FakeBilling };

export function BillingControls({ billing }: Props): ReactNode {
  return (
    <>
      <SignalChoice
        label="Purchase"
        signal={billing.failure}
        choices={{
          Succeeds: 'none',
          Cancelled: 'cancelled',
          Pending: 'pending',
          Unavailable: 'unavailable',
        }}
      />
      <SignalChoice
        label="Store reply"
        signal={billing.delayMs}
        choices={{ Immediate: 0, Slow: 4000 }}
      />
      <ActionList
        actions={[
          { label: 'Grant Pro', onPress: () => billing.grantPlan('annual') },
          {
            label: 'Approve pending purchase',
            onPress: () => billing.approvePendingPurchase(),
          },
          { label: 'Lapse', onPress: () => billing.expireEntitlement() },
        ]}
      />
    </>
  );
}
