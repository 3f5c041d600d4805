import type { TrafficRange } from '@/cloudflare/traffic';

export const RANGE_LABELS: Record<TrafficRange, string> = {
  '24h': 'last 24 hours',
  '7d': 'last 7 days',
  '30d': 'last 30 days',
};
