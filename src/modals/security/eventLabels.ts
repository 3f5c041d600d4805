import type { TextColor } from '@/components/Text';
import { formatIdentifier } from '@/lib/formatIdentifier';

type ActionStyle = { label: string; color: TextColor };

const ACTION_STYLES: Record<string, ActionStyle> = {
  block: { label: 'Block', color: 'danger' },
  challenge: { label: 'Challenge', color: 'warning' },
  managed_challenge: { label: 'Managed challenge', color: 'warning' },
  js_challenge: { label: 'JS challenge', color: 'warning' },
  log: { label: 'Log', color: 'info' },
  skip: { label: 'Skip', color: 'muted' },
  allow: { label: 'Allow', color: 'success' },
  connection_close: { label: 'Connection closed', color: 'danger' },
};

/** Each kind of challenge reports its outcome as an action, such as `managed_challenge_interactive_solved`. */
const OUTCOME_STYLES: [RegExp, ActionStyle][] = [
  [/challenge.*solved$/i, { label: 'Challenge solved', color: 'success' }],
  [/challenge.*failed$/i, { label: 'Challenge failed', color: 'danger' }],
  [
    /challenge.*(bypassed|skipped)$/i,
    { label: 'Challenge skipped', color: 'muted' },
  ],
];

const SOURCE_LABELS: Record<string, string> = {
  asn: 'Network access rule',
  bic: 'Browser Integrity Check',
  botfight: 'Bot Fight Mode',
  country: 'Country access rule',
  firewallcustom: 'Custom rules',
  firewallmanaged: 'Managed rules',
  hot: 'Hotlink protection',
  ip: 'IP access rule',
  iprange: 'IP access rule',
  l7ddos: 'DDoS protection',
  ratelimit: 'Rate limiting',
  securitylevel: 'Security level',
  uablock: 'User agent blocking',
  waf: 'Managed rules',
  zonelockdown: 'Zone lockdown',
};

export function getActionStyle(action: string): ActionStyle {
  const style =
    ACTION_STYLES[action] ??
    OUTCOME_STYLES.find(([pattern]) => pattern.test(action))?.[1];
  return (
    style ?? { label: formatIdentifier(action) || 'Unknown', color: 'muted' }
  );
}

export function getSourceLabel(source: string): string {
  return SOURCE_LABELS[source.toLowerCase()] ?? formatIdentifier(source);
}
