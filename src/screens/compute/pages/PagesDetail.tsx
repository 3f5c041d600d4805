import type { ReactNode } from 'react';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { Columns } from '@/components/Columns';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { usePagesProject } from '@/hooks/usePagesProject';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { DetailScrollView } from '../sections/DetailScrollView';
import { PagesConfiguration } from './PagesConfiguration';
import { PagesDeployments } from './PagesDeployments';
import { PagesDomains } from './PagesDomains';
import { ProductionStatus } from './ProductionStatus';

type Props = { reference: ComputeReference };

export function PagesDetail({ reference }: Props): ReactNode {
  const projectQuery = usePagesProject(reference);
  const refreshScreen = useRefreshScreen(getComputeId(reference));
  return (
    <DetailScrollView mainQuery={projectQuery} onRefresh={refreshScreen}>
      <Columns
        leading={
          <>
            <Section title="Production">
              <QueryState
                query={projectQuery}
                skeleton={<SkeletonRows rowCount={3} hasTile={false} />}
              >
                {project => (
                  <ProductionStatus reference={reference} project={project} />
                )}
              </QueryState>
            </Section>
            <PagesDeployments reference={reference} />
          </>
        }
        trailing={
          <>
            <PagesDomains
              reference={reference}
              pagesDevHostname={projectQuery.data?.pagesDevHostname}
            />
            {projectQuery.data && (
              <PagesConfiguration
                reference={reference}
                project={projectQuery.data}
              />
            )}
          </>
        }
      />
    </DetailScrollView>
  );
}
