import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useLockStatus } from '@/hooks/useLock';
import { useRuntime } from '@/hooks/useRuntime';
import { LockScreen } from './LockScreen';

/** Shows the lock screen in a window of its own, since native sheets are presented above the root view. */
export function AppLock(): ReactNode {
  const { services, stores } = useRuntime();
  const isEnabled = useStore(stores.settings, state => state.biometricLock);
  const status = useLockStatus();

  useEffect(
    () => void services.appSwitcher.setContentHidden(isEnabled),
    [services, isEnabled],
  );

  useEffect(() => {
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  if (status === 'open') return null;
  const lockScreen = <LockScreen isLocked={status === 'locked'} />;
  // iOS cannot present a Modal from a view controller that is already presenting a sheet.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay>{lockScreen}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={BackHandler.exitApp}
    >
      {lockScreen}
    </Modal>
  );
}
