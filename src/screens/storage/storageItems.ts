import { sum } from 'es-toolkit/math/sum';
import type { StorageItem } from '@/cloudflare/storage';
import { compareStrings } from '@/lib/collections';

export type SortOrder = 'name' | 'size';

function compareNames(left: StorageItem, right: StorageItem): number {
  return compareStrings(left.name.toLowerCase(), right.name.toLowerCase());
}

function compareSizes(left: StorageItem, right: StorageItem): number {
  return (
    (right.sizeBytes ?? -1) - (left.sizeBytes ?? -1) ||
    compareNames(left, right)
  );
}

/** By size, the largest item comes first and those of unknown size last. */
export function sortStorageItems(
  items: StorageItem[],
  order: SortOrder,
): StorageItem[] {
  return [...items].sort(order === 'name' ? compareNames : compareSizes);
}

/** Adds the known sizes. Returns undefined when there is none. */
export function getTotalSize(items: StorageItem[] = []): number | undefined {
  const sizes = items.flatMap(item => item.sizeBytes ?? []);
  return sizes.length === 0 ? undefined : sum(sizes);
}
