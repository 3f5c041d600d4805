import Code from 'lucide-react-native/icons/code';
import Pause from 'lucide-react-native/icons/pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { DevelopmentMode } from '@/hooks/useDevelopmentMode';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { UnderAttackMode } from '@/hooks/useUnderAttackMode';

type Props = {
  underAttackMode: UnderAttackMode;
  developmentMode: DevelopmentMode;
  isPaused: boolean;
  onResume: () => void;
};

/** One banner for each temporary mode that is on, with the action that ends it. */
export function ModeBanners({
  underAttackMode,
  developmentMode,
  isPaused,
  onResume,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      {isPaused && (
        <Banner
          icon={Pause}
          text="Cloudflare is paused"
          action={{ label: 'Resume', isDisabled: isOffline, onPress: onResume }}
        />
      )}
      {underAttackMode.isOn && (
        <Banner
          icon={ShieldAlert}
          color="danger"
          text="Under Attack mode is on"
          action={{
            label: 'Turn off',
            isDisabled: isOffline || underAttackMode.isPending,
            onPress: underAttackMode.toggleMode,
          }}
        />
      )}
      {developmentMode.isOn && (
        <Banner
          icon={Code}
          color="info"
          text={`Development mode · ${developmentMode.timeLeftText}`}
          action={{
            label: 'End now',
            isDisabled: isOffline || developmentMode.isPending,
            onPress: developmentMode.toggleMode,
          }}
        />
      )}
    </>
  );
}
