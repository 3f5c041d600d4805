import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Selections } from '@/stores/selectionStore';
import { useIsWideLayout } from '@/theme/layout';
import { useStores } from './useRuntime';

type SplitTab = keyof Selections;
type Selection<Tab extends SplitTab> = NonNullable<Selections[Tab]>;

const SPLIT_ROUTES: {
  [Tab in SplitTab]: {
    listHref: Href;
    getDetailHref: (params: Selection<Tab>) => Href;
  };
} = {
  zones: {
    listHref: '/',
    getDetailHref: params => ({ pathname: '/zones/[zoneId]', params }),
  },
  compute: {
    listHref: '/compute',
    getDetailHref: params => ({ pathname: '/compute/[kind]/[name]', params }),
  },
};

/**
 * For a tab's list. `select` fills the detail pane in the wide layout, and pushes the detail
 * route otherwise. When the window narrows, the pane's selection becomes that route.
 */
export function useSplitSelection<Tab extends SplitTab>(
  tab: Tab,
): { selection: Selections[Tab]; select: (selection: Selection<Tab>) => void } {
  const { selections } = useStores();
  const selection = useStore(selections, state => state[tab]);
  const isWide = useIsWideLayout();
  const { getDetailHref } = SPLIT_ROUTES[tab];

  useFocusEffect(
    useCallback(() => {
      if (isWide || !selection) return;
      selections.setState({ [tab]: undefined });
      router.navigate(getDetailHref(selection));
    }, [isWide, selection, selections, tab, getDetailHref]),
  );

  function select(nextSelection: Selection<Tab>): void {
    if (isWide) selections.setState({ [tab]: nextSelection });
    else router.navigate(getDetailHref(nextSelection));
  }

  return { selection, select };
}

/** For a detail route. In the wide layout, it hands `selection` to the tab's detail pane and returns there. */
export function useSplitDetailRoute<Tab extends SplitTab>(
  tab: Tab,
  selection: Selection<Tab>,
): void {
  const { selections } = useStores();
  const isWide = useIsWideLayout();

  useFocusEffect(
    useCallback(() => {
      if (!isWide) return;
      selections.setState({ [tab]: selection });
      router.dismissTo(SPLIT_ROUTES[tab].listHref);
    }, [isWide, selection, selections, tab]),
  );
}
