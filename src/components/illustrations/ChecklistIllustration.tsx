import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ChecklistIllustration(): ReactNode {
  return (
    <Illustration>
      <Rect x={52} y={28} width={72} height={90} rx={10} fill={PAINTS.white} />
      <Rect x={72} y={20} width={32} height={16} rx={6} fill={PAINTS.violet} />
      <Path d="m64 56 4 4 7-8M84 56h26m-46 22 4 4 7-8M84 78h14" />
      <Circle cx={118} cy={100} r={20} fill={PAINTS.teal} />
      <Path d="m109 100 7 7 12-13" stroke={PAINTS.white} strokeWidth={5} />
    </Illustration>
  );
}
