import type { ReactNode } from 'react';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatSize } from '@/modals/storage/storageLabels';

type Props = {
  sizeBytes: number | undefined;
  isLoading: boolean;
  isLarge?: boolean;
};

export function SizeText({ sizeBytes, isLoading, isLarge }: Props): ReactNode {
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBar
          className={isLarge ? 'my-[5px] h-6 w-28' : 'my-1 h-3 w-14'}
        />
      </Skeleton>
    );
  }
  return (
    <Text
      isTabular
      variant={isLarge ? 'title' : 'body'}
      weight={isLarge ? 'extrabold' : 'semibold'}
      color={sizeBytes === undefined ? 'muted' : 'foreground'}
    >
      {formatSize(sizeBytes)}
    </Text>
  );
}
