import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import { ApiError } from './envelope';

export const faultSchema = z.object({
  kind: z.enum([
    'forbidden',
    'rate_limit',
    'server_error',
    'html_body',
    'truncated_json',
    'unsuccessful_200',
    'no_response',
    'dropped',
    'dropped_after_write',
  ]),
  /** Matches requests whose path contains this text. */
  path: z.string().optional(),
  method: z.string().optional(),
  /** Matches requests whose JSON body contains this text, such as a GraphQL dataset. */
  bodyText: z.string().optional(),
  /** The number of matching requests that succeed before the fault starts. */
  skipCount: z.number().optional(),
  /** The number of requests that fail. Undefined fails all of them. */
  count: z.number().optional(),
  retryAfterSeconds: z.number().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

function matchesRequest(fault: Fault, request: Request): boolean {
  return (
    fault.count !== 0 &&
    request.path.includes(fault.path ?? '') &&
    (!fault.method || request.method === fault.method) &&
    (!fault.bodyText ||
      JSON.stringify(request.body ?? '').includes(fault.bodyText))
  );
}

/** Returns the fault that applies to `request`, and counts the request against it. */
function consumeFault(faults: Fault[], request: Request): Fault | undefined {
  for (const fault of faults.filter(candidate =>
    matchesRequest(candidate, request),
  )) {
    if (fault.skipCount) {
      fault.skipCount -= 1;
    } else {
      if (fault.count) fault.count -= 1;
      return fault;
    }
  }
  return undefined;
}

export function injectFaults(state: { faults: Fault[] }): RequestHandler {
  return (request, response, next) => {
    const fault = consumeFault(state.faults, request);
    switch (fault?.kind) {
      case undefined:
        return next();
      case 'forbidden':
        throw new ApiError(
          403,
          9109,
          'Unauthorized to access requested resource',
        );
      case 'rate_limit':
        if (fault.retryAfterSeconds)
          response.set('Retry-After', String(fault.retryAfterSeconds));
        throw new ApiError(
          429,
          971,
          'Please wait and consider throttling your request speed',
        );
      case 'server_error':
        throw new ApiError(503, 10001, 'Service temporarily unavailable');
      case 'unsuccessful_200':
        throw new ApiError(200, 10001, 'Internal error');
      case 'html_body':
        return response
          .status(403)
          .type('html')
          .send('<html><body>Checking your browser</body></html>');
      case 'truncated_json':
        return response
          .type('json')
          .send('{"success":true,"errors":[],"result":[{"id":"');
      case 'no_response':
        return undefined;
      case 'dropped':
        return request.socket.destroy();
      case 'dropped_after_write':
        response.json = () => response.destroy();
        return next();
    }
  };
}
