import type { AuthHeaders } from '@/cloudflare/transport';
import type { Credential } from '@/stores/credentialStore';

export function buildAuthHeaders(
  { kind, email = '' }: Pick<Credential, 'kind' | 'email'>,
  secret: string,
): AuthHeaders {
  return kind === 'global_key'
    ? { 'X-Auth-Email': email, 'X-Auth-Key': secret }
    : { Authorization: `Bearer ${secret}` };
}
