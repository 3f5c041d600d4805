import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { useDnsFindings } from '@/hooks/useDnsFindings';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { FindingDetail } from './FindingDetail';

type Props = { zone: Zone; findingId: string };

export function FindingSheet({ zone, findingId }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  const finding = useDnsFindings(zone).find(({ id }) => id === findingId);

  return (
    <Sheet
      title={finding?.title ?? 'DNS issue'}
      subtitle={finding?.summary ?? zone.displayName}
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
