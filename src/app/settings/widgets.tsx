import type { ReactNode } from 'react';
import { SessionGate } from '@/screens/shell/SessionGate';
import { WidgetHelpScreen } from '@/screens/widgets/WidgetHelpScreen';

export default function WidgetHelpRoute(): ReactNode {
  return (
    <SessionGate>
      <WidgetHelpScreen />
    </SessionGate>
  );
}
