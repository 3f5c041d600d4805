import { sumRequests, type StatusCount } from '@/cloudflare/traffic';
import type { TextColor } from '@/components/Text';
import { groupBy } from '@/lib/collections';

type StatusClass = { pattern: string; label: string; color: TextColor };

const STATUS_CLASSES: StatusClass[] = [
  { pattern: '1xx', label: 'Informational', color: 'muted' },
  { pattern: '2xx', label: 'Successful', color: 'success' },
  { pattern: '3xx', label: 'Redirects', color: 'info' },
  { pattern: '4xx', label: 'Client errors', color: 'warning' },
  { pattern: '5xx', label: 'Server errors', color: 'danger' },
];

const NONSTANDARD_CLASS: StatusClass = {
  pattern: '···',
  label: 'Other',
  color: 'muted',
};

function getStatusClass({ status }: StatusCount): StatusClass {
  const pattern = `${Math.floor(status / 100)}xx`;
  return (
    STATUS_CLASSES.find(statusClass => statusClass.pattern === pattern) ??
    NONSTANDARD_CLASS
  );
}

/** Returns the classes that occur in `statusCounts`, in numeric order. */
export function sumByStatusClass(
  statusCounts: StatusCount[],
): (StatusClass & { requests: number })[] {
  const countsByClass = groupBy(statusCounts, getStatusClass);
  return [...STATUS_CLASSES, NONSTANDARD_CLASS]
    .map(statusClass => ({
      ...statusClass,
      requests: sumRequests(countsByClass.get(statusClass) ?? []),
    }))
    .filter(({ requests }) => requests > 0);
}
