import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { isCredentialLocked } from '@/billing/freeTier';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LetterTile } from '@/components/LetterTile';
import { ProBadge } from '@/components/ProBadge';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useActiveAccount } from '@/hooks/useAccounts';
import { useIsPro, usePaywall } from '@/hooks/usePro';
import { useStores } from '@/hooks/useRuntime';
import { useSavedAccounts } from '@/hooks/useSavedAccounts';
import { useCredentials, useSession } from '@/hooks/useSession';
import { useClose } from '@/hooks/useSheets';
import { formatCount } from '@/lib/formatNumber';
import type { Credential } from '@/stores/credentialStore';
import { AddAccountRow } from './AddAccountRow';
import { CREDENTIAL_KIND_LABELS } from './credentialLabels';

function CredentialAccounts({
  credential,
}: {
  credential: Credential;
}): ReactNode {
  const { settings } = useStores();
  const activeCredentialId = useSession().credential.id;
  const activeAccountId = useActiveAccount().data?.id;
  const savedAccounts = useSavedAccounts(credential.id);
  const isLocked = isCredentialLocked(
    credential.id,
    activeCredentialId,
    useIsPro(),
  );
  const openPaywall = usePaywall();
  const close = useClose();

  // A credential whose accounts are not cached still needs a row to select it.
  const accounts =
    savedAccounts.length > 0
      ? savedAccounts
      : [{ id: undefined, name: credential.label, zoneCount: undefined }];

  function switchAccount(accountId: string | undefined): void {
    const selectAccount = (): void =>
      settings.getState().selectAccount(credential.id, accountId);
    close();
    if (isLocked) openPaywall('credentials', selectAccount);
    else selectAccount();
  }

  return (
    <Section
      title={credential.label}
      trailing={
        credential.status === 'rejected'
          ? 'Sign-in needed'
          : CREDENTIAL_KIND_LABELS[credential.kind]
      }
    >
      <Card>
        {accounts.map(({ id, name, zoneCount }) => {
          const isActive =
            credential.id === activeCredentialId &&
            (id === undefined || id === activeAccountId);
          return (
            <Row
              key={id ?? name}
              role="radio"
              aria-label={name}
              aria-checked={isActive}
              leading={<LetterTile name={name} />}
              title={name}
              subtitle={
                zoneCount === undefined
                  ? undefined
                  : formatCount(zoneCount, 'domain')
              }
              numberOfLines={1}
              trailing={
                isLocked ? (
                  <ProBadge />
                ) : (
                  isActive && <Icon icon={Check} color="primary" />
                )
              }
              onPress={() => switchAccount(id)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function AccountSwitcher(): ReactNode {
  const credentials = useCredentials();
  const close = useClose();
  return (
    <Sheet title="Switch account">
      {credentials.map(credential => (
        <CredentialAccounts key={credential.id} credential={credential} />
      ))}
      <Card>
        <AddAccountRow onBeforeOpen={close} />
      </Card>
    </Sheet>
  );
}
