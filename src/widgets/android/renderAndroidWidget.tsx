// The library calls widget components as plain functions, where React Compiler's hook would throw.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  type FlexWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type {
  WidgetContent,
  WidgetNotice,
  WidgetTraffic,
} from '@/services/widgetHost';
import type { ColorScheme } from '@/theme/colors';
import {
  formatSnapshot,
  getAccessibilityLabel,
  NOTICE_ICONS,
  WIDGET_RADIUS,
} from '../widgetAppearance';
import { buildIconSvg, buildSparklineSvg, type WidgetSize } from './widgetSvg';
import { getHexColor, WidgetText } from './WidgetText';

const PADDING = 14;
const MEDIUM_MIN_WIDTH = 300;
const TOTALS_HEIGHT = 104;
const MIN_SPARKLINE_HEIGHT = 8;
// The alpha channel of a 13% tint.
const TINT_ALPHA = '21';

const FILL: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent' };
const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

type Props<Content> = {
  content: Content;
  scheme: ColorScheme;
  size: WidgetSize;
};

function Metric({
  label,
  value,
  scheme,
}: {
  label: string;
  value: string;
  scheme: ColorScheme;
}): ReactElement {
  return (
    <FlexWidget style={{ marginLeft: 16 }}>
      <WidgetText scheme={scheme} color="muted" text={label} />
      <WidgetText scheme={scheme} variant="label" text={value} />
    </FlexWidget>
  );
}

function MediumTotals({ content, scheme }: Props<WidgetTraffic>): ReactElement {
  const { requests, traffic, threats, time } = formatSnapshot(content.snapshot);
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={ROW}>
        <FlexWidget style={{ flex: 1, marginRight: 12 }}>
          <WidgetText scheme={scheme} variant="name" text={content.title} />
        </FlexWidget>
        <WidgetText scheme={scheme} color="muted" text={time} />
      </FlexWidget>
      <FlexWidget style={ROW}>
        <FlexWidget style={{ flex: 1 }}>
          <WidgetText scheme={scheme} variant="display" text={requests} />
          <WidgetText scheme={scheme} color="muted" text="requests · 24 h" />
        </FlexWidget>
        <Metric scheme={scheme} label="Traffic" value={traffic} />
        <Metric scheme={scheme} label="Threats" value={threats} />
      </FlexWidget>
    </FlexWidget>
  );
}

function SmallTotals({ content, scheme }: Props<WidgetTraffic>): ReactElement {
  const { requests, summary, time } = formatSnapshot(content.snapshot);
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <WidgetText scheme={scheme} variant="name" text={content.title} />
      <WidgetText scheme={scheme} variant="title" text={requests} />
      <WidgetText scheme={scheme} color="muted" text={`requests · ${time}`} />
      <FlexWidget style={{ marginTop: 4 }}>
        <WidgetText scheme={scheme} text={summary} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TrafficBody(props: Props<WidgetTraffic>): ReactElement {
  const { content, scheme, size } = props;
  const Totals = size.width >= MEDIUM_MIN_WIDTH ? MediumTotals : SmallTotals;
  const sparklineSize = {
    width: size.width,
    height: Math.max(size.height - TOTALS_HEIGHT, MIN_SPARKLINE_HEIGHT),
  };
  return (
    <FlexWidget style={FILL}>
      <FlexWidget
        style={{
          flex: 1,
          width: 'match_parent',
          paddingTop: PADDING,
          paddingHorizontal: PADDING,
        }}
      >
        <Totals {...props} />
      </FlexWidget>
      <SvgWidget
        style={sparklineSize}
        svg={buildSparklineSvg(
          content.snapshot.hourlyRequests,
          sparklineSize,
          getHexColor(scheme, 'primary'),
        )}
      />
    </FlexWidget>
  );
}

function NoticeBody({ content, scheme }: Props<WidgetNotice>): ReactElement {
  const icon = NOTICE_ICONS[content.state];
  const color = getHexColor(scheme, icon.color);
  return (
    <FlexWidget
      style={{ ...FILL, padding: PADDING, justifyContent: 'space-between' }}
    >
      <FlexWidget
        style={{
          padding: 10,
          borderRadius: 12,
          backgroundColor: `${color}${TINT_ALPHA}`,
        }}
      >
        <SvgWidget
          style={{ width: 20, height: 20 }}
          svg={buildIconSvg(icon.path, color)}
        />
      </FlexWidget>
      <FlexWidget>
        <WidgetText scheme={scheme} variant="label" text={content.title} />
        <WidgetText
          scheme={scheme}
          color="muted"
          maxLines={3}
          text={content.message}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function AndroidWidget({
  content,
  scheme,
  size,
}: Props<WidgetContent>): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={getAccessibilityLabel(content)}
      style={{
        ...FILL,
        overflow: 'hidden',
        borderRadius: WIDGET_RADIUS,
        backgroundColor: getHexColor(scheme, 'surface'),
      }}
    >
      {content.state === 'ready' ? (
        <TrafficBody content={content} scheme={scheme} size={size} />
      ) : (
        <NoticeBody content={content} scheme={scheme} size={size} />
      )}
    </FlexWidget>
  );
}

/** Returns both themes. The launcher shows the one that matches the system's. */
export function renderAndroidWidget(
  content: WidgetContent,
  size: WidgetSize,
): WidgetRepresentation {
  return {
    light: <AndroidWidget content={content} scheme="light" size={size} />,
    dark: <AndroidWidget content={content} scheme="dark" size={size} />,
  };
}
