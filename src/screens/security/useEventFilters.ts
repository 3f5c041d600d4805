import { useState } from 'react';
import { parseEventSearch } from '@/cloudflare/eventSearch';
import type { EventFilter, FilterAction } from '@/cloudflare/firewallEvents';
import { useIsPro, usePaywall } from '@/hooks/usePro';

const FREE_RANGE = { hours: 24, label: 'the last 24 hours' };
const PRO_RANGE = { hours: 7 * 24, label: 'the last 7 days' };

type FilterInputs = {
  action: FilterAction | 'all';
  searchText: string;
  /** True from the focus of the search field until Cancel. */
  isSearching: boolean;
};

const DEFAULT_INPUTS: FilterInputs = {
  action: 'all',
  searchText: '',
  isSearching: false,
};

export type EventFilters = FilterInputs & {
  filter: EventFilter;
  rangeLabel: string;
  isSearchValid: boolean;
  /** Without Pro it opens the paywall, and applies `changes` after a purchase. */
  updateInputs: (changes: Partial<FilterInputs>) => void;
};

export function useEventFilters(): EventFilters {
  const [chosenInputs, setChosenInputs] = useState(DEFAULT_INPUTS);
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const inputs = isPro ? chosenInputs : DEFAULT_INPUTS;
  const range = isPro ? PRO_RANGE : FREE_RANGE;
  const search = parseEventSearch(inputs.searchText);

  function updateInputs(changes: Partial<FilterInputs>): void {
    const applyChanges = (): void =>
      setChosenInputs(previous => ({ ...previous, ...changes }));
    if (isPro || changes.action === 'all') applyChanges();
    else openPaywall('firewall_filter', applyChanges);
  }

  return {
    ...inputs,
    filter: {
      ...search,
      action: inputs.action === 'all' ? undefined : inputs.action,
      rangeHours: range.hours,
    },
    rangeLabel: range.label,
    isSearchValid: search !== undefined,
    updateInputs,
  };
}
