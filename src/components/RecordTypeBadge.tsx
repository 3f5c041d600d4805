import type { ReactNode } from 'react';
import { Badge } from './Badge';
import type { TextColor } from './Text';

const TYPE_COLORS: Record<string, TextColor> = {
  A: 'primary',
  AAAA: 'success',
  CNAME: 'pro',
  MX: 'info',
  TXT: 'warning',
};

type Props = { type: string };

export function RecordTypeBadge({ type }: Props): ReactNode {
  return <Badge label={type} color={TYPE_COLORS[type]} />;
}
