import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pause from 'lucide-react-native/icons/pause';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Zap from 'lucide-react-native/icons/zap';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { Zone } from '@/cloudflare/zones';
import { useCopy } from '@/hooks/useCopy';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useStores } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useMenu } from '@/hooks/useSheets';
import { usePinnedZoneIds } from '@/hooks/useZones';
import { useZoneActions } from './useZoneActions';

export function useZoneMenu(zone: Zone): () => void {
  const { settings } = useStores();
  const { credential } = useSession();
  const isPinned = usePinnedZoneIds().has(zone.id);
  const isPaused = zone.status === 'paused';
  const isOffline = useIsOffline();
  const actions = useZoneActions(zone);
  const openMenu = useMenu();
  const copyValue = useCopy();

  return () =>
    openMenu({
      title: zone.displayName,
      items: [
        {
          label: 'Purge everything',
          icon: Zap,
          isDisabled: isOffline,
          onPress: actions.confirmPurge,
        },
        { label: 'Activity', icon: ScrollText, onPress: actions.openActivity },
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
        {
          label: isPaused ? 'Resume Cloudflare' : 'Pause Cloudflare',
          icon: isPaused ? Play : Pause,
          isDestructive: !isPaused,
          isDisabled: isOffline,
          onPress: isPaused ? actions.confirmResume : actions.confirmPause,
        },
      ],
    });
}
