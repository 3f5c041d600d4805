import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ErrorIllustration(): ReactNode {
  return (
    <Illustration>
      <Path
        d="M60 88a19 19 0 0 1-2-38 30 30 0 0 1 58-4 21 21 0 0 1 6 42Z"
        fill={PAINTS.violet}
      />
      <Path d="m94 64-18 32h14l-5 26 25-36H95l9-22Z" fill={PAINTS.amber} />
      <Path
        d="M72 50a16 16 0 0 1 14-13"
        stroke={PAINTS.white}
        strokeWidth={5}
      />
    </Illustration>
  );
}
