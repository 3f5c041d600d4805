import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import type { Severity } from '@/cloudflare/severity';
import { Badge } from './Badge';
import type { TextColor } from './Text';

export const SEVERITY_STYLES: Record<
  Severity,
  { label: string; color: TextColor }
> = {
  critical: { label: 'Critical', color: 'danger' },
  high: { label: 'High', color: 'danger' },
  medium: { label: 'Medium', color: 'warning' },
  low: { label: 'Low', color: 'info' },
  info: { label: 'Info', color: 'muted' },
};

type Props = { severity: Severity };

export function SeverityBadge({ severity }: Props): ReactNode {
  return <Badge icon={ShieldAlert} {...SEVERITY_STYLES[severity]} />;
}
