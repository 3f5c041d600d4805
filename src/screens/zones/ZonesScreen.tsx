import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { DASHBOARD_URL, getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DomainsIllustration } from '@/components/illustrations/DomainsIllustration';
import { SelectionIllustration } from '@/components/illustrations/SelectionIllustration';
import { ListSkeleton } from '@/components/ListSkeleton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SplitView } from '@/components/SplitView';
import { useActiveAccount } from '@/hooks/useAccounts';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { useLockedZoneIds, useZones } from '@/hooks/useZones';
import { AccountPane } from '../shell/AccountPane';
import { ZoneDetail } from '../zone/ZoneDetail';
import { ZoneList } from './ZoneList';

type ListPaneProps = {
  accountId: string | undefined;
  accountZones: Zone[];
  selectedZoneId: string | undefined;
  onSelect: (zoneId: string) => void;
};

function ListPane({
  accountId,
  accountZones,
  selectedZoneId,
  onSelect,
}: ListPaneProps): ReactNode {
  const zonesQuery = useZones();
  // Opening a result can switch the account, which remounts everything inside AccountPane.
  const [searchText, setSearchText] = useState<string>();

  const noDomains = (
    <ScreenScrollView onRefresh={zonesQuery.refetch}>
      <EmptyState
        illustration={<DomainsIllustration />}
        title="No domains yet"
        message="Add a domain to this Cloudflare account and it shows up here."
      >
        <Button
          icon={ExternalLink}
          label="Add a domain"
          onPress={() =>
            openURL(
              accountId
                ? getDashboardUrl(accountId, 'add-site')
                : DASHBOARD_URL,
            )
          }
        />
      </EmptyState>
    </ScreenScrollView>
  );

  return (
    <AccountPane title="Zones">
      <OfflineBanner
        updatedAt={zonesQuery.dataUpdatedAt}
        className="mx-4 mt-3"
      />
      <QueryState isFullScreen query={zonesQuery} skeleton={<ListSkeleton />}>
        {() =>
          accountZones.length === 0 ? (
            noDomains
          ) : (
            <ZoneList
              key={accountId}
              zones={accountZones}
              selectedZoneId={selectedZoneId}
              searchText={searchText}
              onSearchTextChange={setSearchText}
              onSelect={onSelect}
            />
          )
        }
      </QueryState>
    </AccountPane>
  );
}

export function ZonesScreen(): ReactNode {
  const { data: zones } = useZones();
  const accountId = useActiveAccount().data?.id;
  const lockedIds = useLockedZoneIds();
  const { selection, select } = useSplitSelection('zones');

  const accountZones =
    zones?.filter(zone => zone.accountId === accountId) ?? [];
  const selectedZone = accountZones.find(
    zone => zone.id === selection?.zoneId && !lockedIds.has(zone.id),
  );

  return (
    <Screen>
      <SplitView
        list={
          <ListPane
            accountId={accountId}
            accountZones={accountZones}
            selectedZoneId={selectedZone?.id}
            onSelect={zoneId => select({ zoneId })}
          />
        }
        detail={
          selectedZone ? (
            <ZoneDetail
              isPane
              zone={selectedZone}
              tab={selection?.tab}
              onSelectTab={tab => select({ zoneId: selectedZone.id, tab })}
            />
          ) : (
            <EmptyState
              illustration={<SelectionIllustration />}
              title="Choose a domain"
              message="Its traffic, DNS records and security appear here."
            />
          )
        }
      />
    </Screen>
  );
}
