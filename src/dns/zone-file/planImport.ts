import { getChangedProperties, getRecordIdentity } from '../diff';
import type { DnsRecord, RecordChange } from '../types';
import { matchRecords } from './matchRecords';
import { applyPlanLimits, mergeRecord, type ImportZone } from './mergeRecord';
import { createNameRegistry, MANAGED_RECORD_MESSAGE } from './nameConflicts';
import { getSkipReason } from './parseHeader';
import { isImportableType } from './parseValue';
import type { LineMessage, ParsedZoneFile, RecordLine } from './types';

export type ImportPlan = {
  changes: RecordChange[];
  unchanged: DnsRecord[];
  skipped: LineMessage[];
  /** Lines that are imported with a value changed to fit the zone's plan. */
  adjusted: LineMessage[];
  /** The existing records that `deletesAbsent` deletes, or would delete. */
  absent: DnsRecord[];
};

/** A line with an error may describe any existing record, so such a file cannot show that a record is absent. */
function canReplaceZone(file: ParsedZoneFile): boolean {
  return file.errors.length === 0 && file.records.length > 0;
}

/** A record that no file can contain is never absent from one. */
function isDeletable(
  { type, name, isReadOnly }: DnsRecord,
  zoneName: string,
): boolean {
  return (
    !isReadOnly &&
    isImportableType(type) &&
    !getSkipReason(type, name === zoneName)
  );
}

function separateDuplicates(lines: RecordLine[]): {
  linesByIdentity: Map<string, RecordLine>;
  duplicates: LineMessage[];
} {
  const linesByIdentity = new Map<string, RecordLine>();
  const duplicates: LineMessage[] = [];
  for (const line of lines) {
    const identity = getRecordIdentity(line.record);
    const firstLine = linesByIdentity.get(identity);
    if (firstLine)
      duplicates.push({
        ...line.source,
        message: `Line ${firstLine.source.lineNumber} has the same record.`,
      });
    else linesByIdentity.set(identity, line);
  }
  return { linesByIdentity, duplicates };
}

/** Compares `file` with the zone's `records`. It deletes only with `deletesAbsent`, and only if `canReplaceZone`. */
export function planImport(
  file: ParsedZoneFile,
  records: DnsRecord[],
  zone: ImportZone,
  { deletesAbsent = false } = {},
): ImportPlan {
  const replacesZone = deletesAbsent && canReplaceZone(file);
  const { linesByIdentity, duplicates } = separateDuplicates(file.recordLines);
  const { matches, unmatchedRecords } = matchRecords(
    linesByIdentity,
    records,
    replacesZone,
  );

  const absentRecords = unmatchedRecords.filter(record =>
    isDeletable(record, zone.name),
  );
  const deletedRecords = replacesZone ? absentRecords : [];
  const removedRecords = new Set(deletedRecords);
  matches.forEach((record, line) => {
    if (record.type !== line.record.type) removedRecords.add(record);
  });
  const names = createNameRegistry(
    records.filter(record => !removedRecords.has(record)),
    zone.name,
  );
  const proxiedNames = new Set(
    records.filter(record => record.proxied).map(record => record.name),
  );

  const plan: ImportPlan = {
    changes: deletedRecords.map(before => ({ kind: 'delete', before })),
    unchanged: [],
    skipped: [...file.skipped, ...duplicates],
    adjusted: [],
    absent: canReplaceZone(file) ? absentRecords : [],
  };

  for (const line of linesByIdentity.values()) {
    const before = matches.get(line);
    const mergedRecord = mergeRecord(
      line,
      before,
      proxiedNames.has(line.record.name),
    );
    const { record: after, notes } = applyPlanLimits(
      mergedRecord,
      before,
      zone,
    );
    const conflict =
      before?.type === after.type ? undefined : names.findConflict(after);
    const skipReason = before?.isReadOnly ? MANAGED_RECORD_MESSAGE : conflict;

    if (before && getChangedProperties(before, after).length === 0) {
      plan.unchanged.push(before);
    } else if (skipReason) {
      plan.skipped.push({ ...line.source, message: skipReason });
    } else {
      plan.changes.push(
        before ? { kind: 'update', before, after } : { kind: 'create', after },
      );
      names.addRecord(after);
    }
    if (notes.length > 0 && !skipReason)
      plan.adjusted.push({ ...line.source, message: notes.join(' ') });
  }

  plan.skipped.sort((left, right) => left.lineNumber - right.lineNumber);
  return plan;
}
