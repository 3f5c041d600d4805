import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { hasErrorKind } from '@/cloudflare/errors';
import type { Zone } from '@/cloudflare/zones';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { ModalScreen } from '@/components/ModalScreen';
import { QueryError } from '@/components/QueryError';
import { useBlockRules } from '@/hooks/useBlockRules';
import { useLoadedEvent } from '@/hooks/useFirewallEvents';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useClose } from '@/hooks/useSheets';
import { EventDetails } from './EventDetails';
import { useBlockConfirmations } from './useBlockConfirmations';

type Props = { zone: Zone; eventId: string };

function BlockAction({
  zone,
  address,
}: {
  zone: Zone;
  address: string;
}): ReactNode {
  const { data: rules, error, refetch } = useBlockRules(zone.id);
  const isOffline = useIsOffline();
  const close = useClose();
  const { confirmBlock, confirmUnblock } = useBlockConfirmations(zone, close);
  const rule = rules?.find(candidate => candidate.address === address);

  if (error && hasErrorKind(error, 'missing_permission'))
    return <QueryError error={error} onRetry={refetch} />;
  if (rule?.isInherited) {
    return (
      <Banner
        icon={Ban}
        color="danger"
        text="This IP is blocked for the whole account"
      />
    );
  }
  if (rule) {
    return (
      <Banner
        icon={Ban}
        color="danger"
        text="This IP is blocked"
        action={{
          label: 'Unblock this IP',
          isDisabled: isOffline,
          onPress: () => confirmUnblock(rule),
        }}
      />
    );
  }
  // The button does not wait for the list of rules, because blocking an address twice is harmless.
  return (
    <Button
      variant="danger"
      icon={Ban}
      label="Block this IP"
      isDisabled={isOffline}
      onPress={() => confirmBlock(address)}
    />
  );
}

export function EventModal({ zone, eventId }: Props): ReactNode {
  const event = useLoadedEvent(zone.id, eventId);
  return (
    <ModalScreen
      title="Firewall event"
      subtitle={zone.displayName}
      footer={
        event?.clientIp ? (
          <BlockAction zone={zone} address={event.clientIp} />
        ) : undefined
      }
    >
      {event ? (
        <EventDetails event={event} />
      ) : (
        <EmptyState
          illustration={<NotFoundIllustration />}
          title="Event not loaded"
          message="Firewall events aren’t saved on this device. Open it again from the Security tab."
        />
      )}
    </ModalScreen>
  );
}
