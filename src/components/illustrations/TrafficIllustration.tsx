import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function TrafficIllustration(): ReactNode {
  return (
    <Illustration>
      <Path d="M74 96l-10 24M106 96l10 24M90 20v10" />
      <Rect x={44} y={30} width={92} height={66} rx={10} fill={PAINTS.white} />
      <Path d="M58 46h22" stroke={PAINTS.violet} strokeWidth={6} />
      <Path d="M58 78h32" stroke={PAINTS.teal} strokeWidth={6} />
      <Path d="M106 71l16-22" strokeDasharray="0.1 8.5" />
      <Circle cx={95} cy={78} r={6} fill={PAINTS.teal} />
    </Illustration>
  );
}
