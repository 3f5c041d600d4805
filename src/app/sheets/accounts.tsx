import type { ReactNode } from 'react';
import { AccountSwitcher } from '@/modals/accounts/AccountSwitcher';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function AccountsRoute(): ReactNode {
  return (
    <SessionGate>
      <AccountSwitcher />
    </SessionGate>
  );
}
