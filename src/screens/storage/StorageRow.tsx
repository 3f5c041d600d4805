import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StorageItem } from '@/cloudflare/storage';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumber';
import {
  formatCreationDate,
  formatLocation,
  STORAGE_KIND_STYLES,
} from '@/modals/storage/storageLabels';
import { useIsWideLayout } from '@/theme/layout';
import { SizeText } from './SizeText';

type ColumnsProps = { location: string; created: string; size: ReactNode };

/** The table columns of the wide layout, for a row or for the headings above the rows. */
export function StorageColumns({
  location,
  created,
  size,
}: ColumnsProps): ReactNode {
  return (
    <View className="w-[55%] flex-row items-center gap-3">
      <Text variant="caption" color="muted" className="flex-[5]">
        {location}
      </Text>
      <Text variant="caption" color="muted" className="flex-[3]">
        {created}
      </Text>
      <View className="flex-[3] items-end">{size}</View>
    </View>
  );
}

type Props = { accountId: string; item: StorageItem; isLoadingSize: boolean };

export const StorageRow = memo(function StorageRow({
  accountId,
  item,
  isLoadingSize,
}: Props): ReactNode {
  const isWide = useIsWideLayout();
  const { id, kind, name, sizeBytes, entryCount, createdAt, jurisdiction } =
    item;
  const { icon, color, entryNoun } = STORAGE_KIND_STYLES[kind];
  const created = formatCreationDate(item);
  const entries =
    entryNoun && entryCount !== undefined
      ? formatCount(entryCount, entryNoun)
      : undefined;
  const size = <SizeText sizeBytes={sizeBytes} isLoading={isLoadingSize} />;

  return (
    <Row
      leading={<IconTile icon={icon} color={color} />}
      title={
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="label"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink"
          >
            {name}
          </Text>
          {jurisdiction === 'eu' && <Badge label="EU" />}
        </View>
      }
      subtitle={createdAt && !isWide ? `Created ${created}` : entries}
      numberOfLines={1}
      trailing={
        isWide ? (
          <StorageColumns
            location={formatLocation(item)}
            created={created}
            size={size}
          />
        ) : (
          size
        )
      }
      onPress={() =>
        router.navigate({
          pathname: '/sheets/storage-item',
          params: { accountId, kind, itemId: id },
        })
      }
    />
  );
});
