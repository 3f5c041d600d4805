import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/ChipGroup';
import { COMMON_TYPES, getRecordType, OTHER_TYPES } from '@/dns/recordTypes';
import { useMenu } from '@/hooks/useSheets';

type Props = { type: string; onChange: (type: string) => void };

export function TypeChooser({ type, onChange }: Props): ReactNode {
  const openMenu = useMenu();
  const chipTypes = COMMON_TYPES.includes(type)
    ? COMMON_TYPES
    : [...COMMON_TYPES, type];

  function openTypePicker(): void {
    openMenu({
      title: 'Record type',
      items: [...COMMON_TYPES, ...OTHER_TYPES].map(itemType => ({
        label: itemType,
        description: getRecordType(itemType)?.title,
        isSelected: itemType === type,
        onPress: () => onChange(itemType),
      })),
    });
  }

  return (
    <ChipGroup
      label="Record type"
      options={chipTypes.map(value => ({ value, label: value }))}
      value={type}
      onChange={onChange}
      action={{ label: 'More', onPress: openTypePicker }}
    />
  );
}
