import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ServerIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M56 48v6a8 8 0 0 0 8 8h52a8 8 0 0 0 8-8v-6M90 42v34" />
      <Circle cx={56} cy={38} r={11} fill={PAINTS.white} />
      <Circle cx={90} cy={30} r={12} fill={PAINTS.violet} />
      <Circle cx={124} cy={38} r={11} fill={PAINTS.white} />
      <Rect x={56} y={76} width={68} height={21} rx={7} fill={PAINTS.teal} />
      <Rect x={56} y={97} width={68} height={21} rx={7} fill={PAINTS.teal} />
      <Path
        d="M68 86.5h1M68 107.5h1M90 86.5h22M90 107.5h22"
        stroke={PAINTS.white}
        strokeWidth={5}
      />
    </Illustration>
  );
}
