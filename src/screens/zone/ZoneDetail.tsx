import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusLine } from '@/components/StatusLine';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { joinDetails } from '@/lib/joinDetails';
import { AnalyticsTab } from '../analytics/AnalyticsTab';
import { CacheTab } from '../cache/CacheTab';
import { DnsTab } from '../dns/DnsTab';
import { OverviewTab } from '../overview/OverviewTab';
import { SecurityTab } from '../security/SecurityTab';
import { CredentialGate } from '../shell/CredentialGate';
import { ZONE_STATUS_STYLES } from '../zones/zoneLabels';
import { useZoneMenu } from './useZoneMenu';
import { parseZoneTab, ZONE_TABS, type ZoneTab } from './zoneTabs';

type Props = {
  zone: Zone;
  tab: string | undefined;
  isPane?: boolean;
  onSelectTab: (tab: ZoneTab) => void;
};

export function ZoneDetail({
  zone,
  tab,
  isPane,
  onSelectTab,
}: Props): ReactNode {
  const openZoneMenu = useZoneMenu(zone);
  const activeTab = parseZoneTab(tab);
  const status = ZONE_STATUS_STYLES[zone.status];

  return (
    <>
      <ScreenHeader
        isPane={isPane}
        title={zone.displayName}
        subtitle={
          <StatusLine
            color={status.color}
            text={joinDetails(
              status.label,
              zone.planName && `${zone.planName} plan`,
            )}
          />
        }
        trailing={
          <IconButton
            icon={Ellipsis}
            label="Domain menu"
            onPress={openZoneMenu}
          />
        }
      />
      <UnderlineTabs
        options={ZONE_TABS}
        value={activeTab}
        onChange={onSelectTab}
      />
      <CredentialGate>
        <View key={zone.id} className="flex-1">
          {activeTab === 'overview' && (
            <OverviewTab zone={zone} onSelectTab={onSelectTab} />
          )}
          {activeTab === 'dns' && <DnsTab zone={zone} />}
          {activeTab === 'analytics' && <AnalyticsTab zone={zone} />}
          {activeTab === 'security' && <SecurityTab zone={zone} />}
          {activeTab === 'cache' && <CacheTab zone={zone} />}
        </View>
      </CredentialGate>
    </>
  );
}
