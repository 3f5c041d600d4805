import type { AuditEntry, AuditSubject } from '@/cloudflare/auditLogs';
import { formatRecordName } from '@/dns/names';

const SETTING_NAMES: Record<string, string> = {
  ssl: 'SSL mode',
  security_level: 'Security level',
  development_mode: 'Development mode',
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

export function describeAction({ description }: AuditEntry): string {
  return description || 'Change';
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

/** Returns text such as "SSL mode: flexible" or "A record “www” and 2 more". */
export function describeSubject(
  subject: AuditSubject,
  zoneName: string,
): string {
  switch (subject.kind) {
    case 'zone':
      return subject.isPaused ? 'Status: paused' : 'Status: not paused';
    case 'setting':
      return `${SETTING_NAMES[subject.id] ?? subject.id}: ${subject.value}`.replaceAll(
        '_',
        ' ',
      );
    case 'records': {
      const { firstRecord, recordCount } = subject;
      const text = `${firstRecord.type} record “${formatRecordName(firstRecord.name, zoneName)}”`;
      return recordCount > 1 ? `${text} and ${recordCount - 1} more` : text;
    }
  }
}
