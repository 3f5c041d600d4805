import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

const MAX_RECENT_SEARCHES = 6;

type RecentSearchState = {
  /** Newest first. */
  searches: string[];
  addSearch: (text: string) => void;
  clearSearches: () => Promise<void>;
};

export function createRecentSearchStore(
  storage: KeyValueStorage,
): PersistedStore<RecentSearchState> {
  return createPersistedStore<RecentSearchState>(
    {
      storage,
      name: 'recent-searches',
      version: 1,
      partialize: ({ searches }) => ({ searches }),
    },
    set => ({
      searches: [],
      addSearch: text =>
        set(state => ({
          searches: [...new Set([text, ...state.searches])].slice(
            0,
            MAX_RECENT_SEARCHES,
          ),
        })),
      async clearSearches() {
        await set({ searches: [] });
      },
    }),
  );
}
