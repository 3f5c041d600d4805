import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DiffLines } from '@/components/DiffLines';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { getDiffLines } from '@/dns/describeChange';
import type { Conflict } from '@/dns/rebase';

type Props = { conflict: Conflict; zoneName: string };

export function ConflictReview({
  conflict: { change, current },
  zoneName,
}: Props): ReactNode {
  return (
    <>
      <Notice
        icon={GitCompareArrows}
        color="warning"
        title={
          current
            ? 'This record was changed elsewhere'
            : 'This record was deleted elsewhere'
        }
        message="Nothing was saved. Choose the version to continue with."
      />
      <Section title="Changed at Cloudflare">
        <Card>
          <DiffLines
            lines={getDiffLines(
              { before: change.before, after: current },
              zoneName,
            )}
          />
        </Card>
      </Section>
      <Section title="Your change">
        <Card>
          <DiffLines lines={getDiffLines(change, zoneName)} />
        </Card>
      </Section>
    </>
  );
}
