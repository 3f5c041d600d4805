import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function RecordsIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M90 20v100M68 120h44" />
      <Path d="M58 30h68l18 15-18 15H58Z" fill={PAINTS.teal} />
      <Path d="M122 70H56L38 85l18 15h66Z" fill={PAINTS.violet} />
      <Path
        d="M72 45h42M66 85h10M88 85h20"
        stroke={PAINTS.white}
        strokeWidth={5}
      />
    </Illustration>
  );
}
