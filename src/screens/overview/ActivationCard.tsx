import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { Card, CardBlock } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { useZoneRequests } from '@/hooks/useZoneRequests';
import { NameserverRows } from './NameserverRows';

type Props = { zone: Zone };

function InstructionRow({ zone }: Props): ReactNode {
  // A zone with a CNAME setup has no nameservers. A TXT record proves its ownership.
  if (zone.nameServers.length === 0) {
    return (
      <Row
        leading={<IconTile icon={Hourglass} color="warning" />}
        title="Waiting for verification"
        subtitle="Add the verification record from the Cloudflare dashboard at your DNS provider."
      />
    );
  }
  return zone.status === 'moved' ? (
    <Row
      leading={<IconTile icon={Unplug} color="danger" />}
      title="Nameservers have changed"
      subtitle="Set these again at your registrar, or Cloudflare may remove the domain."
    />
  ) : (
    <Row
      leading={<IconTile icon={Hourglass} color="warning" />}
      title="Waiting for nameservers"
      subtitle="Set these at your registrar, in place of the current ones. It can take a day."
    />
  );
}

/** For a pending or moved zone. */
export function ActivationCard({ zone }: Props): ReactNode {
  const { checkActivation } = useZoneRequests(zone.id);
  const isOffline = useIsOffline();
  const showToast = useToast();

  const check = useWrite(async () => {
    const { status } = await checkActivation();
    showToast({
      kind: 'success',
      message:
        status === 'active'
          ? `${zone.displayName} is now active`
          : 'Check requested. The result can take a few hours.',
    });
  });

  return (
    <Card>
      <InstructionRow zone={zone} />
      <NameserverRows nameServers={zone.nameServers} />
      <CardBlock>
        <Button
          icon={RefreshCw}
          label="Check now"
          isLoading={check.isPending}
          isDisabled={isOffline}
          onPress={check.run}
        />
      </CardBlock>
    </Card>
  );
}
