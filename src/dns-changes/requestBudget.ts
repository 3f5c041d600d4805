import { UserFacingError } from '@/lib/errors';
import { formatClockTime } from '@/lib/formatTime';
import type { Runtime } from '@/runtime';

export const RATE_LIMIT_WINDOW_MS = 5 * 60_000;

// Cloudflare allows a user 1,200 requests per window, across all their tokens and the dashboard.
// Bulk loads take at most half, of which 50 are left for zone lists and further pages.
const MAX_REQUESTS_PER_WINDOW = 550;
const MINUTE_MS = 60_000;

const requestTimesByRuntime = new WeakMap<Runtime, number[]>();

/** Counts one request of a bulk load. Throws when the budget of the current window is spent. */
export function reserveRequest(runtime: Runtime): void {
  const now = runtime.services.clock.getWallTime();
  const requestTimes = requestTimesByRuntime.get(runtime) ?? [];
  requestTimesByRuntime.set(runtime, requestTimes);

  const oldestTime = requestTimes.at(-MAX_REQUESTS_PER_WINDOW);
  if (oldestTime !== undefined) {
    const resumeAt = oldestTime + RATE_LIMIT_WINDOW_MS;
    if (now < resumeAt) {
      const resumeTime = formatClockTime(
        Math.ceil(resumeAt / MINUTE_MS) * MINUTE_MS,
      );
      throw new UserFacingError(
        `Paused to stay well within Cloudflare’s request limit. Try again at ${resumeTime}.`,
      );
    }
    requestTimes.shift();
  }
  requestTimes.push(now);
}
