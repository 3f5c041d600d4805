import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { buildSparklinePaths } from './chartPaths';
import { Curve } from './Curve';

type Props = { values: number[]; color: ColorName; height: number };

/** A decorative curve without axes, as wide as its parent. */
export function Sparkline({ values, color, height }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Curve
            {...buildSparklinePaths(values, width, height)}
            color={color}
            strokeWidth={1.75}
          />
        </Svg>
      )}
    </View>
  );
}
