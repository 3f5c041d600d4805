import { createHash } from 'node:crypto';
import { Router } from 'express';
import { authorizeZone } from '../access';
import { sendResult } from '../envelope';
import { FIXTURE_TIME } from '../fixtures/records';
import type { FakeState, FakeZone } from '../state';

const KEY_TAG = 2371;

const STATUSES_BY_ZONE_NAME: Record<string, string> = {
  'alpine-notes.example': 'active',
  'quarry.example': 'pending',
  'saltmarsh.example': 'error',
};

function toWireDnssec({ name, plan }: FakeZone): object {
  const status =
    STATUSES_BY_ZONE_NAME[name] ?? (plan === 'free' ? 'disabled' : 'active');
  if (status === 'disabled')
    return { status, ds: null, digest: null, key_tag: null, modified_on: null };

  const digest = createHash('sha256').update(name).digest('hex').toUpperCase();
  return {
    status,
    ds: `${name}. 3600 IN DS ${KEY_TAG} 13 2 ${digest}`,
    digest,
    digest_type: '2',
    algorithm: '13',
    key_tag: KEY_TAG,
    flags: 257,
    modified_on: FIXTURE_TIME,
  };
}

export function createDnssecRouter(state: FakeState): Router {
  const router = Router();

  router.get('/zones/:zoneId/dnssec', (request, response) => {
    const zone = authorizeZone(state, request, 'dns.read');
    sendResult(response, toWireDnssec(zone));
  });

  return router;
}
