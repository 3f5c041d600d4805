import type { TrafficSnapshot } from '@/cloudflare/trafficSnapshots';
import { formatBytes, formatCompact } from '@/lib/formatNumber';
import { formatDateTime } from '@/lib/formatTime';
import type { WidgetContent, WidgetNotice } from '@/services/widgetHost';
import type { ColorName } from '@/theme/colors';

// What the Android widget and the preview in the app have in common.

export const WIDGET_RADIUS = 22;

/** Stroked paths in a 24 by 24 box. Android widgets cannot render the app's icon components. */
export const NOTICE_ICONS: Record<
  WidgetNotice['state'],
  { color: ColorName; path: string }
> = {
  unconfigured: {
    color: 'primary',
    path: 'M12 3a9 9 0 0 0 0 18a9 9 0 0 0 0-18a4 9 0 0 0 0 18a4 9 0 0 0 0-18M3 12h18',
  },
  reconfigure: {
    color: 'warning',
    path: 'M20 7H10a3 3 0 0 0-6 0a3 3 0 0 0 6 0M4 17h10a3 3 0 0 0 6 0a3 3 0 0 0-6 0',
  },
  sign_in: {
    color: 'warning',
    path: 'M14 4h6v16h-6M4 12h11M11 8l4 4l-4 4',
  },
  locked: {
    color: 'pro',
    path: 'M5 11h14v10H5ZM8 11V7a4 4 0 0 1 8 0v4',
  },
  no_data: { color: 'muted', path: 'M4 4v16h16M8 15l4-5l3 3l5-6' },
};

export function formatSnapshot(
  snapshot: TrafficSnapshot,
): Record<'requests' | 'traffic' | 'threats' | 'summary' | 'time', string> {
  const traffic = formatBytes(snapshot.bytes);
  const threats = formatCompact(snapshot.threats);
  return {
    requests: formatCompact(snapshot.requests),
    traffic,
    threats,
    summary: `${traffic} · ${threats} ${snapshot.threats === 1 ? 'threat' : 'threats'}`,
    time: formatDateTime(snapshot.fetchedAt),
  };
}

export function getAccessibilityLabel(content: WidgetContent): string {
  if (content.state !== 'ready') return `${content.title}. ${content.message}`;
  const { requests, summary, time } = formatSnapshot(content.snapshot);
  return `${content.title}: ${requests} requests in 24 hours, ${summary}. Updated ${time}`;
}
