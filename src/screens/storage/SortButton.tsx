import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { useMenu } from '@/hooks/useSheets';
import type { SortOrder } from './storageItems';

const SORT_ORDERS = ['name', 'size'] as const;

const ORDER_STYLES = {
  name: { label: 'Name', description: 'A to Z', icon: ArrowDownAZ },
  size: {
    label: 'Size',
    description: 'Largest first',
    icon: ArrowDownWideNarrow,
  },
};

type Props = { order: SortOrder; onChange: (order: SortOrder) => void };

export function SortButton({ order, onChange }: Props): ReactNode {
  const openMenu = useMenu();
  return (
    <IconButton
      icon={ORDER_STYLES[order].icon}
      label={`Sort. Current: ${ORDER_STYLES[order].label}`}
      onPress={() =>
        openMenu({
          title: 'Sort by',
          items: SORT_ORDERS.map(option => ({
            ...ORDER_STYLES[option],
            isSelected: option === order,
            onPress: () => onChange(option),
          })),
        })
      }
    />
  );
}
