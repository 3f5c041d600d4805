import type { UseQueryResult } from '@tanstack/react-query';
import Code from 'lucide-react-native/icons/code';
import type { Zone } from '@/cloudflare/zones';
import {
  DEVELOPMENT_MODE_SETTING,
  type DevelopmentModeSetting,
} from '@/cloudflare/zoneSettings';
import { formatTimeLeft } from '@/lib/formatTime';
import { useCurrentTime } from './useCurrentTime';
import { useConfirm } from './useSheets';
import { useToast } from './useToast';
import { useWrite } from './useWrite';
import { useZoneSetting, useZoneSettingRequests } from './useZoneSettings';

export type DevelopmentMode = {
  query: UseQueryResult<DevelopmentModeSetting>;
  isOn: boolean;
  /** Such as "2 h 41 min left". Meaningful only while `isOn`. */
  timeLeftText: string;
  isPending: boolean;
  /** Turning the mode on asks for confirmation. */
  toggleMode: () => void;
};

export function useDevelopmentMode(zone: Zone): DevelopmentMode {
  const query = useZoneSetting(zone.id, DEVELOPMENT_MODE_SETTING);
  const { updateValue } = useZoneSettingRequests(
    zone.id,
    DEVELOPMENT_MODE_SETTING,
  );
  const confirm = useConfirm();
  const showToast = useToast();

  const wasOnWhenFetched = query.data?.isOn ?? false;
  const endsAt = query.data?.endsAt;
  // `endsAt` dates from the last response, which can be newer than the last tick.
  const now = Math.max(useCurrentTime(), query.dataUpdatedAt);
  const isOn = wasOnWhenFetched && (endsAt === undefined || endsAt > now);

  async function setMode(value: 'on' | 'off'): Promise<void> {
    await updateValue(value);
    showToast({ kind: 'success', message: `Development mode turned ${value}` });
  }

  const disableWrite = useWrite(() => setMode('off'));

  function confirmEnable(): void {
    confirm({
      icon: Code,
      title: 'Turn on development mode?',
      message: `For 3 hours, every request to ${zone.displayName} skips the cache and reaches your server. Nothing is purged.`,
      confirmLabel: 'Turn on',
      onConfirm: () => setMode('on'),
    });
  }

  return {
    query,
    isOn,
    timeLeftText:
      endsAt === undefined ? 'up to 3 h left' : formatTimeLeft(endsAt - now),
    isPending: disableWrite.isPending,
    toggleMode: isOn ? () => void disableWrite.run() : confirmEnable,
  };
}
