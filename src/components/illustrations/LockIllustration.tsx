import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function LockIllustration(): ReactNode {
  return (
    <Illustration>
      <Path
        d="M64 62V48a25 25 0 0 1 50 0v14h-12V48a13 13 0 0 0-26 0v14Z"
        fill={PAINTS.white}
      />
      <Rect x={52} y={60} width={74} height={56} rx={12} fill={PAINTS.violet} />
      <Path d="M89 90v12" />
      <Circle cx={89} cy={83} r={7} fill={PAINTS.white} />
      <Path
        d="m136 28 4 10 10 4-10 4-4 10-4-10-10-4 10-4Z"
        fill={PAINTS.teal}
        strokeWidth={3}
      />
    </Illustration>
  );
}
