import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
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
import { WidgetHelp } from '../widgets/WidgetHelp';
import { AboutSettings } from './AboutSettings';
import { AccountSettings } from './AccountSettings';
import { DeviceSettings } from './DeviceSettings';
import { SubscriptionSettings } from './SubscriptionSettings';

const SECTIONS = [
  {
    title: 'Accounts',
    summary: 'Add, rename or remove',
    icon: Users,
    color: 'primary',
    Content: AccountSettings,
  },
  {
    title: 'Subscription',
    summary: 'Your plan and purchases',
    icon: Sparkles,
    color: 'pro',
    Content: SubscriptionSettings,
  },
  {
    title: 'This device',
    summary: 'App lock and theme',
    icon: Smartphone,
    color: 'info',
    Content: DeviceSettings,
  },
  {
    title: 'Widgets',
    summary: 'Traffic on your home screen',
    icon: LayoutGrid,
    color: 'warning',
    Content: WidgetSettings,
  },
  {
    title: 'About',
    summary: 'Privacy, terms and version',
    icon: Info,
    color: 'muted',
    Content: AboutSettings,
  },
] as const;

function WidgetSettings(): ReactNode {
  if (useIsWideLayout()) return <WidgetHelp />;
  return (
    <Card>
      <Row
        leading={<IconTile icon={LayoutGrid} color="warning" />}
        title="Add a widget"
        subtitle="Traffic on your home screen"
        onPress={() => router.navigate('/settings/widgets')}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const [selectedSection, setSelectedSection] = useState<
    (typeof SECTIONS)[number]
  >(SECTIONS[0]);

  const sectionMenu = (
    <Card>
      {SECTIONS.map(section => (
        <Row
          key={section.title}
          leading={<IconTile icon={section.icon} color={section.color} />}
          title={section.title}
          subtitle={section.summary}
          isHighlighted={section === selectedSection}
          onPress={() => setSelectedSection(section)}
        />
      ))}
    </Card>
  );
  const allSections = SECTIONS.map(({ title, Content }) => (
    <Section key={title} title={title}>
      <Content />
    </Section>
  ));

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
              {isWide ? sectionMenu : allSections}
            </ScreenScrollView>
          </>
        }
        detail={
          <View className="w-full max-w-[640px] flex-1 self-center">
            <ScreenHeader isPane title={selectedSection.title} />
            <ScreenScrollView>
              <selectedSection.Content />
            </ScreenScrollView>
          </View>
        }
      />
    </Screen>
  );
}
