import { openURL } from 'expo-linking';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { Zone } from '@/cloudflare/zones';
import { Card } from '@/components/Card';
import { CopyRow, DetailRow } from '@/components/DetailRow';
import { ModalScreen } from '@/components/ModalScreen';
import { Notice } from '@/components/Notice';
import { formatRecordValue, formatTtl } from '@/dns/recordValues';
import type { DnsRecord } from '@/dns/types';

type Props = { zone: Zone; record: DnsRecord };

export function ReadOnlyRecord({ zone, record }: Props): ReactNode {
  return (
    <ModalScreen title={`${record.type} record`} subtitle={zone.displayName}>
      <Notice
        icon={Lock}
        title={
          record.isReadOnly
            ? 'Managed by Cloudflare'
            : `${record.type} records can’t be edited here`
        }
        message={
          record.isReadOnly
            ? 'A Worker, Email Routing or another Cloudflare product owns this record. Change it there.'
            : undefined
        }
        actions={[
          {
            label: 'Open in Cloudflare dashboard',
            onPress: () =>
              openURL(
                getDashboardUrl(zone.accountId, zone.name, 'dns', 'records'),
              ),
          },
        ]}
      />
      <Card>
        <CopyRow label="Name" value={record.name} />
        <CopyRow label="Value" value={formatRecordValue(record)} />
        <DetailRow label="TTL" value={formatTtl(record.ttl)} />
        {record.comment !== '' && (
          <DetailRow label="Comment" value={record.comment} />
        )}
      </Card>
    </ModalScreen>
  );
}
