import { useState, type ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { PagesEnvironment } from '@/cloudflare/pagesDeployments';
import type { PagesProject } from '@/cloudflare/pagesProjects';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MISSING_VALUE } from '@/lib/formatNumber';
import { BindingsCard } from '../sections/BindingsCard';
import { ENVIRONMENT_LABELS } from './deploymentLabels';

type Props = { reference: ComputeReference; project: PagesProject };

export function PagesConfiguration({ reference, project }: Props): ReactNode {
  const [environment, setEnvironment] =
    useState<PagesEnvironment>('production');
  return (
    <>
      <Section title="Build">
        <Card>
          <DetailRow
            label="Source"
            value={project.repository ?? 'Direct upload'}
          />
          <DetailRow
            label="Production branch"
            value={project.productionBranch ?? MISSING_VALUE}
          />
          {project.repository !== undefined && (
            <>
              <DetailRow
                label="Command"
                value={project.buildCommand ?? 'None'}
              />
              <DetailRow
                label="Output directory"
                value={project.outputDirectory ?? '/'}
              />
              <DetailRow
                label="Root directory"
                value={project.rootDirectory ?? '/'}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title="Bindings">
        <SegmentedControl
          label="Environment"
          value={environment}
          onChange={setEnvironment}
          options={[
            { value: 'production', label: ENVIRONMENT_LABELS.production },
            { value: 'preview', label: ENVIRONMENT_LABELS.preview },
          ]}
        />
        <BindingsCard
          owner={reference}
          environment={environment}
          bindings={project.bindings[environment]}
        />
      </Section>
    </>
  );
}
