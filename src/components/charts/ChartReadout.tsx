import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import type { ChartData } from './chartData';
import { formatBucket, formatChartValue } from './chartLabels';
import { LegendDot } from './LegendDot';

type Props = {
  data: ChartData;
  /** Undefined shows the totals of the whole period. */
  selectedIndex: number | undefined;
  badge: ReactNode;
};

/** Every text is one line, so that the plot below keeps its position during a scrub. */
export function ChartReadout({ data, selectedIndex, badge }: Props): ReactNode {
  const period =
    selectedIndex === undefined
      ? data.periodLabel
      : formatBucket(data, selectedIndex);
  return (
    <View className="pb-2">
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {`${data.title} · ${period}`}
        </Text>
        {selectedIndex === undefined && badge}
      </View>
      <View className="min-h-10 flex-row items-center justify-between gap-2">
        <Text
          variant="title"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {formatChartValue(data, data.totals, selectedIndex)}
        </Text>
        {data.series.length > 1 && (
          <View>
            {data.series.map(({ label, color, values }) => (
              <View
                key={label}
                className="flex-row items-center justify-end gap-1.5"
              >
                <Text
                  variant="caption"
                  color="muted"
                  isTabular
                  maxFontSizeMultiplier={1.3}
                >
                  {`${label} ${formatChartValue(data, values, selectedIndex)}`}
                </Text>
                <LegendDot color={color} />
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
