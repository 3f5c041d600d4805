import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { IconTile } from '@/components/IconTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Row } from '@/components/Row';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { useDevelopmentMode } from '@/hooks/useDevelopmentMode';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useUnderAttackMode } from '@/hooks/useUnderAttackMode';
import { useZones } from '@/hooks/useZones';
import { ServerErrorCard } from '../analytics/ServerErrorCard';
import { TrafficSummaryCard } from '../analytics/TrafficSummaryCard';
import { useZoneActions } from '../zone/useZoneActions';
import type { ZoneTab } from '../zone/zoneTabs';
import { ActivationCard } from './ActivationCard';
import { HealthSection } from './HealthSection';
import { ModeBanners } from './ModeBanners';
import { NameserverRows } from './NameserverRows';
import { QuickActions } from './QuickActions';

type Props = { zone: Zone; onSelectTab: (tab: ZoneTab) => void };

export function OverviewTab({ zone, onSelectTab }: Props): ReactNode {
  const zonesUpdatedAt = useZones().dataUpdatedAt;
  const underAttackMode = useUnderAttackMode(zone);
  const developmentMode = useDevelopmentMode(zone);
  const actions = useZoneActions(zone);
  const refreshScreen = useRefreshScreen(zone.id, 'zones');
  const needsActivation = zone.status === 'pending' || zone.status === 'moved';

  return (
    <>
      <OfflineBanner
        updatedAt={underAttackMode.query.dataUpdatedAt || zonesUpdatedAt}
        className="mx-4 mt-3"
      />
      <ScreenScrollView onRefresh={refreshScreen}>
        <ModeBanners
          underAttackMode={underAttackMode}
          developmentMode={developmentMode}
          isPaused={zone.status === 'paused'}
          onResume={actions.confirmResume}
        />
        {needsActivation && <ActivationCard zone={zone} />}
        {zone.status !== 'pending' && (
          <>
            <ServerErrorCard zone={zone} />
            <TrafficSummaryCard
              zone={zone}
              onPress={() => onSelectTab('analytics')}
            />
          </>
        )}
        <QuickActions
          underAttackMode={underAttackMode}
          developmentMode={developmentMode}
          onPurge={actions.confirmPurge}
        />
        <Columns
          leading={
            <HealthSection zone={zone} onOpenDns={() => onSelectTab('dns')} />
          }
          trailing={
            <>
              {!needsActivation && zone.nameServers.length > 0 && (
                <Section title="Nameservers">
                  <Card>
                    <NameserverRows nameServers={zone.nameServers} />
                  </Card>
                </Section>
              )}
              <Section title="Changes">
                <Card>
                  <Row
                    leading={<IconTile icon={ScrollText} color="info" />}
                    title="Activity"
                    subtitle="Who changed what, and when"
                    onPress={actions.openActivity}
                  />
                </Card>
              </Section>
            </>
          }
        />
      </ScreenScrollView>
    </>
  );
}
