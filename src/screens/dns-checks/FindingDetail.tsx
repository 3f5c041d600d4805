import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Card, CardBlock } from '@/components/Card';
import { DiffLines } from '@/components/DiffLines';
import { RecordTypeBadge } from '@/components/RecordTypeBadge';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { DnsFinding } from '@/dns/checks/types';
import { getDiffLines } from '@/dns/describeChange';
import { formatRecordName } from '@/dns/names';
import { formatRecordValue } from '@/dns/recordValues';
import type { DnsRecord } from '@/dns/types';
import { formatInteger } from '@/lib/formatNumber';
import { FindingTile } from './FindingTile';

const MAX_RECORD_ROWS = 10;

type Props = { zone: Zone; finding: DnsFinding };

export function FindingDetail({ zone, finding }: Props): ReactNode {
  const { records, fix } = finding;

  function openRecord(record: DnsRecord): void {
    router.replace({
      pathname: '/modals/record',
      params: { zoneId: zone.id, recordId: record.id },
    });
  }

  return (
    <>
      <View className="flex-row items-start gap-3 pt-1">
        <FindingTile finding={finding} />
        <Text className="flex-1">{finding.explanation}</Text>
      </View>
      {records.length > 0 && (
        <Section
          title={records.length === 1 ? 'Record' : 'Records'}
          trailing={
            records.length > MAX_RECORD_ROWS &&
            `${MAX_RECORD_ROWS} of ${formatInteger(records.length)}`
          }
        >
          <Card>
            {records.slice(0, MAX_RECORD_ROWS).map(record => (
              <Row
                key={record.id}
                aria-label={`Open ${record.type} record ${formatRecordName(record.name, zone.name)}`}
                accessibilityHint={formatRecordValue(record)}
                leading={<RecordTypeBadge type={record.type} />}
                title={formatRecordName(record.name, zone.name)}
                numberOfLines={1}
                subtitle={
                  <Text variant="mono" color="muted" numberOfLines={2}>
                    {formatRecordValue(record)}
                  </Text>
                }
                onPress={() => openRecord(record)}
              />
            ))}
          </Card>
        </Section>
      )}
      {fix && (
        <Section title="Suggested fix">
          <Card>
            {fix.changes.map(change => (
              <DiffLines
                key={change.before?.id ?? change.kind}
                lines={getDiffLines(change, zone.name)}
              />
            ))}
            <CardBlock>
              <Text variant="caption" color="muted">
                {fix.description}
              </Text>
            </CardBlock>
          </Card>
        </Section>
      )}
    </>
  );
}
