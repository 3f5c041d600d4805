import { useCallback, useState } from 'react';

export type ToggleSet<Item> = {
  items: ReadonlySet<Item>;
  /** Keeps its identity, so that it re-renders no memoized row. */
  toggleItem: (item: Item) => void;
  setItems: (items: ReadonlySet<Item>) => void;
};

export function useToggleSet<Item>(): ToggleSet<Item> {
  const [items, setItems] = useState<ReadonlySet<Item>>(new Set());
  const toggleItem = useCallback((item: Item) => {
    setItems(currentItems => {
      const nextItems = new Set(currentItems);
      if (!nextItems.delete(item)) nextItems.add(item);
      return nextItems;
    });
  }, []);
  return { items, toggleItem, setItems };
}
