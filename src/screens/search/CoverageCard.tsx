import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton, type TextAction } from '@/components/TextButton';
import type { CachedZones } from '@/dns-changes/cachedZones';
import { RECORDS_MAX_AGE_MS } from '@/dns-changes/loadZoneRecords';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ZoneLoader } from '@/hooks/useZoneLoader';
import {
  describeCoverage,
  describeExclusions,
  describeLoadFailures,
  isCoverageComplete,
} from './describeCoverage';

type Props = { title: string; cache: CachedZones; loader: ZoneLoader };

function getLoadAction(cache: CachedZones, loader: ZoneLoader): TextAction {
  if (loader.progress) return { label: 'Stop', onPress: loader.stopLoading };
  return isCoverageComplete(cache)
    ? { label: 'Refresh', onPress: () => loader.loadZones(0) }
    : {
        label: 'Load all',
        onPress: () => loader.loadZones(RECORDS_MAX_AGE_MS),
      };
}

export function CoverageCard({ title, cache, loader }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (!cache.isRestored) return <SkeletonRows rowCount={1} hasTile={false} />;

  const exclusions = describeExclusions(cache);
  const failures = describeLoadFailures(loader.failures);
  return (
    <Card>
      <CardBlock className="gap-2">
        <View className="flex-row items-center gap-3">
          <View role="status" className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="muted" isTabular>
              {describeCoverage(cache)}
            </Text>
          </View>
          <TextButton
            {...getLoadAction(cache, loader)}
            isDisabled={isOffline && !loader.progress}
          />
        </View>
        {loader.progress && (
          <ProgressBar label="Loading domains" {...loader.progress} />
        )}
        {failures !== undefined && (
          <Text role="alert" variant="caption" color="warning">
            {failures}
          </Text>
        )}
        {exclusions !== undefined && (
          <Text variant="caption" color="muted">
            {exclusions}
          </Text>
        )}
      </CardBlock>
    </Card>
  );
}
