import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';

type Props = { hasPrivacyLink?: boolean };

export function AboutSettings({ hasPrivacyLink }: Props): ReactNode {
  const { urls } = useServices();
  return (
    <>
      <Card>
        {hasPrivacyLink && (
          <Row
            leading={<IconTile icon={ShieldCheck} color="success" />}
            title="Privacy"
            subtitle="Zonelight collects no data"
            onPress={() => router.navigate('/sheets/privacy')}
          />
        )}
        <Row
          role="link"
          leading={<IconTile icon={FileText} color="muted" />}
          title="Terms of use"
          trailing={<Icon icon={ExternalLink} color="muted" size={16} />}
          onPress={() => openURL(urls.terms)}
        />
        <Row
          leading={<Logo size={40} />}
          title="Version"
          value={Constants.expoConfig?.version}
        />
      </Card>
      <Text variant="caption" color="muted" className="px-4 text-center">
        Zonelight is not affiliated with or endorsed by Cloudflare, Inc.
      </Text>
    </>
  );
}
