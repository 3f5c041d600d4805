import type { ReactNode } from 'react';
import { Card, CardBlock } from '@/components/Card';
import { DiffLines } from '@/components/DiffLines';
import { Text } from '@/components/Text';
import { describeCacheTime, formatDependents } from '@/dns/dependents';
import { getDiffLines } from '@/dns/describeChange';
import type { DnsChange, DnsRecord } from '@/dns/types';
import { useDependentFinder } from '@/hooks/useDependentFinder';
import { formatCount } from '@/lib/formatNumber';

type Props = { change: DnsChange };

function describeDependents(
  dependents: DnsRecord[],
  zoneName: string,
): string | undefined {
  if (dependents.length === 0) return undefined;
  const subject = formatCount(
    dependents.length,
    'record points',
    'records point',
  );
  return `${subject} to this name: ${formatDependents(dependents, zoneName)}.`;
}

export function ChangePreview({ change }: Props): ReactNode {
  const findDependents = useDependentFinder();
  const sentences = [
    describeDependents(findDependents(change), change.zone.name),
    describeCacheTime([change]),
  ].filter(sentence => sentence !== undefined);

  return (
    <Card>
      <DiffLines lines={getDiffLines(change, change.zone.name)} />
      {sentences.length > 0 && (
        <CardBlock>
          <Text variant="caption" color="muted">
            {sentences.join(' ')}
          </Text>
        </CardBlock>
      )}
    </Card>
  );
}
