import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Badge } from './Badge';

export function ProBadge(): ReactNode {
  return <Badge icon={Lock} label="Pro" color="pro" />;
}
