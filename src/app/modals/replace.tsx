import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReplaceModal } from '@/modals/replace/ReplaceModal';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function ReplaceRoute(): ReactNode {
  const { value = '' } = useLocalSearchParams<{ value?: string }>();
  return (
    <SessionGate>
      <ReplaceModal oldValue={value} />
    </SessionGate>
  );
}
