import dayjs from 'dayjs';
import type { SslMode } from '@/cloudflare/zoneSettings';
import { formatCount } from '@/lib/formatNumber';

export const SSL_MODE_LABELS: Record<SslMode, string> = {
  off: 'Off',
  flexible: 'Flexible',
  full: 'Full',
  strict: 'Full (strict)',
  origin_pull: 'Strict (always HTTPS)',
  unknown: 'Other mode',
};

/** "expires in 61 days", "expires within a day" or "expired". */
export function describeExpiry(expiresOn: string): string {
  const expiry = dayjs(expiresOn);
  if (expiry.isBefore()) return 'expired';
  const dayCount = expiry.diff(dayjs(), 'day');
  return dayCount === 0
    ? 'expires within a day'
    : `expires in ${formatCount(dayCount, 'day')}`;
}

// Cloudflare starts renewing a 90-day certificate 30 days before its expiry.
const EXPIRY_WARNING_DAYS = 14;

export function isExpiringSoon(expiresOn: string): boolean {
  return dayjs(expiresOn).diff(dayjs(), 'day', true) < EXPIRY_WARNING_DAYS;
}
