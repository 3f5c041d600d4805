import { useIsFocused } from 'expo-router';
import { useLockStatus } from './useLock';

/** False while another route or the lock screen covers the calling screen. Polling depends on it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const lockStatus = useLockStatus();
  return isFocused && lockStatus === 'open';
}
