import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';

const tokenSchema = z.object({ id: z.string(), status: z.string() });
const userSchema = z.object({ id: z.string(), email: z.string() });

/** Verifies a user token, or an account token when `accountId` is given. Only the status `active` is usable. */
export async function verifyToken(
  client: CloudflareClient,
  accountId?: string,
): Promise<z.infer<typeof tokenSchema>> {
  const { result } = await client.sendRequest({
    path: accountId
      ? encodePath`/accounts/${accountId}/tokens/verify`
      : '/user/tokens/verify',
    permission: accountId ? 'accountSettings' : 'userDetails',
    schema: tokenSchema,
  });
  return result;
}

export async function getUser(
  client: CloudflareClient,
): Promise<z.infer<typeof userSchema>> {
  const { result } = await client.sendRequest({
    path: '/user',
    permission: 'userDetails',
    schema: userSchema,
  });
  return result;
}
