import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useRuntime';
import { SCREEN_MARGIN, TRANSITION } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  info: { icon: Info, color: 'info' },
} as const;

type Props = {
  /** A sheet shows toasts below its header, clear of its buttons and the keyboard, and only those raised while it is open. */
  isInSheet?: boolean;
};

/** Each screen hosts the toast itself, because a native sheet is presented above the root view. */
export function ToastHost({ isInSheet }: Props): ReactNode {
  const { toast, dismissToast } = useStore(useStores().toasts);
  const [earlierToast] = useState(isInSheet ? toast : undefined);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(
      dismissToast,
      toast.action || toast.kind === 'error'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  if (!toast || toast === earlierToast || !isFocused) return null;
  const { action } = toast;
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-form self-center px-4"
      style={isInSheet ? { top: 0 } : { bottom: insets.bottom + SCREEN_MARGIN }}
    >
      <Animated.View
        key={toast.id}
        entering={FadeInDown.duration(TRANSITION.duration)}
        pointerEvents={action ? 'auto' : 'none'}
      >
        <View className="min-h-[52px] flex-row items-center gap-3 rounded-button border border-border bg-surface-elevated px-3.5 py-2.5">
          <Icon {...TOAST_ICONS[toast.kind]} />
          <Text role="status" weight="semibold" className="min-w-0 flex-1">
            {toast.message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
