import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function SearchIllustration(): ReactNode {
  return (
    <Illustration>
      <Rect x={46} y={24} width={68} height={86} rx={10} fill={PAINTS.violet} />
      <Path
        d="M60 42h36M60 56h14M60 70h6"
        stroke={PAINTS.white}
        strokeWidth={5}
      />
      <Path d="m120 98 16 17" strokeWidth={9} />
      <Circle cx={102} cy={78} r={25} fill={PAINTS.white} />
      <Path d="M89 77a13 13 0 0 1 12-12" stroke={PAINTS.teal} strokeWidth={5} />
    </Illustration>
  );
}
