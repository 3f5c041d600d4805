type PermissionGroup = {
  /** As Cloudflare's token form spells it. */
  label: string;
  /** The level that the app requests. Write includes read. */
  level: 'read' | 'edit' | 'purge';
  /** The OAuth scope without its level. */
  scope: string;
  /** The key in a token template URL, where Cloudflare documents one. */
  templateKey?: string;
};

// prettier-ignore
const PERMISSION_GROUPS = {
  zone: { label: 'Zone › Zone', level: 'edit', scope: 'zone', templateKey: 'zone' },
  zoneSettings: { label: 'Zone › Zone Settings', level: 'edit', scope: 'zone-settings', templateKey: 'zone_settings' },
  dns: { label: 'Zone › DNS', level: 'edit', scope: 'dns', templateKey: 'dns' },
  certificates: { label: 'Zone › SSL and Certificates', level: 'read', scope: 'ssl-and-certificates', templateKey: 'ssl_and_certificates' },
  cache: { label: 'Zone › Cache Purge', level: 'purge', scope: 'cache', templateKey: 'cache' },
  analytics: { label: 'Zone › Analytics', level: 'read', scope: 'analytics', templateKey: 'analytics' },
  firewall: { label: 'Zone › Firewall Services', level: 'edit', scope: 'firewall-services', templateKey: 'firewall_services' },
  workerRoutes: { label: 'Zone › Workers Routes', level: 'read', scope: 'workers-routes', templateKey: 'workers_routes' },
  accountSettings: { label: 'Account › Account Settings', level: 'read', scope: 'account-settings', templateKey: 'account_settings' },
  accountAnalytics: { label: 'Account › Account Analytics', level: 'read', scope: 'account-analytics', templateKey: 'account_analytics' },
  accountInsights: { label: 'Account › Account Security Center Insights', level: 'read', scope: 'account-security-center-insights' },
  workers: { label: 'Account › Workers Scripts', level: 'edit', scope: 'workers-scripts', templateKey: 'workers_scripts' },
  pages: { label: 'Account › Cloudflare Pages', level: 'edit', scope: 'page', templateKey: 'page' },
  r2: { label: 'Account › Workers R2 Storage', level: 'read', scope: 'workers-r2', templateKey: 'workers_r2' },
  d1: { label: 'Account › D1', level: 'read', scope: 'd1', templateKey: 'd1' },
  kv: { label: 'Account › Workers KV Storage', level: 'read', scope: 'workers-kv-storage', templateKey: 'workers_kv_storage' },
  userDetails: { label: 'User › User Details', level: 'read', scope: 'user-details' },
} satisfies Record<string, PermissionGroup>;

export type Permission = keyof typeof PERMISSION_GROUPS;

const ALL_GROUPS: PermissionGroup[] = Object.values(PERMISSION_GROUPS);

/** Returns a name such as "Zone › DNS › Edit". Cloudflare's errors do not name the missing permission. */
export function formatPermission(
  permission: Permission,
  isWrite: boolean,
): string {
  const { label, level } = PERMISSION_GROUPS[permission];
  if (level === 'purge') return `${label} › Purge`;
  return `${label} › ${isWrite ? 'Edit' : 'Read'}`;
}

export const OAUTH_SCOPES = [
  ...ALL_GROUPS.flatMap(({ scope, level }) =>
    level === 'edit'
      ? [`${scope}.read`, `${scope}.write`]
      : [`${scope}.${level}`],
  ),
  'offline_access',
];

export const TOKEN_TEMPLATE = ALL_GROUPS.flatMap(({ templateKey, level }) =>
  templateKey ? [{ key: templateKey, type: level }] : [],
);
