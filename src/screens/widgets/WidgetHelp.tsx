import ChartLine from 'lucide-react-native/icons/chart-line';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { IconTile } from '@/components/IconTile';
import { LetterTile } from '@/components/LetterTile';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useIsPro, usePaywall } from '@/hooks/usePro';
import { WIDGET_REFRESH_MINUTES } from '@/services/widgetHost';
import { WidgetPreview } from './WidgetPreview';

const INSTRUCTIONS = Platform.select({
  android: {
    addSteps: [
      'Touch and hold an empty spot on your home screen, then tap Widgets.',
      'Find Zonelight and drag its widget into place.',
      'Choose a domain. Drag the widget’s edges to resize it.',
    ],
    change:
      'Touch and hold the widget, then tap its edit button. If there is none, remove the widget and add it again.',
  },
  default: {
    addSteps: [
      'Touch and hold your Home Screen, then tap Edit and Add Widget. On a Mac, Control-click the desktop and choose Edit Widgets.',
      'Find Zonelight, pick a size and add it.',
      'Touch and hold the widget, tap Edit Widget and choose a domain.',
    ],
    change: 'Touch and hold the widget, then tap Edit Widget.',
  },
});

const TIPS = [
  {
    icon: ChartLine,
    title: 'Tap for Analytics',
    subtitle: 'A widget opens the charts of its domain.',
  },
  {
    icon: Settings2,
    title: 'Change the domain',
    subtitle: INSTRUCTIONS.change,
  },
  {
    icon: RefreshCw,
    title: 'Updates by itself',
    subtitle: `At most every ${WIDGET_REFRESH_MINUTES} minutes, when your device allows. An account that requires biometrics updates only while it is open in Zonelight.`,
  },
  {
    icon: Eye,
    title: 'Always visible',
    subtitle: 'The app lock does not hide a widget’s numbers.',
  },
];

function UpgradeNotice(): ReactNode {
  const openPaywall = usePaywall();
  if (useIsPro()) return null;
  return (
    <Notice
      icon={Sparkles}
      color="pro"
      title="Free includes one widget"
      message="With Pro, every domain can have its own."
      actions={[
        { label: 'See Pro plans', onPress: () => openPaywall('widgets') },
      ]}
    />
  );
}

/** Sections for a `ScreenScrollView`. */
export function WidgetHelp(): ReactNode {
  return (
    <Columns
      leading={
        <>
          <Section title="Live preview">
            <WidgetPreview />
          </Section>
          <Section title="Add a widget">
            <Card>
              {INSTRUCTIONS.addSteps.map((step, index) => (
                <Row
                  key={step}
                  leading={
                    <LetterTile
                      isSmall
                      name={String(index + 1)}
                      color="primary"
                    />
                  }
                  title={<Text>{step}</Text>}
                />
              ))}
            </Card>
            <UpgradeNotice />
          </Section>
        </>
      }
      trailing={
        <Section title="Good to know">
          <Card>
            {TIPS.map(({ icon, title, subtitle }) => (
              <Row
                key={title}
                leading={<IconTile icon={icon} />}
                title={title}
                subtitle={subtitle}
              />
            ))}
          </Card>
        </Section>
      }
    />
  );
}
