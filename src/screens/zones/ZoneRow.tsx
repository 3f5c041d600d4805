import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_ZONE_LIMIT } from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LetterTile } from '@/components/LetterTile';
import { Row } from '@/components/Row';
import { SeverityBadge } from '@/components/SeverityBadge';
import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { useZoneSeverity } from '@/hooks/useInsights';
import { usePaywall } from '@/hooks/usePro';
import { useSslMode } from '@/hooks/useZoneSettings';
import { joinDetails } from '@/lib/joinDetails';
import { useZoneMenu } from '../zone/useZoneMenu';
import { SHORT_SSL_LABELS, ZONE_STATUS_STYLES } from './zoneLabels';

type Props = {
  zone: Zone;
  isLocked: boolean;
  isPinned: boolean;
  isSelected: boolean;
  onSelect: (zoneId: string) => void;
};

function LockedZoneRow({ zone, onSelect }: Props): ReactNode {
  const openPaywall = usePaywall();
  return (
    <Row
      leading={<IconTile icon={Lock} color="muted" />}
      title={zone.displayName}
      titleColor="muted"
      subtitle={`Free covers ${FREE_ZONE_LIMIT} domains`}
      numberOfLines={1}
      trailing={<Badge icon={Sparkles} label="Upgrade" color="pro" />}
      onPress={() => openPaywall('zones', () => onSelect(zone.id))}
    />
  );
}

function UsableZoneRow({
  zone,
  isPinned,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { data: sslMode } = useSslMode(zone.id);
  const severity = useZoneSeverity(zone);
  const openZoneMenu = useZoneMenu(zone);
  const status = ZONE_STATUS_STYLES[zone.status];
  // The SSL mode loads last and stands last, so that nothing moves when it arrives.
  const details = joinDetails(
    status.label,
    zone.planName,
    sslMode && SHORT_SSL_LABELS[sslMode],
  );

  return (
    <Row
      leading={
        <LetterTile
          name={zone.displayName}
          color={zone.status === 'paused' ? 'muted' : undefined}
        />
      }
      title={
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="label"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink"
          >
            {zone.displayName}
          </Text>
          {isPinned && <Icon icon={Pin} color="primary" size={13} isFilled />}
          {/* Beside the name, the badge leaves the row's full width to the details. */}
          {severity && (
            <View className="grow items-end">
              <SeverityBadge severity={severity} />
            </View>
          )}
        </View>
      }
      subtitle={<StatusLine color={status.color} text={details} />}
      trailing={severity ? null : undefined}
      accessibilityHint={isPinned ? 'Pinned' : undefined}
      isHighlighted={isSelected}
      onPress={() => onSelect(zone.id)}
      onLongPress={openZoneMenu}
    />
  );
}

export const ZoneRow = memo(function ZoneRow(props: Props): ReactNode {
  return props.isLocked ? (
    <LockedZoneRow {...props} />
  ) : (
    <UsableZoneRow {...props} />
  );
});
