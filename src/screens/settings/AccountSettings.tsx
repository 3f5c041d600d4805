import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isCredentialLocked } from '@/billing/freeTier';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LetterTile } from '@/components/LetterTile';
import { ProBadge } from '@/components/ProBadge';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useIsPro } from '@/hooks/usePro';
import { useCredentials, useSession } from '@/hooks/useSession';
import { AddAccountRow } from '@/modals/accounts/AddAccountRow';
import { CREDENTIAL_KIND_LABELS } from '@/modals/accounts/credentialLabels';
import type { Credential } from '@/stores/credentialStore';

export function AccountSettings(): ReactNode {
  const credentials = useCredentials();
  const activeId = useSession().credential.id;
  const isPro = useIsPro();

  function renderBadge({ id, status }: Credential): ReactNode {
    if (isCredentialLocked(id, activeId, isPro)) return <ProBadge />;
    return status === 'rejected' ? (
      <Badge label="Sign-in needed" color="warning" />
    ) : undefined;
  }

  return (
    <Section title="Accounts">
      <Card>
        {credentials.map(credential => (
          <Row
            key={credential.id}
            leading={<LetterTile name={credential.label} />}
            title={credential.label}
            subtitle={
              CREDENTIAL_KIND_LABELS[credential.kind] +
              (credential.id === activeId ? ' · In use' : '')
            }
            numberOfLines={1}
            trailing={renderBadge(credential)}
            onPress={() =>
              router.navigate({
                pathname: '/modals/credential',
                params: { credentialId: credential.id },
              })
            }
          />
        ))}
        <AddAccountRow />
      </Card>
    </Section>
  );
}
