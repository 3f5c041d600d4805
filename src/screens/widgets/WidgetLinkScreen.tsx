import { router, useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactNode } from 'react';
import { isCredentialLocked } from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyIllustration } from '@/components/illustrations/KeyIllustration';
import { LockIllustration } from '@/components/illustrations/LockIllustration';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useLockStatus } from '@/hooks/useLock';
import { useIsPro, usePaywall } from '@/hooks/usePro';
import { useStores } from '@/hooks/useRuntime';
import { useCredentials, useSession } from '@/hooks/useSession';
import type { TrackedZone } from '@/services/widgetHost';
import { ZoneGate } from '../shell/ZoneGate';

/** Reopens this route directly above the tabs. A form with unsaved input asks first, and can cancel that. */
function StackReset(): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const linkRoute = navigation.getState()?.routes.at(-1);
      if (!linkRoute) return;
      const { name, params } = linkRoute;
      navigation.goBack();
      navigation.dispatch(
        CommonActions.reset({
          index: 1,
          routes: [{ name: '(tabs)' }, { name, params }],
        }),
      );
    }, [navigation]),
  );
  return null;
}

function CredentialSwitch({ credentialId }: { credentialId: string }): null {
  const { settings } = useStores();
  useFocusEffect(
    useCallback(() => {
      settings.getState().selectAccount(credentialId);
    }, [settings, credentialId]),
  );
  return null;
}

function AnalyticsRedirect({ zone }: { zone: Zone }): null {
  const { settings } = useStores();
  const credentialId = useSession().credential.id;
  const { id: zoneId, accountId } = zone;
  useFocusEffect(
    useCallback(() => {
      settings.getState().selectAccount(credentialId, accountId);
      router.dismissTo('/');
      router.push({
        pathname: '/zones/[zoneId]',
        params: { zoneId, tab: 'analytics' },
      });
    }, [settings, credentialId, accountId, zoneId]),
  );
  return null;
}

function UnavailableAccount({
  lockedLabel,
}: {
  /** Undefined when the credential has been removed. */
  lockedLabel: string | undefined;
}): ReactNode {
  const openPaywall = usePaywall();
  return (
    <Screen>
      <ScreenHeader title="Widget" />
      <ScreenScrollView>
        {lockedLabel === undefined ? (
          <EmptyState
            illustration={<KeyIllustration />}
            title="Account not found"
            message="This widget’s account is no longer in Zonelight. Touch and hold the widget to choose another domain."
          >
            <Button label="Go to Zones" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        ) : (
          <EmptyState
            illustration={<LockIllustration />}
            title="This account needs Pro"
            message={`This widget belongs to “${lockedLabel}”. The free version covers one account.`}
          >
            <Button
              label="See Pro plans"
              onPress={() => openPaywall('credentials')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

/** Leads from a widget's link to the zone's Analytics, with Zones beneath it. */
export function WidgetLinkScreen({
  credentialId,
  zoneId,
}: TrackedZone): ReactNode {
  const navigation = useNavigation();
  const [isAboveOtherScreens] = useState(
    () => (navigation.getState()?.index ?? 0) > 1,
  );
  const isUnlocked = useLockStatus() === 'open';
  const isPro = useIsPro();
  const activeCredentialId = useSession().credential.id;
  const credential = useCredentials().find(({ id }) => id === credentialId);

  if (!isUnlocked) return null;
  if (
    !credential ||
    isCredentialLocked(credentialId, activeCredentialId, isPro)
  )
    return <UnavailableAccount lockedLabel={credential?.label} />;
  // Open screens belong to the active credential, so they close before it changes.
  if (isAboveOtherScreens) return <StackReset />;
  if (credentialId !== activeCredentialId)
    return <CredentialSwitch credentialId={credentialId} />;
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <AnalyticsRedirect zone={zone} />}
    </ZoneGate>
  );
}
