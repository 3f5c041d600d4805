import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '@/theme/layout';

type Props = { list: ReactNode; detail: ReactNode };

/** Shows `detail` beside `list` in the wide layout, and only `list` otherwise. */
export function SplitView({ list, detail }: Props): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'w-[375px] border-r border-border' : 'flex-1'}>
        {list}
      </View>
      {isWide && <View className="flex-1">{detail}</View>}
    </View>
  );
}
