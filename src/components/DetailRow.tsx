import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { CardBlock } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: string };

/** A label with a short value at its right. */
export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <CardBlock className="flex-row justify-between gap-4">
      <Text color="muted" className="max-w-[50%]">
        {label}
      </Text>
      <Text selectable weight="semibold" className="flex-1 text-right">
        {value}
      </Text>
    </CardBlock>
  );
}

/** A technical value that a tap copies. */
export function CopyRow({
  label,
  value,
  isLabelHidden,
}: Props & { isLabelHidden?: boolean }): ReactNode {
  const copyValue = useCopy();
  return (
    <Row
      aria-label={`Copy ${label}: ${value}`}
      title={
        !isLabelHidden && (
          <Text variant="caption" color="muted">
            {label}
          </Text>
        )
      }
      subtitle={<Text variant="mono">{value}</Text>}
      trailing={<Icon icon={Copy} color="muted" size={18} />}
      onPress={() => copyValue(value, label)}
    />
  );
}
