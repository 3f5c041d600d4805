import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import type { ToastContent } from '@/stores/toastStore';
import { useStores } from './useRuntime';

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

/** Returns a function that shows a toast, with its haptic and its screen reader announcement. */
export function useToast(): (content: ToastContent) => void {
  const { toasts } = useStores();
  return content => {
    toasts.getState().showToast(content);
    AccessibilityInfo.announceForAccessibility(content.message);
    if (content.kind !== 'info')
      void Haptics.notificationAsync(HAPTIC_TYPES[content.kind]);
  };
}
