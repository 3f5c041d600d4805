import type { ReactNode } from 'react';
import { LazyTab } from '@/navigation/LazyTab';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return (
    <LazyTab>
      <SettingsScreen />
    </LazyTab>
  );
}
