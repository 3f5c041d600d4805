import type { RequestHandler } from 'express';
import { ApiError } from './envelope';

const REQUEST_LIMIT = 1200;
const WINDOW_SECONDS = 300;

/** Enforces Cloudflare's limit of 1,200 requests per 5 minutes for each credential. */
export function enforceRateLimit(): RequestHandler {
  const windows = new Map<string, { endsAt: number; requestCount: number }>();

  return (request, response, next) => {
    const key = request.get('Authorization') ?? request.get('X-Auth-Key') ?? '';
    const previousWindow = windows.get(key);
    const window =
      previousWindow && previousWindow.endsAt > Date.now()
        ? previousWindow
        : { endsAt: Date.now() + WINDOW_SECONDS * 1000, requestCount: 0 };
    window.requestCount += 1;
    windows.set(key, window);

    const resetSeconds = Math.ceil((window.endsAt - Date.now()) / 1000);
    response.set(
      'Ratelimit',
      `"default";r=${Math.max(REQUEST_LIMIT - window.requestCount, 0)};t=${resetSeconds}`,
    );
    response.set(
      'Ratelimit-Policy',
      `"default";q=${REQUEST_LIMIT};w=${WINDOW_SECONDS}`,
    );
    if (window.requestCount > REQUEST_LIMIT) {
      response.set('Retry-After', String(resetSeconds));
      throw new ApiError(
        429,
        971,
        'Please wait and consider throttling your request speed',
      );
    }
    next();
  };
}
