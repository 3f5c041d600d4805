import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function StorageIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M52 70v32a38 14 0 0 0 76 0V70Z" fill={PAINTS.violet} />
      <Path d="M52 38v32a38 14 0 0 0 76 0V38Z" fill={PAINTS.teal} />
      <Ellipse cx={90} cy={38} rx={38} ry={14} fill={PAINTS.white} />
      <Path d="m65 64 12 3M65 96l12 3" stroke={PAINTS.white} strokeWidth={5} />
    </Illustration>
  );
}
