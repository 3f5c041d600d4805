import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import type { DnsFix } from '@/dns/checks/types';
import { useDnsFindings } from '@/hooks/useDnsFindings';
import { useDnsRecords, useZoneReference } from '@/hooks/useDnsRecords';
import { useDnsReview } from '@/hooks/useDnsReview';
import { useIsOffline } from '@/hooks/useIsOffline';
import { FindingDetail } from './FindingDetail';

type FixButtonProps = { zone: Zone; title: string; fix: DnsFix };

function FixButton({ zone, title, fix }: FixButtonProps): ReactNode {
  const zoneReference = useZoneReference(zone);
  const openReview = useDnsReview();
  const isOffline = useIsOffline();

  function reviewFix(): void {
    openReview(
      {
        changes: fix.changes.map(change => ({
          ...change,
          zone: zoneReference,
        })),
        getTitle: () => `Fixed “${title}”`,
        summary: fix.description,
      },
      { replacesScreen: true },
    );
  }

  return (
    <Button label="Review fix" isDisabled={isOffline} onPress={reviewFix} />
  );
}

type Props = { zone: Zone; findingId: string };

export function FindingSheet({ zone, findingId }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  const finding = useDnsFindings(zone).find(({ id }) => id === findingId);

  return (
    <Sheet
      title={finding?.title ?? 'DNS issue'}
      subtitle={finding?.summary ?? zone.displayName}
      footer={
        finding?.fix && (
          <FixButton zone={zone} title={finding.title} fix={finding.fix} />
        )
      }
    >
      <OfflineBanner updatedAt={recordsQuery.dataUpdatedAt} />
      <QueryState query={recordsQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          finding ? (
            <FindingDetail zone={zone} finding={finding} />
          ) : (
            <Notice
              icon={CircleCheck}
              color="success"
              title="This issue is resolved"
              message="The current records no longer have it."
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
