import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';

const TRACK_HEIGHT = 28;

type Props = { values: number[]; color: ColorName };

/** Decorative columns without axes, scaled from zero to the maximum of `values`. */
export function BarChart({ values, color }: Props): ReactNode {
  const backgroundColor = useColors()[color];
  const maxValue = Math.max(...values) || 1;
  return (
    <View
      aria-hidden
      className="flex-row gap-1"
      style={{ height: TRACK_HEIGHT }}
    >
      {values.map((value, index) => (
        <View
          key={index}
          className="flex-1 justify-end overflow-hidden rounded bg-surface-elevated"
        >
          <View
            style={{
              backgroundColor,
              height: Math.round((TRACK_HEIGHT * value) / maxValue),
            }}
          />
        </View>
      ))}
    </View>
  );
}
