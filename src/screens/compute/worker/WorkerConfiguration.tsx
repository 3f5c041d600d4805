import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { useWorkerSettings } from '@/hooks/useWorker';
import { MISSING_VALUE } from '@/lib/formatNumber';
import { BindingsCard } from '../sections/BindingsCard';

type Props = { worker: ComputeReference };

export function WorkerConfiguration({ worker }: Props): ReactNode {
  const settingsQuery = useWorkerSettings(worker);
  return (
    <Section title="Bindings">
      <QueryState
        query={settingsQuery}
        skeleton={<SkeletonRows rowCount={3} hasTile={false} />}
      >
        {({ bindings, compatibilityDate, compatibilityFlags }) => (
          <>
            <BindingsCard owner={worker} bindings={bindings} />
            <Section title="Runtime">
              <Card>
                <DetailRow
                  label="Compatibility date"
                  value={compatibilityDate ?? MISSING_VALUE}
                />
                <DetailRow
                  label="Flags"
                  value={compatibilityFlags.join('\n') || 'None'}
                />
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Section>
  );
}
