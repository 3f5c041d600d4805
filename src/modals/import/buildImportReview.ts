import { formatRecordName } from '@/dns/names';
import { formatRecordValue } from '@/dns/recordValues';
import type { ZoneReference } from '@/dns/types';
import type { ImportPlan } from '@/dns/zone-file/planImport';
import type { LineMessage, ParsedZoneFile } from '@/dns/zone-file/types';
import { formatCount } from '@/lib/formatNumber';
import type { DnsReview, OmittedItem } from '@/stores/dnsReviewStore';

function toOmittedLines(group: string, lines: LineMessage[]): OmittedItem[] {
  return lines.map(({ lineNumber, message }) => ({
    key: `line ${lineNumber}`,
    group,
    title: `Line ${lineNumber}`,
    description: message,
  }));
}

export function buildImportReview(
  file: ParsedZoneFile,
  plan: ImportPlan,
  zone: ZoneReference,
): DnsReview {
  const unchangedItems = plan.unchanged.map(record => ({
    key: record.id,
    group: 'Unchanged',
    title: formatRecordName(record.name, zone.name),
    description: `${record.type} ${formatRecordValue(record)}`,
  }));
  return {
    changes: plan.changes.map(change => ({ ...change, zone })),
    getTitle: changeCount => `Imported ${formatCount(changeCount, 'change')}`,
    summary:
      file.errors.length > 0
        ? `${formatCount(file.errors.length, 'line with an error', 'lines with errors')} won’t be imported.`
        : undefined,
    omitted: [
      ...toOmittedLines('Errors', file.errors),
      ...toOmittedLines('Skipped', plan.skipped),
      ...unchangedItems,
    ],
  };
}
