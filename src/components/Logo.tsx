import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import palettes from '@/theme/palettes.json';

const { background, primary, warning } = palettes.dark;

type Props = { size: number };

export function Logo({ size }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect
        x={1}
        y={1}
        width={94}
        height={94}
        rx={26}
        fill={background}
        stroke={primary}
        strokeWidth={2}
      />
      <G fill="none" stroke={primary} strokeWidth={5}>
        <Circle cx={47} cy={50} r={24} />
        <Ellipse cx={47} cy={50} rx={10} ry={24} />
        <Path d="M23 50h48" />
      </G>
      <Circle cx={66} cy={31} r={14} fill={background} />
      <Circle cx={66} cy={31} r={9} fill={warning} />
    </Svg>
  );
}
