import type { Request, RequestHandler } from 'express';
import { findCredential } from './access';
import { getAuditEvents } from './fixtures/auditEvents';
import { createRandomId } from './random';
import type { FakeCredential, FakeState } from './state';

/** `pattern` matches the method and the path below the zone. */
// prettier-ignore
const AUDITED_WRITES = [
  { pattern: /^PATCH \/$/, type: 'update', product: 'zones', description: 'Edit Zone' },
  { pattern: /^PUT \/activation_check/, type: 'update', product: 'zones', description: 'Rerun Activation Check' },
  { pattern: /^PATCH \/settings/, type: 'update', product: 'settings', description: 'Edit Zone Setting' },
  { pattern: /^POST \/purge_cache/, type: 'delete', product: 'cache', description: 'Purge Cached Content' },
  { pattern: /^POST \/dns_records\/batch/, type: 'update', product: 'dns_records', description: 'Change DNS Records' },
  { pattern: /^POST \/dns_records/, type: 'create', product: 'dns_records', description: 'Create DNS Record' },
  { pattern: /^(PATCH|PUT) \/dns_records/, type: 'update', product: 'dns_records', description: 'Update DNS Record' },
  { pattern: /^DELETE \/dns_records/, type: 'delete', product: 'dns_records', description: 'Delete DNS Record' },
  { pattern: /^POST \/firewall/, type: 'create', product: 'firewall', description: 'Create IP Access Rule' },
  { pattern: /^DELETE \/firewall/, type: 'delete', product: 'firewall', description: 'Delete IP Access Rule' },
  { pattern: /^PUT \/security-center/, type: 'update', product: 'security_center', description: 'Dismiss Security Insight' },
];

function toWireActor({ kind, user }: FakeCredential, request: Request): object {
  const userActor = { type: 'user', email: user.email };
  const tokenContext = { context: 'api_token', token_name: 'Zonelight' };
  const actors = {
    user_token: { ...userActor, ...tokenContext },
    account_token: { type: 'account', ...tokenContext },
    global_key: { ...userActor, context: 'api_key' },
    oauth: { ...userActor, context: 'oauth' },
  };
  return { ...actors[kind], ip_address: request.ip };
}

/** Adds each write to its zone's audit log. Mount it at `/zones/:zoneId`, before the zone's routes. */
export function recordZoneWrites(state: FakeState): RequestHandler {
  return (request, response, next) => {
    const write = AUDITED_WRITES.find(({ pattern }) =>
      pattern.test(`${request.method} ${request.path}`),
    );
    if (!write) return next();
    const zone = state.zones.find(({ id }) => id === request.params.zoneId);
    const credential = findCredential(state, request);
    if (!zone || !credential) return next();

    // Read before the write, because the generated history derives from the zone's state.
    const events = getAuditEvents(zone);
    const sendJson = response.json.bind(response);
    response.json = (body: { success: boolean; result: unknown }) => {
      events.unshift({
        id: createRandomId(),
        time: new Date().toISOString(),
        type: write.type,
        description: write.description,
        product: write.product,
        actor: toWireActor(credential, request),
        response: body.result ?? undefined,
        hasFailed: !body.success,
      });
      return sendJson(body);
    };
    next();
  };
}
