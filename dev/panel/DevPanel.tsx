import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '@/components/Text';
import type { Runtime } from '@/runtime';
import type { Fakes } from '../fakes/createFakes';
import { BillingControls } from './BillingControls';
import { CloudflareControls } from './CloudflareControls';
import { DeviceControls } from './DeviceControls';
import { LoginControls } from './LoginControls';

const PAGES = ['Logins', 'Cloudflare', 'Device', 'Billing'] as const;

type Props = {
  runtime: Runtime;
  fakes: Fakes;
  isHomeScreenOpen: boolean;
  onToggleHomeScreen: () => void;
};

function BarButton({
  label,
  isActive,
  onPress,
}: {
  label: string;
  isActive: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="px-2 py-2 active:opacity-60"
    >
      <Text variant="small" color={isActive ? 'primary' : 'muted'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A bar above the app. An open page pushes the app down rather than covering it. */
export function DevPanel({
  runtime,
  fakes,
  isHomeScreenOpen,
  onToggleHomeScreen,
}: Props): ReactNode {
  const [openPage, setOpenPage] = useState<(typeof PAGES)[number]>();
  return (
    <View className="border-b border-border bg-background">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center px-2"
      >
        <Text variant="section" color="warning" className="px-2">
          Dev
        </Text>
        {PAGES.map(page => (
          <BarButton
            key={page}
            label={page}
            isActive={page === openPage}
            onPress={() => setOpenPage(page === openPage ? undefined : page)}
          />
        ))}
        <BarButton
          label="Home screen"
          isActive={isHomeScreenOpen}
          onPress={onToggleHomeScreen}
        />
      </ScrollView>
      {openPage && (
        <ScrollView
          key={openPage}
          className="max-h-72"
          contentContainerClassName="gap-3 px-4 pb-3 pt-1"
        >
          {openPage === 'Logins' && (
            <LoginControls
              runtime={runtime}
              onSignedIn={() => setOpenPage(undefined)}
            />
          )}
          {openPage === 'Cloudflare' && (
            <CloudflareControls runtime={runtime} />
          )}
          {openPage === 'Device' && <DeviceControls fakes={fakes} />}
          {openPage === 'Billing' && (
            <BillingControls billing={fakes.billing} />
          )}
        </ScrollView>
      )}
    </View>
  );
}
