import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { PagesDomain } from '@/cloudflare/pagesProjects';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { StatusLine } from '@/components/StatusLine';
import { usePagesDomains } from '@/hooks/usePagesProject';
import type { ColorName } from '@/theme/colors';
import { EmptyRow, HostnameRow } from '../sections/ValueRows';

const STATUS_STYLES: Record<
  PagesDomain['status'],
  { text: string; color: ColorName }
> = {
  active: { text: 'Active', color: 'success' },
  initializing: { text: 'Setting up', color: 'warning' },
  pending: { text: 'Waiting for verification', color: 'warning' },
  deactivated: { text: 'Deactivated', color: 'muted' },
  blocked: { text: 'Blocked', color: 'danger' },
  error: { text: 'Setup failed', color: 'danger' },
  unknown: { text: 'Status unknown', color: 'muted' },
};

type Props = {
  reference: ComputeReference;
  pagesDevHostname: string | undefined;
};

export function PagesDomains({
  reference,
  pagesDevHostname,
}: Props): ReactNode {
  const domainsQuery = usePagesDomains(reference);
  return (
    <Section title="Domains">
      <QueryState
        query={domainsQuery}
        skeleton={<SkeletonRows rowCount={2} hasTile={false} />}
      >
        {domains => (
          <Card>
            {domains.map(({ id, name, status }) => (
              <HostnameRow
                key={id}
                hostname={name}
                subtitle={<StatusLine {...STATUS_STYLES[status]} />}
              />
            ))}
            {pagesDevHostname !== undefined && (
              <HostnameRow
                hostname={pagesDevHostname}
                subtitle="pages.dev address"
              />
            )}
            {domains.length === 0 && !pagesDevHostname && (
              <EmptyRow text="No domains" />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
