import type { CredentialKind } from '@/stores/credentialStore';

export const CREDENTIAL_KIND_LABELS: Record<CredentialKind, string> = {
  oauth: 'Cloudflare sign-in',
  user_token: 'User token',
  account_token: 'Account token',
  global_key: 'Global key',
};
