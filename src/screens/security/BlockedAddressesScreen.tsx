import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { BarrierIllustration } from '@/components/illustrations/BarrierIllustration';
import { Text } from '@/components/Text';
import { useBlockRules } from '@/hooks/useBlockRules';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useClose } from '@/hooks/useSheets';
import { useBlockConfirmations } from '@/modals/security/useBlockConfirmations';
import { QueryListScreen } from '../shell/QueryListScreen';
import { BlockRuleRow } from './BlockRuleRow';

type Props = { zone: Zone };

export function BlockedAddressesScreen({ zone }: Props): ReactNode {
  const rulesQuery = useBlockRules(zone.id);
  const { confirmUnblock } = useBlockConfirmations(zone);
  const close = useClose();
  const now = useCurrentTime();

  return (
    <QueryListScreen
      title="Blocked IPs"
      subtitle={zone.displayName}
      query={rulesQuery}
      emptyState={
        <EmptyState
          illustration={<BarrierIllustration />}
          title="No blocked IPs"
          message="Open a firewall event and choose “Block this IP” to keep that visitor out."
        >
          <Button variant="secondary" label="Back to events" onPress={close} />
        </EmptyState>
      }
    >
      {rules => (
        <CardList
          sections={[{ key: 'rules', items: rules }]}
          getItemKey={rule => rule.id}
          renderItem={rule => (
            <BlockRuleRow rule={rule} now={now} onUnblock={confirmUnblock} />
          )}
          footer={
            <Text
              variant="caption"
              color="muted"
              className="px-4 pb-4 text-center"
            >
              Blocks for all domains, for a country or in a custom rule are
              managed in the Cloudflare dashboard.
            </Text>
          }
          onRefresh={rulesQuery.refetch}
        />
      )}
    </QueryListScreen>
  );
}
