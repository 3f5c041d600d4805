import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonBar, SkeletonRows } from './Skeleton';

type Props = { hasTile?: boolean };

/** Stands in for a search field, a row of filters and a list. */
export function ListSkeleton({ hasTile }: Props): ReactNode {
  return (
    <>
      <SkeletonBar className="h-[46px]" />
      <View className="flex-row gap-2">
        <SkeletonBar className="h-[34px] w-16" />
        <SkeletonBar className="h-[34px] w-32" />
        <SkeletonBar className="h-[34px] w-20" />
      </View>
      <SkeletonRows rowCount={7} hasTile={hasTile} />
    </>
  );
}
