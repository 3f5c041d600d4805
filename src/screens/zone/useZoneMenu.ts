import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { Zone } from '@/cloudflare/zones';
import { useCopy } from '@/hooks/useCopy';
import { useStores } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useMenu } from '@/hooks/useSheets';
import { usePinnedZoneIds } from '@/hooks/useZones';

export function useZoneMenu(zone: Zone): () => void {
  const { settings } = useStores();
  const { credential } = useSession();
  const isPinned = usePinnedZoneIds().has(zone.id);
  const openMenu = useMenu();
  const copyValue = useCopy();

  return () =>
    openMenu({
      title: zone.displayName,
      items: [
        {
          label: isPinned ? 'Unpin' : 'Pin to top',
          icon: isPinned ? PinOff : Pin,
          onPress: () => settings.getState().togglePin(credential.id, zone.id),
        },
        {
          label: 'Copy zone ID',
          icon: Copy,
          onPress: () => copyValue(zone.id, 'Zone ID'),
        },
        {
          label: 'Open in Cloudflare dashboard',
          icon: ExternalLink,
          onPress: () =>
            void openURL(getDashboardUrl(zone.accountId, zone.name)),
        },
      ],
    });
}
