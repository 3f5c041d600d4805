import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { ChartData } from './chartData';
import { describeBucket, describeChart } from './chartLabels';
import { CHART_HEIGHT, computeChartLayout } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import { ChartScrubber } from './ChartScrubber';

type Selection = { index: number | undefined };

type Props = {
  data: ChartData;
  /** Shown beside the title while no bucket is selected. */
  badge?: ReactNode;
};

type FrameProps = Props & {
  selectionStore: StoreApi<Selection>;
  onWidthChange: (width: number) => void;
  children: ReactNode;
};

/** The only subscriber of `selectionStore`, so that a scrub renders neither `children` nor the chart's parent. */
function ChartFrame({
  data,
  badge,
  selectionStore,
  onWidthChange,
  children,
}: FrameProps): ReactNode {
  const selectedIndex = useStore(selectionStore, state => state.index);
  const lastIndex = data.timestamps.length - 1;

  // The summary precedes the first bucket and follows the last one.
  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const index =
      nativeEvent.actionName === 'increment'
        ? (selectedIndex ?? -1) + 1
        : (selectedIndex ?? lastIndex + 1) - 1;
    selectionStore.setState({
      index: index >= 0 && index <= lastIndex ? index : undefined,
    });
  }

  return (
    <View>
      <ChartReadout data={data} selectedIndex={selectedIndex} badge={badge} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${data.title} chart, ${data.periodLabel}`}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex ?? 0}
        aria-valuetext={
          selectedIndex === undefined
            ? describeChart(data)
            : describeBucket(data, selectedIndex)
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepSelection}
        onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {children}
      </View>
    </View>
  );
}

/** A time series with its readout, legend, axes and scrubbing. Place it in a `CardBlock`. */
export function LineChart({ data, badge }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [selectionStore] = useState(() =>
    createStore<Selection>(() => ({ index: undefined })),
  );
  const layout = width > 0 ? computeChartLayout(data, width) : undefined;

  return (
    <ChartFrame
      data={data}
      badge={badge}
      selectionStore={selectionStore}
      onWidthChange={setWidth}
    >
      {layout && (
        <>
          <ChartPlot layout={layout} />
          <ChartScrubber
            layout={layout}
            onSelectIndex={index => selectionStore.setState({ index })}
          />
        </>
      )}
    </ChartFrame>
  );
}
