import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import type { BlockRule } from '@/cloudflare/accessRules';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';

type Props = {
  rule: BlockRule;
  now: number;
  onUnblock: (rule: BlockRule) => void;
};

export const BlockRuleRow = memo(function BlockRuleRow({
  rule,
  now,
  onUnblock,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  const canUnblock = !rule.isInherited && !isOffline;
  const details = joinDetails(
    rule.notes,
    rule.createdAt && formatRelativeTime(rule.createdAt, now),
  );

  return (
    <Row
      leading={<IconTile icon={Ban} color="danger" />}
      title={<Text weight="mono">{rule.address}</Text>}
      subtitle={details || undefined}
      numberOfLines={2}
      trailing={
        rule.isInherited ? (
          <Badge label="All domains" />
        ) : (
          <Text
            variant="caption"
            weight="semibold"
            color={canUnblock ? 'primary' : 'muted'}
          >
            Unblock
          </Text>
        )
      }
      onPress={canUnblock ? () => onUnblock(rule) : undefined}
    />
  );
});
