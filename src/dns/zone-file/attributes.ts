import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { isProxiableType } from '../recordTypes';
import { decodeTxt, quoteText } from '../txt';
import type { DnsRecordInput } from '../types';

// Cloudflare keeps a record's attributes in its comment: `; note cf_tags=env:live,cf-proxied:true`.
// The last marker counts, so a note may itself contain one.
const TAGS_MARKER = /cf_tags=/i;
const COMMENT_WITH_TAGS = /^([^]*)cf_tags=([^]*)$/i;
const TAG = /(?:"(?:[^"\\]|\\[^])*"|[^,])+/g;

const SETTINGS_BY_TAG = new Map([
  ['cf-flatten-cname', 'flatten_cname'],
  ['cf-ipv4-only', 'ipv4_only'],
  ['cf-ipv6-only', 'ipv6_only'],
]);

type Attributes = Pick<DnsRecordInput, 'comment' | 'tags' | 'settings'> & {
  /** Undefined when the comment has no `cf-proxied` tag. */
  proxied?: boolean;
};

/** Splits `name:value`. `value` is undefined for a tag without a colon. */
export function splitTag(tag: string): { name: string; value?: string } {
  const colonIndex = tag.indexOf(':');
  return colonIndex === -1
    ? { name: tag }
    : { name: tag.slice(0, colonIndex), value: tag.slice(colonIndex + 1) };
}

/** Parses the `text` after a record's semicolon. */
export function parseAttributes(text: string): ParseResult<Attributes> {
  const [, comment = text, tagList = ''] = COMMENT_WITH_TAGS.exec(text) ?? [];
  const attributes: Attributes = {
    comment: comment.trim(),
    tags: [],
    settings: {},
  };
  const tags = (tagList.match(TAG) ?? [])
    .map(tag => tag.trim())
    .filter(tag => tag !== '');

  for (const tag of tags) {
    if (!/^cf-/i.test(tag)) {
      const { name, value } = splitTag(tag);
      attributes.tags.push(
        value === undefined ? name : `${name}:${decodeTxt(value)}`,
      );
      continue;
    }
    const { name, value = 'true' } = splitTag(
      tag.toLowerCase().replace(/\s/g, ''),
    );
    const setting = SETTINGS_BY_TAG.get(name);
    if (!setting && name !== 'cf-proxied')
      return rejectValue(`“${name}” is not a known Cloudflare setting.`);
    if (value !== 'true' && value !== 'false')
      return rejectValue(`${name} must be true or false, not “${value}”.`);
    if (setting) attributes.settings[setting] = value === 'true';
    else attributes.proxied = value === 'true';
  }
  return acceptValue(attributes);
}

function formatTag(tag: string): string {
  const { name, value = '' } = splitTag(tag);
  if (!/[\s,"\\=]/.test(value)) return tag;
  return `${name}:${quoteText(value).replace(/(cf_tags)=/gi, '$1\\=')}`;
}

/** Returns `comment` as a zone file can hold it: trimmed, on one line. */
export function formatComment(comment: string): string {
  return comment.replace(/[\r\n]+/g, ' ').trim();
}

/** Returns the text after a record's semicolon, which is empty when it has no attributes. */
export function formatAttributes(record: DnsRecordInput): string {
  const tags = record.tags.map(formatTag);
  for (const [tag, setting] of SETTINGS_BY_TAG) {
    if (record.settings[setting]) tags.push(tag);
  }
  if (isProxiableType(record.type)) tags.push(`cf-proxied:${record.proxied}`);

  const comment = formatComment(record.comment);
  return tags.length > 0 || TAGS_MARKER.test(comment)
    ? `${comment} cf_tags=${tags.join(',')}`.trimStart()
    : comment;
}
