import FileBadge from 'lucide-react-native/icons/file-badge';
import type { ReactNode } from 'react';
import type { Certificate, CertificateState } from '@/cloudflare/certificates';
import { Badge } from '@/components/Badge';
import { Card, CardBlock } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text, type TextColor } from '@/components/Text';
import { toDisplayName } from '@/lib/domainNames';
import { formatDate } from '@/lib/formatTime';
import { describeExpiry, isExpiringSoon } from './sslLabels';

const STATE_STYLES: Record<
  CertificateState,
  { label: string; color: TextColor }
> = {
  active: { label: 'Active', color: 'success' },
  pending: { label: 'Being issued', color: 'warning' },
  failed: { label: 'Failed', color: 'danger' },
  expired: { label: 'Expired', color: 'danger' },
  unknown: { label: 'Status unknown', color: 'muted' },
  standby: { label: 'Backup', color: 'muted' },
  retired: { label: 'Not in use', color: 'muted' },
};

const TYPE_LABELS: Record<string, string> = {
  universal: 'Universal',
  advanced: 'Advanced',
  total_tls: 'Total TLS',
  sni_custom: 'Custom',
  legacy_custom: 'Custom',
};

type Props = { certificate: Certificate };

export function CertificateCard({ certificate }: Props): ReactNode {
  const { type, state, hosts, issuer, expiresOn, validationErrors } =
    certificate;
  const stateStyle = STATE_STYLES[state];
  const needsRenewal =
    state === 'active' && expiresOn && isExpiringSoon(expiresOn);
  return (
    <Card>
      <Row
        leading={
          <IconTile
            icon={FileBadge}
            color={needsRenewal ? 'warning' : stateStyle.color}
          />
        }
        title={TYPE_LABELS[type] ?? 'Other'}
        subtitle={
          expiresOn ? `Certificate ${describeExpiry(expiresOn)}` : undefined
        }
        trailing={<Badge {...stateStyle} />}
      />
      {validationErrors.length > 0 && (
        <CardBlock className="bg-danger/tint">
          <Text variant="caption" weight="semibold" color="danger">
            The issuer reported a problem
          </Text>
          <Text selectable variant="caption" color="danger">
            {validationErrors.join('\n')}
          </Text>
        </CardBlock>
      )}
      {hosts.length > 0 && (
        <CardBlock className="flex-row items-baseline gap-4">
          <Text color="muted">Hosts</Text>
          <Text selectable variant="mono" className="flex-1 text-right">
            {hosts.map(toDisplayName).join('\n')}
          </Text>
        </CardBlock>
      )}
      {issuer !== undefined && <DetailRow label="Issuer" value={issuer} />}
      {expiresOn !== undefined && (
        <DetailRow label="Valid until" value={formatDate(expiresOn)} />
      )}
    </Card>
  );
}
