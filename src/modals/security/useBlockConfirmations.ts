import Ban from 'lucide-react-native/icons/ban';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { BlockRule } from '@/cloudflare/accessRules';
import type { Zone } from '@/cloudflare/zones';
import { useBlockRuleWrites } from '@/hooks/useBlockRules';
import { useConfirm } from '@/hooks/useSheets';

/** `onChanged` runs after a confirmed write has succeeded. */
export function useBlockConfirmations(
  zone: Zone,
  onChanged?: () => void,
): {
  confirmBlock: (address: string) => void;
  confirmUnblock: (rule: BlockRule) => void;
} {
  const confirm = useConfirm();
  const { blockAddress, unblockAddress } = useBlockRuleWrites(zone.id);

  return {
    confirmBlock: address =>
      confirm({
        icon: Ban,
        title: `Block ${address}?`,
        message: `Everyone who uses this address is refused on ${zone.displayName} until you unblock it. An office or a mobile network can share one address.`,
        confirmLabel: 'Block',
        isDestructive: true,
        onConfirm: () =>
          blockAddress.run({ address, notes: 'Blocked in Zonelight' }),
        onClosed: onChanged,
      }),
    confirmUnblock: rule =>
      confirm({
        icon: ShieldOff,
        title: `Unblock ${rule.address}?`,
        message: `It can reach ${zone.displayName} again. Your other firewall rules still apply.`,
        confirmLabel: 'Unblock',
        onConfirm: () => unblockAddress.run(rule),
        onClosed: onChanged,
      }),
  };
}
