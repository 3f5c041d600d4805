import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { undoOperation } from '@/dns-changes/undoOperation';
import { formatZoneFile } from '@/dns/zone-file/formatZoneFile';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';
import { planImport } from '@/dns/zone-file/planImport';
import { openZone } from '../support/dnsChanges';
import { createTestClient, getFakeZone } from '../support/fakeCloudflare';

const ZONE_NAME = 'northwind.example';

async function importText(text: string) {
  const { zone, records, applyChanges } = await openZone(ZONE_NAME);
  await applyChanges(
    ...planImport(parseZoneFile(text, ZONE_NAME), records, zone).changes,
  );
}

async function exportZone() {
  const records = await listDnsRecords(
    createTestClient(),
    getFakeZone(ZONE_NAME).id,
  );
  return formatZoneFile(records, ZONE_NAME, new Date(0));
}

it.each([
  ['CAA', '128 issue "ca.example"'],
  ['CERT', '1 0 0 Y2VydA=='],
  ['DNSKEY', '256 3 13 a2V5'],
  ['DS', '2371 13 2 ab12'],
  ['HTTPS', '1 . alpn="h3,h2"'],
  ['LOC', '52 22 23.5 N 4 53 32 E -2m 10m 100m 10m'],
  ['NAPTR', '100 10 "U" "E2U+sip" "!^(.*)$!sip:\\\\1@example.net!" .'],
  ['OPENPGPKEY', 'a2V5'],
  ['PTR', 'host.example.net.'],
  ['SMIMEA', '3 1 1 ab12'],
  ['SSHFP', '4 2 ab12'],
  ['SVCB', '0 pool.example.net.'],
  ['TLSA', '3 1 1 ab12'],
  ['URI', '10 1 "ftp://ftp.example.net/"'],
])(
  'keeps a %s record through import, delete, undo and export',
  async (type, value) => {
    await importText(`sample 300 IN ${type} ${value}`);
    const { runtime, getRecord, applyChanges } = await openZone(ZONE_NAME);

    const { operation, outcome } = await applyChanges({
      kind: 'delete',
      before: getRecord(type, `sample.${ZONE_NAME}`),
    });
    await undoOperation(runtime, operation);

    expect(outcome).toMatchObject({ status: 'applied', appliedCount: 1 });
    expect(await exportZone()).toContain(
      `sample.${ZONE_NAME}.\t300\tIN\t${type}\t${value}\n`,
    );
  },
);

it('restores an emptied zone from its export', async () => {
  const backup = await exportZone();
  const fakeZone = getFakeZone(ZONE_NAME);
  fakeZone.records = fakeZone.records.filter(record => record.meta.read_only);

  await importText(backup);

  expect(await exportZone()).toBe(backup);
});
