/** Groups `items` in first-seen order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Copies `keys` from `source`. A key that `source` lacks is set to undefined, so spreading the result clears it. */
export function pickProperties<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Partial<Source> {
  const result: Partial<Source> = {};
  for (const key of keys) result[key] = source[key];
  return result;
}

/** Orders by UTF-16 code unit, which is the same on every device and much faster than `localeCompare` on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
