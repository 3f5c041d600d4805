import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { InlineDiff } from '@/components/ChangeRow';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { HistoryEntry } from '@/dns-changes/historyEntries';
import { describeScope } from '@/dns/describeChange';
import { formatClockTime } from '@/lib/formatTime';
import { HISTORY_STATUS_STYLES } from './historyLabels';

type Props = { entry: HistoryEntry };

export function HistoryRow({
  entry: { operation, batches, changeCount, status },
}: Props): ReactNode {
  const { label, icon, color } = HISTORY_STATUS_STYLES[status];
  const [firstBatch] = batches;
  const onlyChange = changeCount === 1 ? firstBatch?.changes[0] : undefined;
  const details = [
    formatClockTime(operation.createdAt),
    describeScope(
      changeCount,
      batches.map(({ zone }) => zone.name),
    ),
  ].join(' · ');

  return (
    <Row
      leading={<IconTile icon={icon} color={color} />}
      title={operation.title}
      numberOfLines={2}
      subtitle={
        <>
          {firstBatch && onlyChange && (
            <InlineDiff
              change={onlyChange}
              zoneName={firstBatch.zone.name}
              numberOfLines={1}
            />
          )}
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details}
          </Text>
          {status !== 'applied' && (
            <View className="items-start pt-1">
              <Badge label={label} color={color} />
            </View>
          )}
        </>
      }
      onPress={() =>
        router.navigate({
          pathname: '/history/[operationId]',
          params: { operationId: operation.id },
        })
      }
    />
  );
}
