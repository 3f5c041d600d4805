import { openURL } from 'expo-linking';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { FREE_ZONE_LIMIT } from '@/billing/freeTier';
import type { Entitlement } from '@/billing/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useRestorePurchases } from '@/hooks/useBilling';
import { usePaywall } from '@/hooks/usePro';
import { useStores } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { formatDate } from '@/lib/formatTime';
import { PLAN_NAMES } from '@/modals/paywall/planText';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

// The entitlement does not say whether the subscription will renew.
function describePeriod({ plan, inTrial, expiresAt }: Entitlement): string {
  if (plan === 'lifetime') return 'Yours to keep';
  if (!expiresAt) return 'Active';
  return `${inTrial ? 'Free trial ends' : 'Renews or ends'} ${formatDate(expiresAt)}`;
}

export function SubscriptionSettings(): ReactNode {
  const entitlement = useStore(
    useStores().entitlement,
    state => state.entitlement,
  );
  const openPaywall = usePaywall();
  const showToast = useToast();
  const restore = useRestorePurchases();
  const { plan } = entitlement;
  const planTile = <IconTile icon={Sparkles} color="pro" />;

  async function restorePurchases(): Promise<void> {
    if (await restore.run())
      showToast({ kind: 'success', message: 'Your purchase is restored' });
  }

  return (
    <Section title="Subscription">
      <Card>
        {plan === 'none' ? (
          <Row
            leading={planTile}
            title="Free"
            subtitle={`${FREE_ZONE_LIMIT} domains, 1\u00a0account, 1\u00a0widget`}
            trailing={<Badge label="Upgrade" color="pro" />}
            onPress={openPaywall}
          />
        ) : (
          <Row
            leading={planTile}
            title={`Pro · ${PLAN_NAMES[plan]}`}
            subtitle={describePeriod(entitlement)}
          />
        )}
        {(plan === 'monthly' || plan === 'annual') && (
          <Row
            role="link"
            leading={<IconTile icon={CreditCard} color="muted" />}
            title="Manage subscription"
            trailing={<Icon icon={ExternalLink} color="muted" size={16} />}
            onPress={() => openURL(SUBSCRIPTIONS_URL)}
          />
        )}
        <Row
          leading={<IconTile icon={RotateCcw} color="muted" />}
          title={restore.isPending ? 'Restoring…' : 'Restore purchases'}
          trailing={null}
          isDisabled={restore.isPending}
          onPress={restorePurchases}
        />
      </Card>
    </Section>
  );
}
