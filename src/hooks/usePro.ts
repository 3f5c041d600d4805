import { router } from 'expo-router';
import { useStore } from 'zustand';
import type { ProFeature } from '@/billing/freeTier';
import { useStores } from './useRuntime';

export function useIsPro(): boolean {
  return useStore(useStores().entitlement, state => state.entitlement.isPro);
}

/** Returns a function that opens the paywall for `feature`. `onUnlocked` continues to what was tapped. */
export function usePaywall(): (
  feature?: ProFeature,
  onUnlocked?: () => void,
) => void {
  const { sheets } = useStores();
  return (feature, onUnlocked) => {
    sheets.setState({ onProUnlocked: onUnlocked });
    router.navigate({ pathname: '/modals/paywall', params: { feature } });
  };
}
