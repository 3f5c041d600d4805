import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { SectionHeader } from '@/components/Section';
import { useDnsFindings } from '@/hooks/useDnsFindings';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { groupBy } from '@/lib/collections';
import { formatInteger } from '@/lib/formatNumber';
import { QueryListScreen } from '../shell/QueryListScreen';
import { FindingRow } from './FindingRow';

const SECTION_TITLES = { error: 'Errors', warning: 'Warnings' };

type Props = { zone: Zone };

export function DnsChecksScreen({ zone }: Props): ReactNode {
  const { data: records, error, dataUpdatedAt } = useDnsRecords(zone.id);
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
    <QueryListScreen
      title="DNS issues"
      subtitle={zone.displayName}
      query={{
        data: records && findings,
        error,
        dataUpdatedAt,
        refetch: refreshScreen,
      }}
      emptyState={
        <EmptyState
          illustration={<ChecklistIllustration />}
          title="No DNS issues"
          message="This domain’s records passed every check."
        />
      }
    >
      {() => (
        <CardList
          sections={sections}
          getItemKey={finding => finding.id}
          renderItem={finding => (
            <FindingRow zoneId={zone.id} finding={finding} />
          )}
          onRefresh={refreshScreen}
        />
      )}
    </QueryListScreen>
  );
}
