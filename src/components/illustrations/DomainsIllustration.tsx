import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function DomainsIllustration(): ReactNode {
  return (
    <Illustration>
      <Circle cx={84} cy={76} r={42} fill={PAINTS.teal} />
      <Ellipse cx={84} cy={76} rx={18} ry={42} />
      <Path d="M45 62h78M45 90h78" />
      <Path
        d="M122 66s-18-15-18-29a18 18 0 0 1 36 0c0 14-18 29-18 29Z"
        fill={PAINTS.violet}
      />
      <Circle cx={122} cy={37} r={6} fill={PAINTS.white} />
    </Illustration>
  );
}
