import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { parseFieldValue } from './fieldKinds';
import { getRelativeName, parseRecordName } from './names';
import {
  getRecordFields,
  isProxiableType,
  type RecordField,
} from './recordTypes';
import { buildRecordValue, getFieldValue } from './recordValues';
import { AUTO_TTL, type DnsRecordInput, type FieldValue } from './types';

export const MIN_TTL = 60;
export const MAX_TTL = 86_400;
const MAX_COMMENT_LENGTH = { free: 100, paid: 500 };

/** The editor's inputs, as typed. `values` follows the order of the type's fields. */
export type RecordForm = {
  type: string;
  name: string;
  values: string[];
  ttl: string;
  proxied: boolean;
  comment: string;
};

export type RecordFormPath =
  'name' | 'ttl' | 'proxied' | 'comment' | `values.${number}`;

export type RecordFormResult =
  | { isValid: true; record: DnsRecordInput }
  | { isValid: false; errors: { path: RecordFormPath; message: string }[] };

type ZoneRules = { name: string; isFreePlan: boolean };

export function createEmptyForm(type: string): RecordForm {
  return {
    type,
    name: '',
    values: getRecordFields(type).map(field => field.defaultValue ?? ''),
    ttl: String(AUTO_TTL),
    proxied: false,
    comment: '',
  };
}

export function toRecordForm(
  record: DnsRecordInput,
  zoneName: string,
): RecordForm {
  return {
    type: record.type,
    name: getRelativeName(record.name, zoneName),
    values: getRecordFields(record.type).map(field =>
      String(getFieldValue(record, field)),
    ),
    ttl: String(record.ttl),
    proxied: record.proxied,
    comment: record.comment,
  };
}

/** Returns the `values` for `nextType`, keeping what was typed into fields that both types have. */
export function convertFormValues(
  form: RecordForm,
  nextType: string,
): string[] {
  const typedValues = new Map(
    getRecordFields(form.type).map((field, index) => [
      field.path,
      form.values[index] === field.defaultValue ? '' : form.values[index],
    ]),
  );
  return getRecordFields(nextType).map(
    field => typedValues.get(field.path) || (field.defaultValue ?? ''),
  );
}

function parseTtl(text: string): ParseResult<number> {
  const ttl = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return ttl === AUTO_TTL || (ttl >= MIN_TTL && ttl <= MAX_TTL)
    ? acceptValue(ttl)
    : rejectValue(`Enter a number of seconds from ${MIN_TTL} to ${MAX_TTL}.`);
}

export function getMaxCommentLength(isFreePlan: boolean): number {
  return MAX_COMMENT_LENGTH[isFreePlan ? 'free' : 'paid'];
}

function parseComment(text: string, zone: ZoneRules): ParseResult<string> {
  const comment = text.trim();
  const maxLength = getMaxCommentLength(zone.isFreePlan);
  return comment.length <= maxLength
    ? acceptValue(comment)
    : rejectValue(
        `A comment can have at most ${maxLength} characters on this domain’s plan.`,
      );
}

function parseName(form: RecordForm, zone: ZoneRules): ParseResult<string> {
  if (form.type === 'SRV' && !/^_[^.]+\._[^.]/.test(form.name.trim())) {
    return rejectValue(
      'Start the name with the service and protocol, such as _sip._tcp.',
    );
  }
  return parseRecordName(form.name, zone.name);
}

/**
 * Validates `form` and builds the record that it describes. An input that still holds its value from
 * `original` is accepted as it is, since Cloudflare allows values that the editor does not offer.
 */
export function parseRecordForm(
  form: RecordForm,
  zone: ZoneRules,
  original?: DnsRecordInput,
): RecordFormResult {
  const sameTypeOriginal = original?.type === form.type ? original : undefined;
  const errors: { path: RecordFormPath; message: string }[] = [];

  function collectValue<Value>(
    path: RecordFormPath,
    result: ParseResult<Value>,
  ): Value | undefined {
    if (result.isValid) return result.value;
    errors.push({ path, message: result.message });
    return undefined;
  }

  function collectFieldValue(field: RecordField, index: number): FieldValue {
    const text = form.values[index] ?? '';
    const originalValue =
      sameTypeOriginal && getFieldValue(sameTypeOriginal, field);
    if (originalValue !== undefined && String(originalValue) === text)
      return originalValue;
    return (
      collectValue(`values.${index}`, parseFieldValue(field.kind, text)) ?? ''
    );
  }

  function collectTtl(): number | undefined {
    if (proxied) return AUTO_TTL;
    return form.ttl === String(original?.ttl)
      ? original?.ttl
      : collectValue('ttl', parseTtl(form.ttl));
  }

  const proxied = form.proxied && isProxiableType(form.type);
  const isNameUnchanged =
    sameTypeOriginal &&
    form.name === getRelativeName(sameTypeOriginal.name, zone.name);
  const name = isNameUnchanged
    ? sameTypeOriginal.name
    : collectValue('name', parseName(form, zone));
  const values = getRecordFields(form.type).map(collectFieldValue);
  const ttl = collectTtl();
  const comment =
    form.comment === original?.comment
      ? form.comment
      : collectValue('comment', parseComment(form.comment, zone));

  if (
    errors.length > 0 ||
    name === undefined ||
    ttl === undefined ||
    comment === undefined
  ) {
    return { isValid: false, errors };
  }
  return {
    isValid: true,
    record: {
      ...buildRecordValue(form.type, values),
      name,
      ttl,
      proxied,
      comment,
      tags: original?.tags ?? [],
      // Settings such as flatten_cname are specific to a type.
      settings: sameTypeOriginal?.settings ?? {},
    },
  };
}
