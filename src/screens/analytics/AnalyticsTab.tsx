import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';

type Props = { zone: Zone };

export function AnalyticsTab(_props: Props): ReactNode {
  return null;
}
