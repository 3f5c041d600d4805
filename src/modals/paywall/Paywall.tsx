import { openURL } from 'expo-linking';
import { router, useIsFocused } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PlanId } from '@/billing/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { usePlans, usePurchase, useRestorePurchases } from '@/hooks/useBilling';
import { useIsPro } from '@/hooks/usePro';
import { useRuntime, useStores } from '@/hooks/useRuntime';
import { useClose } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/lib/errors';
import { useIsShortWindow } from '@/theme/layout';
import { PlanPicker } from './PlanPicker';
import { getPlanText } from './planText';
import { ProBenefits } from './ProBenefits';
import { usePaywallHeadline } from './usePaywallHeadline';

type Props = { feature: string | undefined };

/** Closes the paywall and continues to what was tapped, whether a purchase, a restore or a late approval unlocks Pro. */
function useContinueWhenUnlocked(): void {
  const { sheets } = useStores();
  const [onUnlocked] = useState(() => sheets.getState().onProUnlocked);
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const close = useClose();
  const showToast = useToast();

  const continueToFeature = useEffectEvent(() => {
    close();
    showToast({ kind: 'success', message: 'Pro is unlocked' });
    onUnlocked?.();
  });

  // A later paywall that a link opens must not inherit the callback.
  useEffect(() => sheets.setState({ onProUnlocked: undefined }), [sheets]);

  useEffect(() => {
    if (isPro && isFocused) continueToFeature();
  }, [isPro, isFocused]);
}

export function Paywall({ feature }: Props): ReactNode {
  const { services } = useRuntime();
  const headline = usePaywallHeadline(feature);
  const close = useClose();
  const isShortWindow = useIsShortWindow();
  const {
    data: plans = [],
    error: plansError,
    refetch: refetchPlans,
  } = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const [message, setMessage] = useState<string>();
  const showError = (error: unknown): void =>
    setMessage(getErrorMessage(error));
  const purchase = usePurchase(showError);
  const restore = useRestorePurchases(showError);
  useContinueWhenUnlocked();

  const plan = plans.find(({ id }) => id === chosenPlanId) ?? plans[0];
  const planText = plan && getPlanText(plan);
  const isBusy = purchase.isPending || restore.isPending;

  const footer = (
    <>
      {message !== undefined && !isBusy && (
        <Banner icon={Info} color="info" text={message} />
      )}
      <Button
        label={planText?.actionLabel ?? 'Continue'}
        isLoading={purchase.isPending}
        isDisabled={!plan || restore.isPending}
        onPress={() => plan && purchase.run(plan.id)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {planText?.terms ??
          (plansError
            ? 'Prices come from the store.'
            : 'Loading prices from the store…')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-3">
        <TextButton
          label={restore.isPending ? 'Restoring…' : 'Restore purchases'}
          color="foreground"
          isDisabled={isBusy}
          onPress={restore.run}
        />
        <TextButton
          label="Terms"
          color="muted"
          onPress={() => openURL(services.urls.terms)}
        />
        <TextButton
          label="Privacy"
          color="muted"
          onPress={() => router.navigate('/sheets/privacy')}
        />
      </View>
    </>
  );

  const planSection = (
    <>
      {plan && (
        <PlanPicker
          plans={plans}
          selectedId={plan.id}
          onSelect={setChosenPlanId}
        />
      )}
      {!plan && !plansError && <SkeletonRows rowCount={3} hasTile={false} />}
      {!plan && plansError && (
        <Notice
          icon={TriangleAlert}
          color="warning"
          title={getErrorMessage(plansError)}
          actions={[{ label: 'Retry', onPress: refetchPlans }]}
        />
      )}
    </>
  );

  if (isShortWindow) {
    return (
      <ModalScreen title={headline} subtitle="Zonelight Pro" footer={footer}>
        {planSection}
        <ProBenefits />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen footer={footer}>
      <HeroCard logoSize={68} className="min-h-24 grow">
        <View className="absolute right-2.5 top-2.5">
          <IconButton icon={X} label="Close" onPress={close} />
        </View>
      </HeroCard>
      <View className="gap-1">
        <Text variant="section" color="pro">
          Zonelight Pro
        </Text>
        <Text role="heading" variant="title">
          {headline}
        </Text>
      </View>
      <ProBenefits />
      {planSection}
    </ModalScreen>
  );
}
