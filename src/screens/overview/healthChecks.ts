import dayjs from 'dayjs';
import type { Certificate, CertificateState } from '@/cloudflare/certificates';
import type { Dnssec } from '@/cloudflare/dnssec';
import type { ZoneStatus } from '@/cloudflare/zones';
import type { SslMode } from '@/cloudflare/zoneSettings';
import { toDisplayName } from '@/lib/domainNames';
import { describeExpiry, isExpiringSoon } from '@/modals/ssl/sslLabels';

/** From worst to best. `unknown` is a check whose data is unavailable. */
const HEALTH_LEVELS = ['danger', 'warning', 'unknown', 'ok'] as const;

export type HealthLevel = (typeof HEALTH_LEVELS)[number];

/** A check without `text` has nothing to add to its row's title. */
export type HealthCheck = { level: HealthLevel; text?: string };

export const ZONE_STATUS_CHECKS: Record<ZoneStatus, HealthCheck> = {
  active: { level: 'ok' },
  pending: { level: 'warning', text: 'Cloudflare isn’t serving it yet' },
  paused: { level: 'warning', text: 'Traffic skips the cache and firewall' },
  moved: { level: 'danger', text: 'Its nameservers point elsewhere' },
  unknown: { level: 'unknown', text: 'Check it in the Cloudflare dashboard' },
};

export const SSL_MODE_CHECKS: Record<SslMode, HealthCheck> = {
  off: { level: 'danger', text: 'Traffic is not encrypted' },
  flexible: { level: 'warning', text: 'Not encrypted to your server' },
  full: { level: 'ok' },
  strict: { level: 'ok' },
  origin_pull: { level: 'ok' },
  unknown: { level: 'unknown' },
};

export const DNSSEC_CHECKS: Record<Dnssec['status'], HealthCheck> = {
  active: { level: 'ok', text: 'DNSSEC on' },
  disabled: { level: 'ok', text: 'DNSSEC off' },
  'pending-disabled': { level: 'ok', text: 'DNSSEC is being turned off' },
  pending: { level: 'warning', text: 'DNSSEC is waiting for your registrar' },
  error: { level: 'danger', text: 'DNSSEC is failing' },
  unknown: { level: 'unknown', text: 'DNSSEC status unknown' },
};

const NO_CERTIFICATE: HealthCheck = {
  level: 'danger',
  text: 'No active certificate',
};

const CERTIFICATE_CHECKS: Record<CertificateState, HealthCheck> = {
  active: { level: 'ok', text: 'Certificate active' },
  pending: { level: 'warning', text: 'Certificate not issued yet' },
  failed: { level: 'danger', text: 'Certificate could not be issued' },
  expired: { level: 'danger', text: 'Certificate expired' },
  unknown: { level: 'unknown', text: 'Certificate status unknown' },
  standby: NO_CERTIFICATE,
  retired: NO_CERTIFICATE,
};

/** Returns when the first host loses its last active certificate. */
function findFirstHostExpiry(certificates: Certificate[]): string | undefined {
  const expiryByHost = new Map<string, string>();
  for (const { state, hosts, expiresOn } of certificates) {
    if (state !== 'active' || expiresOn === undefined) continue;
    for (const host of hosts) {
      if (expiresOn > (expiryByHost.get(host) ?? ''))
        expiryByHost.set(host, expiresOn);
    }
  }
  return [...expiryByHost.values()].sort()[0];
}

/** Returns a host of a failed or expired certificate that no active certificate covers. */
function findUncoveredHost(certificates: Certificate[]): string | undefined {
  const getHosts = (...states: CertificateState[]): string[] =>
    certificates
      .filter(({ state }) => states.includes(state))
      .flatMap(({ hosts }) => hosts);
  const activeHosts = new Set(getHosts('active'));
  return getHosts('failed', 'expired').find(host => {
    const wildcardHost = host.replace(/^[^.]+/, '*');
    return !activeHosts.has(host) && !activeHosts.has(wildcardHost);
  });
}

/** `certificates` must be in the order of `listCertificates`. */
export function checkCertificates(certificates: Certificate[]): HealthCheck {
  const [mainCertificate] = certificates;
  if (!mainCertificate) return NO_CERTIFICATE;
  if (mainCertificate.state !== 'active')
    return CERTIFICATE_CHECKS[mainCertificate.state];

  const uncoveredHost = findUncoveredHost(certificates);
  if (uncoveredHost !== undefined) {
    return {
      level: 'danger',
      text: `No active certificate for ${toDisplayName(uncoveredHost)}`,
    };
  }

  const expiresOn = findFirstHostExpiry(certificates);
  if (expiresOn === undefined) return CERTIFICATE_CHECKS.active;
  if (dayjs().isAfter(expiresOn)) return CERTIFICATE_CHECKS.expired;
  const expiryText = describeExpiry(expiresOn);
  return isExpiringSoon(expiresOn)
    ? { level: 'warning', text: `Certificate ${expiryText}` }
    : { level: 'ok', text: `Certificate active · ${expiryText}` };
}

/** An undefined check is still loading. */
export function getWorstLevel(
  checks: (HealthCheck | undefined)[],
): HealthLevel {
  const levels = checks.map(check => check?.level ?? 'unknown');
  return HEALTH_LEVELS.find(level => levels.includes(level)) ?? 'ok';
}

/** Returns undefined while a check that could change "All good" is still loading. */
export function summarizeHealth(
  checks: (HealthCheck | undefined)[],
  findingCount: number,
): string | undefined {
  const problemCount =
    findingCount +
    checks.filter(
      check => check?.level === 'warning' || check?.level === 'danger',
    ).length;
  if (problemCount > 0) return `${problemCount} to review`;
  if (checks.includes(undefined)) return undefined;
  return getWorstLevel(checks) === 'ok' ? 'All good' : 'Partly checked';
}
