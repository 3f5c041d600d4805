import { z } from 'zod';

const KIND_PREFIXES = {
  user_token: 'cfut_',
  account_token: 'cfat_',
  global_key: 'cfk_',
};

const tokenKindSchema = z.enum(['user_token', 'account_token', 'global_key']);

export type TokenKind = z.infer<typeof tokenKindSchema>;

/** Removes what a paste adds around a secret: whitespace, invisible characters, quotes and a header prefix. */
function normalizeSecret(text: string): string {
  return text
    .replace(/["'“”‘’\u200b-\u200d]/g, '')
    .trim()
    .replace(/^(authorization:\s*)?bearer\s+/i, '')
    .replace(/\s*\n\s*/g, '');
}

/** Returns undefined for a secret without a known prefix, which is still valid. */
export function detectTokenKind(text: string): TokenKind | undefined {
  const secret = normalizeSecret(text);
  return tokenKindSchema.options.find(kind =>
    secret.startsWith(KIND_PREFIXES[kind]),
  );
}

export const tokenFormSchema = z
  .object({
    kind: tokenKindSchema,
    secret: z
      .string()
      .overwrite(normalizeSecret)
      .min(1, 'Paste your token or key.')
      .regex(
        /^[!-~]*$/,
        'Paste only the token or key. It has no spaces or accented letters.',
      ),
    email: z.string().trim(),
    accountId: z.string().trim().toLowerCase(),
  })
  .refine(
    form =>
      form.kind !== 'global_key' || z.email().safeParse(form.email).success,
    {
      path: ['email'],
      message: 'Enter the e-mail address you use at Cloudflare.',
    },
  )
  .refine(
    form =>
      form.kind !== 'account_token' || /^([0-9a-f]{32})?$/.test(form.accountId),
    {
      path: ['accountId'],
      message:
        'An account ID has 32 characters: digits and the letters a to f.',
    },
  );

export type TokenForm = z.infer<typeof tokenFormSchema>;
