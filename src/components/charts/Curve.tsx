import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme/colors';

type Props = {
  linePath: string;
  areaPath: string;
  color: ColorName;
  strokeWidth: number;
};

/** A line over a fading fill, for use within an `Svg`. */
export function Curve({
  linePath,
  areaPath,
  color,
  strokeWidth,
}: Props): ReactNode {
  const gradientId = useId();
  const paint = useColors()[color];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={paint} stopOpacity={0.3} />
          <Stop offset="1" stopColor={paint} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={paint}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
