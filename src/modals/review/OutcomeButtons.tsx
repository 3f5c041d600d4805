import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { ZoneOutcome } from '@/dns-changes/applyDnsChanges';
import type { DnsChange } from '@/dns/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCount } from '@/lib/formatNumber';

type Props = {
  changes: DnsChange[];
  outcomes: ReadonlyMap<string, ZoneOutcome>;
  onApply: (changes: DnsChange[]) => unknown;
  onDone: () => void;
};

export function OutcomeButtons({
  changes,
  outcomes,
  onApply,
  onDone,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  const failedZoneCount = [...outcomes.values()].filter(
    outcome => 'error' in outcome,
  ).length;
  const conflictingIds = new Set(
    [...outcomes.values()].flatMap(outcome =>
      outcome.status === 'conflict'
        ? outcome.conflicts.map(({ change }) => change.before?.id)
        : [],
    ),
  );
  const otherChanges = changes.filter(
    ({ before }) => !conflictingIds.has(before?.id),
  );
  const canSkipConflicts = otherChanges.some(
    ({ zone }) => outcomes.get(zone.id)?.status === 'conflict',
  );

  return (
    <>
      {failedZoneCount > 0 && (
        <Button
          label={`Retry ${formatCount(failedZoneCount, 'domain')}`}
          isDisabled={isOffline}
          onPress={() => onApply(changes)}
        />
      )}
      {canSkipConflicts && (
        <Button
          variant={failedZoneCount > 0 ? 'secondary' : 'primary'}
          label={`Skip ${formatCount(conflictingIds.size, 'record')}, apply the rest`}
          isDisabled={isOffline}
          onPress={() => onApply(otherChanges)}
        />
      )}
      <Button
        variant={
          failedZoneCount > 0 || canSkipConflicts ? 'secondary' : 'primary'
        }
        label="Done"
        onPress={onDone}
      />
    </>
  );
}
