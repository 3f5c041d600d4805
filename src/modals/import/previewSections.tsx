import type { CardSection } from '@/components/CardList';
import { SectionHeader } from '@/components/Section';
import type { TextColor } from '@/components/Text';
import type { RecordChange } from '@/dns/types';
import type { ImportPlan } from '@/dns/zone-file/planImport';
import type { LineMessage, ParsedZoneFile } from '@/dns/zone-file/types';
import { formatInteger } from '@/lib/formatNumber';
import type { PreviewItem } from './PreviewRow';

function buildSection(
  title: string,
  items: PreviewItem[],
): CardSection<PreviewItem> {
  return {
    key: title,
    header: (
      <SectionHeader title={title} trailing={formatInteger(items.length)} />
    ),
    items,
  };
}

function buildMessageSection(
  title: string,
  lines: LineMessage[],
  color: TextColor,
): CardSection<PreviewItem> {
  return buildSection(
    title,
    lines.map(line => ({
      kind: 'message',
      key: `${title} ${line.lineNumber}`,
      line,
      color,
    })),
  );
}

function buildChangeSection(
  title: string,
  plan: ImportPlan,
  kind: RecordChange['kind'],
): CardSection<PreviewItem> {
  const changes = plan.changes.filter(change => change.kind === kind);
  return buildSection(
    title,
    changes.map((change, index) => ({
      kind: 'change',
      key: `${title} ${index}`,
      change,
    })),
  );
}

/** Returns the sections that have items. Added records come last, since there may be thousands. */
export function getPreviewSections(
  file: ParsedZoneFile,
  plan: ImportPlan,
): CardSection<PreviewItem>[] {
  return [
    buildMessageSection('Errors', file.errors, 'danger'),
    buildMessageSection('Targets to check', file.ambiguousTargets, 'warning'),
    buildMessageSection('Adjusted', plan.adjusted, 'warning'),
    buildChangeSection('Deleted', plan, 'delete'),
    buildChangeSection('Changed', plan, 'update'),
    buildMessageSection('Skipped', plan.skipped, 'muted'),
    buildChangeSection('Added', plan, 'create'),
  ].filter(section => section.items.length > 0);
}
