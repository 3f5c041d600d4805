import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';

type Props = { zone: Zone };

export function CacheTab(_props: Props): ReactNode {
  return null;
}
