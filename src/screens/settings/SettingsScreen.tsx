import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SplitView } from '@/components/SplitView';
import { Text } from '@/components/Text';
import { useIsWideLayout } from '@/theme/layout';
import { AboutSettings } from './AboutSettings';
import { AccountSettings } from './AccountSettings';
import { DeviceSettings } from './DeviceSettings';
import { SETTINGS_PANES, type SettingsPane } from './SettingsPanes';
import { SubscriptionSettings } from './SubscriptionSettings';

function AllSections(): ReactNode {
  return (
    <>
      <AccountSettings />
      <SubscriptionSettings />
      <DeviceSettings />
      <Section title="Widgets">
        <Card>
          <Row
            leading={<IconTile icon={LayoutGrid} color="warning" />}
            title="Add a widget"
            subtitle="Traffic on your home screen"
            onPress={() => router.navigate('/settings/widgets')}
          />
        </Card>
      </Section>
      <Section title="About">
        <AboutSettings hasPrivacyLink />
      </Section>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const [selectedPane, setSelectedPane] = useState<SettingsPane>(
    SETTINGS_PANES[0],
  );

  const paneMenu = (
    <Card>
      {SETTINGS_PANES.map(pane => (
        <Row
          key={pane.title}
          leading={<IconTile icon={pane.icon} color={pane.color} />}
          title={pane.title}
          subtitle={pane.summary}
          isHighlighted={pane === selectedPane}
          onPress={() => setSelectedPane(pane)}
        />
      ))}
    </Card>
  );

  return (
    <Screen>
      <SplitView
        list={
          <>
            <View className="mt-2 min-h-11 justify-center px-4">
              <Text role="heading" variant="title">
                Settings
              </Text>
            </View>
            <ScreenScrollView>
              {isWide ? paneMenu : <AllSections />}
            </ScreenScrollView>
          </>
        }
        detail={
          <View key={selectedPane.title} className="flex-1">
            <ScreenHeader isPane title={selectedPane.title} />
            <ScreenScrollView>
              <selectedPane.Content />
            </ScreenScrollView>
          </View>
        }
      />
    </Screen>
  );
}
