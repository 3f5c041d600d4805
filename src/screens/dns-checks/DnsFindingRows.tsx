import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Row } from '@/components/Row';
import type { DnsFinding } from '@/dns/checks/types';
import { formatCount } from '@/lib/formatNumber';
import { FindingRow } from './FindingRow';

const MAX_FINDING_ROWS = 3;

type Props = { zone: Zone; findings: DnsFinding[] };

/** The most urgent findings, and a link to the others. Goes inside a `Card`. */
export function DnsFindingRows({ zone, findings }: Props): ReactNode {
  return (
    <>
      {findings.slice(0, MAX_FINDING_ROWS).map(finding => (
        <FindingRow key={finding.id} zoneId={zone.id} finding={finding} />
      ))}
      {findings.length > MAX_FINDING_ROWS && (
        <Row
          title={`See all ${formatCount(findings.length, 'DNS issue')}`}
          titleColor="primary"
          onPress={() =>
            router.navigate({
              pathname: '/zones/[zoneId]/dns-checks',
              params: { zoneId: zone.id },
            })
          }
        />
      )}
    </>
  );
}
