import { detectTokenKind, tokenFormSchema } from '@/auth/tokenForm';
import {
  AccountIdRequiredError,
  verifyCredential,
  type CredentialInput,
} from '@/auth/verifyCredential';
import { TEST_LOGINS } from '@dev/testLogins';
import { getFakeCredential, getRequests } from '../support/fakeCloudflare';
import { createTestRuntime } from '../support/testRuntime';

async function verifyInput(input: CredentialInput) {
  const { runtime } = await createTestRuntime({ logins: [] });
  return verifyCredential(runtime.services, input);
}

it.each([
  'abc_123\n',
  '  abc_123\r\n',
  'Bearer abc_123',
  '"Authorization: Bearer abc_123"',
  '\u200babc_123',
  'abc_\n123',
])('cleans the pasted token %j', secret => {
  expect(
    tokenFormSchema.parse({
      kind: 'user_token',
      secret,
      email: '',
      accountId: '',
    }).secret,
  ).toBe('abc_123');
});

it.each([
  ['cfut_x', 'user_token'],
  [' Bearer cfat_x', 'account_token'],
  ['cfk_x', 'global_key'],
  ['unprefixed', undefined],
])('detects the kind of %j as %s', (secret, expectedKind) => {
  expect(detectTokenKind(secret)).toBe(expectedKind);
});

it.each([
  ['personal', 5],
  ['accountToken', 6],
  ['globalKey', 5],
  ['dnsOnly', 18],
] as const)('lists the zones of the %s login', async (login, expectedCount) => {
  expect((await verifyInput(TEST_LOGINS[login])).zones).toHaveLength(
    expectedCount,
  );
});

it('takes the account from the zones when /accounts is empty', async () => {
  expect((await verifyInput(TEST_LOGINS.dnsOnly)).accounts).toMatchObject([
    { name: 'Northwind' },
  ]);
});

it('asks for the account id of an account token that can list nothing', async () => {
  getFakeCredential('accountToken').scopes = ['workers-scripts.read'];

  await expect(verifyInput(TEST_LOGINS.accountToken)).rejects.toThrow(
    AccountIdRequiredError,
  );
});

it('uses the entered account id as the token’s account', async () => {
  const credential = getFakeCredential('accountToken');
  credential.scopes = ['workers-scripts.read'];
  const [accountId] = credential.accountIds;

  expect(
    await verifyInput({ ...TEST_LOGINS.accountToken, accountId }),
  ).toMatchObject({ accountId });
});

it.each([
  TEST_LOGINS.globalKey.secret,
  '0123456789abcdef0123456789abcdef01234',
])('suggests the global key form for %s entered as a token', async secret => {
  await expect(verifyInput({ kind: 'user_token', secret })).rejects.toThrow(
    /Choose “Global key”/,
  );
});

it('refuses an expired token, for which Cloudflare answers HTTP 200', async () => {
  getFakeCredential('personal').status = 'expired';

  await expect(verifyInput(TEST_LOGINS.personal)).rejects.toThrow(
    /has expired/,
  );
});

it('names the IP filter of a restricted token', async () => {
  getFakeCredential('personal').isIpRestricted = true;

  await expect(verifyInput(TEST_LOGINS.personal)).rejects.toThrow(/IP filter/);
});

it('spends one request on an invalid token', async () => {
  await Promise.allSettled([
    verifyInput({ kind: 'user_token', secret: 'cfut_wrong' }),
  ]);

  expect(getRequests()).toHaveLength(1);
});
