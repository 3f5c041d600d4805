import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { useDnsFindings } from '@/hooks/useDnsFindings';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { groupBy } from '@/lib/collections';
import { formatInteger } from '@/lib/formatNumber';
import { FindingRow } from './FindingRow';

const SECTION_TITLES = { error: 'Errors', warning: 'Warnings' };

type Props = { zone: Zone };

export function DnsChecksScreen({ zone }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  const findings = useDnsFindings(zone);
  // The findings also depend on the records of the zones that this one points into.
  const refreshScreen = useRefreshScreen('dns-records');

  const sections = Array.from(
    groupBy(findings, finding => finding.severity),
    ([severity, items]) => ({
      key: severity,
      header: (
        <SectionHeader
          title={SECTION_TITLES[severity]}
          trailing={formatInteger(items.length)}
        />
      ),
      items,
    }),
  );

  return (
    <Screen>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <ScreenHeader title="DNS issues" subtitle={zone.displayName} />
        <OfflineBanner
          updatedAt={recordsQuery.dataUpdatedAt}
          className="mx-4 mt-3"
        />
        <QueryState
          isFullScreen
          query={recordsQuery}
          skeleton={<SkeletonRows rowCount={5} />}
        >
          {() =>
            findings.length === 0 ? (
              <ScreenScrollView onRefresh={refreshScreen}>
                <EmptyState
                  illustration={<ChecklistIllustration />}
                  title="No DNS issues"
                  message="This domain’s records passed every check."
                />
              </ScreenScrollView>
            ) : (
              <CardList
                sections={sections}
                getItemKey={finding => finding.id}
                renderItem={finding => (
                  <FindingRow zoneId={zone.id} finding={finding} />
                )}
                onRefresh={refreshScreen}
              />
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}
