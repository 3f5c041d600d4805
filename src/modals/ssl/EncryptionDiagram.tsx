import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SslMode } from '@/cloudflare/zoneSettings';
import { Card, CardBlock } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';

type EndpointProps = { icon: LucideIcon; color: ColorName; label: string };

function Endpoint({ icon, color, label }: EndpointProps): ReactNode {
  return (
    <View className="min-w-[60px] items-center gap-1.5">
      <IconTile icon={icon} color={color} />
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

function Connection({ isEncrypted }: { isEncrypted: boolean }): ReactNode {
  const lineClassName = clsx(
    'h-0.5 flex-1 rounded-full',
    isEncrypted ? 'bg-success' : 'bg-danger',
  );
  return (
    <View className="h-10 flex-1 flex-row items-center gap-1">
      <View className={lineClassName} />
      <Icon
        icon={isEncrypted ? Lock : LockOpen}
        color={isEncrypted ? 'success' : 'danger'}
        size={16}
      />
      <View className={lineClassName} />
    </View>
  );
}

function describeConnection(isEncrypted: boolean): string {
  return isEncrypted ? 'encrypted' : 'not encrypted';
}

type Props = { mode: Exclude<SslMode, 'unknown'> };

/** Shows which of the two connections `mode` encrypts. */
export function EncryptionDiagram({ mode }: Props): ReactNode {
  const isEdgeEncrypted = mode !== 'off';
  const isOriginEncrypted = isEdgeEncrypted && mode !== 'flexible';
  return (
    <View
      accessible
      role="img"
      aria-label={`Visitor to Cloudflare: ${describeConnection(isEdgeEncrypted)}. Cloudflare to your server: ${describeConnection(isOriginEncrypted)}.`}
    >
      <Card>
        <CardBlock className="flex-row">
          <Endpoint icon={Smartphone} color="info" label="Visitor" />
          <Connection isEncrypted={isEdgeEncrypted} />
          <Endpoint icon={Cloud} color="proxy" label="Cloudflare" />
          <Connection isEncrypted={isOriginEncrypted} />
          <Endpoint icon={Server} color="primary" label="Server" />
        </CardBlock>
      </Card>
    </View>
  );
}
