import type { UseQueryResult } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { Zone } from '@/cloudflare/zones';
import {
  SECURITY_LEVEL_SETTING,
  UNDER_ATTACK_LEVEL,
} from '@/cloudflare/zoneSettings';
import { formatIdentifier } from '@/lib/formatIdentifier';
import { useStores } from './useRuntime';
import { useSession } from './useSession';
import { useConfirm } from './useSheets';
import { useToast } from './useToast';
import { useWrite } from './useWrite';
import { useZoneSetting, useZoneSettingRequests } from './useZoneSettings';

// Cloudflare's default. It applies when the mode was turned on outside this app.
const DEFAULT_LEVEL = 'medium';

export type UnderAttackMode = {
  query: UseQueryResult<string>;
  isOn: boolean;
  isPending: boolean;
  /** Turning the mode on asks for confirmation. */
  toggleMode: () => void;
};

export function useUnderAttackMode(zone: Zone): UnderAttackMode {
  const { securityLevels } = useStores();
  const { credential } = useSession();
  const query = useZoneSetting(zone.id, SECURITY_LEVEL_SETTING);
  const { fetchValue, updateValue } = useZoneSettingRequests(
    zone.id,
    SECURITY_LEVEL_SETTING,
  );
  const confirm = useConfirm();
  const showToast = useToast();
  const isOn = query.data === UNDER_ATTACK_LEVEL;

  async function enableMode(): Promise<void> {
    const level = await fetchValue();
    if (level !== UNDER_ATTACK_LEVEL) {
      await securityLevels.getState().savePreviousLevel({
        credentialId: credential.id,
        zoneId: zone.id,
        level,
      });
      await updateValue(UNDER_ATTACK_LEVEL);
    }
    showToast({ kind: 'success', message: 'Under Attack mode turned on' });
  }

  const disableWrite = useWrite(async () => {
    const { previousLevels, removePreviousLevel } = securityLevels.getState();
    const previous = previousLevels.find(({ zoneId }) => zoneId === zone.id);
    // A level that was chosen elsewhere in the meantime is kept.
    let level = await fetchValue();
    if (level === UNDER_ATTACK_LEVEL)
      level = await updateValue(previous?.level ?? DEFAULT_LEVEL);
    await removePreviousLevel(zone.id);
    showToast({
      kind: 'success',
      message: `Under Attack mode turned off. Security level: ${formatIdentifier(level)}.`,
    });
  });

  function confirmEnable(): void {
    confirm({
      icon: ShieldAlert,
      title: 'Turn on Under Attack mode?',
      message: `Every visitor to ${zone.displayName} has to pass a browser check first. Apps, APIs and webhooks can be blocked until you turn it off.`,
      confirmLabel: 'Turn on',
      isDestructive: true,
      onConfirm: enableMode,
    });
  }

  return {
    query,
    isOn,
    isPending: disableWrite.isPending,
    toggleMode: isOn ? () => void disableWrite.run() : confirmEnable,
  };
}
