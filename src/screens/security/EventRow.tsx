import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { WafEvent } from '@/cloudflare/firewallEvents';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getCountryFlag, getCountryName } from '@/lib/countries';
import { getActionStyle } from '@/modals/security/eventLabels';

type Props = { zoneId: string; event: WafEvent; relativeTime: string };

export const EventRow = memo(function EventRow({
  zoneId,
  event,
  relativeTime,
}: Props): ReactNode {
  const action = getActionStyle(event.action);
  const requestLine = `${event.method} ${event.path}`;

  function openEvent(): void {
    Keyboard.dismiss();
    router.navigate({
      pathname: '/modals/firewall-event',
      params: { zoneId, eventId: event.id },
    });
  }

  return (
    <Row
      aria-label={`Firewall event: ${requestLine}, ${action.label}, ${event.clientIp}, ${relativeTime}, from ${getCountryName(event.country)}`}
      title={
        <View className="flex-row items-center gap-3">
          <Text variant="mono" numberOfLines={1} className="flex-1">
            {requestLine}
          </Text>
          <Badge {...action} />
        </View>
      }
      subtitle={
        <View className="mt-1 flex-row items-center gap-2">
          <Text variant="caption">{getCountryFlag(event.country)}</Text>
          <Text
            variant="mono"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {event.clientIp}
          </Text>
          <Text isTabular variant="caption" color="muted">
            {relativeTime}
          </Text>
        </View>
      }
      trailing={null}
      onPress={openEvent}
    />
  );
});
