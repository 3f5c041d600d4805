import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function SelectionIllustration(): ReactNode {
  return (
    <Illustration>
      <Rect x={46} y={26} width={84} height={24} rx={8} fill={PAINTS.white} />
      <Rect x={46} y={58} width={84} height={24} rx={8} fill={PAINTS.teal} />
      <Rect x={46} y={90} width={84} height={24} rx={8} fill={PAINTS.white} />
      <Path d="M58 70h28" stroke={PAINTS.white} strokeWidth={5} />
      <Path d="m106 68 32 13-14 6-6 14Z" fill={PAINTS.violet} />
    </Illustration>
  );
}
