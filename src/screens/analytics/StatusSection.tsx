import type { ReactNode } from 'react';
import { sumRequests, type StatusCount } from '@/cloudflare/traffic';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ShareRow } from '@/components/charts/ShareRow';
import { Section } from '@/components/Section';
import { formatCompact, formatCount, formatPercent } from '@/lib/formatNumber';
import { sumByStatusClass } from './statusClasses';

type Props = { statusCounts: StatusCount[] };

export function StatusSection({ statusCounts }: Props): ReactNode {
  const totalRequests = sumRequests(statusCounts);
  if (totalRequests === 0) return null;

  return (
    <Section title="Status codes">
      <Card>
        {sumByStatusClass(statusCounts).map(
          ({ pattern, label, color, requests }) => {
            const share = requests / totalRequests;
            return (
              <ShareRow
                key={pattern}
                accessibilityLabel={`${label}, ${formatCount(requests, 'response')}, ${formatPercent(share)}`}
                leading={<Badge label={pattern} color={color} />}
                title={label}
                secondaryValue={formatCompact(requests)}
                value={formatPercent(share)}
                valueWidth={50}
                share={share}
                color={color}
              />
            );
          },
        )}
      </Card>
    </Section>
  );
}
