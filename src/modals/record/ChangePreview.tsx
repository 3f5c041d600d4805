import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DiffLines } from '@/components/DiffLines';
import { getDiffLines } from '@/dns/describeChange';
import type { DnsChange } from '@/dns/types';

type Props = { change: DnsChange };

export function ChangePreview({ change }: Props): ReactNode {
  return (
    <Card>
      <DiffLines lines={getDiffLines(change, change.zone.name)} />
    </Card>
  );
}
