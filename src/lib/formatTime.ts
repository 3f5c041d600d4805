import dayjs from 'dayjs';

/** An RFC 3339 string or epoch milliseconds. */
type Timestamp = string | number;

/** "09:12" in local time. */
export function formatClockTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "28 Dec", with the year when it is not the current one. */
export function formatDate(timestamp: Timestamp): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "09:12" for today, otherwise "28 Dec, 09:12". */
export function formatDateTime(timestamp: Timestamp): string {
  const clockTime = formatClockTime(timestamp);
  return dayjs().isSame(timestamp, 'day')
    ? clockTime
    : `${formatDate(timestamp)}, ${clockTime}`;
}

/** "just now", "12 min ago", "2 h ago", "yesterday", "3 days ago", then the date. */
export function formatRelativeTime(
  timestamp: Timestamp,
  now: number = Date.now(),
): string {
  const minuteCount = dayjs(now).diff(timestamp, 'minute');
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;

  const dayCount = dayjs(now)
    .startOf('day')
    .diff(dayjs(timestamp).startOf('day'), 'day');
  if (dayCount <= 1) return 'yesterday';
  return dayCount < 7 ? `${dayCount} days ago` : formatDate(timestamp);
}

/** Uses the largest unit that divides `seconds` exactly: "90 s", "5 min", "1 h", "1 d". */
export function formatDuration(seconds: number): string {
  if (seconds < 60 || seconds % 60 !== 0) return `${seconds} s`;
  if (seconds % 3600 !== 0) return `${seconds / 60} min`;
  if (seconds % 86_400 !== 0) return `${seconds / 3600} h`;
  return `${seconds / 86_400} d`;
}
