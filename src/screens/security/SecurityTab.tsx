import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';

type Props = { zone: Zone };

export function SecurityTab(_props: Props): ReactNode {
  return null;
}
