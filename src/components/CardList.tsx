import { FlashList, type FlashListRef } from '@shopify/flash-list';
import clsx from 'clsx';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/theme/layout';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

export type CardSection<Item> = {
  key: string;
  header?: ReactElement;
  items: Item[];
};

type Cell<Item> = { key: string } & (
  | { kind: 'header'; header: ReactElement }
  | { kind: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

type Props<Item> = {
  sections: CardSection<Item>[];
  /** Must be unique across all sections. */
  getItemKey: (item: Item) => string;
  /** Returns a `Row`. Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to its top when this changes. Pass the active search and filter. */
  scrollResetKey?: string;
  /** Keeps the visible rows in place when rows are inserted above them. */
  maintainsPosition?: boolean;
  /** Room for a floating button. */
  extraBottomPadding?: number;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
};

function flattenSections<Item>(
  sections: CardSection<Item>[],
  getItemKey: (item: Item) => string,
): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const { key, header, items } of sections) {
    if (header) cells.push({ kind: 'header', key: `header:${key}`, header });
    items.forEach((item, index) => {
      cells.push({
        kind: 'item',
        key: getItemKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return cells;
}

/** A virtualized screen list that draws each section as a card. */
export function CardList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyState,
  scrollResetKey,
  maintainsPosition = false,
  extraBottomPadding = 0,
  onRefresh,
  onEndReached,
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Cell<Item>>>(null);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.kind === 'header') return cell.header;
    return (
      <View
        className={clsx(
          'overflow-hidden border-x border-border bg-surface',
          cell.isFirst && 'rounded-t-card border-t',
          cell.isLast && 'mb-3 rounded-b-card border-b',
        )}
      >
        <View className={cell.isFirst ? '-mt-px' : 'mt-0'}>
          {renderItem(cell.item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={flattenSections(sections, getItemKey)}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.kind}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: !maintainsPosition }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={{
        paddingTop: 12,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + extraBottomPadding,
      }}
    />
  );
}
