import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardList, type CardSection } from '@/components/CardList';
import { CHANGE_KIND_LABELS } from '@/components/ChangeRow';
import { ChipGroup } from '@/components/ChipGroup';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { DnsChange } from '@/dns/types';
import { useDependentFinder } from '@/hooks/useDependentFinder';
import type { ToggleSet } from '@/hooks/useToggleSet';
import { groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { formatInteger } from '@/lib/formatNumber';
import type { DnsReview, OmittedItem } from '@/stores/dnsReviewStore';
import { ReplacementCard } from './ReplacementCard';
import { ReviewRow } from './ReviewRow';

const ALL_GROUPS = 'All';
const SELECT_ALL_MIN_CHANGES = 6;

/** `group` is the filter chip that the item belongs to. */
type Item = OmittedItem | { key: string; group: string; change: DnsChange };

type Props = {
  review: DnsReview;
  unchecked: ToggleSet<DnsChange>;
};

function buildItems({ changes, omitted = [] }: DnsReview): Item[] {
  return [
    ...changes.map((change, index) => ({
      key: `change:${index}`,
      group: CHANGE_KIND_LABELS[change.kind],
      change,
    })),
    ...omitted,
  ];
}

function buildSections(items: Item[]): CardSection<Item>[] {
  const itemsByTitle = groupBy(items, item =>
    'change' in item ? item.change.zone.name : item.group,
  );
  return Array.from(itemsByTitle, ([title, sectionItems]) => ({
    key: title,
    header: <SectionHeader title={toDisplayName(title)} />,
    items: sectionItems,
  }));
}

function SelectionSummary({
  review: { changes },
  unchecked,
}: Props): ReactNode {
  const isAllChecked = unchecked.items.size === 0;
  return (
    <View className="flex-row items-center justify-between gap-3 px-0.5 pb-3 pt-1">
      <Text variant="caption" color="muted" isTabular className="shrink">
        {formatInteger(changes.length - unchecked.items.size)} of{' '}
        {formatInteger(changes.length)} selected
      </Text>
      <TextButton
        label={isAllChecked ? 'Uncheck all' : 'Check all'}
        onPress={() => unchecked.setItems(new Set(isAllChecked ? changes : []))}
      />
    </View>
  );
}

export function ChangeChecklist({ review, unchecked }: Props): ReactNode {
  const [items] = useState(() => buildItems(review));
  const [chosenGroup, setChosenGroup] = useState(ALL_GROUPS);
  const findDependents = useDependentFinder();
  const itemsByGroup = groupBy(items, item => item.group);

  const header = (
    <View>
      {review.replacement && (
        <View className="pb-3">
          <ReplacementCard {...review.replacement} />
        </View>
      )}
      {review.changes.length === 0 ? (
        <View className="pb-3">
          <Notice
            icon={CircleCheck}
            title="Nothing to change"
            message={review.summary}
          />
        </View>
      ) : (
        review.summary !== undefined && (
          <Text color="muted" className="pb-3">
            {review.summary}
          </Text>
        )
      )}
      {itemsByGroup.size > 1 && (
        <View className="pb-3">
          <ChipGroup
            label="Filter changes"
            value={chosenGroup}
            onChange={setChosenGroup}
            options={[
              { value: ALL_GROUPS, label: ALL_GROUPS },
              ...Array.from(itemsByGroup, ([group, groupItems]) => ({
                value: group,
                label: `${group} ${formatInteger(groupItems.length)}`,
              })),
            ]}
          />
        </View>
      )}
      {review.changes.length >= SELECT_ALL_MIN_CHANGES && (
        <SelectionSummary review={review} unchecked={unchecked} />
      )}
    </View>
  );

  return (
    <CardList
      sections={buildSections(itemsByGroup.get(chosenGroup) ?? items)}
      getItemKey={item => item.key}
      renderItem={item =>
        'change' in item ? (
          <ReviewRow
            change={item.change}
            isChecked={!unchecked.items.has(item.change)}
            findDependents={findDependents}
            onToggle={unchecked.toggleItem}
          />
        ) : (
          <Row title={item.title} subtitle={item.description} />
        )
      }
      header={header}
      scrollResetKey={chosenGroup}
    />
  );
}
