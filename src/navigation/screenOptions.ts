import type { NativeStackNavigationOptions } from 'expo-router';

/** A route's directory decides its presentation. Forms are modals, since Android cannot block a sheet's dismissal. */
export function getScreenOptions(
  routeName: string,
): NativeStackNavigationOptions {
  if (routeName.startsWith('modals/'))
    return { headerShown: false, presentation: 'modal' };
  if (routeName.startsWith('sheets/')) {
    return {
      headerShown: false,
      presentation: 'formSheet',
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: 24,
    };
  }
  return { headerShown: false };
}
