import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { dismissError } from './errors';
import { getPurchase } from './purchase';
import { createPhone } from '../../dev/stand-ins/phone';
import { leaveFor, pass } from '../../dev/testing/launch';
import { launchAndPay, launchBuyer } from '../../dev/testing/launch-buyer';
import { fakeTheClock } from '../../dev/testing/times';

const OTHER_TOKEN = '7K3M9QXA0B1CHJ5NPR6T';
const REFUNDED = { purchased: false, refunded: true };

beforeEach(fakeTheClock);

describe('buying', () => {
  test('someone who never buys or restores causes no request', async () => {
    const { phone } = await launchBuyer();

    await leaveFor(phone, 20 * DAY_MS);

    expect(phone.fakeStore.requests).toBe(0);
  });

  test('Buy opens the checkout, and unlocks nothing by itself', async () => {
    const { phone, buy, isPurchased } = await launchBuyer();

    await buy();
    await leaveFor(phone, MINUTE_MS);

    expect(phone.opened).toEqual(['https://checkout.example/']);
    expect(isPurchased()).toBe(false);
  });

  test('the token is on the disk before the checkout opens', async () => {
    const { app, phone, buy, token } = await launchBuyer();
    let diskAtCheckout;
    app.services.browser.open = async () => void (diskAtCheckout = phone.disk.getItem('state'));

    await buy();

    expect(diskAtCheckout).toContain(token());
  });

  test('no checkout opens when the token cannot be saved', async () => {
    const { phone, buy } = await launchBuyer();
    phone.failing.add('save');

    expect(await buy()).toBe('cannotSave');
    expect(phone.opened).toEqual([]);
  });

  test('no checkout opens while the state can’t be loaded, even with the banner dismissed', async () => {
    const { app, phone, buy } = await launchBuyer(createPhone({ failing: new Set(['load']) }));
    dismissError(app, 'load');

    expect(await buy()).toBe('cannotSave');
    expect(phone.opened).toEqual([]);
  });

  test('a second Buy keeps the token of the first', async () => {
    const { buy, token } = await launchBuyer();
    await buy();
    const first = token();

    await buy();

    expect(token()).toBe(first);
  });

  test('an "unpaid" answer that arrives after a check has said "paid" opens nothing', async () => {
    const { app, phone, buy, token } = await launchBuyer();
    await buy();
    const unpaid = { purchased: false, checkoutUrl: 'https://checkout.example/again' };
    app.services.entitlements.purchase = () =>
      new Promise((resolve) => setTimeout(resolve, 10 * SECOND_MS, unpaid));

    const outcome = buy();
    phone.fakeStore.paidTokens.add(token());
    await pass(10 * SECOND_MS);

    expect(await outcome).toBe('unlocked');
    expect(phone.opened).toEqual(['https://checkout.example/']);
  });

  test('a purchase after the refund of a restored code has a new code', async () => {
    const { phone, buy, restore, token } = await launchBuyer();
    phone.fakeStore.paidTokens.add(OTHER_TOKEN);
    await restore(OTHER_TOKEN);
    phone.fakeStore.refundedTokens.add(OTHER_TOKEN);
    await leaveFor(phone, DAY_MS);

    expect(await buy()).toBe('checkoutOpened');
    expect(token()).not.toBe(OTHER_TOKEN);
  });

  test('a purchase after a refund that the phone has not heard of has a new code', async () => {
    const { app, phone, buy, token } = await launchBuyer();
    await buy();
    const refundedToken = token();
    phone.fakeStore.refundedTokens.add(refundedToken);

    await buy();
    await pass(MINUTE_MS);

    expect(getPurchase(app).status).toBe('awaitingPayment');
    expect(token()).not.toBe(refundedToken);
  });
});

describe('restoring', () => {
  test('the code of one phone unlocks another', async () => {
    const first = await launchAndPay();
    const second = await launchBuyer(createPhone({ fakeStore: first.phone.fakeStore }));

    expect(await second.restore(first.token())).toBe('unlocked');
    expect(second.isPurchased()).toBe(true);
  });

  test('a new code replaces one whose refund the phone has not heard of', async () => {
    const { phone, restore, token } = await launchAndPay();
    phone.fakeStore.refundedTokens.add(token());
    phone.fakeStore.paidTokens.add(OTHER_TOKEN);

    expect(await restore(OTHER_TOKEN)).toBe('unlocked');
    expect(token()).toBe(OTHER_TOKEN);
  });

  test('a slow answer about the old token does not undo a restore', async () => {
    const { app, phone, buy, restore, isPurchased } = await launchBuyer();
    app.services.entitlements.readEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, REFUNDED));
    await buy();
    phone.fakeStore.paidTokens.add(OTHER_TOKEN);

    await restore(OTHER_TOKEN);
    await pass(5 * SECOND_MS);

    expect(isPurchased()).toBe(true);
  });
});

describe('a code that is restored while this phone’s order is unconfirmed', () => {
  async function payForBoth() {
    const buyer = await launchBuyer();
    await buyer.buy();
    const ownToken = buyer.token();
    buyer.phone.fakeStore.paidTokens.add(OTHER_TOKEN);
    await buyer.restore(OTHER_TOKEN);
    buyer.phone.fakeStore.paidTokens.add(ownToken);
    return { ...buyer, ownToken };
  }

  test('gives way to this phone’s payment when it is refunded, even a month later', async () => {
    const { app, phone, ownToken } = await payForBoth();
    phone.fakeStore.refundedTokens.add(OTHER_TOKEN);

    await leaveFor(phone, 30 * DAY_MS);

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token: ownToken });
  });

  test('still unlocks Pro when this phone’s payment is refunded', async () => {
    const { app, phone, ownToken } = await payForBoth();
    await leaveFor(phone, MINUTE_MS);
    phone.fakeStore.refundedTokens.add(ownToken);

    await leaveFor(phone, DAY_MS);

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token: OTHER_TOKEN });
  });
});

describe('while the stored state has failed to load', () => {
  async function launchUnloaded() {
    const { phone, kill } = await launchAndPay();
    kill();
    phone.failing.add('load');
    phone.fakeStore.paidTokens.add(OTHER_TOKEN);
    return launchBuyer(phone);
  }

  test('Restore refuses, since the load would undo it', async () => {
    const { restore } = await launchUnloaded();

    expect(await restore(OTHER_TOKEN)).toBe('cannotSave');
  });

  test('Restore loads the state first, if it now can', async () => {
    const { phone, restore } = await launchUnloaded();
    phone.failing.clear();

    expect(await restore(OTHER_TOKEN)).toBe('alreadyUnlocked');
  });

  test('Buy loads the state first, and orders nothing for someone who has paid', async () => {
    const { app, phone, buy } = await launchUnloaded();
    const order = jest.spyOn(app.services.entitlements, 'purchase');
    phone.failing.clear();

    expect(await buy()).toBe('unlocked');
    expect(order).not.toHaveBeenCalled();
  });
});
