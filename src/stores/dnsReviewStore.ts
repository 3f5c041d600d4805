import { createStore, type StoreApi } from 'zustand';
import type { DnsChange } from '@/dns/types';

/** Something that the review lists but does not apply. */
export type OmittedItem = {
  /** Unique within the review. */
  key: string;
  /** The heading that it is listed under, such as "Unchanged" or "Skipped". */
  group: string;
  title: string;
  description: string;
};

export type DnsReview = {
  changes: DnsChange[];
  /** Returns the title of the history entry and the toast, for the number of changes left checked. */
  getTitle: (changeCount: number) => string;
  /** A sentence above the list. */
  summary?: string;
  omitted?: OmittedItem[];
  /** Set for a replace across zones. */
  replacement?: { oldValue: string; newValue: string };
  /** Set when `changes` revert a history entry. */
  undoneOperationId?: string;
};

/** Holds the changes that the review sheet shows, which are too large for route params. */
type DnsReviewState = { review?: DnsReview };

export function createDnsReviewStore(): StoreApi<DnsReviewState> {
  return createStore<DnsReviewState>()(() => ({}));
}
