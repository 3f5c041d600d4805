import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function NotFoundIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="m44 40 31-10v72l-31 10Z" fill={PAINTS.teal} />
      <Path d="m75 30 31 10v72l-31-10Z" fill={PAINTS.white} />
      <Path d="m106 40 31-10v72l-31 10Z" fill={PAINTS.violet} />
      <Path d="M54 92c16-26 34 6 54-18" strokeDasharray="1 9" />
      <Path d="m115 52 13 13M128 52l-13 13" />
    </Illustration>
  );
}
