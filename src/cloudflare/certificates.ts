import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';
import { listAllPages } from './pagination';

// Cloudflare rejects per_page above 50 on this endpoint.
const CERTIFICATE_PAGE_SIZE = 50;

/** In order of relevance to what visitors are served. */
const CERTIFICATE_STATES = [
  'active',
  'pending',
  'failed',
  'expired',
  'unknown',
  'standby',
  'retired',
] as const;

export type CertificateState = (typeof CERTIFICATE_STATES)[number];

/** A certificate pack: the variants of one certificate for different key algorithms. */
export type Certificate = {
  id: string;
  /** Cloudflare's pack type, such as `universal`. */
  type: string;
  state: CertificateState;
  hosts: string[];
  issuer?: string;
  /** The earliest expiry within the pack. */
  expiresOn?: string;
  validationErrors: string[];
};

const STATES_BY_STATUS: Record<string, CertificateState> = {
  active: 'active',
  // The pack is close to its expiry, and still served.
  pending_expiration: 'active',
  backup_issued: 'standby',
  initializing: 'pending',
  pending_validation: 'pending',
  pending_issuance: 'pending',
  pending_deployment: 'pending',
  holding_deployment: 'pending',
  staging_deployment: 'pending',
  staging_active: 'pending',
  expired: 'expired',
  initializing_timed_out: 'failed',
  validation_timed_out: 'failed',
  issuance_timed_out: 'failed',
  deployment_timed_out: 'failed',
  deletion_timed_out: 'failed',
  pending_deletion: 'retired',
  pending_cleanup: 'retired',
  deactivating: 'retired',
  inactive: 'retired',
  deleted: 'retired',
};

const AUTHORITY_NAMES: Record<string, string> = {
  google: 'Google Trust Services',
  lets_encrypt: 'Let’s Encrypt',
  ssl_com: 'SSL.com',
};

const certificateSchema = z
  .object({
    id: z.string(),
    type: z.string().catch(''),
    status: z.string().catch(''),
    hosts: z.array(z.string()).catch([]),
    certificate_authority: z.string().catch(''),
    validation_errors: z.array(z.object({ message: z.string() })).catch([]),
    certificates: z
      .array(
        z.object({
          issuer: z.string().nullish(),
          expires_on: z.string().nullish(),
        }),
      )
      .catch([]),
  })
  .transform((pack): Certificate => ({
    id: pack.id,
    type: pack.type,
    state: STATES_BY_STATUS[pack.status] ?? 'unknown',
    hosts: pack.hosts,
    issuer:
      AUTHORITY_NAMES[pack.certificate_authority] ??
      pack.certificates[0]?.issuer ??
      undefined,
    expiresOn: pack.certificates
      .flatMap(certificate => certificate.expires_on ?? [])
      .sort()[0],
    validationErrors: pack.validation_errors.map(({ message }) => message),
  }));

/** Lists the zone's edge certificates, the most relevant state first. */
export async function listCertificates(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<Certificate[]> {
  const certificates = await listAllPages(client, {
    path: encodePath`/zones/${zoneId}/ssl/certificate_packs`,
    // Without this filter, Cloudflare lists only active packs.
    query: { status: 'all' },
    permission: 'certificates',
    itemSchema: certificateSchema,
    pageSize: CERTIFICATE_PAGE_SIZE,
    signal,
  });
  return certificates.sort(
    (left, right) =>
      CERTIFICATE_STATES.indexOf(left.state) -
      CERTIFICATE_STATES.indexOf(right.state),
  );
}
