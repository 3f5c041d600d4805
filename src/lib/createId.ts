let lastTimestamp = 0;

/** Returns a local identifier that sorts by creation time. It is unique, but not secret. */
export function createId(): string {
  lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
  return `${lastTimestamp.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
