import { readSettings } from './settings';
import { SELLER_SETTINGS } from '../dev/server/testing/store-calls';

test('with no settings it listens on port 3000 of this computer alone, and has no secret', () => {
  expect(readSettings({})).toEqual({
    port: 3000,
    host: '127.0.0.1',
    trustedProxies: ['loopback', 'linklocal', 'uniquelocal'],
    unset: ['DATABASE_URL', 'CHECKOUT_URL', 'SELLER_SECRET', 'PRO_PRICE', 'PRO_CURRENCY'],
  });
});

test("the seller's settings put Pro on sale", () => {
  expect(readSettings(SELLER_SETTINGS).offer).toEqual({
    checkoutUrl: 'https://seller.example/pay?product=pro',
    price: { amount: 499, currency: 'EUR' },
  });
});

test.each(Object.keys(SELLER_SETTINGS))('Pro is not on sale while %s is empty', (name) => {
  expect(readSettings({ ...SELLER_SETTINGS, [name]: '' })).toMatchObject({
    offer: undefined,
    unset: ['DATABASE_URL', name],
  });
});

test('a line break after the secret is not part of it', () => {
  const { sellerSecret } = readSettings({ SELLER_SECRET: 'the-secret-of-the-seller-in-tests\n' });

  expect(sellerSecret).toBe('the-secret-of-the-seller-in-tests');
});

test('a currency is read in either case', () => {
  const { offer } = readSettings({ ...SELLER_SETTINGS, PRO_CURRENCY: 'jpy' });

  expect(offer?.price.currency).toBe('JPY');
});

test('the database may be at a Unix socket', () => {
  const { databaseUrl } = readSettings({ DATABASE_URL: 'postgres://timer@/timer?host=/run/sql' });

  expect(databaseUrl).toBe('postgres://timer@/timer?host=/run/sql');
});

test('trusted proxies are a list of addresses and ranges', () => {
  const { trustedProxies } = readSettings({ TRUSTED_PROXIES: '203.0.113.7, 2001:db8::/32' });

  expect(trustedProxies).toEqual(['203.0.113.7', '2001:db8::/32']);
});

test.each([
  ['PORT', 'eighty', 'must be a port number, up to 65535'],
  ['PORT', '65536', 'must be a port number, up to 65535'],
  ['HOST', 'http://localhost', 'must be a host name or IP address'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges, with commas between'],
  ['DATABASE_URL', 'mysql://localhost', 'must be an address that starts with postgres://'],
  [
    'DATABASE_URL',
    'postgres://timer:pass/word@localhost/timer',
    'must be a valid address, with any / ? or # in its password encoded',
  ],
  ['CHECKOUT_URL', 'seller.example/pay', 'must be a full web address'],
  ['SELLER_SECRET', 'x'.repeat(31), 'must have at least 32 characters'],
  ['PRO_PRICE', '4.99', 'must be a price in minor units, such as 499'],
  ['PRO_PRICE', '5.00', 'must be a price in minor units, such as 499'],
  ['PRO_PRICE', '0', 'must be a price in minor units, such as 499'],
  ['PRO_CURRENCY', 'UDS', 'must be an ISO 4217 code, such as USD'],
])('%s=%s is refused by name', (name, value, rule) => {
  expect(() => readSettings({ [name]: value })).toThrow(new Error(`${name} ${rule}`));
});
