import { createStore, type StoreApi } from 'zustand';
import type { DnsChange } from '@/dns/types';

/** Holds the changes that the review sheet shows, which are too large for route params. */
type DnsReviewState = { review?: { title: string; changes: DnsChange[] } };

export function createDnsReviewStore(): StoreApi<DnsReviewState> {
  return createStore<DnsReviewState>()(() => ({}));
}
