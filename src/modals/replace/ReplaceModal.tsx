import { Redirect, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { OfflineWriteBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/Button';
import { Card, CardBlock } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { ModalScreen } from '@/components/ModalScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { RECORDS_MAX_AGE_MS } from '@/dns-changes/loadZoneRecords';
import { indexZones } from '@/dns/recordSearch';
import {
  countReplaceableRecords,
  parseNewValue,
  parseTarget,
  type Target,
} from '@/dns/replacement';
import { useCachedZones } from '@/hooks/useCachedZones';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDnsReview } from '@/hooks/useDnsReview';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRuntime } from '@/hooks/useRuntime';
import { useZoneLoader } from '@/hooks/useZoneLoader';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import { prepareReplaceReview } from './prepareReplaceReview';

const TARGET_FIELDS = {
  ipv4: { noun: 'IPv4 address', keyboardType: 'numbers-and-punctuation' },
  ipv6: { noun: 'IPv6 address', keyboardType: 'ascii-capable' },
  hostname: { noun: 'hostname', keyboardType: 'url' },
} as const;

function ReplaceForm({ oldTarget }: { oldTarget: Target }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { zones } = useCachedZones();
  const { progress, loadZones } = useZoneLoader();
  const form = useForm({ defaultValues: { newValue: '' } });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const closeForm = useDiscardGuard(isDirty);
  const openReview = useDnsReview();
  const isOffline = useIsOffline();

  const { noun, keyboardType } = TARGET_FIELDS[oldTarget.kind];
  const recordCount = countReplaceableRecords(
    indexZones(zones),
    oldTarget.value,
  );

  const submitForm = form.handleSubmit(async values => {
    const newValue = parseNewValue(oldTarget, values.newValue);
    if (!newValue.isValid)
      return form.setError('newValue', { message: newValue.message });

    const failures = await loadZones(RECORDS_MAX_AGE_MS);
    if (!failures) return;
    const review = await prepareReplaceReview(
      runtime,
      oldTarget,
      newValue.value,
      failures,
    );
    if (!navigation.isFocused()) return;
    closeForm();
    openReview(review);
  });

  const footer = (
    <>
      {progress && progress.totalCount > 0 && (
        <View className="gap-2">
          <Text variant="caption" color="muted" isTabular>
            Checked {formatInteger(progress.completedCount)} of{' '}
            {formatCount(progress.totalCount, 'domain')}
          </Text>
          <ProgressBar label="Checking domains" {...progress} />
        </View>
      )}
      <OfflineWriteBanner verb="continue" />
      <Button
        label="Review changes"
        isLoading={isSubmitting}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ModalScreen
      title={`Replace ${noun}`}
      subtitle={`Across ${formatCount(zones.length, 'domain')}`}
      footer={footer}
    >
      <Card>
        <CardBlock className="gap-0.5">
          <Text variant="heading" weight="mono">
            {oldTarget.value}
          </Text>
          <Text variant="caption" color="muted">
            {formatCount(recordCount, 'record points', 'records point')} here
            now
          </Text>
        </CardBlock>
      </Card>
      <FormField
        autoFocus
        control={form.control}
        name="newValue"
        label={`New ${noun}`}
        hint="Only exact matches change, including those inside SPF records. Nothing is saved until you’ve reviewed it."
        keyboardType={keyboardType}
        returnKeyType="go"
        readOnly={isSubmitting}
        onSubmitEditing={isOffline ? undefined : () => void submitForm()}
      />
    </ModalScreen>
  );
}

type Props = { oldValue: string };

export function ReplaceModal({ oldValue }: Props): ReactNode {
  const oldTarget = parseTarget(oldValue);
  return oldTarget ? (
    <ReplaceForm oldTarget={oldTarget} />
  ) : (
    <Redirect href="/" />
  );
}
