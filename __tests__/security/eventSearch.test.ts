import { parseEventSearch } from '@/cloudflare/eventSearch';

it.each([
  ['192.0.2.44', '192.0.2.44'],
  [' 192.0.2.44\n', '192.0.2.44'],
  ['192.0.2.44:51820', '192.0.2.44'],
  ['Your IP: 192.0.2.44', '192.0.2.44'],
  ['2001:DB8:4F:0:0:0:0:0019', '2001:db8:4f::19'],
  ['[2001:db8:4f::19]:443', '2001:db8:4f::19'],
])('parses %j as the address %s', (text, clientIp) => {
  expect(parseEventSearch(text)).toEqual({ clientIp });
});

it.each([
  '8f2c41d07be39a56',
  '8F2C41D07BE39A56',
  '8f2c41d07be39a56-AMS',
  'Cloudflare Ray ID: 8f2c41d07be39a56',
  'cf-ray: 8f2c41d07be39a56-AMS',
])('parses %j as a Ray ID', text => {
  expect(parseEventSearch(text)).toEqual({ rayId: '8f2c41d07be39a56' });
});

it('parses blank text as no search', () => {
  expect(parseEventSearch('  ')).toEqual({});
});

it.each(['192.0.2', '192.0.2.256', '192.0.2.0/24', '8f2c41d0', '/wp-login'])(
  'rejects %j',
  text => {
    expect(parseEventSearch(text)).toBeUndefined();
  },
);
