import { Redirect } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineWriteBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ModalScreen } from '@/components/ModalScreen';
import { Text } from '@/components/Text';
import { describeCacheTime } from '@/dns/dependents';
import { describeScope } from '@/dns/describeChange';
import type { DnsChange } from '@/dns/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useStores } from '@/hooks/useRuntime';
import { useToggleSet } from '@/hooks/useToggleSet';
import { formatCount } from '@/lib/formatNumber';
import type { DnsReview } from '@/stores/dnsReviewStore';
import { ChangeChecklist } from './ChangeChecklist';
import { OutcomeButtons } from './OutcomeButtons';
import { OutcomeList } from './OutcomeList';
import { useReviewWrite } from './useReviewWrite';

type ApplyButtonProps = {
  changes: DnsChange[];
  onApply: (changes: DnsChange[]) => unknown;
};

function ReviewNotes({ changes }: { changes: DnsChange[] }): ReactNode {
  const cacheTime = describeCacheTime(changes);
  return (
    <View className="items-center gap-0.5">
      {cacheTime !== undefined && (
        <Text variant="caption" color="muted" className="text-center">
          {cacheTime}
        </Text>
      )}
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Undo} color="primary" size={15} />
        <Text variant="caption" color="muted" className="shrink">
          You can undo this from History.
        </Text>
      </View>
    </View>
  );
}

function ApplyButton({ changes, onApply }: ApplyButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const isDeletion =
    changes.length > 0 && changes.every(({ kind }) => kind === 'delete');
  return (
    <Button
      variant={isDeletion ? 'danger' : 'primary'}
      label={
        isDeletion
          ? `Delete ${formatCount(changes.length, 'record')}`
          : `Apply ${formatCount(changes.length, 'change')}`
      }
      isDisabled={isOffline || changes.length === 0}
      onPress={() => onApply(changes)}
    />
  );
}

function Review({ review }: { review: DnsReview }): ReactNode {
  const unchecked = useToggleSet<DnsChange>();
  const { submittedChanges, outcomes, isApplying, applyChanges, closeReview } =
    useReviewWrite(review);
  const changes = submittedChanges ?? review.changes;

  function renderButtons(): ReactNode {
    if (isApplying)
      return <Button isLoading label="Applying" onPress={closeReview} />;
    if (submittedChanges || changes.length === 0)
      return (
        <OutcomeButtons
          changes={changes}
          outcomes={outcomes}
          onApply={applyChanges}
          onDone={closeReview}
        />
      );
    return (
      <>
        <ReviewNotes changes={changes} />
        <ApplyButton
          changes={changes.filter(change => !unchecked.items.has(change))}
          onApply={applyChanges}
        />
      </>
    );
  }

  function getTitle(): string {
    if (isApplying) return 'Applying changes';
    if (submittedChanges) return 'Results';
    return review.undoneOperationId ? 'Review undo' : 'Review changes';
  }

  return (
    <ModalScreen
      hasOwnScrollView
      title={getTitle()}
      subtitle={
        changes.length > 0
          ? describeScope(
              changes.length,
              changes.map(({ zone }) => zone.name),
            )
          : undefined
      }
      footer={
        <>
          <OfflineWriteBanner verb="continue" />
          {renderButtons()}
        </>
      }
    >
      {submittedChanges ? (
        <OutcomeList
          changes={changes}
          outcomes={outcomes}
          isApplying={isApplying}
        />
      ) : (
        <ChangeChecklist review={review} unchecked={unchecked} />
      )}
    </ModalScreen>
  );
}

export function ReviewModal(): ReactNode {
  const { dnsReview } = useStores();
  const [review] = useState(() => dnsReview.getState().review);
  return review ? <Review review={review} /> : <Redirect href="/" />;
}
