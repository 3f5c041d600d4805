import dayjs from 'dayjs';
import { z } from 'zod';
import { createId } from '@/lib/createId';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';
import { createListSchema } from './optionalFields';
import type { Zone } from './zones';

export const AUDIT_LOG_DAY_COUNT = 90;
const AUDIT_PAGE_SIZE = 100;

const recordSchema = z.object({ type: z.string(), name: z.string() });
const recordListSchema = z.array(recordSchema).catch([]);

export type AuditSubject =
  | {
      kind: 'records';
      firstRecord: z.infer<typeof recordSchema>;
      recordCount: number;
    }
  | { kind: 'setting'; id: string; value: string }
  | { kind: 'zone'; isPaused: boolean };

/** Text that Cloudflare omits is empty. */
export type AuditEntry = {
  id: string;
  /** `create`, `update`, `delete` or `view`. */
  actionType: string;
  description: string;
  hasFailed: boolean;
  occurredAt: string;
  actorType: string;
  actorEmail: string;
  /** How the actor authenticated, such as `dash` or `api_token`. */
  actorContext: string;
  tokenName: string;
  ipAddress: string;
  /** What was changed, when the logged response has a known shape. */
  subject?: AuditSubject;
};

/** A cursor is valid only with the time range of the request that returned it. */
export type AuditPageQuery = { since: string; before: string; cursor?: string };

export type AuditPage = { entries: AuditEntry[]; nextQuery?: AuditPageQuery };

// Only these fields of a logged response are kept, since others may be sensitive.
const subjectSchema = z.union([
  z
    .object({ paused: z.boolean(), name_servers: z.array(z.string()) })
    .transform(({ paused }): AuditSubject => ({
      kind: 'zone',
      isPaused: paused,
    })),
  z
    .object({ id: z.string(), value: z.string(), editable: z.boolean() })
    .transform(({ id, value }): AuditSubject => ({
      kind: 'setting',
      id,
      value,
    })),
  recordSchema
    .extend({ ttl: z.number() })
    .transform(({ type, name }): AuditSubject => ({
      kind: 'records',
      firstRecord: { type, name },
      recordCount: 1,
    })),
  z
    .object({
      deletes: recordListSchema,
      patches: recordListSchema,
      puts: recordListSchema,
      posts: recordListSchema,
    })
    .transform((batch): AuditSubject | undefined => {
      const records = Object.values(batch).flat();
      const [firstRecord] = records;
      return (
        firstRecord && {
          kind: 'records',
          firstRecord,
          recordCount: records.length,
        }
      );
    }),
]);

const textSchema = z.string().nullish();

const entrySchema = z
  .object({
    id: textSchema,
    action: z
      .object({
        type: textSchema,
        description: textSchema,
        result: textSchema,
        time: textSchema,
      })
      .nullish(),
    actor: z
      .object({
        type: textSchema,
        email: textSchema,
        context: textSchema,
        token_name: textSchema,
        ip_address: textSchema,
      })
      .nullish(),
    resource: z.object({ response: subjectSchema }).optional().catch(undefined),
  })
  .transform(({ id, action, actor, resource }): AuditEntry => ({
    id: id ?? createId(),
    actionType: action?.type ?? '',
    description: action?.description ?? '',
    hasFailed: action?.result === 'failure',
    occurredAt: action?.time ?? '',
    actorType: actor?.type ?? '',
    actorEmail: actor?.email ?? '',
    actorContext: actor?.context ?? '',
    tokenName: actor?.token_name ?? '',
    ipAddress: actor?.ip_address ?? '',
    subject: resource?.response,
  }));

function createFirstPageQuery(): AuditPageQuery {
  return {
    since: dayjs().subtract(AUDIT_LOG_DAY_COUNT, 'day').toISOString(),
    before: dayjs().toISOString(),
  };
}

/** Returns one page of the zone's audit log, newest first. */
export async function listAuditEntries(
  client: CloudflareClient,
  zone: Pick<Zone, 'id' | 'accountId'>,
  pageQuery: AuditPageQuery = createFirstPageQuery(),
  signal?: AbortSignal,
): Promise<AuditPage> {
  const { result: entries, resultInfo } = await client.sendRequest({
    path: encodePath`/accounts/${zone.accountId}/logs/audit`,
    query: {
      ...pageQuery,
      zone_id: zone.id,
      direction: 'desc',
      limit: AUDIT_PAGE_SIZE,
    },
    permission: 'accountSettings',
    schema: createListSchema(entrySchema),
    signal,
  });
  // Cloudflare's schema documents `cursor`, and its SDK reads `cursors.after`.
  const cursor = resultInfo.cursor || resultInfo.cursors?.after;
  return {
    entries,
    nextQuery:
      cursor && entries.length > 0 ? { ...pageQuery, cursor } : undefined,
  };
}
