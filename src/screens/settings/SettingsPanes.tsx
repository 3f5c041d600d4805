import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Card, CardBlock } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { ProBenefits } from '@/modals/paywall/ProBenefits';
import { PrivacyStatements } from '@/modals/privacy/PrivacySheet';
import { WidgetHelp } from '../widgets/WidgetHelp';
import { AboutSettings } from './AboutSettings';
import { AccountSettings } from './AccountSettings';
import { DeviceSettings } from './DeviceSettings';
import { SubscriptionSettings } from './SubscriptionSettings';

function GeneralPane(): ReactNode {
  return (
    <Columns
      leading={
        <>
          <AccountSettings />
          <DeviceSettings />
        </>
      }
      trailing={
        <>
          <SubscriptionSettings />
          <Section title="Pro includes">
            <Card>
              <CardBlock>
                <ProBenefits />
              </CardBlock>
            </Card>
          </Section>
        </>
      }
    />
  );
}

function AboutPane(): ReactNode {
  return (
    <Columns
      leading={
        <Section title="Privacy">
          <PrivacyStatements />
        </Section>
      }
      trailing={
        <Section title="Zonelight">
          <AboutSettings />
        </Section>
      }
    />
  );
}

/** The detail panes of the wide layout. */
export const SETTINGS_PANES = [
  {
    title: 'General',
    summary: 'Accounts, plan, lock and theme',
    icon: Settings2,
    color: 'primary',
    Content: GeneralPane,
  },
  {
    title: 'Widgets',
    summary: 'Traffic on your home screen',
    icon: LayoutGrid,
    color: 'warning',
    Content: WidgetHelp,
  },
  {
    title: 'About',
    summary: 'Privacy, terms and version',
    icon: Info,
    color: 'info',
    Content: AboutPane,
  },
] as const;

export type SettingsPane = (typeof SETTINGS_PANES)[number];
