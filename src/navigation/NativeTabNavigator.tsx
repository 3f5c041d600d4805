import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { getTint, useColors } from '@/theme/colors';
import { TABS } from './tabs';

/**
 * Screens pad themselves by the safe-area insets. On iOS each tab reports insets that include
 * the tab bar. On Android the navigator keeps the content above the bar, so no bottom inset remains.
 */
export function NativeTabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.surface}
        tintColor={colors.primary}
        indicatorColor={getTint(colors.primary)}
        iconColor={{ default: colors.muted, selected: colors.primary }}
        labelStyle={{
          default: { color: colors.muted },
          selected: { color: colors.primary },
        }}
        labelVisibilityMode="labeled"
        // Up to iOS 18, the bar is otherwise transparent over a list that is not its screen's first view.
        disableTransparentOnScrollEdge
      >
        {TABS.map(tab => (
          <NativeTabs.Trigger
            key={tab.name}
            name={tab.name}
            disableAutomaticContentInsets={Platform.OS === 'ios'}
          >
            <NativeTabs.Trigger.Label>{tab.title}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon sf={tab.sfSymbol} md={tab.materialIcon} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
