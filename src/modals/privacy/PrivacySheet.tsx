import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

const STATEMENTS = [
  {
    icon: EyeOff,
    title: 'We collect nothing',
    text: 'No analytics, ads, tracking or crash reports. Your app store handles purchases.',
  },
  {
    icon: KeyRound,
    title: 'Secrets stay in secure storage',
    text: 'Tokens and keys are stored only on this device, and never move to another one.',
  },
  {
    icon: Smartphone,
    title: 'Your data comes straight from Cloudflare',
    text: 'A copy is kept here for offline use. Removing an account deletes it.',
  },
  {
    icon: Server,
    title: 'Our server only passes sign-ins on',
    text: '“Sign in with Cloudflare” goes through it, and it keeps no token or address. API tokens and keys never touch it.',
  },
];

export function PrivacyStatements(): ReactNode {
  return (
    <Card>
      {STATEMENTS.map(({ icon, title, text }) => (
        <Row
          key={title}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={text}
        />
      ))}
    </Card>
  );
}

export function PrivacySheet(): ReactNode {
  return (
    <Sheet title="Privacy">
      <PrivacyStatements />
    </Sheet>
  );
}
