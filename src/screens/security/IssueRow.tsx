import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { memo, type ReactNode } from 'react';
import type { SecurityInsight } from '@/cloudflare/insights';
import type { Zone } from '@/cloudflare/zones';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { SEVERITY_STYLES } from '@/components/SeverityBadge';
import { Text } from '@/components/Text';
import { toDisplayName } from '@/lib/domainNames';
import {
  describeInsight,
  type InsightCategory,
} from '@/modals/security/insightDescriptions';

const CATEGORY_ICONS: Record<InsightCategory, LucideIcon> = {
  dangling_record: Unlink,
  unproxied_record: CloudOff,
  email: MailWarning,
  encryption: LockOpen,
  bots: Bot,
  disclosure: FileText,
  other: ShieldAlert,
};

type Props = { zone: Zone; insight: SecurityInsight };

export const IssueRow = memo(function IssueRow({
  zone,
  insight,
}: Props): ReactNode {
  const { category, title } = describeInsight(insight);
  const severity = SEVERITY_STYLES[insight.severity];
  const subject = toDisplayName(insight.subject || zone.name);

  return (
    <Row
      aria-label={`${title}, ${subject}, ${severity.label}`}
      leading={
        <IconTile icon={CATEGORY_ICONS[category]} color={severity.color} />
      }
      title={title}
      subtitle={
        <Text variant="mono" color="muted" numberOfLines={1}>
          {subject}
        </Text>
      }
      onPress={() =>
        router.navigate({
          pathname: '/sheets/security-issue',
          params: { zoneId: zone.id, insightId: insight.id },
        })
      }
    />
  );
});
