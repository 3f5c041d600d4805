import { Router } from 'express';
import { z } from 'zod';
import { authorizeZone } from '../access';
import {
  ApiError,
  getPage,
  getQueryText,
  parseBody,
  sendResult,
} from '../envelope';
import {
  buildAccessRule,
  getAccessRules,
  RULE_MODES,
} from '../fixtures/accessRules';
import { createRandomId } from '../random';
import type { FakeState } from '../state';

const RULES_PATH = '/zones/:zoneId/firewall/access_rules/rules';
const PAGE_SIZES = { minimum: 1, maximum: 1000, default: 20 };

const ruleSchema = z.strictObject({
  mode: z.enum(RULE_MODES),
  notes: z.string().default(''),
  configuration: z.discriminatedUnion('target', [
    z.object({ target: z.literal('ip'), value: z.ipv4() }),
    z.object({ target: z.literal('ip6'), value: z.ipv6() }),
    z.object({
      target: z.literal('ip_range'),
      value: z.union([z.cidrv4(), z.cidrv6()]),
    }),
    z.object({ target: z.enum(['asn', 'country']), value: z.string() }),
  ]),
});

export function createAccessRuleRouter(state: FakeState): Router {
  const router = Router();

  router.get(RULES_PATH, (request, response) => {
    const zone = authorizeZone(state, request, 'firewall-services.read');
    const mode = getQueryText(request, 'mode');
    const { pageItems, pageInfo } = getPage(
      request,
      getAccessRules(zone).filter(rule => !mode || rule.mode === mode),
      PAGE_SIZES,
    );
    sendResult(response, pageItems, pageInfo);
  });

  router.post(RULES_PATH, (request, response) => {
    const rules = getAccessRules(
      authorizeZone(state, request, 'firewall-services.write'),
    );
    const rule = buildAccessRule(
      createRandomId(),
      parseBody(ruleSchema, request.body, 10001),
      new Date().toISOString(),
    );
    const { value } = rule.configuration;
    if (rules.some(({ configuration }) => configuration.value === value))
      throw new ApiError(
        400,
        10009,
        'firewallaccessrules.api.duplicate_of_existing',
      );
    rules.push(rule);
    sendResult(response, rule);
  });

  router.delete(`${RULES_PATH}/:ruleId`, (request, response) => {
    const rules = getAccessRules(
      authorizeZone(state, request, 'firewall-services.write'),
    );
    const { ruleId } = request.params;
    const index = rules.findIndex(({ id, scope }) => id === ruleId && !scope);
    if (index === -1)
      throw new ApiError(404, 10001, 'firewallaccessrules.api.not_found');
    rules.splice(index, 1);
    sendResult(response, { id: ruleId });
  });

  return router;
}
