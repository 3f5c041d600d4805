import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Sparkline } from '@/components/charts/Sparkline';
import { Text } from '@/components/Text';
import type {
  WidgetContent,
  WidgetNotice,
  WidgetTraffic,
} from '@/services/widgetHost';
import { getTint, useColors } from '@/theme/colors';
import {
  formatSnapshot,
  getAccessibilityLabel,
  NOTICE_ICONS,
  WIDGET_RADIUS,
} from './widgetAppearance';

export type WidgetFamily = 'small' | 'medium';

const CARD_HEIGHT = 164;

const FAMILIES = {
  small: { maxWidth: 172, sparklineHeight: 50 },
  medium: { maxWidth: 360, sparklineHeight: 62 },
};

/** A widget has a fixed size, so its text does not grow with the system's text size. */
function WidgetText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}

function Metric({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View>
      <WidgetText color="muted">{label}</WidgetText>
      <WidgetText variant="label" weight="bold">
        {value}
      </WidgetText>
    </View>
  );
}

function MediumTotals({ title, snapshot }: WidgetTraffic): ReactNode {
  const { requests, traffic, threats, time } = formatSnapshot(snapshot);
  return (
    <View className="flex-1 gap-1 px-3.5 pt-3.5">
      <View className="flex-row gap-3">
        <WidgetText weight="semibold" ellipsizeMode="middle" className="flex-1">
          {title}
        </WidgetText>
        <WidgetText color="muted">{time}</WidgetText>
      </View>
      <View className="flex-row items-center gap-4">
        <View className="grow">
          <WidgetText variant="display">{requests}</WidgetText>
          <WidgetText color="muted">requests · 24 h</WidgetText>
        </View>
        <Metric label="Traffic" value={traffic} />
        <Metric label="Threats" value={threats} />
      </View>
    </View>
  );
}

function SmallTotals({ title, snapshot }: WidgetTraffic): ReactNode {
  const { requests, summary, time } = formatSnapshot(snapshot);
  return (
    <View className="flex-1 pl-3.5 pr-2 pt-3.5">
      <WidgetText weight="semibold" ellipsizeMode="middle">
        {title}
      </WidgetText>
      <WidgetText variant="title" className="mt-0.5">
        {requests}
      </WidgetText>
      <WidgetText variant="small" weight="normal" color="muted">
        requests · {time}
      </WidgetText>
      <WidgetText variant="small" weight="normal" className="mt-1">
        {summary}
      </WidgetText>
    </View>
  );
}

function NoticeBody({ state, title, message }: WidgetNotice): ReactNode {
  const icon = NOTICE_ICONS[state];
  const color = useColors()[icon.color];
  return (
    <View className="flex-1 justify-between p-3.5">
      <View
        className="h-10 w-10 items-center justify-center rounded-field"
        style={{ backgroundColor: getTint(color) }}
      >
        <Svg width={20} height={20} viewBox="0 0 24 24">
          <Path
            d={icon.path}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View className="gap-0.5">
        <WidgetText variant="body" weight="semibold">
          {title}
        </WidgetText>
        <WidgetText color="muted" numberOfLines={3}>
          {message}
        </WidgetText>
      </View>
    </View>
  );
}

type Props = { content: WidgetContent; family: WidgetFamily };

/** Draws a widget inside the app. */
export function WidgetCard({ content, family }: Props): ReactNode {
  const { maxWidth, sparklineHeight } = FAMILIES[family];
  const Totals = family === 'medium' ? MediumTotals : SmallTotals;
  return (
    <View
      accessible
      role="img"
      aria-label={getAccessibilityLabel(content)}
      className="w-full self-center overflow-hidden border border-border bg-surface"
      style={{
        height: CARD_HEIGHT,
        maxWidth,
        borderRadius: WIDGET_RADIUS,
      }}
    >
      {content.state === 'ready' ? (
        <>
          <Totals {...content} />
          <Sparkline
            values={content.snapshot.hourlyRequests}
            color="primary"
            height={sparklineHeight}
          />
        </>
      ) : (
        <NoticeBody {...content} />
      )}
    </View>
  );
}
