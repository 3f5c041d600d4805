import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

// From this window width, the detail pane fits two phone-sized columns.
const TWO_COLUMN_MIN_WIDTH = 1100;

type Props = { leading: ReactNode; trailing: ReactNode };

/** Two stacks of cards: side by side in a wide detail pane, otherwise one above the other. */
export function Columns({ leading, trailing }: Props): ReactNode {
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const columnClassName = clsx('gap-3', hasTwoColumns && 'flex-1');
  return (
    <View className={hasTwoColumns ? 'flex-row gap-4' : 'gap-3'}>
      <View className={columnClassName}>{leading}</View>
      <View className={columnClassName}>{trailing}</View>
    </View>
  );
}
