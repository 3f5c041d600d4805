import ScanFace from 'lucide-react-native/icons/scan-face';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { ThemedView } from '@/components/RouteRoot';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';

type Props = {
  /** False while the screen only covers the app in the background. */
  isLocked: boolean;
};

function UnlockPrompt(): ReactNode {
  const { services, stores } = useRuntime();
  const isAppActive = useStore(
    stores.lock,
    state => state.appStatus === 'active',
  );
  const [hasFailed, setHasFailed] = useState(false);
  const hasPrompted = useRef(false);

  const unlock = useWrite(
    async () => {
      if (await services.biometrics.authenticate('Unlock Zonelight'))
        stores.lock.getState().markAuthenticated();
      else setHasFailed(true);
    },
    () => setHasFailed(true),
  );

  // The system prompt itself makes the app inactive and active again, so it opens by itself only once.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) void unlock.run();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (isAppActive) promptOnce();
  }, [isAppActive]);

  return (
    <View className="w-full max-w-[300px] gap-2">
      <Text role="heading" variant="title" className="text-center">
        Zonelight is locked
      </Text>
      <Text role="status" color="muted" className="mb-4 text-center">
        {hasFailed
          ? 'That didn’t unlock it. Try again, or use your device passcode.'
          : 'Use your face, fingerprint or device passcode to continue.'}
      </Text>
      <Button
        icon={ScanFace}
        label="Unlock"
        isLoading={unlock.isPending}
        onPress={unlock.run}
      />
    </View>
  );
}

export function LockScreen({ isLocked }: Props): ReactNode {
  return (
    <ThemedView className="flex-1">
      <View pointerEvents="auto" className="flex-1 bg-background">
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow items-center justify-center gap-6 px-4 py-8"
        >
          <Logo size={96} />
          {isLocked && <UnlockPrompt />}
        </ScrollView>
      </View>
    </ThemedView>
  );
}
