import { openURL } from 'expo-linking';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import {
  getComputeDashboardUrl,
  type ComputeReference,
} from '@/cloudflare/compute';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import {
  useWorkerDomains,
  useWorkerRoutes,
  useWorkerSchedules,
} from '@/hooks/useWorker';
import { CopyCard, EmptyRow, HostnameRow } from '../sections/ValueRows';

const SKELETON = <SkeletonRows rowCount={1} hasTile={false} />;

type Props = { worker: ComputeReference };

/** The sections on what invokes `worker`: domains, routes and cron triggers. */
export function WorkerTriggers({ worker }: Props): ReactNode {
  const domainsQuery = useWorkerDomains(worker);
  const schedulesQuery = useWorkerSchedules(worker);
  const routesQuery = useWorkerRoutes(worker);

  const routesNotice = (
    <Notice
      isDashed
      icon={Route}
      title="No routes reported"
      message="This account has too many domains to check each one for routes."
      actions={[
        {
          label: 'Check at Cloudflare',
          onPress: () => openURL(getComputeDashboardUrl(worker)),
        },
      ]}
    />
  );

  return (
    <>
      <Section title="Domains">
        <QueryState query={domainsQuery} skeleton={SKELETON}>
          {({ customDomains, workersDevHostname }) => (
            <Card>
              {customDomains.map(hostname => (
                <HostnameRow
                  key={hostname}
                  hostname={hostname}
                  subtitle="Custom domain"
                />
              ))}
              {workersDevHostname !== undefined && (
                <HostnameRow
                  hostname={workersDevHostname}
                  subtitle="workers.dev address"
                />
              )}
              {customDomains.length === 0 && !workersDevHostname && (
                <EmptyRow text="No custom domain or workers.dev address" />
              )}
            </Card>
          )}
        </QueryState>
      </Section>
      <Section title="Routes">
        <QueryState query={routesQuery} skeleton={SKELETON}>
          {patterns =>
            patterns ? (
              <CopyCard label="Route" values={patterns} emptyText="No routes" />
            ) : (
              routesNotice
            )
          }
        </QueryState>
      </Section>
      <Section
        title="Cron triggers"
        trailing={schedulesQuery.data?.length ? 'In UTC' : undefined}
      >
        <QueryState query={schedulesQuery} skeleton={SKELETON}>
          {expressions => (
            <CopyCard
              label="Cron trigger"
              values={expressions}
              emptyText="No cron triggers"
            />
          )}
        </QueryState>
      </Section>
    </>
  );
}
