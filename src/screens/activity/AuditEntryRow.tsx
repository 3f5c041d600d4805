import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AuditEntry } from '@/cloudflare/auditLogs';
import type { Zone } from '@/cloudflare/zones';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/lib/formatTime';
import {
  describeAction,
  describeActor,
  describeSubject,
} from '@/modals/activity/auditLabels';
import type { ColorName } from '@/theme/colors';

type ActionStyle = { icon: LucideIcon; color: ColorName };

const ACTION_STYLES: Record<string, ActionStyle> = {
  create: { icon: Plus, color: 'success' },
  update: { icon: Pencil, color: 'info' },
  delete: { icon: Trash, color: 'warning' },
  view: { icon: Eye, color: 'muted' },
};

const DEFAULT_ACTION_STYLE: ActionStyle = { icon: ScrollText, color: 'muted' };

type Props = { zone: Zone; entry: AuditEntry };

export const AuditEntryRow = memo(function AuditEntryRow({
  zone,
  entry,
}: Props): ReactNode {
  const { icon, color } =
    ACTION_STYLES[entry.actionType] ?? DEFAULT_ACTION_STYLE;
  return (
    <Row
      leading={
        <IconTile icon={icon} color={entry.hasFailed ? 'danger' : color} />
      }
      title={describeAction(entry)}
      subtitle={
        <>
          {entry.subject && (
            <Text variant="caption" numberOfLines={2}>
              {describeSubject(entry.subject, zone.name)}
            </Text>
          )}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {describeActor(entry)}
          </Text>
        </>
      }
      trailing={
        <View className="items-end gap-0.5">
          {entry.occurredAt !== '' && (
            <Text variant="caption" color="muted" isTabular>
              {formatClockTime(entry.occurredAt)}
            </Text>
          )}
          {entry.hasFailed && <Badge label="Failed" color="danger" />}
        </View>
      }
      onPress={() =>
        router.navigate({
          pathname: '/sheets/audit-entry',
          params: { zoneId: zone.id, entryId: entry.id },
        })
      }
    />
  );
});
