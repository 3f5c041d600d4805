import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { DiffLines } from '@/components/DiffLines';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ZoneOutcome } from '@/dns-changes/applyDnsChanges';
import { describeCacheTime } from '@/dns/dependents';
import { getDiffLines } from '@/dns/describeChange';
import type { DnsChange } from '@/dns/types';
import { groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { getErrorMessage } from '@/lib/errors';
import { formatCount, formatInteger } from '@/lib/formatNumber';

const STATUS_ICONS = {
  waiting: { icon: CircleDashed, color: 'muted' },
  applied: { icon: CircleCheck, color: 'success' },
  conflict: { icon: GitCompareArrows, color: 'warning' },
  failed: { icon: CircleX, color: 'danger' },
  unconfirmed: { icon: CircleQuestionMark, color: 'warning' },
} as const;

type Props = {
  changes: DnsChange[];
  /** By zone id. */
  outcomes: ReadonlyMap<string, ZoneOutcome>;
  isApplying: boolean;
};

type OutcomeRowProps = {
  zoneName: string;
  changeCount: number;
  outcome: ZoneOutcome | undefined;
};

function describeOutcome(
  outcome: ZoneOutcome | undefined,
  changeCount: number,
): string {
  if (!outcome) return 'Waiting';
  switch (outcome.status) {
    case 'applied':
      return `${formatCount(changeCount, 'change')} saved`;
    case 'conflict':
      return `Stopped: ${formatCount(outcome.conflicts.length, 'record was', 'records were')} changed elsewhere`;
    default:
      return outcome.appliedCount > 0
        ? `${formatInteger(outcome.appliedCount)} of ${formatInteger(changeCount)} saved. ${getErrorMessage(outcome.error)}`
        : getErrorMessage(outcome.error);
  }
}

// One zone is one list row, so the number of diffs that it mounts must be bounded.
const MAX_CONFLICT_DIFFS = 10;

const OutcomeRow = memo(function OutcomeRow({
  zoneName,
  changeCount,
  outcome,
}: OutcomeRowProps): ReactNode {
  const conflicts = outcome?.status === 'conflict' ? outcome.conflicts : [];
  return (
    <>
      <Row
        leading={
          <Icon {...STATUS_ICONS[outcome?.status ?? 'waiting']} size={22} />
        }
        title={toDisplayName(zoneName)}
        subtitle={describeOutcome(outcome, changeCount)}
      />
      {conflicts
        .slice(0, MAX_CONFLICT_DIFFS)
        .map(({ change: { before }, current }) => (
          <DiffLines
            key={before?.id}
            lines={getDiffLines({ before, after: current }, zoneName)}
          />
        ))}
    </>
  );
});

function OutcomeSummary({
  changes,
  outcomes,
  isApplying,
  zoneCount,
}: Props & { zoneCount: number }): ReactNode {
  const zoneTotal = formatCount(zoneCount, 'domain');
  if (isApplying) {
    return (
      <Card>
        <CardBlock className="min-h-[68px] justify-center gap-2.5">
          <Text weight="semibold" isTabular>
            {formatInteger(outcomes.size)} of {zoneTotal} done
          </Text>
          <ProgressBar
            label="Applying changes"
            completedCount={outcomes.size}
            totalCount={zoneCount}
          />
        </CardBlock>
      </Card>
    );
  }
  const appliedZoneCount = [...outcomes.values()].filter(
    ({ status }) => status === 'applied',
  ).length;
  return appliedZoneCount === zoneCount ? (
    <Notice
      icon={CircleCheck}
      color="success"
      title={`Saved in ${zoneTotal}`}
      message={describeCacheTime(changes) ?? 'You can undo this from History.'}
    />
  ) : (
    <Notice
      icon={TriangleAlert}
      color="warning"
      title={`Saved in ${formatInteger(appliedZoneCount)} of ${zoneTotal}`}
      message="Trying again is safe: nothing is applied twice."
    />
  );
}

export function OutcomeList(props: Props): ReactNode {
  const { changes, outcomes, isApplying } = props;
  const zones = Array.from(
    groupBy(changes, change => change.zone.id),
    ([id, zoneChanges]) => ({
      id,
      name: zoneChanges[0].zone.name,
      changeCount: zoneChanges.length,
    }),
  );
  const needsAttention = (zone: { id: string }): boolean =>
    !isApplying && outcomes.get(zone.id)?.status !== 'applied';

  return (
    <CardList
      sections={[
        { key: 'unfinished', items: zones.filter(needsAttention) },
        { key: 'others', items: zones.filter(zone => !needsAttention(zone)) },
      ]}
      getItemKey={zone => zone.id}
      renderItem={zone => (
        <OutcomeRow
          zoneName={zone.name}
          changeCount={zone.changeCount}
          outcome={outcomes.get(zone.id)}
        />
      )}
      header={
        <View role="status" className="pb-3">
          <OutcomeSummary {...props} zoneCount={zones.length} />
        </View>
      }
      scrollResetKey={String(isApplying)}
    />
  );
}
