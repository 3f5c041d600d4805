import type { ZoneStatus } from '@/cloudflare/zones';
import type { SslMode } from '@/cloudflare/zoneSettings';
import type { ColorName } from '@/theme/colors';

export const ZONE_STATUS_STYLES: Record<
  ZoneStatus,
  { label: string; color: ColorName }
> = {
  active: { label: 'Active', color: 'success' },
  pending: { label: 'Pending', color: 'warning' },
  paused: { label: 'Paused', color: 'muted' },
  moved: { label: 'Moved', color: 'danger' },
  unknown: { label: 'Status unknown', color: 'muted' },
};

export const SHORT_SSL_LABELS: Record<SslMode, string | undefined> = {
  off: 'SSL off',
  flexible: 'Flexible SSL',
  full: 'Full SSL',
  strict: 'Strict SSL',
  origin_pull: 'Strict SSL',
  unknown: undefined,
};
