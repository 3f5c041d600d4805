import type { ReactNode } from 'react';
import { ReviewModal } from '@/modals/review/ReviewModal';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function ReviewRoute(): ReactNode {
  return (
    <SessionGate>
      <ReviewModal />
    </SessionGate>
  );
}
