import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { SecurityInsight } from '@/cloudflare/insights';
import { countBySeverity, type Severity } from '@/cloudflare/severity';
import { CardBlock } from '@/components/Card';
import { ShareBar, type BarSegment } from '@/components/charts/ShareBar';
import { SEVERITY_STYLES } from '@/components/SeverityBadge';
import { Text } from '@/components/Text';
import { formatCompact } from '@/lib/formatNumber';

// Five columns share the card's width, which leaves little room for larger text.
const MAX_FONT_SCALE = 1.2;

const NO_ISSUES_BAR: BarSegment[] = [{ share: 1, color: 'success' }];

type Props = {
  insights: SecurityInsight[];
  onSelect: (severity: Severity) => void;
};

export function SeverityCounts({ insights, onSelect }: Props): ReactNode {
  const counts = countBySeverity(insights);
  const segments =
    insights.length === 0
      ? NO_ISSUES_BAR
      : counts.map(({ severity, count }) => ({
          share: count / insights.length,
          color: SEVERITY_STYLES[severity].color,
        }));

  return (
    <CardBlock className="gap-2.5">
      <View className="mt-1">
        <ShareBar segments={segments} height={8} />
      </View>
      <View className="-mx-1.5 flex-row">
        {counts.map(({ severity, count }) => {
          const { label, color } = SEVERITY_STYLES[severity];
          return (
            <Pressable
              key={severity}
              role="button"
              aria-label={`${count} ${label}`}
              disabled={count === 0}
              onPress={() => onSelect(severity)}
              className="min-h-11 flex-1 items-center active:opacity-60"
            >
              <Text
                isTabular
                variant="subtitle"
                color={count > 0 ? color : 'muted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatCompact(count)}
              </Text>
              <Text
                variant="caption"
                color="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </CardBlock>
  );
}
