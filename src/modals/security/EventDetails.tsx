import type { ReactNode } from 'react';
import type { WafEvent } from '@/cloudflare/firewallEvents';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CopyRow, DetailRow } from '@/components/DetailRow';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { getCountryFlag, getCountryName } from '@/lib/countries';
import { formatExactTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import { getActionStyle, getSourceLabel } from './eventLabels';

type Props = { event: WafEvent };

/** Renders a `CopyRow` for each value of `valuesByLabel` that is not empty. */
function CopyRows({
  valuesByLabel,
}: {
  valuesByLabel: Record<string, string>;
}): ReactNode {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => value !== '')
    .map(([label, value]) => (
      <CopyRow key={label} label={label} value={value} />
    ));
}

export function EventDetails({ event }: Props): ReactNode {
  const { occurredAt, country } = event;
  const source = getSourceLabel(event.source) || 'Firewall rule';
  const network = joinDetails(
    event.asnDescription,
    event.asn && `AS${event.asn}`,
  );

  return (
    <>
      <Card>
        <Row
          title={source}
          subtitle={event.ruleDescription || undefined}
          trailing={<Badge {...getActionStyle(event.action)} />}
        />
        <DetailRow label="Time" value={formatExactTime(occurredAt)} />
      </Card>
      <Section title="Visitor">
        <Card>
          <CopyRows valuesByLabel={{ 'IP address': event.clientIp }} />
          <DetailRow
            label="Country"
            value={`${getCountryFlag(country)} ${getCountryName(country)}`}
          />
          {network !== '' && <DetailRow label="Network" value={network} />}
        </Card>
      </Section>
      <Section title="Request">
        <Card>
          {event.method !== '' && (
            <DetailRow label="Method" value={event.method} />
          )}
          <CopyRows
            valuesByLabel={{
              URL: event.host + event.path + event.queryString,
              'User agent': event.userAgent,
              'Ray ID': event.rayId,
              'Rule ID': event.ruleId,
            }}
          />
        </Card>
      </Section>
    </>
  );
}
