import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ImportIllustration(): ReactNode {
  return (
    <Illustration>
      <Path
        d="M60 22h40l24 24v62a8 8 0 0 1-8 8H60a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8Z"
        fill={PAINTS.white}
      />
      <Path d="M100 22v24h24Z" fill={PAINTS.teal} />
      <Path d="M65 46h20M65 62h8m9 0h26M65 78h8m9 0h12M65 94h8" />
      <Circle cx={118} cy={100} r={20} fill={PAINTS.violet} />
      <Path d="M118 90v19m-8-8 8 8 8-8" stroke={PAINTS.white} strokeWidth={5} />
    </Illustration>
  );
}
