import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function CacheIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M46 40v62c0 8 16 14 36 14s36-6 36-14V40Z" fill={PAINTS.teal} />
      <Path d="M46 61c0 8 16 14 36 14s36-6 36-14M46 82c0 8 16 14 36 14s36-6 36-14" />
      <Ellipse cx={82} cy={40} rx={36} ry={14} fill={PAINTS.white} />
      <Path d="m131 38-32 42h19l-6 32 32-44h-19Z" fill={PAINTS.amber} />
    </Illustration>
  );
}
