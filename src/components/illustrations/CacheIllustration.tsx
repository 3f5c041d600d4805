import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function CacheIllustration(): ReactNode {
  return (
    <Illustration>
      <Rect x={56} y={26} width={72} height={62} rx={9} fill={PAINTS.violet} />
      <Rect x={42} y={42} width={76} height={68} rx={9} fill={PAINTS.white} />
      <Path
        d="M42 60v-9a9 9 0 0 1 9-9h58a9 9 0 0 1 9 9v9Z"
        fill={PAINTS.teal}
      />
      <Path d="M56 77h32M56 93h22" />
      <Path d="m131 38-32 42h19l-6 32 32-44h-19Z" fill={PAINTS.amber} />
    </Illustration>
  );
}
