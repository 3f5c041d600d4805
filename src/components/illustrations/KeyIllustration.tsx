import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function KeyIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="m90 60-42 42v14h16v-9h10V97h10l20-22Z" fill={PAINTS.violet} />
      <Circle cx={110} cy={54} r={28} fill={PAINTS.teal} />
      <Circle cx={118} cy={46} r={8} fill={PAINTS.white} />
    </Illustration>
  );
}
