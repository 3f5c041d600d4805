import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text, type TextColor } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { ImportPlan } from '@/dns/zone-file/planImport';
import type { ParsedZoneFile } from '@/dns/zone-file/types';
import { formatCount, formatInteger } from '@/lib/formatNumber';

type Props = {
  sourceName: string;
  file: ParsedZoneFile;
  plan: ImportPlan;
  onChangeSource: () => void;
};

function Count({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: TextColor;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatInteger(count)}`}
      className="grow"
    >
      <Text variant="heading" color={count > 0 ? color : 'muted'} isTabular>
        {formatInteger(count)}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function ImportSummary({
  sourceName,
  file,
  plan,
  onChangeSource,
}: Props): ReactNode {
  const countChanges = (kind: string): number =>
    plan.changes.filter(change => change.kind === kind).length;
  const recordCount = formatCount(
    file.records.length + file.skipped.length,
    'record',
  );
  const hasErrors = file.errors.length > 0;

  return (
    <Card>
      <Row
        leading={
          <IconTile icon={FileText} color={hasErrors ? 'danger' : 'primary'} />
        }
        title={sourceName}
        subtitle={
          hasErrors
            ? `${recordCount} · ${formatCount(file.errors.length, 'error')}`
            : recordCount
        }
        numberOfLines={1}
        trailing={<TextButton label="Change" onPress={onChangeSource} />}
      />
      <CardBlock className="flex-row flex-wrap gap-2">
        <Count label="Added" count={countChanges('create')} color="success" />
        <Count label="Changed" count={countChanges('update')} color="info" />
        <Count
          label="Unchanged"
          count={plan.unchanged.length}
          color="foreground"
        />
        <Count label="Skipped" count={plan.skipped.length} color="foreground" />
      </CardBlock>
    </Card>
  );
}
