import { getMaxCommentLength, MAX_TTL, MIN_TTL } from '../recordForm';
import { isProxiableType } from '../recordTypes';
import { formatTtl } from '../recordValues';
import { AUTO_TTL, type DnsRecord, type DnsRecordInput } from '../types';
import { formatComment, splitTag } from './attributes';
import type { RecordLine } from './types';

const MIN_ENTERPRISE_TTL = 30;
const MAX_TAG_COUNT = { free: 0, paid: 20 };

export type ImportZone = {
  name: string;
  isFreePlan: boolean;
  planName?: string;
};

/** A tag in the file replaces the existing tags of its name. */
function mergeTags(existingTags: string[], fileTags: string[]): string[] {
  const fileTagNames = new Set(fileTags.map(tag => splitTag(tag).name));
  return [
    ...existingTags.filter(tag => !fileTagNames.has(splitTag(tag).name)),
    ...fileTags,
  ];
}

/**
 * Returns the record that `line` describes, with every attribute that it does not state taken from `existing`.
 * A new record is proxied when its name already is.
 */
export function mergeRecord(
  { record, hasTtl, hasProxyStatus }: RecordLine,
  existing: DnsRecord | undefined,
  isNameProxied: boolean,
): DnsRecordInput {
  const wasProxied = existing?.proxied ?? isNameProxied;
  const proxied = hasProxyStatus
    ? record.proxied
    : wasProxied && isProxiableType(record.type);
  const ttl = hasTtl || !existing ? record.ttl : existing.ttl;
  const mergedRecord = { ...record, proxied, ttl: proxied ? AUTO_TTL : ttl };
  if (!existing) return mergedRecord;

  const keepsComment =
    record.comment === '' || record.comment === formatComment(existing.comment);
  return {
    ...mergedRecord,
    comment: keepsComment ? existing.comment : record.comment,
    tags: mergeTags(existing.tags, record.tags),
    // Settings such as flatten_cname are specific to a type.
    settings:
      existing.type === record.type
        ? { ...existing.settings, ...record.settings }
        : record.settings,
  };
}

/** Brings new values within the limits of the zone's plan, since one refused record would fail its whole batch. */
export function applyPlanLimits(
  input: DnsRecordInput,
  existing: DnsRecord | undefined,
  zone: ImportZone,
): { record: DnsRecordInput; notes: string[] } {
  const record = { ...input };
  const notes: string[] = [];

  const minTtl = zone.planName === 'Enterprise' ? MIN_ENTERPRISE_TTL : MIN_TTL;
  const allowedTtl = Math.min(Math.max(record.ttl, minTtl), MAX_TTL);
  if (![allowedTtl, AUTO_TTL, existing?.ttl].includes(record.ttl)) {
    notes.push(
      `Cloudflare doesn’t allow a TTL of ${formatTtl(record.ttl)} here, so it is ${formatTtl(allowedTtl)}.`,
    );
    record.ttl = allowedTtl;
  }

  const maxCommentLength = getMaxCommentLength(zone.isFreePlan);
  if (
    record.comment.length > maxCommentLength &&
    record.comment !== existing?.comment
  ) {
    notes.push(
      `The comment is cut to this plan’s ${maxCommentLength} characters.`,
    );
    record.comment = Array.from(record.comment)
      .slice(0, maxCommentLength)
      .join('');
  }

  const existingTags = existing?.tags ?? [];
  const hasNewTags = record.tags.some(tag => !existingTags.includes(tag));
  if (
    hasNewTags &&
    record.tags.length > MAX_TAG_COUNT[zone.isFreePlan ? 'free' : 'paid']
  ) {
    notes.push(
      'The tags are left out, since they exceed what this plan allows.',
    );
    record.tags = existingTags;
  }

  if (
    zone.isFreePlan &&
    record.settings.flatten_cname &&
    !existing?.settings.flatten_cname
  ) {
    notes.push(
      'CNAME flattening stays off, since it needs a paid Cloudflare plan.',
    );
    record.settings = { ...record.settings, flatten_cname: false };
  }
  return { record, notes };
}
