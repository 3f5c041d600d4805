import type { AuditEntry, AuditSubject } from '@/cloudflare/auditLogs';
import { formatRecordName } from '@/dns/names';
import { formatIdentifier } from '@/lib/formatIdentifier';
import { SSL_MODE_LABELS } from '../ssl/sslLabels';

const SETTING_NAMES: Record<string, string> = {
  ssl: 'SSL mode',
  always_use_https: 'Always use HTTPS',
  min_tls_version: 'Minimum TLS version',
};

const ACTOR_NAMES: Record<string, string> = {
  system: 'Cloudflare',
  cloudflare_admin: 'Cloudflare staff',
  account: 'Account token',
  delegated_service: 'Connected service',
};

const CONTEXT_NAMES: Record<string, string> = {
  dash: 'Dashboard',
  api: 'API',
  api_token: 'API token',
  api_key: 'Global key',
  oauth: 'Connected app',
  origin_ca_key: 'Origin CA key',
};

const PRODUCT_NAMES = ['Cloudflare', 'Pages', 'Worker', 'Workers'];

/** "Edit Zone DNS Settings" -> "Edit zone DNS settings". Acronyms and product names keep their capitals. */
function toSentenceCase(title: string): string {
  return title.replace(/\b[A-Z][a-z]+\b/g, (word, offset: number) =>
    offset === 0 || PRODUCT_NAMES.includes(word) ? word : word.toLowerCase(),
  );
}

export function describeAction({ description }: AuditEntry): string {
  return toSentenceCase(description) || 'Change';
}

export function describeActor({
  actorEmail,
  tokenName,
  actorType,
}: AuditEntry): string {
  return actorEmail || tokenName || ACTOR_NAMES[actorType] || 'Unknown';
}

export function describeContext({
  actorContext,
}: AuditEntry): string | undefined {
  return CONTEXT_NAMES[actorContext];
}

function describeSetting(id: string, value: string): string {
  const valueLabels: Record<string, string> =
    id === 'ssl' ? SSL_MODE_LABELS : {};
  const name = SETTING_NAMES[id] ?? formatIdentifier(id);
  return `${name}: ${valueLabels[value] ?? formatIdentifier(value)}`;
}

/** Returns text such as "SSL mode: Flexible" or "A record “www” and 2 more". */
export function describeSubject(
  subject: AuditSubject,
  zoneName: string,
): string {
  switch (subject.kind) {
    case 'zone':
      return subject.isPaused ? 'Status: Paused' : 'Status: Not paused';
    case 'setting':
      return describeSetting(subject.id, subject.value);
    case 'records': {
      const { firstRecord, recordCount } = subject;
      const text = `${firstRecord.type} record “${formatRecordName(firstRecord.name, zoneName)}”`;
      return recordCount > 1 ? `${text} and ${recordCount - 1} more` : text;
    }
  }
}
