import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function HistoryIllustration(): ReactNode {
  return (
    <Illustration>
      <Circle cx={94} cy={66} r={42} fill={PAINTS.violet} />
      <Circle cx={94} cy={66} r={29} fill={PAINTS.white} />
      <Path d="M94 50v16l12 8" />
      <Circle cx={58} cy={98} r={20} fill={PAINTS.teal} />
      <Path
        d="m54 88-6 6 6 6M48 94h13a6 6 0 0 1 0 13h-3"
        stroke={PAINTS.white}
      />
    </Illustration>
  );
}
