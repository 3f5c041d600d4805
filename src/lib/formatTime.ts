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

/** "28 Dec, 09:12:45", for a time that is compared with logs. */
export function formatExactTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${dayjs(timestamp).format('HH:mm:ss')}`;
}

/** "today", "yesterday", then the date. */
export function formatRelativeDay(timestamp: Timestamp): string {
  const today = dayjs();
  if (today.isSame(timestamp, 'day')) return 'today';
  if (today.subtract(1, 'day').isSame(timestamp, 'day')) return 'yesterday';
  return formatDate(timestamp);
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

/** "3 h left", "2 h 41 min left", "5 min left". It rounds up, so a running countdown never shows zero. */
export function formatTimeLeft(remainingMs: number): string {
  const totalMinutes = Math.ceil(remainingMs / 60_000);
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min left`;
  if (minuteCount === 0) return `${hourCount} h left`;
  return `${hourCount} h ${minuteCount} min left`;
}

/** Uses the largest unit that divides `seconds` exactly: "90 s", "5 min", "1 h", "1 d". */
export function formatDuration(seconds: number): string {
  if (seconds < 60 || seconds % 60 !== 0) return `${seconds} s`;
  if (seconds % 3600 !== 0) return `${seconds / 60} min`;
  if (seconds % 86_400 !== 0) return `${seconds / 3600} h`;
  return `${seconds / 86_400} d`;
}
