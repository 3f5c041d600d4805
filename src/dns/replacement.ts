import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { READ_ONLY_REASON, type ChangePlan } from './bulkChanges';
import { getRecordIdentity } from './diff';
import { parseFieldValue } from './fieldKinds';
import { normalizeSearchText } from './recordList';
import {
  searchZones,
  type IndexedRecord,
  type IndexedZone,
} from './recordSearch';
import { replaceRecordTarget } from './recordTargets';
import type { ZoneReference } from './types';

const TARGET_KINDS = ['ipv4', 'ipv6', 'hostname'] as const;

// A top-level domain starts with a letter, so an incomplete address such as 203.0.113 is not a hostname.
const FULL_HOSTNAME = /\.[a-z][^.]*$/;

export type Target = { kind: (typeof TARGET_KINDS)[number]; value: string };

function parseTargetValue(
  kind: Target['kind'],
  text: string,
): ParseResult<string> {
  const result = parseFieldValue(kind, normalizeSearchText(text));
  if (kind !== 'hostname')
    return result.isValid ? acceptValue(String(result.value)) : result;
  return result.isValid && FULL_HOSTNAME.test(String(result.value))
    ? acceptValue(String(result.value))
    : rejectValue(
        'Enter a full hostname, such as app.example.net. An IP address or a path won’t work here.',
      );
}

/** Returns the address or hostname that `text` spells, or undefined when it is neither. */
export function parseTarget(text: string): Target | undefined {
  for (const kind of TARGET_KINDS) {
    const result = parseTargetValue(kind, text);
    if (result.isValid) return { kind, value: result.value };
  }
  return undefined;
}

/** Validates the typed replacement of `oldTarget`, which must be of the same kind. */
export function parseNewValue(
  oldTarget: Target,
  text: string,
): ParseResult<string> {
  const result = parseTargetValue(oldTarget.kind, text);
  return result.isValid && result.value === oldTarget.value
    ? rejectValue('This is the value being replaced. Enter a different one.')
    : result;
}

/** Counts the writable records that point to `value`. */
export function countReplaceableRecords(
  index: IndexedZone<unknown>[],
  value: string,
): number {
  let recordCount = 0;
  for (const { entries } of index) {
    for (const { record, targets } of entries) {
      if (!record.isReadOnly && targets.includes(value)) recordCount += 1;
    }
  }
  return recordCount;
}

function getSkipReason(
  { record, targets }: IndexedRecord,
  oldValue: string,
  newValue: string,
): string | undefined {
  if (!targets.includes(oldValue))
    return 'Has the address only within a range, a text or a comment.';
  if (record.isReadOnly) return READ_ONLY_REASON;
  if (record.type === 'CNAME' && record.name === newValue)
    return 'It would point to itself.';
  return undefined;
}

/** Replaces whole values. Where a name already has the record with `newValue`, the old record is deleted. */
export function planReplacement(
  index: IndexedZone<ZoneReference>[],
  oldTarget: Target,
  newValue: string,
): ChangePlan {
  const plan: ChangePlan = { changes: [], skipped: [] };
  const existingKeys = new Set(
    index.flatMap(({ zone, entries }) =>
      entries
        .filter(({ targets }) => targets.includes(newValue))
        .map(({ record }) => `${zone.id} ${getRecordIdentity(record)}`),
    ),
  );

  for (const { zone, entries } of searchZones(index, oldTarget.value)) {
    for (const entry of entries) {
      // A search for a hostname also finds every record below that name, which the replace does not concern.
      if (
        oldTarget.kind === 'hostname' &&
        !entry.targets.includes(oldTarget.value)
      )
        continue;

      const before = entry.record;
      const reason = getSkipReason(entry, oldTarget.value, newValue);
      if (reason) {
        plan.skipped.push({ record: before, reason });
        continue;
      }
      const after = replaceRecordTarget(before, oldTarget.value, newValue);
      plan.changes.push(
        existingKeys.has(`${zone.id} ${getRecordIdentity(after)}`)
          ? { kind: 'delete', zone, before }
          : { kind: 'update', zone, before, after },
      );
    }
  }
  return plan;
}
