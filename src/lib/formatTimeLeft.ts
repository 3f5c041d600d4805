/** "3 h left", "2 h 41 min left", "5 min left". It rounds up, so a running countdown never shows zero. */
export function formatTimeLeft(remainingMs: number): string {
  const totalMinutes = Math.ceil(remainingMs / 60_000);
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min left`;
  if (minuteCount === 0) return `${hourCount} h left`;
  return `${hourCount} h ${minuteCount} min left`;
}
