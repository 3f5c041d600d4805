import type { ReactNode } from 'react';
import { MainTabs } from '@/screens/shell/MainTabs';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function TabsLayout(): ReactNode {
  return (
    <SessionGate>
      <MainTabs />
    </SessionGate>
  );
}
