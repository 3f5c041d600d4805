import { UserFacingError } from '@/lib/errors';

const DEFAULT_MESSAGES = {
  invalid_credential: 'Cloudflare no longer accepts this sign-in.',
  missing_permission: 'This token lacks a permission.',
  ip_restricted:
    'This token’s IP filter does not allow the network you are on.',
  plan_restricted: 'This is not included in the Cloudflare plan.',
  rate_limited: 'Cloudflare is limiting requests. Try again in a few minutes.',
  validation: 'Cloudflare refused this request.',
  not_found: 'This no longer exists at Cloudflare.',
  network: 'Can’t reach Cloudflare. Check your connection.',
  server: 'Cloudflare had a problem answering. Try again in a moment.',
};

export type CloudflareErrorKind = keyof typeof DEFAULT_MESSAGES;

/** Every failure of a Cloudflare call. It holds no request, so it cannot leak a credential. */
export class CloudflareError extends UserFacingError {
  readonly kind: CloudflareErrorKind;
  /** Cloudflare's error codes, outermost first. A code is unique only within one product. */
  readonly codes: number[];

  constructor(
    kind: CloudflareErrorKind,
    details: { message?: string; codes?: number[] } = {},
  ) {
    super(details.message || DEFAULT_MESSAGES[kind]);
    this.name = 'CloudflareError';
    this.kind = kind;
    this.codes = details.codes ?? [];
  }
}

export function hasErrorKind(
  error: unknown,
  ...kinds: CloudflareErrorKind[]
): boolean {
  return error instanceof CloudflareError && kinds.includes(error.kind);
}

export function hasErrorCode(error: unknown, ...codes: number[]): boolean {
  return (
    error instanceof CloudflareError &&
    error.codes.some(code => codes.includes(code))
  );
}
