import { classifyResponse } from '@/cloudflare/classifyResponse';

it.each([
  [400, 6003, 'Invalid request headers', 'invalid_credential'],
  [401, 1000, 'Invalid API Token', 'invalid_credential'],
  [403, 9109, 'Invalid access token', 'invalid_credential'],
  [403, 9103, 'Unknown X-Auth-Key or X-Auth-Email', 'invalid_credential'],
  [429, 10502, 'Too many authentication failures', 'invalid_credential'],
  [
    403,
    9109,
    'Unauthorized to access requested resource',
    'missing_permission',
  ],
  [
    403,
    9109,
    'Cannot use the access token from location: 192.0.2.1',
    'ip_restricted',
  ],
  [403, 9109, 'Invalid zone identifier', 'not_found'],
  [400, 7003, 'Could not route to /zones/x', 'not_found'],
  [403, 10000, 'Authentication error', 'ambiguous_auth'],
  [400, 9106, 'Authentication failed', 'ambiguous_auth'],
  [401, 1234, 'Unable to purge', 'ambiguous_auth'],
  [403, 10042, 'Please enable R2', 'plan_restricted'],
  [200, 971, 'Please wait', 'rate_limited'],
  [400, 9005, 'Invalid content', 'validation'],
  [200, 10001, 'Internal error', 'server'],
  [502, 10000, 'Bad gateway', 'server'],
])(
  'classifies HTTP %i with code %i (%s) as %s',
  (status, code, message, expectedKind) => {
    const body = { success: false, errors: [{ code, message }] };

    expect(classifyResponse(status, body, false)?.kind).toBe(expectedKind);
  },
);

it.each([
  ["zone 'x' does not have access to the path", 'plan_restricted'],
  ['cannot request data older than 2678400s', 'plan_restricted'],
  ["zones ['x'] are not authorized", 'missing_permission'],
  ['rate limiter budget depleted, try again after 5 minutes', 'rate_limited'],
  ['unable to execute query, please try again later', 'server'],
])(
  'classifies the GraphQL error "%s" under HTTP 200 as %s',
  (message, expectedKind) => {
    expect(
      classifyResponse(200, { data: null, errors: [{ message }] }, true)?.kind,
    ).toBe(expectedKind);
  },
);

it('reports the deepest message of an error chain', () => {
  const body = {
    success: false,
    errors: [
      {
        code: 1004,
        message: 'DNS Validation Error',
        error_chain: [{ code: 9005, message: 'Invalid address' }],
      },
    ],
  };

  expect(classifyResponse(400, body, false)?.message).toBe('Invalid address');
});
