import type { Binding } from '@/cloudflare/compute';
import { groupBy } from '@/lib/collections';
import { formatIdentifier } from '@/lib/formatIdentifier';

export const VARIABLES_LABEL = 'Variables';
export const SECRETS_LABEL = 'Secrets';

const TYPE_LABELS: Record<string, string> = {
  ai: 'Workers AI',
  analytics_engine: 'Analytics Engine',
  assets: 'Static assets',
  browser: 'Browser Rendering',
  d1: 'D1 databases',
  durable_object_namespace: 'Durable Objects',
  json: VARIABLES_LABEL,
  kv_namespace: 'KV namespaces',
  mtls_certificate: 'mTLS certificates',
  plain_text: VARIABLES_LABEL,
  queue: 'Queues',
  r2_bucket: 'R2 buckets',
  ratelimit: 'Rate limiters',
  secret_key: SECRETS_LABEL,
  secret_text: SECRETS_LABEL,
  secrets_store_secret: SECRETS_LABEL,
  service: 'Services',
};

/** Cloudflare keeps adding types, so an unlisted one is spelled out: "send_email" -> "Send email". */
function getTypeLabel(type: string): string {
  return TYPE_LABELS[type] ?? formatIdentifier(type);
}

/** Returns each type's label with its bindings. */
export function groupBindings(bindings: Binding[]): [string, Binding[]][] {
  return [...groupBy(bindings, binding => getTypeLabel(binding.type))];
}
