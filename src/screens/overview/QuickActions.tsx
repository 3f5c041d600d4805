import Code from 'lucide-react-native/icons/code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasErrorKind } from '@/cloudflare/errors';
import { QueryError } from '@/components/QueryError';
import { RetryBanner } from '@/components/RetryBanner';
import type { DevelopmentMode } from '@/hooks/useDevelopmentMode';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { UnderAttackMode } from '@/hooks/useUnderAttackMode';
import { QuickAction } from './QuickAction';

type Props = {
  underAttackMode: UnderAttackMode;
  developmentMode: DevelopmentMode;
  onPurge: () => void;
};

export function QuickActions({
  underAttackMode,
  developmentMode,
  onPurge,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  const error = underAttackMode.query.error ?? developmentMode.query.error;
  const lacksPermission = hasErrorKind(error, 'missing_permission');
  const areModesDisabled = isOffline || lacksPermission;
  const refetchModes = (): Promise<unknown> =>
    Promise.all([
      underAttackMode.query.refetch(),
      developmentMode.query.refetch(),
    ]);

  return (
    <>
      <View className="flex-row gap-2">
        <QuickAction
          icon={Zap}
          color="warning"
          label="Purge cache"
          isDisabled={isOffline}
          onPress={onPurge}
        />
        <QuickAction
          icon={ShieldAlert}
          color="danger"
          label="Under attack"
          isOn={underAttackMode.isOn}
          isPending={underAttackMode.isPending}
          isDisabled={areModesDisabled}
          onPress={underAttackMode.toggleMode}
        />
        <QuickAction
          icon={Code}
          color="info"
          label="Dev mode"
          isOn={developmentMode.isOn}
          isPending={developmentMode.isPending}
          isDisabled={areModesDisabled}
          onPress={developmentMode.toggleMode}
        />
      </View>
      {error && lacksPermission && (
        <QueryError error={error} onRetry={refetchModes} />
      )}
      {error && !areModesDisabled && (
        <RetryBanner
          text="Couldn’t check which modes are on"
          onRetry={refetchModes}
        />
      )}
    </>
  );
}
