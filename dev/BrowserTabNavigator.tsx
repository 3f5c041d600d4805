import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { TABS } from '@/navigation/tabs';
import { useColors } from '@/theme/colors';

const TAB_BAR_HEIGHT = 56;

/** A bottom bar for the browser, where native tabs render as a text pill over the header. */
export function BrowserTabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
          {children}
        </SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: 'Inter_600SemiBold',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                icon={icon}
                color={focused ? 'primary' : 'muted'}
                size={23}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
