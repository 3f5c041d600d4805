import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DiffLine } from '@/dns/describeChange';
import { Text } from './Text';

const LINE_STYLES = {
  removed: {
    sign: '-',
    label: 'Before',
    color: 'danger',
    className: 'bg-danger/tint',
  },
  added: {
    sign: '+',
    label: 'After',
    color: 'success',
    className: 'bg-success/tint',
  },
} as const;

type Props = { lines: DiffLine[] };

/** Goes inside a `Card`. */
export function DiffLines({ lines }: Props): ReactNode {
  return lines.map(({ kind, text }) => {
    const { sign, label, color, className } = LINE_STYLES[kind];
    return (
      <View
        key={kind}
        accessible
        role="group"
        aria-label={`${label}: ${text}`}
        className={clsx('flex-row gap-2 px-3.5 py-1.5', className)}
      >
        <Text variant="mono" color={color}>
          {sign}
        </Text>
        <Text variant="mono" color={color} className="flex-1">
          {text}
        </Text>
      </View>
    );
  });
}
