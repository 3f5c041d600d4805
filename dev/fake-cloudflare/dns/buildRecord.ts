import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { ApiError } from '../envelope';
import type { FakeRecord, FakeZone } from '../state';
import { parseRecordContent } from './recordContent';
import { parseRecordData } from './recordData';

const PROXIABLE_TYPES = ['A', 'AAAA', 'CNAME'];
const PRIVATE_ADDRESS =
  /^(10\.|127\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|f[cd][0-9a-f]{2}:)/;
const RECORD_NAME = /^(\*\.)?([\w-]{1,63}\.)*[\w-]{1,63}$/;

export const recordBodySchema = z
  .strictObject({
    type: z.string(),
    name: z.string(),
    content: z.string(),
    priority: z.int().min(0).max(65_535),
    data: z.record(z.string(), z.union([z.string(), z.number()])),
    ttl: z.int(),
    proxied: z.boolean(),
    comment: z.string().nullable(),
    tags: z.array(z.string()),
    settings: z.record(z.string(), z.boolean()),
  })
  .partial();

export type RecordBody = z.infer<typeof recordBodySchema>;

type ZoneRules = Pick<FakeZone, 'name' | 'plan'>;

function parseName(zone: ZoneRules, text: string): string {
  const name = /^[ -~]*$/.test(text) ? text.toLowerCase() : domainToASCII(text);
  const isInZone = name === zone.name || name.endsWith(`.${zone.name}`);
  if (!isInZone || !RECORD_NAME.test(name) || name.length > 253)
    throw new ApiError(400, 9000, 'DNS name is invalid.');
  return name;
}

function parseTtl(zone: ZoneRules, ttl: number): number {
  const minimum = zone.plan === 'enterprise' ? 30 : 60;
  if (ttl !== 1 && (ttl < minimum || ttl > 86_400)) {
    throw new ApiError(
      400,
      9021,
      `TTL must be between ${minimum} and 86400 seconds, or 1 for Automatic.`,
    );
  }
  return ttl;
}

function parsePriority({
  type,
  priority,
  data,
}: RecordBody): number | undefined {
  if (type === 'SRV') return Number(data?.priority);
  if (type !== 'MX' && type !== 'URI') return undefined;
  if (priority === undefined)
    throw new ApiError(400, 9104, 'priority is a required field.');
  return priority;
}

function validateAnnotations(
  zone: ZoneRules,
  { comment, tags = [] }: RecordBody,
): void {
  const maxCommentLength = zone.plan === 'free' ? 100 : 500;
  if (comment && comment.length > maxCommentLength) {
    throw new ApiError(
      400,
      9313,
      `DNS record comment exceeds the maximum length of ${maxCommentLength} characters.`,
    );
  }
  const maxTagCount = zone.plan === 'free' ? 0 : 20;
  if (tags.length > maxTagCount)
    throw new ApiError(
      400,
      9300,
      `DNS record has ${tags.length} tags, exceeding the quota of ${maxTagCount}.`,
    );
}

/** Validates `body` by itself, without regard to the zone's other records, and fills in Cloudflare's defaults. */
export function buildRecord(
  zone: ZoneRules,
  id: string,
  body: RecordBody,
  timestamp: string,
): FakeRecord {
  const { type = '', proxied = false } = body;
  const value = parseRecordData(type, body.data) ?? {
    content: parseRecordContent(type, body.content ?? ''),
  };
  const proxiable =
    PROXIABLE_TYPES.includes(type) && !PRIVATE_ADDRESS.test(value.content);
  if (proxied && !PROXIABLE_TYPES.includes(type))
    throw new ApiError(400, 9004, 'This record type cannot be proxied.');
  if (proxied && !proxiable)
    throw new ApiError(
      400,
      9003,
      `Target ${value.content} is not allowed for a proxied record.`,
    );
  validateAnnotations(zone, body);

  return {
    id,
    type,
    name: parseName(zone, body.name ?? ''),
    ...value,
    priority: parsePriority(body),
    proxiable,
    proxied,
    ttl: proxied ? 1 : parseTtl(zone, body.ttl ?? 1),
    settings: Object.fromEntries(
      Object.entries(body.settings ?? {}).filter(([, isEnabled]) => isEnabled),
    ),
    meta: {},
    comment: body.comment || null,
    tags: body.tags ?? [],
    created_on: timestamp,
    modified_on: timestamp,
  };
}
