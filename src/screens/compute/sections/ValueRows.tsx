import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Card, CardBlock } from '@/components/Card';
import { CopyRow } from '@/components/DetailRow';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCopy } from '@/hooks/useCopy';

/** Says, within a `Card`, that a section has nothing to list. */
export function EmptyRow({ text }: { text: string }): ReactNode {
  return (
    <CardBlock>
      <Text color="muted">{text}</Text>
    </CardBlock>
  );
}

type HostnameRowProps = { hostname: string; subtitle: ReactNode };

/** A tap opens `hostname` in the browser, and a long press copies it. */
export function HostnameRow({
  hostname,
  subtitle,
}: HostnameRowProps): ReactNode {
  const copyValue = useCopy();
  return (
    <Row
      role="link"
      title={<Text variant="mono">{hostname}</Text>}
      subtitle={subtitle}
      trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
      onPress={() => openURL(`https://${hostname}`)}
      onLongPress={() => copyValue(hostname, 'Address')}
    />
  );
}

type CopyCardProps = { label: string; values: string[]; emptyText: string };

/** A card of technical values that a tap copies. `label` names one value. */
export function CopyCard({
  label,
  values,
  emptyText,
}: CopyCardProps): ReactNode {
  return (
    <Card>
      {values.length === 0 && <EmptyRow text={emptyText} />}
      {values.map(value => (
        <CopyRow key={value} isLabelHidden label={label} value={value} />
      ))}
    </Card>
  );
}
