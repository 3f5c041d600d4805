import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { IconButton } from '@/components/IconButton';
import { useMenu } from '@/hooks/useSheets';
import { useZoneFileExport } from '@/hooks/useZoneFileExport';

export function openZoneImport(zone: Zone): void {
  router.navigate({ pathname: '/modals/import', params: { zoneId: zone.id } });
}

type Props = { zone: Zone; onSelectRecords: () => void };

export function DnsMenuButton({ zone, onSelectRecords }: Props): ReactNode {
  const openMenu = useMenu();
  const zoneExport = useZoneFileExport(zone);

  function openDnsMenu(): void {
    openMenu({
      title: 'DNS records',
      subtitle: zone.displayName,
      items: [
        {
          icon: ListChecks,
          label: 'Select records',
          description: 'Delete, proxy or set the TTL of several',
          onPress: onSelectRecords,
        },
        {
          icon: FileDown,
          label: 'Import a zone file',
          onPress: () => openZoneImport(zone),
        },
        {
          icon: Share,
          label: 'Export a zone file',
          isDisabled: zoneExport.isPending,
          onPress: () => void zoneExport.run(),
        },
      ],
    });
  }

  return (
    <IconButton
      icon={EllipsisVertical}
      label="DNS menu"
      onPress={openDnsMenu}
    />
  );
}
