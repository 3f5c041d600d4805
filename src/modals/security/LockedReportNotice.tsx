import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { usePaywall } from '@/hooks/usePro';

export function LockedReportNotice(): ReactNode {
  const openPaywall = usePaywall();
  return (
    <Notice
      icon={Lock}
      color="pro"
      title="See what attackers can see"
      message="Pro lists exposed servers, dead records and weak settings, and how to fix each one."
      actions={[
        {
          label: 'Unlock the report',
          onPress: () => openPaywall('attack_surface'),
        },
      ]}
    />
  );
}
