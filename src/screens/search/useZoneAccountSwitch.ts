import { Keyboard } from 'react-native';
import { useStores } from '@/hooks/useRuntime';

type ZoneAccount = { credentialId: string; accountId: string };

/** Returns a function that activates the account of a search result, since routes resolve a zone in the active one. */
export function useZoneAccountSwitch(): (account: ZoneAccount) => void {
  const { settings } = useStores();
  return ({ credentialId, accountId }) => {
    Keyboard.dismiss();
    settings.getState().selectAccount(credentialId, accountId);
  };
}
