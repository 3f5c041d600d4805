import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Row } from '../Row';
import { Text } from '../Text';
import { ShareBar } from './ShareBar';

// Three texts share one line.
const MAX_FONT_SCALE = 1.4;

type Props = {
  accessibilityLabel: string;
  leading: ReactNode;
  title: string;
  value: string;
  /** The minimum width of `value`, which aligns the columns of adjacent rows. */
  valueWidth: number;
  secondaryValue: string;
  /** The length of the bar, from 0 to 1. */
  share: number;
  color: ColorName;
};

/** A table row above a bar that shows its share of the total. */
export function ShareRow({
  accessibilityLabel,
  leading,
  title,
  value,
  valueWidth,
  secondaryValue,
  share,
  color,
}: Props): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={accessibilityLabel}
      leading={leading}
      title={
        <View className="flex-row items-center gap-2 pb-1.5">
          <Text
            weight="semibold"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color="muted"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {secondaryValue}
          </Text>
          <Text
            weight="semibold"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-right"
            style={{ minWidth: valueWidth }}
          >
            {value}
          </Text>
        </View>
      }
      subtitle={
        <View className="mb-0.5">
          <ShareBar segments={[{ share, color }]} height={4} />
        </View>
      }
    />
  );
}
