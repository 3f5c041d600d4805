import { useNavigation } from 'expo-router';
import { useState } from 'react';
import {
  applyDnsChanges,
  createOperation,
  type ZoneOutcome,
} from '@/dns-changes/applyDnsChanges';
import type { DnsChange } from '@/dns/types';
import { useResultToast } from '@/hooks/useDnsWrites';
import { useRuntime } from '@/hooks/useRuntime';
import { useClose } from '@/hooks/useSheets';
import { useWrite } from '@/hooks/useWrite';
import type { HistoryOperation } from '@/stores/dnsHistoryStore';
import type { DnsReview } from '@/stores/dnsReviewStore';

type ReviewWrite = {
  /** Undefined until the first attempt. */
  submittedChanges: DnsChange[] | undefined;
  /** The latest outcome of each zone, by zone id. */
  outcomes: ReadonlyMap<string, ZoneOutcome>;
  isApplying: boolean;
  /** Applies `changes`, except in the zones where an earlier attempt succeeded. All attempts share one history entry. */
  applyChanges: (changes: DnsChange[]) => Promise<boolean>;
  closeReview: () => void;
};

export function useReviewWrite(review: DnsReview): ReviewWrite {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const close = useClose();
  const showResultToast = useResultToast();
  const [submission, setSubmission] = useState<{
    operation: HistoryOperation;
    changes: DnsChange[];
  }>();
  const [outcomes, setOutcomes] = useState(new Map<string, ZoneOutcome>());

  const write = useWrite(async (changes: DnsChange[]) => {
    const title = review.getTitle(changes.length);
    const operation = submission
      ? { ...submission.operation, title }
      : createOperation(title, review.undoneOperationId);
    const earlierSuccesses = new Map(
      [...outcomes].filter(([, { status }]) => status === 'applied'),
    );
    setSubmission({ operation, changes });
    setOutcomes(earlierSuccesses);

    const result = await applyDnsChanges(
      runtime,
      changes.filter(({ zone }) => !earlierSuccesses.has(zone.id)),
      operation,
      outcome =>
        setOutcomes(current => new Map(current).set(outcome.zone.id, outcome)),
    );

    // A toast replaces the list of outcomes when that would be one success, or when the sheet was closed meanwhile.
    const allOutcomes = [...earlierSuccesses.values(), ...result.outcomes];
    const isSingleSuccess =
      allOutcomes.length === 1 && allOutcomes[0]?.status === 'applied';
    if (isSingleSuccess || !navigation.isFocused()) {
      close();
      showResultToast({ operation, outcomes: allOutcomes });
    }
  });

  return {
    submittedChanges: submission?.changes,
    outcomes,
    isApplying: write.isPending,
    applyChanges: write.run,
    closeReview() {
      close();
      if (submission)
        showResultToast({
          operation: submission.operation,
          outcomes: [...outcomes.values()],
        });
    },
  };
}
