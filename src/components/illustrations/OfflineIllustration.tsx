import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function OfflineIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M46 72c-22 0-22 30-2 36M134 72c20 0 22-24 6-34M76 62h12M76 82h12M92 26v10M76 30l5 9M108 30l-5 9" />
      <Path d="M76 50H66a22 22 0 0 0 0 44h10Z" fill={PAINTS.teal} />
      <Path d="M104 50h10a22 22 0 0 1 0 44h-10Z" fill={PAINTS.violet} />
    </Illustration>
  );
}
