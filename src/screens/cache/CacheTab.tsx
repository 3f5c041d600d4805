import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { Card, CardBlock } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { CacheIllustration } from '@/components/illustrations/CacheIllustration';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useDevelopmentMode } from '@/hooks/useDevelopmentMode';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useZones } from '@/hooks/useZones';
import { PURGE_KIND_DETAILS, PURGE_KINDS } from '@/modals/purge/purgeKinds';
import { useZoneActions } from '../zone/useZoneActions';

type Props = { zone: Zone };

function PurgeEverythingCard({ zone }: Props): ReactNode {
  const { confirmPurge } = useZoneActions(zone);
  const isOffline = useIsOffline();
  return (
    <Card>
      <CardBlock className="gap-4">
        <View className="items-center gap-1 pt-1">
          <CacheIllustration />
          <Text role="heading" variant="heading" className="mt-1 text-center">
            Seeing an old version?
          </Text>
          <Text color="muted" className="text-center">
            Purge to serve your latest files.
          </Text>
        </View>
        <Button
          icon={Zap}
          label="Purge everything"
          isDisabled={isOffline}
          onPress={confirmPurge}
          className="w-full max-w-form self-center"
        />
      </CardBlock>
    </Card>
  );
}

function CustomPurgeCard({ zone }: Props): ReactNode {
  return (
    <Card>
      {PURGE_KINDS.map(kind => {
        const { icon, label, summary } = PURGE_KIND_DETAILS[kind];
        return (
          <Row
            key={kind}
            accessibilityHint="Opens the purge form"
            leading={<IconTile icon={icon} />}
            title={label}
            subtitle={summary}
            onPress={() =>
              router.navigate({
                pathname: '/modals/purge',
                params: { zoneId: zone.id, kind },
              })
            }
          />
        );
      })}
    </Card>
  );
}

export function CacheTab({ zone }: Props): ReactNode {
  const zonesUpdatedAt = useZones().dataUpdatedAt;
  const developmentMode = useDevelopmentMode(zone);
  const refreshScreen = useRefreshScreen(zone.id);
  const isOffline = useIsOffline();

  const developmentModeCard = (
    <Card>
      <SwitchRow
        leading={<IconTile icon={Code} color="info" />}
        title="Development mode"
        subtitle={
          developmentMode.isOn
            ? `On · ${developmentMode.timeLeftText}`
            : 'Skip the cache for 3 hours'
        }
        isOn={developmentMode.isOn}
        isDisabled={isOffline || developmentMode.isPending}
        onChange={developmentMode.toggleMode}
      />
    </Card>
  );

  return (
    <>
      <OfflineBanner
        updatedAt={developmentMode.query.dataUpdatedAt || zonesUpdatedAt}
        className="mx-4 mt-3"
      />
      <ScreenScrollView onRefresh={refreshScreen}>
        <PurgeEverythingCard zone={zone} />
        <Section title="Custom purge">
          <CustomPurgeCard zone={zone} />
        </Section>
        <QueryState
          query={developmentMode.query}
          skeleton={<SkeletonRows rowCount={1} />}
        >
          {() => developmentModeCard}
        </QueryState>
      </ScreenScrollView>
    </>
  );
}
