import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRecordName } from '@/dns/names';
import { isProxiableType } from '@/dns/recordTypes';
import { formatRecordValue, formatTtl } from '@/dns/recordValues';
import type { DnsRecord } from '@/dns/types';

type Props = {
  record: DnsRecord;
  zoneName: string;
  onPress: (record: DnsRecord) => void;
};

export const RecordRow = memo(function RecordRow({
  record,
  zoneName,
  onPress,
}: Props): ReactNode {
  const name = formatRecordName(record.name, zoneName);
  const value = formatRecordValue(record);
  const ttl = formatTtl(record.ttl);
  const description = [
    `${record.type} record ${name}`,
    value,
    `TTL ${ttl}`,
    record.proxied && 'proxied',
    record.isReadOnly && 'managed',
  ];

  return (
    <Row
      aria-label={description.filter(Boolean).join(', ')}
      title={name}
      numberOfLines={1}
      subtitle={
        <Text variant="mono" color="muted" numberOfLines={1}>
          {value}
        </Text>
      }
      trailing={
        record.isReadOnly ? (
          <Badge icon={Lock} label="Managed" />
        ) : (
          <View className="flex-row items-center gap-3">
            <Text variant="caption" color="muted">
              {ttl}
            </Text>
            {isProxiableType(record.type) && (
              <Icon
                icon={Cloud}
                color={record.proxied ? 'proxy' : 'muted'}
                isFilled={record.proxied}
              />
            )}
          </View>
        )
      }
      onPress={() => onPress(record)}
    />
  );
});
