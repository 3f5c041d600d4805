import { ApiError } from '../envelope';
import { createRandomId } from '../random';
import type { FakeRecord, FakeZone } from '../state';
import { buildRecord, type RecordBody } from './buildRecord';

const RECORD_QUOTAS = {
  free: 1000,
  pro: 3500,
  business: 3500,
  enterprise: 1_000_000,
};

type Transaction = {
  createRecord: (body: RecordBody) => FakeRecord;
  patchRecord: (id: string, body: RecordBody) => FakeRecord;
  replaceRecord: (id: string, body: RecordBody) => FakeRecord;
  deleteRecord: (id: string) => FakeRecord;
};

/** Throws when `record` cannot share its name with `other`. */
function validateCoexistence(record: FakeRecord, other: FakeRecord): void {
  if (
    record.type === other.type &&
    record.content === other.content &&
    record.priority === other.priority
  ) {
    throw new ApiError(400, 81058, 'An identical record already exists.');
  }
  if (record.type === 'CNAME' && ['A', 'AAAA', 'CNAME'].includes(other.type)) {
    throw new ApiError(
      400,
      81053,
      'An A, AAAA, or CNAME record with that host already exists.',
    );
  }
  if (other.type === 'CNAME' && ['A', 'AAAA'].includes(record.type)) {
    throw new ApiError(
      400,
      81054,
      'A CNAME record with that host already exists.',
    );
  }
  if (record.type === 'NS' && !['NS', 'DS'].includes(other.type))
    throw new ApiError(
      400,
      81055,
      'Non-NS records with that host already exist.',
    );
  if (other.type === 'NS' && !['NS', 'DS'].includes(record.type))
    throw new ApiError(400, 81056, 'NS records with that host already exist.');
}

/** Runs `execute` on a copy of the zone's records, and keeps the copy only if nothing throws. */
export function runTransaction<Result>(
  zone: FakeZone,
  execute: (transaction: Transaction) => Result,
): Result {
  const recordsById = new Map(zone.records.map(record => [record.id, record]));
  const timestamp = new Date().toISOString();

  function getWritableRecord(id: string): FakeRecord {
    const record = recordsById.get(id);
    if (!record) throw new ApiError(404, 81044, 'Record does not exist.');
    if (record.meta.email_routing)
      throw new ApiError(400, 1046, 'This record is managed by Email Routing.');
    if (record.meta.read_only)
      throw new ApiError(
        400,
        1043,
        'Unable to edit this record because it is read only.',
      );
    return record;
  }

  function storeRecord(record: FakeRecord): FakeRecord {
    for (const other of recordsById.values()) {
      if (other.name === record.name && other.id !== record.id)
        validateCoexistence(record, other);
    }
    recordsById.set(record.id, record);
    return record;
  }

  function replaceRecord(id: string, body: RecordBody): FakeRecord {
    const existingRecord = getWritableRecord(id);
    if (body.type !== existingRecord.type)
      throw new ApiError(
        400,
        9002,
        'The type of an existing record cannot be changed.',
      );
    return storeRecord({
      ...buildRecord(zone, id, body, timestamp),
      created_on: existingRecord.created_on,
    });
  }

  const result = execute({
    createRecord(body) {
      if (recordsById.size >= RECORD_QUOTAS[zone.plan])
        throw new ApiError(400, 81045, 'Record quota exceeded.');
      return storeRecord(buildRecord(zone, createRandomId(), body, timestamp));
    },
    patchRecord(id, body) {
      const record = getWritableRecord(id);
      const settings = { ...record.settings, ...body.settings };
      return replaceRecord(id, { ...record, ...body, settings });
    },
    replaceRecord,
    deleteRecord(id) {
      const record = getWritableRecord(id);
      recordsById.delete(id);
      return record;
    },
  });
  zone.records = [...recordsById.values()];
  return result;
}
