import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { SSL_MODE_SETTING, type SslMode } from '@/cloudflare/zoneSettings';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useConfirm } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { useZoneSettingRequests } from '@/hooks/useZoneSettings';
import { EncryptionDiagram } from './EncryptionDiagram';
import { SSL_MODE_LABELS } from './sslLabels';

const SSL_MODE_OPTIONS = [
  {
    mode: 'strict',
    isInsecure: false,
    description:
      'Encrypts all the way and checks your server’s certificate. The safest choice.',
    consequence:
      'Visitors get error 526 unless your server has a valid certificate.',
  },
  {
    mode: 'full',
    isInsecure: false,
    description:
      'Encrypts all the way, but accepts any certificate from your server.',
    consequence: 'Visitors get an error unless your server accepts HTTPS.',
  },
  {
    mode: 'flexible',
    isInsecure: true,
    description:
      'Encrypts only as far as Cloudflare. For servers without HTTPS.',
    consequence:
      'Traffic to your server is not encrypted. If it redirects to HTTPS, your site stops loading.',
  },
  {
    mode: 'off',
    isInsecure: true,
    description: 'Nothing is encrypted.',
    consequence:
      'Visitors are sent to plain HTTP, and browsers mark your site as not secure.',
  },
] as const;

type SslModeOption = (typeof SSL_MODE_OPTIONS)[number];

type Props = { zone: Zone; currentMode: SslMode };

export function SslModePicker({ zone, currentMode }: Props): ReactNode {
  const { updateValue } = useZoneSettingRequests(zone.id, SSL_MODE_SETTING);
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmMode({ mode, consequence, isInsecure }: SslModeOption): void {
    if (mode === currentMode) return;
    const label = SSL_MODE_LABELS[mode];
    confirm({
      icon: isInsecure ? LockOpen : Lock,
      title: `Set SSL to ${label} for ${zone.displayName}?`,
      message: consequence,
      details: <EncryptionDiagram mode={mode} />,
      confirmLabel: 'Change SSL mode',
      isDestructive: isInsecure,
      async onConfirm() {
        await updateValue(mode);
        showToast({ kind: 'success', message: `SSL mode set to ${label}` });
      },
    });
  }

  return (
    <Card>
      {SSL_MODE_OPTIONS.map(option => {
        const isSelected = option.mode === currentMode;
        return (
          <Row
            key={option.mode}
            role="radio"
            aria-label={SSL_MODE_LABELS[option.mode]}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            leading={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'muted'}
                size={22}
              />
            }
            title={SSL_MODE_LABELS[option.mode]}
            subtitle={option.description}
            trailing={null}
            isDisabled={isOffline}
            onPress={() => confirmMode(option)}
          />
        );
      })}
    </Card>
  );
}
