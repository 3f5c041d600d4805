import { useStore } from 'zustand';
import { selectIsOffline } from '@/stores/connectivityStore';
import { useStores } from './useRuntime';

export function useIsOffline(): boolean {
  return useStore(useStores().connectivity, selectIsOffline);
}
