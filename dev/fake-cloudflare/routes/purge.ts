import { Router, type Response } from 'express';
import { z } from 'zod';
import { authorizeZone } from '../access';
import { ApiError, parseBody, sendResult } from '../envelope';
import {
  createAttachedState,
  type FakeAccount,
  type FakePlan,
  type FakeState,
  type FakeZone,
} from '../state';

const INVALID_BODY_CODE = 1012;

/** The token bucket of purges other than by URL. An account's zones on one plan share it. */
const PURGE_LIMITS = {
  free: { capacity: 25, refillPerSecond: 5 / 60 },
  pro: { capacity: 25, refillPerSecond: 5 },
  business: { capacity: 50, refillPerSecond: 10 },
  enterprise: { capacity: 500, refillPerSecond: 50 },
};

const getTokenBuckets = createAttachedState(
  (_account: FakeAccount) =>
    new Map<FakePlan, { tokenCount: number; updatedAt: number }>(),
);

function createBodySchema({ plan }: FakeZone): z.ZodType<object> {
  const createListSchema = (pattern: RegExp, maxCount = 100): z.ZodType =>
    z.array(z.string().regex(pattern)).min(1).max(maxCount);
  return z.union([
    z.strictObject({ purge_everything: z.literal(true) }),
    z.strictObject({
      files: createListSchema(
        /^https?:\/\/[^\s*]+$/,
        plan === 'enterprise' ? 500 : 100,
      ),
    }),
    z.strictObject({ hosts: createListSchema(/^[\w.-]+$/) }),
    z.strictObject({ tags: createListSchema(/^[^\s,]{1,1024}$/) }),
    z.strictObject({
      prefixes: createListSchema(/^[\w.-]+(\/[^\s/?#]*){0,31}$/),
    }),
  ]);
}

function consumePurgeToken(
  { account, plan }: FakeZone,
  response: Response,
): void {
  const { capacity, refillPerSecond } = PURGE_LIMITS[plan];
  const buckets = getTokenBuckets(account);
  const now = Date.now();
  const bucket = buckets.get(plan) ?? { tokenCount: capacity, updatedAt: now };
  const tokenCount = Math.min(
    bucket.tokenCount + ((now - bucket.updatedAt) / 1000) * refillPerSecond,
    capacity,
  );
  if (tokenCount < 1) {
    const delaySeconds = Math.ceil((1 - tokenCount) / refillPerSecond);
    response.set('Retry-After', String(delaySeconds));
    throw new ApiError(429, 1134, 'Unable to purge, rate limit reached');
  }
  buckets.set(plan, { tokenCount: tokenCount - 1, updatedAt: now });
}

export function createPurgeRouter(state: FakeState): Router {
  const router = Router();

  router.post('/zones/:zoneId/purge_cache', (request, response) => {
    const zone = authorizeZone(state, request, 'cache.purge');
    const fieldNames = Object.keys(request.body ?? {});
    if (fieldNames.includes('purge_everything') && fieldNames.length > 1) {
      throw new ApiError(
        400,
        1092,
        'purge_everything cannot be combined with another field',
      );
    }
    const body = parseBody(
      createBodySchema(zone),
      request.body,
      INVALID_BODY_CODE,
    );
    if (!('files' in body)) consumePurgeToken(zone, response);
    sendResult(response, { id: zone.id });
  });

  return router;
}
