import {
  createBlockRule,
  deleteBlockRule,
  listBlockRules,
} from '@/cloudflare/accessRules';
import {
  addFault,
  createTestClient,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

function getZoneId() {
  return getFakeZone('northwind.example').id;
}

function blockAddress(address: string) {
  return createBlockRule(createTestClient(), getZoneId(), {
    address,
    notes: '',
  });
}

it('lists only blocked addresses and ranges, newest first', async () => {
  const rules = await listBlockRules(createTestClient(), getZoneId());

  expect(rules.map(rule => rule.address)).toEqual([
    '203.0.113.201',
    '2001:db8:bad::7',
    '198.19.40.0/24',
    '192.0.2.251',
  ]);
});

it.each([
  ['192.0.2.44', 'ip'],
  ['2001:db8:4f::19', 'ip6'],
  ['198.19.41.0/24', 'ip_range'],
])('blocks %s with the target %s', async (address, target) => {
  expect(await blockAddress(address)).toMatchObject({
    rule: { address, target },
    isNew: true,
  });
});

it('returns the existing rule of an address that is already blocked', async () => {
  expect(await blockAddress('203.0.113.201')).toMatchObject({
    rule: { notes: 'Password guessing' },
    isNew: false,
  });
});

it('fails with the cause when another rule allows the address', async () => {
  await expect(blockAddress('198.51.100.9')).rejects.toThrow(
    'Another rule allows or challenges 198.51.100.9',
  );
});

it('finds a rule whose response was lost, without repeating the write', async () => {
  addFault({ kind: 'dropped_after_write', method: 'POST' });

  const { isNew } = await blockAddress('192.0.2.44');

  expect(isNew).toBe(true);
  expect(getRequests('/access_rules', 'POST')).toHaveLength(1);
});

it.each([
  'server_error',
  'html_body',
  'truncated_json',
  'unsuccessful_200',
] as const)('fails when the write meets the fault %s', async kind => {
  addFault({ kind, method: 'POST' });

  await expect(blockAddress('192.0.2.44')).rejects.toMatchObject({
    kind: 'server',
  });
});

it('succeeds in deleting a rule that no longer exists', async () => {
  await expect(
    deleteBlockRule(createTestClient(), getZoneId(), 'deleted-elsewhere'),
  ).resolves.toBeUndefined();
});
