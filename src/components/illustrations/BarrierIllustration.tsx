import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function BarrierIllustration(): ReactNode {
  return (
    <Illustration>
      <G transform="rotate(-32 64 80)">
        <Rect x={60} y={72} width={92} height={16} rx={8} fill={PAINTS.white} />
        <Path d="M92 72h15v16H92ZM122 72h15v16h-15Z" fill={PAINTS.violet} />
      </G>
      <Path d="M48 114V80a16 16 0 0 1 32 0v34Z" fill={PAINTS.teal} />
      <Circle cx={64} cy={81} r={6} fill={PAINTS.white} />
      <Path d="M40 114h92" />
    </Illustration>
  );
}
