import { z } from 'zod';
import { isIpv6Address, normalizeIpv6Address } from '@/dns/addresses';
import { compareStrings } from '@/lib/collections';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';
import { CloudflareError, hasErrorCode, hasErrorKind } from './errors';
import { listAllPages } from './pagination';

const RULE_PAGE_SIZE = 500;
const DUPLICATE_RULE_CODE = 10009;
const ADDRESS_TARGETS = ['ip', 'ip6', 'ip_range'];

/** An IP access rule in block mode. A text field is empty when Cloudflare omits it. */
export type BlockRule = {
  id: string;
  target: string;
  /** An IP address or a CIDR range. */
  address: string;
  notes: string;
  createdAt: string;
  /** The rule covers all of the account's zones, so it cannot be removed from one of them. */
  isInherited: boolean;
};

export type BlockRuleInput = Pick<BlockRule, 'address' | 'notes'>;

const ruleSchema = z
  .object({
    id: z.string(),
    configuration: z.object({
      target: z.string().catch(''),
      value: z.string().catch(''),
    }),
    notes: z.string().catch(''),
    created_on: z.string().catch(''),
    scope: z.object({ type: z.string() }).catch({ type: 'zone' }),
  })
  .transform((rule): BlockRule => ({
    id: rule.id,
    target: rule.configuration.target,
    address: normalizeIpv6Address(rule.configuration.value),
    notes: rule.notes,
    createdAt: rule.created_on,
    isInherited: rule.scope.type !== 'zone',
  }));

function getRulesPath(zoneId: string): string {
  return encodePath`/zones/${zoneId}/firewall/access_rules/rules`;
}

function getTarget(address: string): string {
  if (address.includes('/')) return 'ip_range';
  return isIpv6Address(address) ? 'ip6' : 'ip';
}

/** Lists the blocked addresses and ranges, newest first. Rules for a country or an ASN are left out. */
export async function listBlockRules(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<BlockRule[]> {
  const rules = await listAllPages(client, {
    path: getRulesPath(zoneId),
    query: { mode: 'block' },
    permission: 'firewall',
    itemSchema: ruleSchema,
    pageSize: RULE_PAGE_SIZE,
    signal,
  });
  return rules
    .filter(rule => ADDRESS_TARGETS.includes(rule.target))
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt));
}

/** `isNew` is false when `address` was already blocked. */
export async function createBlockRule(
  client: CloudflareClient,
  zoneId: string,
  { address, notes }: BlockRuleInput,
): Promise<{ rule: BlockRule; isNew: boolean }> {
  try {
    const { result } = await client.sendRequest({
      method: 'POST',
      path: getRulesPath(zoneId),
      body: {
        mode: 'block',
        configuration: { target: getTarget(address), value: address },
        notes,
      },
      permission: 'firewall',
      schema: ruleSchema,
    });
    return { rule: result, isNew: true };
  } catch (error) {
    const isDuplicate = hasErrorCode(error, DUPLICATE_RULE_CODE);
    if (!isDuplicate && !hasErrorKind(error, 'network', 'server')) throw error;

    // The duplicate may have another mode, and a request without a usable response may have been applied.
    const rules = await listBlockRules(client, zoneId);
    const rule = rules.find(candidate => candidate.address === address);
    if (rule) return { rule, isNew: !isDuplicate };
    if (!isDuplicate) throw error;
    throw new CloudflareError('validation', {
      message: `Another rule allows or challenges ${address}. Change it in the Cloudflare dashboard.`,
    });
  }
}

/** Succeeds also when the rule no longer exists. */
export async function deleteBlockRule(
  client: CloudflareClient,
  zoneId: string,
  ruleId: string,
): Promise<void> {
  try {
    await client.sendRequest({
      method: 'DELETE',
      path: getRulesPath(zoneId) + encodePath`/${ruleId}`,
      body: { cascade: 'none' },
      permission: 'firewall',
      schema: z.unknown(),
    });
  } catch (error) {
    if (!hasErrorKind(error, 'not_found')) throw error;
  }
}
