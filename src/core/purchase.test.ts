import {
  applyAnswer,
  heldTokens,
  isPaymentExpected,
  NO_PURCHASE,
  openCheckout,
  paidToken,
  placeOrder,
  restoreCode,
} from './purchase';
import { DAY_MS } from './time';

const NOW = 1000 * DAY_MS;
const PAID = { purchased: true };
const UNPAID = { purchased: false };
const REFUNDED = { purchased: false, refunded: true };

const awaiting = openCheckout(placeOrder(NO_PURCHASE, 'OWN'), NOW);
const paid = applyAnswer(awaiting, 'OWN', PAID, NOW);
const refunded = applyAnswer(paid, 'OWN', REFUNDED, NOW);

test.each([
  { from: awaiting, answer: UNPAID, to: 'awaitingPayment' },
  { from: awaiting, answer: PAID, to: 'paid' },
  { from: awaiting, answer: REFUNDED, to: 'refunded' },
  { from: paid, answer: UNPAID, to: 'paid' },
  { from: paid, answer: REFUNDED, to: 'refunded' },
  { from: refunded, answer: PAID, to: 'refunded' },
])('the answer $answer leads from $from.status to $to', ({ from, answer, to }) => {
  expect(applyAnswer(from, 'OWN', answer, NOW).status).toBe(to);
});

test('the refund of a code that is not held changes nothing', () => {
  expect(applyAnswer(paid, 'OTHER', REFUNDED, NOW)).toEqual(paid);
});

test('a second order keeps the code of the open one', () => {
  expect(heldTokens(placeOrder(awaiting, 'NEW'))).toEqual(['OWN']);
});

test('an order after a refund has a new code', () => {
  expect(heldTokens(placeOrder(refunded, 'NEW'))).toEqual(['NEW']);
});

test('a restored code never replaces a paid one', () => {
  expect(paidToken(restoreCode(paid, 'TYPED', NOW))).toBe('OWN');
});

test.each([
  [6, true],
  [7, false],
  [-365, false],
])('%i days after the checkout, a payment is expected: %s', (days, expected) => {
  expect(isPaymentExpected(awaiting, NOW + days * DAY_MS)).toBe(expected);
});

describe('a code that is restored while an order is open', () => {
  const restored = restoreCode(awaiting, 'TYPED', NOW);
  const bothPaid = applyAnswer(restored, 'OWN', PAID, NOW);

  test('is held together with the order’s code', () => {
    expect(heldTokens(restored)).toEqual(['TYPED', 'OWN']);
  });

  test('gives way to the order’s code once that is paid', () => {
    expect(bothPaid).toMatchObject({ status: 'paid', token: 'OWN', isCodeUnseen: true });
  });

  test('stays in second place at later checks', () => {
    expect(heldTokens(applyAnswer(bothPaid, 'TYPED', PAID, NOW))).toEqual(['OWN', 'TYPED']);
  });

  test('stays when the order is refunded', () => {
    expect(paidToken(applyAnswer(restored, 'OWN', REFUNDED, NOW))).toBe('TYPED');
  });

  test('leaves the open order for the next Buy when it is refunded', () => {
    const afterRefund = applyAnswer(restored, 'TYPED', REFUNDED, NOW);

    expect(heldTokens(placeOrder(afterRefund, 'NEW'))).toEqual(['OWN']);
  });
});
