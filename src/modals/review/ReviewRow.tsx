import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChangeRow } from '@/components/ChangeRow';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeMailRoute, formatDependents } from '@/dns/dependents';
import type { DnsChange, DnsRecord } from '@/dns/types';

type Props = {
  change: DnsChange;
  isChecked: boolean;
  findDependents: (change: DnsChange) => DnsRecord[];
  onToggle: (change: DnsChange) => void;
};

/** Dependents are a warning when they carry mail or the record leaves its name, and a note otherwise. */
function describeImpact(
  { before, after, zone }: DnsChange,
  dependents: DnsRecord[],
): { note?: string; warning?: string } {
  if (!before || dependents.length === 0) return {};
  const usage = `Name used by ${formatDependents(dependents, zone.name)}`;
  const mailRoute = describeMailRoute(before, dependents, zone.name);
  if (mailRoute) {
    const hasOnlyMailDependents = dependents.every(({ type }) => type === 'MX');
    return {
      warning: mailRoute,
      note: hasOnlyMailDependents ? undefined : usage,
    };
  }
  return before.name === after?.name
    ? { note: usage }
    : { warning: `${usage}.` };
}

export const ReviewRow = memo(function ReviewRow({
  change,
  isChecked,
  findDependents,
  onToggle,
}: Props): ReactNode {
  const { note, warning } = describeImpact(change, findDependents(change));
  return (
    <>
      <ChangeRow
        isPlanned
        role="checkbox"
        aria-checked={isChecked}
        leading={<Checkbox isChecked={isChecked} />}
        change={change}
        zoneName={change.zone.name}
        note={note}
        onPress={() => onToggle(change)}
      />
      {warning !== undefined && (
        <View className="flex-row items-center gap-2 bg-warning/tint px-3.5 py-2.5">
          <Icon icon={TriangleAlert} color="warning" size={15} />
          <Text variant="caption" color="warning" className="flex-1">
            {warning}
          </Text>
        </View>
      )}
    </>
  );
});
