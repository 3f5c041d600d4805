import { z } from 'zod';
import type { CloudflareErrorKind } from './errors';

export type Failure = {
  /** `ambiguous_auth` is an invalid credential or a missing permission; only a probe request can tell. */
  kind: CloudflareErrorKind | 'ambiguous_auth';
  codes: number[];
  /** The deepest message of the error chain. */
  message: string;
};

const apiErrorSchema = z.object({
  code: z.number().optional().catch(undefined),
  message: z.string().catch(''),
  get error_chain() {
    return z.array(apiErrorSchema).nullish();
  },
});

type ApiError = z.infer<typeof apiErrorSchema>;

const statusSchema = z.object({
  success: z.boolean().nullish(),
  errors: z.array(apiErrorSchema).nullish(),
});

const CODES = {
  throttled: 971,
  invalidToken: 1000,
  malformedCredential: 6003,
  unknownRoute: 7003,
  unknownKey: 9103,
  missingCredential: 9106,
  accessDenied: 9109,
  authenticationError: 10000,
  r2NotEnabled: 10042,
  tooManyAuthenticationFailures: 10502,
};

const GRAPHQL_MESSAGE_KINDS: [RegExp, Failure['kind']][] = [
  [
    /does not have access to the|cannot request data older|time range (is too large|wider than)/i,
    'plan_restricted',
  ],
  [/does not have permission|not authorized/i, 'missing_permission'],
  [/unauthorized/i, 'ambiguous_auth'],
  [/budget depleted/i, 'rate_limited'],
  [
    /unknown field|error parsing args|number of fields|limit must be|too many nodes|excessive resources/i,
    'validation',
  ],
];

function flattenErrors(errors: ApiError[]): ApiError[] {
  return errors.flatMap(error => [
    error,
    ...flattenErrors(error.error_chain ?? []),
  ]);
}

function getRestKind(
  status: number,
  codes: number[],
  text: string,
): Failure['kind'] {
  const hasCode = (...candidates: number[]): boolean =>
    candidates.some(code => codes.includes(code));

  if (
    hasCode(
      CODES.tooManyAuthenticationFailures,
      CODES.malformedCredential,
      CODES.unknownKey,
    )
  )
    return 'invalid_credential';
  if (hasCode(CODES.invalidToken) && status === 401)
    return 'invalid_credential';
  if (hasCode(CODES.accessDenied)) {
    if (text.includes('Invalid access token')) return 'invalid_credential';
    if (text.includes('from location')) return 'ip_restricted';
    if (text.includes('Invalid zone identifier')) return 'not_found';
  }
  if (status === 429 || hasCode(CODES.throttled)) return 'rate_limited';
  if (status >= 500) return 'server';
  if (
    status === 401 ||
    hasCode(CODES.authenticationError, CODES.missingCredential)
  )
    return 'ambiguous_auth';
  if (status === 403)
    return hasCode(CODES.r2NotEnabled)
      ? 'plan_restricted'
      : 'missing_permission';
  if (status === 404 || hasCode(CODES.unknownRoute)) return 'not_found';
  return status >= 400 ? 'validation' : 'server';
}

/** Returns undefined for a success. `body` is inspected at every status, since HTTP 200 can carry errors. */
export function classifyResponse(
  status: number,
  body: unknown,
  isGraphql: boolean,
): Failure | undefined {
  const envelope = statusSchema.safeParse(body).data;
  if (!envelope) {
    // A gateway or challenge page says nothing about the credential or the request.
    return {
      kind: status === 429 ? 'rate_limited' : 'server',
      codes: [],
      message: '',
    };
  }

  const errors = flattenErrors(envelope.errors ?? []);
  const hasFailed =
    envelope.success === false || (isGraphql && errors.length > 0);
  if (status >= 200 && status < 300 && !hasFailed) return undefined;

  const codes = errors.flatMap(error => error.code ?? []);
  const text = errors.map(error => error.message).join('\n');
  const graphqlKind = isGraphql
    ? GRAPHQL_MESSAGE_KINDS.find(([pattern]) => pattern.test(text))?.[1]
    : undefined;
  return {
    kind: graphqlKind ?? getRestKind(status, codes, text),
    codes,
    message: errors.at(-1)?.message ?? '',
  };
}

/** Decides an `ambiguous_auth` failure from the outcome of the probe request. */
export function classifyProbe(
  probeFailure: Failure | undefined,
): CloudflareErrorKind {
  if (!probeFailure) return 'missing_permission';
  if (probeFailure.codes.includes(CODES.missingCredential))
    return 'invalid_credential';
  return probeFailure.kind === 'ambiguous_auth'
    ? 'missing_permission'
    : probeFailure.kind;
}
