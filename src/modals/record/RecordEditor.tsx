import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { OfflineWriteBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { Section } from '@/components/Section';
import { formatRecordName } from '@/dns/names';
import { convertFormValues } from '@/dns/recordForm';
import type { DnsRecord } from '@/dns/types';
import { useZoneReference } from '@/hooks/useDnsRecords';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useConfirm } from '@/hooks/useSheets';
import { ChangePreview } from './ChangePreview';
import { ConflictReview } from './ConflictReview';
import { RecordFields } from './RecordFields';
import { RecordOptions } from './RecordOptions';
import { TypeChooser } from './TypeChooser';
import { useRecordEditor } from './useRecordEditor';

type Props = { zone: Zone; record?: DnsRecord };

export function RecordEditor({ zone, record }: Props): ReactNode {
  const zoneReference = useZoneReference(zone);
  const editor = useRecordEditor(zoneReference, record);
  const { form, original, change, conflict } = editor;
  const type = useWatch({ control: form.control, name: 'type' });
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const title = original ? 'Edit record' : 'New record';

  function changeType(nextType: string): void {
    const values = form.getValues();
    form.reset({
      ...values,
      type: nextType,
      values: convertFormValues(values, nextType),
    });
  }

  function confirmDelete(before: DnsRecord): void {
    confirm({
      icon: Trash,
      title: `Delete ${before.type} record “${formatRecordName(before.name, zone.name)}”?`,
      message:
        'Cloudflare stops answering with it right away. You can undo this from History.',
      details: (
        <ChangePreview
          change={{ kind: 'delete', before, zone: zoneReference }}
        />
      ),
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => editor.deleteRecord(before),
      onClosed: editor.closeEditor,
    });
  }

  if (conflict) {
    const conflictButtons = (
      <>
        {conflict.change.kind === 'update' && (
          <Button
            label="Continue with my change"
            onPress={() => editor.resolveConflict(true)}
          />
        )}
        {conflict.current ? (
          <Button
            variant="secondary"
            label="Use Cloudflare’s version"
            onPress={() => editor.resolveConflict(false)}
          />
        ) : (
          <Button
            variant="secondary"
            label="Leave it deleted"
            onPress={editor.closeEditor}
          />
        )}
      </>
    );
    return (
      <ModalScreen
        title={title}
        subtitle={zone.displayName}
        footer={conflictButtons}
      >
        <ConflictReview conflict={conflict} zoneName={zone.name} />
      </ModalScreen>
    );
  }

  const footer = (
    <>
      <FieldError message={editor.formError} />
      <OfflineWriteBanner verb="save" />
      <View className="flex-row gap-2">
        {original && (
          <IconButton
            variant="square"
            icon={Trash}
            color="danger"
            label="Delete record"
            isDisabled={isOffline || editor.isPending}
            onPress={() => confirmDelete(original)}
          />
        )}
        <Button
          label="Save"
          isLoading={editor.isPending}
          isDisabled={isOffline}
          onPress={editor.saveRecord}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <ModalScreen title={title} subtitle={zone.displayName} footer={footer}>
      <TypeChooser type={type} onChange={changeType} />
      <RecordFields control={form.control} zone={zone} />
      <RecordOptions control={form.control} />
      <FormField
        control={form.control}
        name="comment"
        label="Comment"
        placeholder="Optional"
        isProse
      />
      {change && (
        <Section title="What changes">
          <ChangePreview change={{ ...change, zone: zoneReference }} />
        </Section>
      )}
    </ModalScreen>
  );
}
