import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { hasErrorKind } from '@/cloudflare/errors';
import { isMediumOrHigher } from '@/cloudflare/severity';
import type { Zone } from '@/cloudflare/zones';
import { SSL_MODE_SETTING } from '@/cloudflare/zoneSettings';
import { Card } from '@/components/Card';
import { CopyRow } from '@/components/DetailRow';
import { IconTile } from '@/components/IconTile';
import { RetryBanner } from '@/components/RetryBanner';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SEVERITY_STYLES } from '@/components/SeverityBadge';
import { useCertificates } from '@/hooks/useCertificates';
import { useDnsFindings } from '@/hooks/useDnsFindings';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { useDnssec } from '@/hooks/useDnssec';
import { useZoneSeverity } from '@/hooks/useInsights';
import { useZoneSetting } from '@/hooks/useZoneSettings';
import { formatCount } from '@/lib/formatNumber';
import { SSL_MODE_LABELS } from '@/modals/ssl/sslLabels';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';
import { DnsFindingRows } from '../dns-checks/DnsFindingRows';
import { ZONE_STATUS_STYLES } from '../zones/zoneLabels';
import {
  checkCertificates,
  DNSSEC_CHECKS,
  SSL_MODE_CHECKS,
  summarizeHealth,
  ZONE_STATUS_CHECKS,
  type HealthCheck,
} from './healthChecks';
import { HealthRow } from './HealthRow';

/** Returns undefined while the query is loading. `subject` names its data in an error. */
function checkQuery<Data>(
  { data, error }: QueryStatus<Data>,
  subject: string,
  checkData: (data: Data) => HealthCheck,
): HealthCheck | undefined {
  if (error && hasErrorKind(error, 'missing_permission'))
    return { level: 'unknown', text: error.message };
  if (data !== undefined) return checkData(data);
  return error
    ? { level: 'unknown', text: `Couldn’t load ${subject}` }
    : undefined;
}

type Props = { zone: Zone; onOpenDns: () => void };

export function HealthSection({ zone, onOpenDns }: Props): ReactNode {
  const sslModeQuery = useZoneSetting(zone.id, SSL_MODE_SETTING);
  const certificatesQuery = useCertificates(zone.id);
  const recordsQuery = useDnsRecords(zone.id);
  const dnssecQuery = useDnssec(zone.id);
  const findings = useDnsFindings(zone);
  const severity = useZoneSeverity(zone);
  const hasSecurityRisk = isMediumOrHigher(severity);
  const sslMode = getAccessibleData(sslModeQuery);
  const records = getAccessibleData(recordsQuery);
  const dnssec = getAccessibleData(dnssecQuery);

  const statusCheck = ZONE_STATUS_CHECKS[zone.status];
  const sslChecks = [
    checkQuery(sslModeQuery, 'the SSL mode', mode => SSL_MODE_CHECKS[mode]),
    checkQuery(certificatesQuery, 'the certificate', checkCertificates),
  ];
  const dnsChecks = [
    checkQuery(recordsQuery, 'the records', () => ({ level: 'ok' })),
    checkQuery(dnssecQuery, 'DNSSEC', ({ status }) => DNSSEC_CHECKS[status]),
  ];
  const needsDsRecord =
    dnssec?.status === 'pending' || dnssec?.status === 'error';
  const failedQueries = [
    sslModeQuery,
    certificatesQuery,
    recordsQuery,
    dnssecQuery,
  ].filter(
    ({ error }) =>
      error &&
      !hasErrorKind(
        error,
        'missing_permission',
        'network',
        'invalid_credential',
      ),
  );

  return (
    <Section
      title="Health"
      trailing={summarizeHealth(
        [statusCheck, ...sslChecks, ...dnsChecks],
        findings.length + Number(hasSecurityRisk),
      )}
    >
      {failedQueries.length > 0 && (
        <RetryBanner
          text="Couldn’t update some checks"
          onRetry={() =>
            Promise.all(failedQueries.map(query => query.refetch()))
          }
        />
      )}
      <Card>
        {severity && hasSecurityRisk && (
          <Row
            leading={
              <IconTile
                icon={ShieldAlert}
                color={SEVERITY_STYLES[severity].color}
              />
            }
            title={`${SEVERITY_STYLES[severity].label} security risk`}
            subtitle="Found by Cloudflare’s scan"
            onPress={() =>
              router.navigate({
                pathname: '/zones/[zoneId]/security-issues',
                params: { zoneId: zone.id },
              })
            }
          />
        )}
        <DnsFindingRows zone={zone} findings={findings} />
        {zone.status !== 'active' && (
          <HealthRow
            icon={Globe}
            title={`Domain: ${ZONE_STATUS_STYLES[zone.status].label}`}
            checks={[statusCheck]}
          />
        )}
        <HealthRow
          icon={sslMode === 'off' ? LockOpen : Lock}
          title={sslMode ? `SSL: ${SSL_MODE_LABELS[sslMode]}` : 'SSL'}
          checks={sslChecks}
          onPress={() =>
            router.navigate({
              pathname: '/modals/ssl',
              params: { zoneId: zone.id },
            })
          }
        />
        <HealthRow
          icon={ListTree}
          title={
            records ? formatCount(records.length, 'DNS record') : 'DNS records'
          }
          checks={dnsChecks}
          onPress={onOpenDns}
        />
        {needsDsRecord && dnssec.dsRecord !== undefined && (
          <CopyRow
            label="DS record for your registrar"
            value={dnssec.dsRecord}
          />
        )}
      </Card>
    </Section>
  );
}
