import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function FirewallIllustration(): ReactNode {
  return (
    <Illustration>
      <Circle cx={104} cy={52} r={18} fill={PAINTS.amber} />
      <Path d="M104 20v6M80 29l4 4M128 29l-4 4" />
      <Rect x={46} y={54} width={86} height={57} rx={6} fill={PAINTS.teal} />
      <Rect x={75} y={73} width={29} height={19} fill={PAINTS.violet} />
      <Path d="M46 73h86M46 92h86M61 54v19M90 54v19M118 54v19M61 92v19M90 92v19M118 92v19" />
    </Illustration>
  );
}
