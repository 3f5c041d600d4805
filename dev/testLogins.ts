/** Credentials that only the fake Cloudflare accepts. */
export const TEST_LOGINS = {
  personal: {
    title: 'Personal',
    description: '5 domains',
    kind: 'user_token',
    secret: 'cfut_test_personal',
  },
  agency: {
    title: 'Agency',
    description: '2 accounts, 24 domains',
    kind: 'user_token',
    secret: 'cfut_test_agency',
  },
  empty: {
    title: 'Empty',
    description: 'No domains',
    kind: 'user_token',
    secret: 'cfut_test_empty',
  },
  large: {
    title: 'Large',
    description: '500 domains',
    kind: 'user_token',
    secret: 'cfut_test_large',
  },
  dnsOnly: {
    title: 'DNS only',
    description: 'Lacks every other permission',
    kind: 'user_token',
    secret: 'cfut_test_dns_only',
  },
  accountToken: {
    title: 'Account token',
    description: '6 domains',
    kind: 'account_token',
    secret: 'cfat_test_clients',
  },
  globalKey: {
    title: 'Global key',
    description: '5 domains',
    kind: 'global_key',
    secret: 'cfk_test_personal',
    email: 'owner@alpine-notes.example',
  },
} as const;

export type TestLoginName = keyof typeof TEST_LOGINS;
