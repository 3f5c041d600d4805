import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/screens/shell/NotFoundScreen';

export default function UnmatchedRoute(): ReactNode {
  return <NotFoundScreen />;
}
