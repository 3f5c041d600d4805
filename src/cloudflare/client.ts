import { z } from 'zod';
import { classifyProbe, type Failure } from './classifyResponse';
import { CloudflareError, type CloudflareErrorKind } from './errors';
import { formatPermission, type Permission } from './permissions';
import {
  createTransport,
  isWriteRequest,
  type AuthHeaders,
  type HttpRequest,
  type TransportOptions,
} from './transport';

export type CloudflareClientOptions = TransportOptions & {
  getAuthHeaders: () => AuthHeaders | Promise<AuthHeaders>;
  /** Tries to replace a secret that Cloudflare rejected. If it resolves to true, the request is sent once more. */
  renewAuth?: (rejectedHeaders: AuthHeaders) => Promise<boolean>;
  onInvalidCredential?: () => Promise<void>;
};

export type RestRequest<Result> = Partial<HttpRequest> & {
  path: string;
  /** Named in the error when Cloudflare refuses the request. */
  permission: Permission;
  /** Parses the envelope's `result`. */
  schema: z.ZodType<Result>;
};

type GraphqlRequest<Data> = {
  query: string;
  variables: Record<string, unknown>;
  permission: Permission;
  /** Parses the response's `data`. */
  schema: z.ZodType<Data>;
  signal?: AbortSignal;
};

const resultInfoSchema = z.object({
  total_pages: z.number().nullish(),
  total_count: z.number().nullish(),
  cursor: z.string().nullish(),
  cursors: z.object({ after: z.string().nullish() }).nullish(),
});

export type RestResponse<Result> = {
  result: Result;
  resultInfo: z.infer<typeof resultInfoSchema>;
};

export type CloudflareClient = {
  sendRequest: <Result>(
    request: RestRequest<Result>,
  ) => Promise<RestResponse<Result>>;
  queryGraphql: <Data>(request: GraphqlRequest<Data>) => Promise<Data>;
  /** Sends the cheapest request. Rejects only when no response arrives. */
  sendProbe: () => Promise<unknown>;
};

const envelopeSchema = z.object({
  result: z.unknown().optional(),
  result_info: resultInfoSchema.catch({}),
  data: z.unknown().optional(),
});

const PROBE_REQUEST: HttpRequest = {
  method: 'GET',
  path: '/zones',
  query: { per_page: 5 },
  rateLimit: 'rest',
};

function parseResponse<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new CloudflareError('server', {
    message: 'Cloudflare sent an answer that Zonelight can’t read.',
  });
}

function buildError(
  kind: CloudflareErrorKind,
  failure: Failure,
  permissionName: string,
): CloudflareError {
  const messages: Partial<Record<CloudflareErrorKind, string>> = {
    missing_permission: `This token lacks permission ${permissionName}`,
    validation: failure.message,
  };
  return new CloudflareError(kind, {
    message: messages[kind],
    codes: failure.codes,
  });
}

/** Creates the client of one credential. */
export function createCloudflareClient(
  options: CloudflareClientOptions,
): CloudflareClient {
  const sendHttpRequest = createTransport(options);
  let pendingProbe: Promise<CloudflareErrorKind> | undefined;

  async function resolveKind(
    failure: Failure,
    authHeaders: AuthHeaders,
  ): Promise<CloudflareErrorKind> {
    if (failure.kind !== 'ambiguous_auth') return failure.kind;
    pendingProbe ??= sendHttpRequest(PROBE_REQUEST, authHeaders)
      .then(probe => classifyProbe(probe.failure))
      .finally(() => {
        pendingProbe = undefined;
      });
    return pendingProbe;
  }

  async function sendAuthenticated(
    request: HttpRequest,
    permission: Permission,
    canRenew = true,
  ): Promise<z.infer<typeof envelopeSchema>> {
    const authHeaders = await options.getAuthHeaders();
    const { body, failure } = await sendHttpRequest(request, authHeaders);
    if (!failure) return parseResponse(envelopeSchema, body);

    const kind = await resolveKind(failure, authHeaders);
    if (kind === 'invalid_credential') {
      if (canRenew && (await options.renewAuth?.(authHeaders))) {
        return sendAuthenticated(request, permission, false);
      }
      await options.onInvalidCredential?.();
    }
    throw buildError(
      kind,
      failure,
      formatPermission(permission, isWriteRequest(request)),
    );
  }

  return {
    sendProbe: async () =>
      sendHttpRequest(PROBE_REQUEST, await options.getAuthHeaders()),
    async sendRequest({ permission, schema, ...request }) {
      const envelope = await sendAuthenticated(
        { method: 'GET', rateLimit: 'rest', ...request },
        permission,
      );
      return {
        result: parseResponse(schema, envelope.result),
        resultInfo: envelope.result_info,
      };
    },
    async queryGraphql({ query, variables, permission, schema, signal }) {
      const envelope = await sendAuthenticated(
        {
          method: 'POST',
          path: '/graphql',
          body: { query, variables },
          rateLimit: 'graphql',
          signal,
        },
        permission,
      );
      return parseResponse(schema, envelope.data);
    },
  };
}
