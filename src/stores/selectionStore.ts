import { createStore, type StoreApi } from 'zustand';

/** What the detail pane of each two-pane tab shows, as the params of its detail route. */
export type Selections = {
  zones?: { zoneId: string; tab?: string };
  compute?: { accountId: string; kind: 'worker' | 'pages'; name: string };
};

export function createSelectionStore(): StoreApi<Selections> {
  return createStore<Selections>()(() => ({}));
}
