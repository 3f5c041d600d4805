import { isProxiableType } from '../recordTypes';
import type { DnsRecord, DnsRecordInput } from '../types';
import { getPurposeKey } from './matchRecords';

/** Tracks which record types each name holds, to find the records that Cloudflare would refuse. */
type NameRegistry = {
  addRecord: (record: DnsRecordInput) => void;
  findConflict: (record: DnsRecordInput) => string | undefined;
};

export const MANAGED_RECORD_MESSAGE =
  'A Worker, Email Routing or another Cloudflare product manages this record.';

function excludesType(type: string, otherType: string): boolean {
  if (type === 'CNAME') return isProxiableType(otherType);
  return type === 'NS' && otherType !== 'NS' && otherType !== 'DS';
}

/** A Worker owns all addresses of its name, and Email Routing owns all its mail servers. */
function getOwnershipKey(record: DnsRecordInput): string | undefined {
  if (isProxiableType(record.type)) return `address ${record.name}`;
  return record.type === 'MX' ? `MX ${record.name}` : getPurposeKey(record);
}

/** `keptRecords` are the existing records that the import neither deletes nor gives another type. */
export function createNameRegistry(
  keptRecords: DnsRecord[],
  zoneName: string,
): NameRegistry {
  const namesByType = new Map<string, Set<string>>();
  const managedKeys = new Set(
    keptRecords.filter(record => record.isReadOnly).map(getOwnershipKey),
  );
  managedKeys.delete(undefined);

  function addRecord({ type, name }: DnsRecordInput): void {
    const isApexNameserver = type === 'NS' && name === zoneName;
    if (!isApexNameserver)
      namesByType.set(
        type,
        (namesByType.get(type) ?? new Set<string>()).add(name),
      );
  }

  function findConflict(record: DnsRecordInput): string | undefined {
    if (managedKeys.has(getOwnershipKey(record))) return MANAGED_RECORD_MESSAGE;
    const otherType = Array.from(namesByType.keys())
      .filter(
        type =>
          excludesType(type, record.type) || excludesType(record.type, type),
      )
      .find(type => namesByType.get(type)?.has(record.name));
    return (
      otherType &&
      `This ${record.type} record can’t share its name with the ${otherType} record there.`
    );
  }

  keptRecords.forEach(addRecord);
  return { addRecord, findConflict };
}
