import axios, {
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosResponse,
} from 'axios';
import pLimit from 'p-limit';
import { createBackoff } from './backoff';
import { classifyResponse, type Failure } from './classifyResponse';
import { CloudflareError } from './errors';

const MAX_CONCURRENT_READS = 10;
const MAX_ATTEMPTS = 3;
const DEFAULT_TIMEOUT_MS = 20_000;

export type AuthHeaders = Record<string, string>;

export type TransportOptions = {
  baseUrl: string;
  httpAdapter?: AxiosAdapter;
  timeoutMs?: number;
  onRateLimit?: (delaySeconds: number) => void;
  /** Called with true for every response, and with false when a read gets none. */
  onReachability?: (isReachable: boolean) => void;
};

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  /** Cloudflare limits these three separately. */
  rateLimit: 'rest' | 'graphql' | 'purge';
  signal?: AbortSignal;
};

type HttpResult = { body: unknown; failure: Failure | undefined };

export type Transport = (
  request: HttpRequest,
  authHeaders: AuthHeaders,
) => Promise<HttpResult>;

export function isWriteRequest(request: HttpRequest): boolean {
  return request.method !== 'GET' && request.rateLimit !== 'graphql';
}

/** Creates the function that sends requests. It repeats a request only when Cloudflare rate-limited it. */
export function createTransport(options: TransportOptions): Transport {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.httpAdapter,
    timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    // Keeps responses, some of which hold variable values, out of the system's HTTP cache.
    headers: { 'Cache-Control': 'no-store' },
  });
  const limitReads = pLimit(MAX_CONCURRENT_READS);
  const backoffs = {
    rest: createBackoff(options.onRateLimit),
    graphql: createBackoff(options.onRateLimit),
    purge: createBackoff(options.onRateLimit),
  };

  async function sendOnce(
    request: HttpRequest,
    authHeaders: AuthHeaders,
  ): Promise<AxiosResponse<unknown>> {
    try {
      const response = await http.request<unknown>({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        headers: { ...request.headers, ...authHeaders },
        signal: request.signal,
      });
      options.onReachability?.(true);
      return response;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (!isCancel(error) && !isWriteRequest(request))
        options.onReachability?.(false);
      // The AxiosError is not attached as a cause, because it holds the request's auth headers.
      throw new CloudflareError('network');
    }
  }

  async function sendWhenAllowed(
    request: HttpRequest,
    authHeaders: AuthHeaders,
  ): Promise<AxiosResponse<unknown>> {
    const backoff = backoffs[request.rateLimit];
    await backoff.waitUntilAllowed(request.signal);
    if (isWriteRequest(request)) return sendOnce(request, authHeaders);

    // A pause can start while a read is queued. The read then frees its slot for the other rate limits.
    const response = await limitReads(() =>
      backoff.isActive() ? undefined : sendOnce(request, authHeaders),
    );
    return response ?? sendWhenAllowed(request, authHeaders);
  }

  return async function sendRequest(request, authHeaders) {
    const backoff = backoffs[request.rateLimit];
    for (let attempt = 1; ; attempt += 1) {
      const response = await sendWhenAllowed(request, authHeaders);
      const failure = classifyResponse(
        response.status,
        response.data,
        request.rateLimit === 'graphql',
      );
      const isRateLimited = failure?.kind === 'rate_limited';
      if (isRateLimited)
        backoff.recordRateLimit(response.headers['retry-after']);
      else backoff.recordSuccess();
      if (!isRateLimited || attempt === MAX_ATTEMPTS)
        return { body: response.data, failure };
    }
  };
}
