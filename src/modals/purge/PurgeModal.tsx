import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { PurgeKind } from '@/cloudflare/purge';
import type { Zone } from '@/cloudflare/zones';
import { OfflineWriteBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/Button';
import { ModalScreen } from '@/components/ModalScreen';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useConfirm } from '@/hooks/useSheets';
import { formatCount } from '@/lib/formatNumber';
import {
  formatEntryCount,
  PURGE_KIND_DETAILS,
  PURGE_KINDS,
} from './purgeKinds';
import { PurgePreview } from './PurgePreview';
import { PurgeProgress } from './PurgeProgress';
import { usePurgeForm } from './usePurgeForm';

const VISIBLE_LINE_COUNT = 10;

const KIND_OPTIONS = PURGE_KINDS.map(kind => ({
  value: kind,
  label: PURGE_KIND_DETAILS[kind].label,
}));

type Props = { zone: Zone; initialKind: PurgeKind };

export function PurgeModal({ zone, initialKind }: Props): ReactNode {
  const form = usePurgeForm(zone, initialKind);
  const { kind, failure, write } = form;
  const { entries, duplicateCount, errors } = form.list;
  const details = PURGE_KIND_DETAILS[kind];
  const isOffline = useIsOffline();
  const confirm = useConfirm();

  const isListValid = entries.length > 0 && errors.length === 0;
  const actionLabel = `Purge ${isListValid ? formatEntryCount(entries.length, kind) : details.plural}`;

  function confirmPurge(): void {
    if (!form.validateList()) return;
    confirm({
      icon: Zap,
      title: `${actionLabel}?`,
      message:
        'Cloudflare removes the cached copies and fetches fresh ones from your server.',
      details: <PurgePreview entries={entries} />,
      confirmLabel: 'Purge',
      isDestructive: true,
      onClosed: () => void write.run(),
    });
  }

  const footer = (
    <>
      <OfflineWriteBanner verb="purge" />
      {write.isPending && !failure && (
        <PurgeProgress sentCount={form.sentCount} totalCount={entries.length} />
      )}
      <Button
        icon={Zap}
        label={actionLabel}
        isLoading={write.isPending}
        isDisabled={isOffline}
        onPress={confirmPurge}
      />
    </>
  );

  return (
    <ModalScreen
      title="Custom purge"
      subtitle={zone.displayName}
      footer={footer}
    >
      <SegmentedControl
        label="Purge by"
        options={KIND_OPTIONS}
        value={kind}
        onChange={form.changeKind}
      />
      {failure && (
        <Notice
          icon={TriangleAlert}
          color="danger"
          title={failure.title}
          message={failure.cause}
        />
      )}
      <Text color="muted">
        {failure
          ? 'The list now holds only what was not purged, so you can try again.'
          : details.instructions}
      </Text>
      <TextField
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        label={`${details.label} to purge`}
        placeholder={details.getPlaceholder(zone.displayName)}
        keyboardType={kind === 'tags' ? 'default' : 'url'}
        value={form.text}
        onChangeText={form.changeText}
        editable={!write.isPending}
        error={form.fieldError}
        hint={
          duplicateCount > 0
            ? `${formatCount(duplicateCount, 'duplicate')} will be skipped.`
            : undefined
        }
      />
    </ModalScreen>
  );
}
