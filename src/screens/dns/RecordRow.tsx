import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { RecordTypeBadge } from '@/components/RecordTypeBadge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRecordName } from '@/dns/names';
import { isProxiableType } from '@/dns/recordTypes';
import { formatRecordValue, formatTtl } from '@/dns/recordValues';
import type { DnsRecord } from '@/dns/types';

type Props = {
  record: DnsRecord;
  zoneName: string;
  /** Set in a list that is not grouped by type. */
  showsType?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: (record: DnsRecord) => void;
  onLongPress?: (record: DnsRecord) => void;
};

export const RecordRow = memo(function RecordRow({
  record,
  zoneName,
  showsType,
  isChecked,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const name = formatRecordName(record.name, zoneName);
  const value = formatRecordValue(record);
  const ttl = formatTtl(record.ttl);
  const description = [
    `${record.type} record ${name}`,
    value,
    record.isReadOnly ? 'managed' : `${ttl} TTL`,
    record.proxied && 'proxied',
  ];

  return (
    <Row
      aria-label={description.filter(Boolean).join(', ')}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      isDisabled={isCheckbox && record.isReadOnly}
      leading={isCheckbox && <Checkbox isChecked={isChecked} />}
      title={
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {showsType && <RecordTypeBadge type={record.type} />}
        </View>
      }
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
      onLongPress={onLongPress && (() => onLongPress(record))}
    />
  );
});
