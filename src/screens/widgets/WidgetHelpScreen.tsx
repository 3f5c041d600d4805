import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { WidgetHelp } from './WidgetHelp';

export function WidgetHelpScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Widgets" />
      <ScreenScrollView>
        <WidgetHelp />
      </ScreenScrollView>
    </Screen>
  );
}
