import { groupBy } from '@/lib/collections';
import { formatRecordName } from '../names';
import { formatRecordValue } from '../recordValues';
import { AUTO_TTL } from '../types';
import { buildUpdate } from './fixes';
import type { DnsFinding } from './types';
import { getRequiredNames, type ZoneIndex } from './zoneIndex';

export function findExposedOrigins(zone: ZoneIndex): DnsFinding[] {
  const addressRecords = zone.records.filter(
    ({ type }) => type === 'A' || type === 'AAAA',
  );
  const proxiedRecords = addressRecords.filter(record => record.proxied);
  const proxiedByAddress = groupBy(proxiedRecords, formatRecordValue);
  // Cloudflare proxies all addresses of a name when one of them is proxied.
  const proxiedNames = new Set(proxiedRecords.map(record => record.name));

  // The proxy carries only web traffic, and `www` is the one name that is known to serve nothing else.
  const webName = `www.${zone.name}`;
  const canProxyWebName =
    zone.hasRecord(webName, ['A', 'AAAA']) &&
    !proxiedNames.has(webName) &&
    !zone.records.some(record => getRequiredNames(record).includes(webName));

  return addressRecords.flatMap((record): DnsFinding | [] => {
    const proxiedRecord = proxiedNames.has(record.name)
      ? undefined
      : proxiedByAddress.get(formatRecordValue(record))?.[0];
    if (!proxiedRecord) return [];
    const name = formatRecordName(record.name, zone.name);
    const proxyFix = {
      description: 'Send this name’s web traffic through Cloudflare too.',
      changes: [buildUpdate(record, { proxied: true, ttl: AUTO_TTL })],
    };
    return {
      id: `exposed_origin:${record.id}`,
      kind: 'exposed_origin',
      severity: 'warning',
      title: 'Origin address is exposed',
      summary: `“${name}” reveals ${record.content}`,
      explanation: `The proxy hides the address of “${formatRecordName(proxiedRecord.name, zone.name)}”, but “${name}” publishes it, so attackers can bypass Cloudflare. Proxy this record if it serves only web traffic. Otherwise move its service to another address.`,
      records: [record, proxiedRecord],
      fix: record.name === webName && canProxyWebName ? proxyFix : undefined,
    };
  });
}
