import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme/colors';
import { Text } from '../Text';
import { CHART_HEIGHT, PLOT_BOTTOM, type ChartLayout } from './chartLayout';
import { buildChartPaths, type ChartPoint } from './chartPaths';
import { Curve } from './Curve';

const STROKE_WIDTH = 2;
const LABEL_GAP = 8;
const LABEL_HEIGHT = 16;
const TIME_LABEL_WIDTH = 56;
// Keeps a label that is centred on the first bucket inside the card's padding.
const MIN_TIME_LABEL_X = 10;

function AxisLabel({
  label,
  style,
}: {
  label: string;
  style: TextStyle;
}): ReactNode {
  return (
    <Text
      variant="small"
      weight="normal"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      className="absolute"
      style={style}
    >
      {label}
    </Text>
  );
}

/** The last bucket is incomplete. Its segment is dashed, so that it does not read as a drop in traffic. */
function SeriesLine({
  points,
  color,
}: {
  points: ChartPoint[];
  color: ColorName;
}): ReactNode {
  const colors = useColors();
  const complete = buildChartPaths(points.slice(0, -1), PLOT_BOTTOM);
  const incomplete = buildChartPaths(points.slice(-2), PLOT_BOTTOM);
  const [lastX, lastY] = points.at(-1) ?? [0, PLOT_BOTTOM];
  return (
    <>
      <Curve
        linePath={complete.linePath}
        areaPath={complete.areaPath + incomplete.areaPath}
        color={color}
        strokeWidth={STROKE_WIDTH}
      />
      <Path
        d={incomplete.linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray="1 5"
      />
      <Circle
        cx={lastX}
        cy={lastY}
        r={2.5}
        fill={colors.surface}
        stroke={colors[color]}
        strokeWidth={1.5}
      />
    </>
  );
}

/** The part of a `LineChart` that a scrub leaves unchanged: grid, lines and axis labels. */
export function ChartPlot({ layout }: { layout: ChartLayout }): ReactNode {
  const { width, plotWidth, lines, valueTicks, timeTicks } = layout;
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={CHART_HEIGHT}>
        {valueTicks.map(({ y }) => (
          <Line
            key={y}
            x1={0}
            x2={plotWidth}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray={y === PLOT_BOTTOM ? undefined : '3 4'}
          />
        ))}
        {lines.map(({ label, color, points }) => (
          <SeriesLine key={label} color={color} points={points} />
        ))}
      </Svg>
      {valueTicks.map(({ y, label }) => (
        <AxisLabel
          key={y}
          label={label}
          style={{
            top: y - LABEL_HEIGHT / 2,
            left: plotWidth + LABEL_GAP,
            width: width - plotWidth,
          }}
        />
      ))}
      {timeTicks.map(({ x, label }) => (
        <AxisLabel
          key={x}
          label={label}
          style={{
            top: PLOT_BOTTOM + LABEL_GAP,
            left: Math.max(x, MIN_TIME_LABEL_X) - TIME_LABEL_WIDTH / 2,
            width: TIME_LABEL_WIDTH,
            textAlign: 'center',
          }}
        />
      ))}
    </View>
  );
}
