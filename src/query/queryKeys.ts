import type { QueryKey } from '@tanstack/react-query';

// The keys that code below hooks/ needs. Every other key stands beside its hook.

export function getZonesKey(credentialId: string): QueryKey {
  return [credentialId, 'zones'];
}

export function getAccountsKey(credentialId: string): QueryKey {
  return [credentialId, 'accounts'];
}

/** Without `zoneId`, returns the prefix of all the credential's record lists. */
export function getDnsRecordsKey(
  credentialId: string,
  zoneId?: string,
): QueryKey {
  return zoneId
    ? [credentialId, 'dns-records', zoneId]
    : [credentialId, 'dns-records'];
}
