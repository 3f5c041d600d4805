import { Router } from 'express';
import { z } from 'zod';
import { authenticateRequest, authorizeZone, hasScope } from '../access';
import { recordZoneWrites } from '../auditTrail';
import {
  ApiError,
  getPage,
  getQueryText,
  parseBody,
  sendResult,
} from '../envelope';
import { FIXTURE_TIME } from '../fixtures/records';
import { createAttachedState, type FakeState, type FakeZone } from '../state';
import { getDevelopmentModeSeconds } from './zoneSettings';

const INVALID_BODY_CODE = 1001;

const PLAN_NAMES = {
  free: 'Free Website',
  pro: 'Pro Website',
  business: 'Business Website',
  enterprise: 'Enterprise Website',
};

const zonePatchSchema = z.strictObject({ paused: z.boolean() });

const getActivationCheck = createAttachedState((_zone: FakeZone) => ({
  requestedAt: 0,
}));

function toWireZone(zone: FakeZone): object {
  return {
    id: zone.id,
    name: zone.name,
    status: zone.status,
    paused: zone.paused,
    type: 'full',
    account: zone.account,
    owner: { type: 'organization' },
    plan: { name: PLAN_NAMES[zone.plan], legacy_id: zone.plan },
    name_servers: ['ada.ns.cloudflare.com', 'kurt.ns.cloudflare.com'],
    original_name_servers: ['ns1.registrar.example', 'ns2.registrar.example'],
    original_registrar: null,
    original_dnshost: null,
    development_mode: getDevelopmentModeSeconds(zone),
    meta: { phishing_detected: false },
    created_on: FIXTURE_TIME,
    modified_on: FIXTURE_TIME,
    activated_on: zone.status === 'pending' ? null : FIXTURE_TIME,
  };
}

export function createZoneRouter(state: FakeState): Router {
  const router = Router();

  router.use('/zones/:zoneId', recordZoneWrites(state));

  router.get('/zones', (request, response) => {
    const credential = authenticateRequest(state, request);
    const accountId = getQueryText(request, 'account.id');
    const name = getQueryText(request, 'name');
    const zones = state.zones
      .filter(
        zone =>
          hasScope(credential, 'zone.read') &&
          credential.accountIds.includes(zone.account.id),
      )
      .filter(
        zone =>
          (!accountId || zone.account.id === accountId) &&
          (!name || zone.name === name),
      )
      .sort((left, right) => (left.name < right.name ? -1 : 1));
    const { pageItems, pageInfo } = getPage(request, zones, {
      minimum: 5,
      maximum: 50,
      default: 20,
    });
    sendResult(response, pageItems.map(toWireZone), pageInfo);
  });

  router.get('/zones/:zoneId', (request, response) => {
    sendResult(
      response,
      toWireZone(authorizeZone(state, request, 'zone.read')),
    );
  });

  router.patch('/zones/:zoneId', (request, response) => {
    const zone = authorizeZone(state, request, 'zone.write');
    const { paused } = parseBody(
      zonePatchSchema,
      request.body,
      INVALID_BODY_CODE,
    );
    zone.paused = paused;
    sendResult(response, toWireZone(zone));
  });

  router.put('/zones/:zoneId/activation_check', (request, response) => {
    const zone = authorizeZone(state, request, 'zone.write');
    const check = getActivationCheck(zone);
    const intervalMinutes = zone.plan === 'free' ? 60 : 5;
    if (Date.now() - check.requestedAt < intervalMinutes * 60_000) {
      throw new ApiError(
        400,
        1224,
        `You may only perform this action once every ${intervalMinutes} minutes.`,
      );
    }
    check.requestedAt = Date.now();
    sendResult(response, { id: zone.id });
  });

  return router;
}
