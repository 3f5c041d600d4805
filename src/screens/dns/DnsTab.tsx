import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RecordsIllustration } from '@/components/illustrations/RecordsIllustration';
import { ListSkeleton } from '@/components/ListSkeleton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { groupRecords } from '@/dns/recordList';
import type { DnsRecord } from '@/dns/types';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { HistoryButton } from '../history/HistoryButton';
import { openZoneImport } from './DnsMenuButton';
import { RecordList } from './RecordList';

type Props = { zone: Zone };

export function DnsTab({ zone }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  const groups = groupRecords(recordsQuery.data ?? [], zone.name);

  function openRecord(record?: DnsRecord): void {
    router.navigate({
      pathname: '/modals/record',
      params: { zoneId: zone.id, recordId: record?.id },
    });
  }

  const noRecords = (
    <ScreenScrollView onRefresh={recordsQuery.refetch}>
      <EmptyState
        illustration={<RecordsIllustration />}
        title="No records"
        message="Add a record to point this domain at your website or mail server."
      >
        <Button icon={Plus} label="Add record" onPress={openRecord} />
        <Button
          variant="secondary"
          icon={FileDown}
          label="Import a zone file"
          onPress={() => openZoneImport(zone)}
        />
      </EmptyState>
      <View className="absolute right-4 top-3">
        <HistoryButton zoneId={zone.id} />
      </View>
    </ScreenScrollView>
  );

  return (
    <>
      <OfflineBanner
        updatedAt={recordsQuery.dataUpdatedAt}
        className="mx-4 mt-3"
      />
      <QueryState
        isFullScreen
        query={recordsQuery}
        skeleton={<ListSkeleton hasTile={false} />}
      >
        {records =>
          records.length === 0 ? (
            noRecords
          ) : (
            <RecordList
              groups={groups}
              zone={zone}
              onOpenRecord={openRecord}
              onRefresh={recordsQuery.refetch}
            />
          )
        }
      </QueryState>
    </>
  );
}
