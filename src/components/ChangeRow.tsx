import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDiffLines, getInlineDiff } from '@/dns/describeChange';
import { getSubjectRecord } from '@/dns/diff';
import { formatRecordName } from '@/dns/names';
import type { RecordChange } from '@/dns/types';
import { Badge } from './Badge';
import { RecordTypeBadge } from './RecordTypeBadge';
import { Row } from './Row';
import { Text } from './Text';

export const CHANGE_KIND_LABELS = {
  create: 'Added',
  update: 'Changed',
  delete: 'Deleted',
};

const PLANNED_KIND_LABELS = { create: 'Add', delete: 'Delete' };

const SEGMENT_STYLES = {
  unchanged: { color: 'muted', className: 'no-underline' },
  removed: { color: 'danger', className: 'line-through' },
  added: { color: 'success', className: 'no-underline' },
} as const;

type InlineDiffProps = {
  change: RecordChange;
  zoneName: string;
  numberOfLines?: number;
};

export function InlineDiff({
  change,
  zoneName,
  numberOfLines,
}: InlineDiffProps): ReactNode {
  return getInlineDiff(change, zoneName).map((segments, lineIndex) => (
    <Text
      key={lineIndex}
      variant="mono"
      color="muted"
      numberOfLines={
        segments.every(({ kind }) => kind === 'unchanged') ? 1 : numberOfLines
      }
    >
      {segments.map(({ kind, text }, index) => (
        <Fragment key={`${index} ${kind}`}>
          {index > 0 && ' '}
          <Text variant="mono" {...SEGMENT_STYLES[kind]}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  ));
}

type Props = Omit<ComponentProps<typeof Row>, 'title'> & {
  change: RecordChange;
  zoneName: string;
  /** A caption below the diff. */
  note?: string;
  /** Set for a change that has not been applied yet. */
  isPlanned?: boolean;
};

export function ChangeRow({
  change,
  zoneName,
  note,
  isPlanned,
  ...rowProps
}: Props): ReactNode {
  const record = getSubjectRecord(change);
  const kindLabel = CHANGE_KIND_LABELS[change.kind];
  const description = getDiffLines(change, zoneName)
    .map(line => line.text)
    .join(' to ');
  return (
    <Row
      accessible
      role="group"
      aria-label={`${kindLabel}: ${description}`}
      accessibilityHint={note}
      title={
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {formatRecordName(record.name, zoneName)}
          </Text>
          {change.kind !== 'update' && (
            <Badge
              label={isPlanned ? PLANNED_KIND_LABELS[change.kind] : kindLabel}
              color={change.kind === 'create' ? 'success' : 'danger'}
            />
          )}
        </View>
      }
      subtitle={
        <>
          <InlineDiff change={change} zoneName={zoneName} />
          {note !== undefined && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </>
      }
      trailing={<RecordTypeBadge type={record.type} />}
      {...rowProps}
    />
  );
}
