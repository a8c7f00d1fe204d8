import { withTypedCode } from './purchase';

const PAID = { token: 'OWN', purchased: true };
const ORDERED = { token: 'OWN', purchased: false };
const REFUNDED = { purchased: false, refunded: true };

test.each([
  ['an unknown code', { purchased: false }],
  ['a refunded code', REFUNDED],
  ['someone else’s paid code', { purchased: true }],
])('%s never replaces a paid one', (_, answer) => {
  expect(withTypedCode(PAID, 'TYPED', answer, 5)).toEqual({ token: 'OWN', purchased: true });
});

test('an unknown code never replaces one whose payment may still come', () => {
  expect(withTypedCode(ORDERED, 'TYPED', { purchased: false }, 5).token).toBe('OWN');
});

test('a paid code replaces an unpaid one', () => {
  expect(withTypedCode(ORDERED, 'TYPED', { purchased: true }, 5)).toEqual({
    token: 'TYPED',
    purchased: true,
    lastVerifiedAt: 5,
  });
});

test('typing the device’s own code after its refund ends Pro', () => {
  expect(withTypedCode(PAID, 'OWN', REFUNDED, 5).purchased).toBe(false);
});
