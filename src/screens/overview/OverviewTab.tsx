import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import type { ZoneTab } from '../zone/zoneTabs';

type Props = { zone: Zone; onSelectTab: (tab: ZoneTab) => void };

export function OverviewTab(_props: Props): ReactNode {
  return null;
}
