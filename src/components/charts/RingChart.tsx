import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme/colors';

const RADIUS = 20;
const THICKNESS = 7;

type Props = {
  /** The share of the ring that has `color`, from 0 to 1. */
  ratio: number;
  color: ColorName;
  remainderColor: ColorName;
};

function buildSegmentPath(startRatio: number, endRatio: number): string {
  return (
    arc()({
      innerRadius: RADIUS - THICKNESS,
      outerRadius: RADIUS,
      startAngle: 2 * Math.PI * startRatio,
      endAngle: 2 * Math.PI * endRatio,
    }) ?? ''
  );
}

export function RingChart({ ratio, color, remainderColor }: Props): ReactNode {
  const colors = useColors();
  const size = 2 * RADIUS;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${size} ${size}`}
    >
      <Path d={buildSegmentPath(0, ratio)} fill={colors[color]} />
      <Path d={buildSegmentPath(ratio, 1)} fill={colors[remainderColor]} />
    </Svg>
  );
}
