import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode; className?: string };

/** A bordered group of `Row`s and `CardBlock`s. Each draws a top border, and the card clips the first one. */
export function Card({ children, className }: Props): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border border-border bg-surface',
        className,
      )}
    >
      <View className="-mt-px">{children}</View>
    </View>
  );
}

/** A padded part of a card, for content that is not a `Row`. */
export function CardBlock({ children, className }: Props): ReactNode {
  return (
    <View className={clsx('border-t border-border px-3.5 py-3', className)}>
      {children}
    </View>
  );
}
