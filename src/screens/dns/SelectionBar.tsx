import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Icon } from '@/components/Icon';
import { Text, type TextColor } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { toSkippedItems } from '@/dns-changes/toSkippedItems';
import {
  describeBulkAction,
  planBulkAction,
  TTL_PRESETS,
  type BulkAction,
} from '@/dns/bulkChanges';
import { formatTtl } from '@/dns/recordValues';
import type { DnsRecord } from '@/dns/types';
import { useZoneReference } from '@/hooks/useDnsRecords';
import { useDnsReview } from '@/hooks/useDnsReview';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMenu } from '@/hooks/useSheets';
import { formatCount, formatInteger } from '@/lib/formatNumber';

type ActionButtonProps = {
  icon: LucideIcon;
  label: string;
  color?: TextColor;
  isDisabled: boolean;
  onPress: () => void;
};

function ActionButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: ActionButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-14 min-w-14 items-center justify-center gap-0.5 px-1 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} />
      <Text variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

type Props = {
  zone: Zone;
  selectedRecords: DnsRecord[];
  /** The selectable records that match the list's filters. */
  visibleRecords: DnsRecord[];
  onSelectIds: (ids: string[]) => void;
};

export function SelectionBar({
  zone,
  selectedRecords,
  visibleRecords,
  onSelectIds,
}: Props): ReactNode {
  const zoneReference = useZoneReference(zone);
  const openReview = useDnsReview();
  const openMenu = useMenu();
  const isDisabled = useIsOffline() || selectedRecords.length === 0;
  const subtitle = formatCount(selectedRecords.length, 'record');
  const extendedIds = new Set(
    [...selectedRecords, ...visibleRecords].map(({ id }) => id),
  );

  function reviewAction(action: BulkAction): void {
    const plan = planBulkAction(zoneReference, selectedRecords, action);
    openReview({
      changes: plan.changes,
      getTitle: changeCount => describeBulkAction(action, changeCount),
      omitted: toSkippedItems(plan),
    });
  }

  function openProxyMenu(): void {
    openMenu({
      title: 'Proxy',
      subtitle,
      items: [
        {
          icon: Cloud,
          label: 'Turn proxy on',
          description: 'Traffic goes through Cloudflare',
          onPress: () => reviewAction({ kind: 'proxy', proxied: true }),
        },
        {
          icon: CloudOff,
          label: 'Turn proxy off',
          description: 'Visitors connect to your server directly',
          onPress: () => reviewAction({ kind: 'proxy', proxied: false }),
        },
      ],
    });
  }

  function openTtlMenu(): void {
    openMenu({
      title: 'Set TTL',
      subtitle,
      items: TTL_PRESETS.map(ttl => ({
        label: formatTtl(ttl),
        onPress: () => reviewAction({ kind: 'ttl', ttl }),
      })),
    });
  }

  return (
    <View className="w-full max-w-form flex-row items-center self-center rounded-card border border-primary bg-surface-elevated pl-3.5 pr-1.5">
      <View className="flex-1 items-start">
        <Text
          role="status"
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {formatInteger(selectedRecords.length)} selected
        </Text>
        {extendedIds.size > selectedRecords.length ? (
          <TextButton
            label="Select all"
            onPress={() => onSelectIds([...extendedIds])}
          />
        ) : (
          <TextButton label="Select none" onPress={() => onSelectIds([])} />
        )}
      </View>
      <ActionButton
        icon={Cloud}
        label="Proxy"
        isDisabled={isDisabled}
        onPress={openProxyMenu}
      />
      <ActionButton
        icon={Timer}
        label="TTL"
        isDisabled={isDisabled}
        onPress={openTtlMenu}
      />
      <ActionButton
        icon={Trash}
        label="Delete"
        color="danger"
        isDisabled={isDisabled}
        onPress={() => reviewAction({ kind: 'delete' })}
      />
    </View>
  );
}
