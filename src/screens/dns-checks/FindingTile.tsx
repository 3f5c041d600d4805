import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import type { DnsFinding, FindingKind } from '@/dns/checks/types';

const FINDING_ICONS: Record<FindingKind, LucideIcon> = {
  multiple_spf: MailX,
  permissive_spf: MailX,
  malformed_dmarc: MailX,
  missing_spf: MailWarning,
  missing_dmarc: MailWarning,
  mx_alias: MailWarning,
  missing_target: Unlink,
  cname_loop: Repeat,
  exposed_origin: Eye,
};

type Props = { finding: DnsFinding };

export function FindingTile({ finding }: Props): ReactNode {
  return (
    <IconTile
      icon={FINDING_ICONS[finding.kind]}
      color={finding.severity === 'error' ? 'danger' : 'warning'}
    />
  );
}
