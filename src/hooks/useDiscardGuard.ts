import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef } from 'react';
import { useClose, useConfirm } from './useSheets';

/** Asks before a dirty form closes, by any gesture or button. Returns a function that closes it without asking. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const close = useClose();
  const isClosingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveForm = (): void => navigation.dispatch(data.action);
    if (isClosingAllowed.current) return leaveForm();
    confirm({
      icon: PencilOff,
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      isAvailableOffline: true,
      onClosed: leaveForm,
    });
  });

  return () => {
    isClosingAllowed.current = true;
    close();
  };
}
