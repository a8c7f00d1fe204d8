import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { getErrors } from './errors';
import { getPurchase } from './purchase';
import { createPhone } from '../../dev/stand-ins/phone';
import { writeRows } from '../../dev/stand-ins/storage';
import { leaveFor, pass } from '../../dev/testing/launch';
import { launchAndPay, launchBuyer } from '../../dev/testing/launch-buyer';
import { fakeTheClock } from '../../dev/testing/times';

const OTHER_TOKEN = '7K3M9QXA0B1CHJ5NPR6T';
const REFUNDED = { purchased: false, refunded: true };

beforeEach(fakeTheClock);

describe('after the checkout', () => {
  test('the unlock is picked up on return', async () => {
    const { isPurchased } = await launchAndPay();

    expect(isPurchased()).toBe(true);
  });

  test('the unlock is picked up at the next launch when the app was killed', async () => {
    const { phone, buy, token, kill } = await launchBuyer();
    await buy();
    await pass(0);
    kill();
    phone.fakeStore.paidTokens.add(token());
    await pass(3 * DAY_MS);

    const { isPurchased } = await launchBuyer(phone);

    expect(isPurchased()).toBe(true);
  });

  test('a late confirmation is picked up without leaving the app, also after an outage', async () => {
    const { phone, buy, token, isPurchased } = await launchBuyer();
    await buy();
    phone.fakeStore.connection = 'down';
    await leaveFor(phone, MINUTE_MS);
    await pass(10 * MINUTE_MS);

    phone.fakeStore.connection = 'up';
    phone.fakeStore.paidTokens.add(token());
    await pass(MINUTE_MS);

    expect(isPurchased()).toBe(true);
  });

  test('an abandoned checkout stops waking the app after an hour', async () => {
    const pastItsTrial = createPhone({ firstLaunchAt: Date.now() - 15 * DAY_MS });
    const { phone, buy } = await launchBuyer(pastItsTrial);
    await buy();
    await pass(HOUR_MS + MINUTE_MS);
    phone.wakeUps = 0;

    await pass(DAY_MS);

    expect(phone.wakeUps).toBe(0);
  });

  test.each([
    [6, 1],
    [7, 0],
    [30, 0],
  ])('a return %i days after an abandoned checkout makes %i requests', async (days, requests) => {
    const { phone, buy } = await launchBuyer();
    await buy();
    phone.fakeStore.requests = 0;

    await leaveFor(phone, days * DAY_MS);

    expect(phone.fakeStore.requests).toBe(requests);
  });

  test('the store is not asked from the background', async () => {
    const { phone, buy } = await launchBuyer();
    await buy();
    phone.isInFront.set(false);
    phone.fakeStore.requests = 0;

    await pass(HOUR_MS);

    expect(phone.fakeStore.requests).toBe(0);
  });
});

describe('a bought Pro', () => {
  test.each(['down', 'hanging'] as const)(
    'is there at a launch while the store is %s',
    async (connection) => {
      const { phone, kill } = await launchAndPay();
      kill();
      phone.fakeStore.connection = connection;

      const { isPurchased } = await launchBuyer(phone);

      expect(isPurchased()).toBe(true);
    },
  );

  test.each([
    ['stays when the store has forgotten the token', { purchased: false }, true],
    ['ends with a refund', REFUNDED, false],
  ])('%s', async (_, entitlement, expected) => {
    const { phone, isPurchased } = await launchAndPay();
    phone.fakeStore.paidTokens.clear();
    phone.fakeStore.entitlement = entitlement;

    await leaveFor(phone, DAY_MS);

    expect(isPurchased()).toBe(expected);
  });

  test('is not checked again at each return', async () => {
    const { phone } = await launchAndPay();
    phone.fakeStore.requests = 0;

    await leaveFor(phone, 30 * SECOND_MS);

    expect(phone.fakeStore.requests).toBe(0);
  });

  test('is checked on return when the check at launch got no answer', async () => {
    const { phone, kill, token } = await launchAndPay();
    kill();
    phone.fakeStore.refundedTokens.add(token());
    phone.fakeStore.connection = 'down';
    const { isPurchased } = await launchBuyer(phone);
    phone.fakeStore.connection = 'up';

    await leaveFor(phone, MINUTE_MS);

    expect(isPurchased()).toBe(false);
  });

  test('is checked only daily when the store has forgotten the token', async () => {
    const { phone } = await launchAndPay();
    phone.fakeStore.paidTokens.clear();
    phone.fakeStore.requests = 0;

    await leaveFor(phone, DAY_MS);
    await leaveFor(phone, MINUTE_MS);

    expect(phone.fakeStore.requests).toBe(1);
  });
});

describe('a purchase row that was cut short', () => {
  function phoneWithRow(purchase = `{"token":"${OTHER_TOKEN}","purch`) {
    const phone = createPhone();
    phone.fakeStore.paidTokens.add(OTHER_TOKEN);
    writeRows(phone.disk, 'state', { purchase });
    return phone;
  }

  test('gives Pro back when the store says that its code is paid', async () => {
    const { app } = await launchBuyer(phoneWithRow());

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token: OTHER_TOKEN });
  });

  test('leaves no banner once Pro is back', async () => {
    const { app } = await launchBuyer(phoneWithRow());

    expect(getErrors(app)).toEqual([]);
  });

  test('gives no Pro without the store’s answer', async () => {
    const phone = phoneWithRow();
    phone.fakeStore.connection = 'down';

    const { isPurchased } = await launchBuyer(phone);

    expect(isPurchased()).toBe(false);
  });

  test('causes no request when the cut is inside the code', async () => {
    const { phone } = await launchBuyer(phoneWithRow('{"token":"7K3M9QXA0B'));

    expect(phone.fakeStore.requests).toBe(0);
  });
});
