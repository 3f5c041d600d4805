import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ComputeIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M80 94c-2 12 3 21 10 28 7-7 12-16 10-28Z" fill={PAINTS.amber} />
      <Path
        d="M70 68 52 86v18l22-12ZM110 68l18 18v18l-22-12Z"
        fill={PAINTS.violet}
      />
      <Path
        d="M90 16c23 17 28 46 17 78H73c-11-32-6-61 17-78Z"
        fill={PAINTS.teal}
      />
      <Circle cx={90} cy={54} r={10} fill={PAINTS.white} />
      <Path d="M82 80h16" stroke={PAINTS.white} strokeWidth={5} />
    </Illustration>
  );
}
