import { delay } from 'es-toolkit/promise';
import { CloudflareError } from './errors';

const DEFAULT_DELAY_SECONDS = 30;
const MAX_DELAY_SECONDS = 300;
// A longer delay fails the request at once, so that no control shows progress for minutes.
const MAX_WAIT_MS = 60_000;

export type Backoff = {
  isActive: () => boolean;
  waitUntilAllowed: (signal?: AbortSignal) => Promise<void>;
  recordRateLimit: (retryAfterHeader: unknown) => void;
  recordSuccess: () => void;
};

/** Tracks one of Cloudflare's rate limits. `onStart` is called once per pause, not once per request. */
export function createBackoff(
  onStart?: (delaySeconds: number) => void,
): Backoff {
  let resumeAt = 0;
  let repeatCount = 0;

  const isActive = (): boolean => resumeAt > Date.now();

  return {
    isActive,
    async waitUntilAllowed(signal) {
      while (isActive()) {
        const remainingMs = resumeAt - Date.now();
        if (remainingMs > MAX_WAIT_MS)
          throw new CloudflareError('rate_limited');
        await delay(remainingMs, { signal });
      }
    },
    recordRateLimit(retryAfterHeader) {
      if (isActive()) return;
      const requestedSeconds =
        Number(retryAfterHeader) || DEFAULT_DELAY_SECONDS;
      const increasedSeconds = Math.min(
        requestedSeconds * 2 ** repeatCount,
        MAX_DELAY_SECONDS,
      );
      const delaySeconds = Math.max(requestedSeconds, increasedSeconds);
      resumeAt = Date.now() + delaySeconds * 1000;
      repeatCount += 1;
      onStart?.(delaySeconds);
    },
    recordSuccess() {
      if (!isActive()) repeatCount = 0;
    },
  };
}
