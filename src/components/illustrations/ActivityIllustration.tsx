import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function ActivityIllustration(): ReactNode {
  return (
    <Illustration>
      <Rect x={48} y={28} width={70} height={90} rx={10} fill={PAINTS.white} />
      <Rect x={68} y={20} width={30} height={16} rx={6} fill={PAINTS.teal} />
      <Path d="M62 56h1M74 56h30M62 74h1M74 74h16M62 92h1M74 92h12" />
      <Path d="M98 120c0-16 9-24 21-24s21 8 21 24Z" fill={PAINTS.violet} />
      <Circle cx={119} cy={82} r={13} fill={PAINTS.violet} />
    </Illustration>
  );
}
