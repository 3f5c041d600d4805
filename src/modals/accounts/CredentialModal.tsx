import { Redirect, router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { removeCredential } from '@/auth/removeCredential';
import { setBiometricRequirement } from '@/auth/setBiometricRequirement';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ModalScreen } from '@/components/ModalScreen';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useCredentials } from '@/hooks/useSession';
import { useConfirm } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { formatDate } from '@/lib/formatTime';
import type { Credential } from '@/stores/credentialStore';
import { CREDENTIAL_KIND_LABELS } from './credentialLabels';

const MAX_LABEL_LENGTH = 80;

function CredentialForm({ credential }: { credential: Credential }): ReactNode {
  const runtime = useRuntime();
  const biometrics = useBiometrics();
  const confirm = useConfirm();
  const showToast = useToast();
  const [labelText, setLabelText] = useState(credential.label);
  const label = labelText.trim();
  const closeForm = useDiscardGuard(label !== credential.label);
  const isOauth = credential.kind === 'oauth';

  const rename = useWrite(async () => {
    await runtime.stores.credentials
      .getState()
      .updateCredential(credential.id, { label });
    closeForm();
  });
  const requireBiometrics = useWrite((isRequired: boolean) =>
    setBiometricRequirement(runtime, credential, isRequired),
  );
  const remove = useWrite(async () => {
    const { isGrantActive } = await removeCredential(runtime, credential);
    if (isGrantActive)
      showToast({
        kind: 'error',
        message:
          'Removed here, but Cloudflare wasn’t told. Revoke Zonelight in your Cloudflare profile.',
      });
    else
      showToast({ kind: 'success', message: `Removed “${credential.label}”` });
  });

  function confirmRemoval(): void {
    const consequence = isOauth
      ? 'Zonelight’s access is revoked at Cloudflare.'
      : 'The token or key stays valid at Cloudflare.';
    confirm({
      icon: Trash,
      title: `Remove “${credential.label}”?`,
      message: `Its sign-in, saved data and DNS history are deleted from this device. ${consequence}`,
      confirmLabel: 'Remove',
      isDestructive: true,
      isAvailableOffline: true,
      onConfirm: remove.run,
      onClosed: closeForm,
    });
  }

  return (
    <ModalScreen
      title="Account"
      subtitle={credential.label}
      footer={
        <View className="flex-row gap-2">
          <IconButton
            variant="square"
            icon={Trash}
            color="danger"
            label="Remove account"
            onPress={confirmRemoval}
          />
          <Button
            label="Save"
            isDisabled={label === ''}
            isLoading={rename.isPending}
            onPress={rename.run}
            className="flex-1"
          />
        </View>
      }
    >
      <TextField
        isProse
        label="Name"
        value={labelText}
        maxLength={MAX_LABEL_LENGTH}
        error={label === '' ? 'Enter a name.' : undefined}
        onChangeText={setLabelText}
      />
      <Card>
        <DetailRow
          label="Type"
          value={CREDENTIAL_KIND_LABELS[credential.kind]}
        />
        {credential.email !== undefined && (
          <DetailRow label="E-mail" value={credential.email} />
        )}
        <DetailRow label="Added" value={formatDate(credential.createdAt)} />
      </Card>
      <Card>
        {!isOauth && (
          <SwitchRow
            leading={<IconTile icon={ScanFace} color="info" />}
            title="Require biometrics"
            subtitle={
              biometrics.explanation ??
              'No passcode fallback. Its widgets update only while the app is open.'
            }
            isOn={credential.requiresBiometrics}
            isDisabled={!biometrics.isAvailable || requireBiometrics.isPending}
            onChange={requireBiometrics.run}
          />
        )}
        <Row
          leading={<IconTile icon={KeyRound} color="warning" />}
          title="Sign in again"
          subtitle="Keeps the name, pins, history and widgets"
          onPress={() =>
            router.navigate({
              pathname: '/modals/sign-in',
              params: { credentialId: credential.id },
            })
          }
        />
      </Card>
    </ModalScreen>
  );
}

export function CredentialModal({
  credentialId,
}: {
  credentialId: string;
}): ReactNode {
  const savedCredential = useCredentials().find(
    ({ id }) => id === credentialId,
  );
  // The form stays on screen for a moment after its credential has been removed.
  const [openedCredential] = useState(savedCredential);
  const credential = savedCredential ?? openedCredential;
  return credential ? (
    <CredentialForm credential={credential} />
  ) : (
    <Redirect href="/settings" />
  );
}
