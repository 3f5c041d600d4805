import type { NativeStackNavigationOptions } from 'expo-router';
import type { ColorValue } from 'react-native';

/** A route's directory decides its presentation. Forms are modals, since Android cannot block a sheet's dismissal. */
export function getScreenOptions(
  routeName: string,
  backgroundColor: ColorValue,
): NativeStackNavigationOptions {
  if (routeName.startsWith('modals/'))
    return { headerShown: false, presentation: 'modal' };
  if (routeName.startsWith('sheets/')) {
    return {
      headerShown: false,
      presentation: 'formSheet',
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: 24,
      // From iOS 26 the default is glass, which would show in the inset below the opaque content.
      contentStyle: { backgroundColor },
    };
  }
  return { headerShown: false };
}
