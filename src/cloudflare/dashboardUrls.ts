import { TOKEN_TEMPLATE } from './permissions';

export const DASHBOARD_URL = 'https://dash.cloudflare.com';

export const USER_TOKENS_URL = `${DASHBOARD_URL}/profile/api-tokens`;
export const ACCOUNT_TOKENS_URL = `${DASHBOARD_URL}/?to=/:account/api-tokens`;

const TEMPLATE_QUERY = `permissionGroupKeys=${encodeURIComponent(JSON.stringify(TOKEN_TEMPLATE))}&name=Zonelight`;

export const CREATE_USER_TOKEN_URL = `${USER_TOKENS_URL}?${TEMPLATE_QUERY}&accountId=*&zoneId=all`;
export const CREATE_ACCOUNT_TOKEN_URL = `${ACCOUNT_TOKENS_URL}&${TEMPLATE_QUERY}`;

/** `getDashboardUrl(accountId, zoneName)` is a zone's page; `getDashboardUrl(accountId, 'add-site')` adds one. */
export function getDashboardUrl(...segments: string[]): string {
  return [DASHBOARD_URL, ...segments.map(encodeURIComponent)].join('/');
}
