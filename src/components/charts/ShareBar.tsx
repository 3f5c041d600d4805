import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';

/** `share` is the segment's part of the bar's length, from 0 to 1. */
export type BarSegment = { share: number; color: ColorName };

type Props = { segments: BarSegment[]; height: number };

/** A decorative stacked bar. A share above 0 is never narrower than `height`. */
export function ShareBar({ segments, height }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="flex-row gap-0.5 rounded-full bg-surface-elevated"
      style={{ height }}
    >
      {segments
        .filter(({ share }) => share > 0)
        .map(({ share, color }, index) => (
          <View
            key={index}
            className="shrink rounded-full"
            style={{
              width: `${share * 100}%`,
              minWidth: height,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </View>
  );
}
