import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';

type Props = {
  /** Undefined opens the history of all zones. */
  zoneId?: string;
};

export function HistoryButton({ zoneId }: Props): ReactNode {
  return (
    <IconButton
      icon={History}
      label={zoneId ? 'History' : 'History of all domains'}
      onPress={() =>
        router.navigate({ pathname: '/history', params: { zoneId } })
      }
    />
  );
}
