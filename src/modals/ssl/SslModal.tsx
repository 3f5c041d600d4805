import { openURL } from 'expo-linking';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { Zone } from '@/cloudflare/zones';
import { SSL_MODE_SETTING } from '@/cloudflare/zoneSettings';
import { ModalScreen } from '@/components/ModalScreen';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { useCertificates } from '@/hooks/useCertificates';
import { useZoneSetting } from '@/hooks/useZoneSettings';
import { CertificateCard } from './CertificateCard';
import { EncryptionDiagram } from './EncryptionDiagram';
import { SSL_MODE_LABELS } from './sslLabels';
import { SslModePicker } from './SslModePicker';

type Props = { zone: Zone };

export function SslModal({ zone }: Props): ReactNode {
  const modeQuery = useZoneSetting(zone.id, SSL_MODE_SETTING);
  const certificatesQuery = useCertificates(zone.id);

  const noCertificate = (
    <Notice
      icon={LockOpen}
      color="danger"
      title="No certificate"
      message="Cloudflare can’t serve this domain over HTTPS without one."
      actions={[
        {
          label: 'Add one at Cloudflare',
          onPress: () =>
            openURL(
              getDashboardUrl(
                zone.accountId,
                zone.name,
                'ssl-tls',
                'edge-certificates',
              ),
            ),
        },
      ]}
    />
  );

  return (
    <ModalScreen title="SSL" subtitle={zone.displayName}>
      <OfflineBanner updatedAt={modeQuery.dataUpdatedAt} />
      <Section
        title="Encryption"
        trailing={modeQuery.data && `Now: ${SSL_MODE_LABELS[modeQuery.data]}`}
      >
        <QueryState
          query={modeQuery}
          skeleton={
            <>
              <SkeletonBar className="h-[88px]" />
              <SkeletonRows rowCount={4} hasTile={false} />
            </>
          }
        >
          {mode => (
            <>
              {mode !== 'unknown' && <EncryptionDiagram mode={mode} />}
              <SslModePicker zone={zone} currentMode={mode} />
            </>
          )}
        </QueryState>
      </Section>
      <Section title="Certificates">
        <QueryState
          query={certificatesQuery}
          skeleton={<SkeletonRows rowCount={3} />}
        >
          {certificates =>
            certificates.length === 0
              ? noCertificate
              : certificates.map(certificate => (
                  <CertificateCard
                    key={certificate.id}
                    certificate={certificate}
                  />
                ))
          }
        </QueryState>
      </Section>
    </ModalScreen>
  );
}
