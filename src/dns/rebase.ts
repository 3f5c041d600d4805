import { groupBy, pickProperties } from '@/lib/collections';
import { getChangedProperties, getRecordIdentity } from './diff';
import {
  AUTO_TTL,
  type DnsRecord,
  type DnsRecordInput,
  type RecordChange,
} from './types';

/** `current` is undefined when the record was deleted elsewhere. */
export type Conflict = { change: RecordChange; current: DnsRecord | undefined };

type RecordFinder = (
  record: DnsRecordInput,
  id?: string,
) => DnsRecord | undefined;

/**
 * Finds by id, then by identity: a record that was deleted and restored has a new id. A record that one of
 * `changes` starts from is found only by its id, since another change may take over its identity.
 */
function createRecordFinder(
  records: DnsRecord[],
  changes: RecordChange[],
): RecordFinder {
  const changedIds = new Set(changes.map(change => change.before?.id));
  const recordsById = new Map(records.map(record => [record.id, record]));
  const recordsByName = groupBy(
    records.filter(record => !changedIds.has(record.id)),
    record => record.name,
  );
  return (record, id = '') =>
    recordsById.get(id) ??
    recordsByName
      .get(record.name)
      ?.find(
        candidate => getRecordIdentity(candidate) === getRecordIdentity(record),
      );
}

/** Returns the record that holds the result of a create or update, if the zone has it. */
function findResult(
  change: RecordChange,
  findRecord: RecordFinder,
): DnsRecord | undefined {
  if (change.kind === 'delete') return undefined;
  const current = findRecord(change.after, change.before?.id);
  if (!current) return undefined;

  const differences = getChangedProperties(current, change.after);
  const isInEffect = change.before
    ? getChangedProperties(change.before, change.after).every(
        property => !differences.includes(property),
      )
    : differences.length === 0;
  return isInEffect ? current : undefined;
}

function isChangeInEffect(
  change: RecordChange,
  findRecord: RecordFinder,
): boolean {
  if (change.kind === 'delete')
    return !findRecord(change.before, change.before.id);
  return findResult(change, findRecord) !== undefined;
}

/**
 * Restates `changes` against `currentRecords`. A change that is already in effect is dropped, so a retry
 * applies nothing twice. An edit made elsewhere is kept, unless it touched a property being changed: that is a conflict.
 */
export function rebaseChanges(
  changes: RecordChange[],
  currentRecords: DnsRecord[],
): { changes: RecordChange[]; conflicts: Conflict[] } {
  const findRecord = createRecordFinder(currentRecords, changes);
  const rebasedChanges: RecordChange[] = [];
  const conflicts: Conflict[] = [];

  for (const change of changes) {
    if (isChangeInEffect(change, findRecord)) continue;
    if (change.kind === 'create') {
      rebasedChanges.push({ kind: 'create', after: change.after });
      continue;
    }
    const current = findRecord(change.before, change.before.id);
    const rebasedChange =
      current && rebaseChange(change.before, change.after, current);
    if (rebasedChange) rebasedChanges.push(rebasedChange);
    else conflicts.push({ change, current });
  }
  return { changes: rebasedChanges, conflicts };
}

/** Returns undefined on a conflict. `after` is undefined for a delete. */
function rebaseChange(
  before: DnsRecord,
  after: DnsRecordInput | undefined,
  current: DnsRecord,
): RecordChange | undefined {
  const remoteProperties = getChangedProperties(before, current);
  if (!after)
    return remoteProperties.length === 0
      ? { kind: 'delete', before: current }
      : undefined;

  const localProperties = getChangedProperties(before, after);
  if (localProperties.some(property => remoteProperties.includes(property)))
    return undefined;

  const merged = { ...current, ...pickProperties(after, localProperties) };
  // A proxied record always has the automatic TTL, so the two properties conflict with each other.
  if (merged.proxied && merged.ttl !== AUTO_TTL) return undefined;
  return { kind: 'update', before: current, after: merged };
}

/** Returns those of `changes` that `currentRecords` reflect, each with the record as Cloudflare holds it. */
export function findAppliedChanges(
  changes: RecordChange[],
  currentRecords: DnsRecord[],
): RecordChange<DnsRecord>[] {
  const findRecord = createRecordFinder(currentRecords, changes);
  return changes.flatMap((change): RecordChange<DnsRecord>[] => {
    if (change.kind === 'delete')
      return isChangeInEffect(change, findRecord) ? [change] : [];
    const after = findResult(change, findRecord);
    return after ? [{ ...change, after }] : [];
  });
}
