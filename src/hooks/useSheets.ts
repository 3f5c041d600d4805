import { router, useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';
import type { Confirmation, Menu } from '@/stores/sheetStore';
import { useStores } from './useRuntime';

export function useConfirm(): (confirmation: Confirmation) => void {
  const { sheets } = useStores();
  return confirmation => {
    Keyboard.dismiss();
    sheets.setState({ confirmation });
    router.navigate('/sheets/confirm');
  };
}

/** Returns a function that opens a sheet of actions, or a picker. */
export function useMenu(): (menu: Menu) => void {
  const { sheets } = useStores();
  return menu => {
    Keyboard.dismiss();
    sheets.setState({ menu });
    router.navigate('/sheets/menu');
  };
}

/** Returns a function that closes the calling screen or sheet, unless the user has already left it. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
