import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Zap from 'lucide-react-native/icons/zap';
import { purgeEverything } from '@/cloudflare/purge';
import type { Zone } from '@/cloudflare/zones';
import { useSession } from '@/hooks/useSession';
import { useConfirm } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useZoneRequests } from '@/hooks/useZoneRequests';

type ZoneActions = {
  confirmPurge: () => void;
  confirmPause: () => void;
  confirmResume: () => void;
  openActivity: () => void;
};

/** The actions that both the zone's menu and its tabs offer. After a failure, the confirmation stays open. */
export function useZoneActions(zone: Zone): ZoneActions {
  const { client } = useSession();
  const { setPaused } = useZoneRequests(zone.id);
  const confirm = useConfirm();
  const showToast = useToast();

  return {
    confirmPurge: () =>
      confirm({
        icon: Zap,
        title: 'Purge everything?',
        message: `Cloudflare removes every cached file of ${zone.displayName}. Your server gets more requests until the cache fills again.`,
        confirmLabel: 'Purge',
        isDestructive: true,
        async onConfirm() {
          await purgeEverything(client, zone.id);
          showToast({ kind: 'success', message: 'Cache purged' });
        },
      }),
    confirmPause: () =>
      confirm({
        icon: Pause,
        title: 'Pause Cloudflare?',
        message: `Traffic to ${zone.displayName} goes straight to your server and reveals its address. The cache, firewall and Cloudflare’s certificate stop applying. DNS keeps working.`,
        confirmLabel: 'Pause',
        isDestructive: true,
        async onConfirm() {
          await setPaused(true);
          showToast({ kind: 'success', message: 'Cloudflare paused' });
        },
      }),
    confirmResume: () =>
      confirm({
        icon: Play,
        title: 'Resume Cloudflare?',
        message: `Traffic to the proxied records of ${zone.displayName} goes through Cloudflare’s cache and firewall again.`,
        confirmLabel: 'Resume now',
        async onConfirm() {
          await setPaused(false);
          showToast({ kind: 'success', message: 'Cloudflare resumed' });
        },
      }),
    openActivity: () =>
      router.navigate({
        pathname: '/zones/[zoneId]/activity',
        params: { zoneId: zone.id },
      }),
  };
}
