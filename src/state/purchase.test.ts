import { heldTokens } from '@/core/purchase';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { dismissError, getErrors } from './errors';
import { getPurchase } from './purchase';
import { createPhone } from '../../dev/stand-ins/phone';
import { writeRows } from '../../dev/stand-ins/storage';
import { launch, leaveFor, pass } from '../../dev/testing/launch';
import { fakeTheClock } from '../../dev/testing/times';

const OTHER_TOKEN = '7K3M9QXA0B1CHJ5NPR6T';
const REFUNDED = { purchased: false, refunded: true };

beforeEach(fakeTheClock);

async function launchBuyer(phone = createPhone()) {
  const { app, kill } = await launch(phone);
  return {
    app,
    phone,
    kill,
    buy: () => app.purchase.buy(new AbortController().signal),
    restore: (token: string) => app.purchase.restore(token, new AbortController().signal),
    token: () => String(heldTokens(getPurchase(app))[0]),
    isPurchased: () => getPurchase(app).status === 'paid',
  };
}

async function launchAndPay() {
  const launched = await launchBuyer();
  await launched.buy();
  launched.phone.seller.paidTokens.add(launched.token());
  await leaveFor(launched.phone, MINUTE_MS);
  return launched;
}

describe('buying', () => {
  test('someone who never buys or restores causes no request', async () => {
    const { phone } = await launchBuyer();

    await leaveFor(phone, 20 * DAY_MS);

    expect(phone.seller.requests).toBe(0);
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
    phone.seller.paidTokens.add(token());
    await pass(10 * SECOND_MS);

    expect(await outcome).toBe('unlocked');
    expect(phone.opened).toEqual(['https://checkout.example/']);
  });

  test('a purchase after the refund of a restored code has a new code', async () => {
    const { phone, buy, restore, token } = await launchBuyer();
    phone.seller.paidTokens.add(OTHER_TOKEN);
    await restore(OTHER_TOKEN);
    phone.seller.refundedTokens.add(OTHER_TOKEN);
    await leaveFor(phone, DAY_MS);

    expect(await buy()).toBe('checkoutOpened');
    expect(token()).not.toBe(OTHER_TOKEN);
  });

  test('a purchase after a refund that the phone has not heard of has a new code', async () => {
    const { app, phone, buy, token } = await launchBuyer();
    await buy();
    const refundedToken = token();
    phone.seller.refundedTokens.add(refundedToken);

    await buy();
    await pass(MINUTE_MS);

    expect(getPurchase(app).status).toBe('awaitingPayment');
    expect(token()).not.toBe(refundedToken);
  });
});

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
    phone.seller.paidTokens.add(token());
    await pass(3 * DAY_MS);

    const { isPurchased } = await launchBuyer(phone);

    expect(isPurchased()).toBe(true);
  });

  test('a late confirmation is picked up without leaving the app, also after an outage', async () => {
    const { phone, buy, token, isPurchased } = await launchBuyer();
    await buy();
    phone.seller.connection = 'down';
    await leaveFor(phone, MINUTE_MS);
    await pass(10 * MINUTE_MS);

    phone.seller.connection = 'up';
    phone.seller.paidTokens.add(token());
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
    phone.seller.requests = 0;

    await leaveFor(phone, days * DAY_MS);

    expect(phone.seller.requests).toBe(requests);
  });

  test('the store is not asked from the background', async () => {
    const { phone, buy } = await launchBuyer();
    await buy();
    phone.isInFront.set(false);
    phone.seller.requests = 0;

    await pass(HOUR_MS);

    expect(phone.seller.requests).toBe(0);
  });
});

describe('a bought Pro', () => {
  test.each(['down', 'hanging'] as const)(
    'is there at a launch while the store is %s',
    async (connection) => {
      const { phone, kill } = await launchAndPay();
      kill();
      phone.seller.connection = connection;

      const { isPurchased } = await launchBuyer(phone);

      expect(isPurchased()).toBe(true);
    },
  );

  test.each([
    ['stays when the store has forgotten the token', { purchased: false }, true],
    ['ends with a refund', REFUNDED, false],
  ])('%s', async (_, entitlement, expected) => {
    const { phone, isPurchased } = await launchAndPay();
    phone.seller.paidTokens.clear();
    phone.seller.entitlement = entitlement;

    await leaveFor(phone, DAY_MS);

    expect(isPurchased()).toBe(expected);
  });

  test('is not checked again at each return', async () => {
    const { phone } = await launchAndPay();
    phone.seller.requests = 0;

    await leaveFor(phone, 30 * SECOND_MS);

    expect(phone.seller.requests).toBe(0);
  });

  test('is checked on return when the check at launch got no answer', async () => {
    const { phone, kill, token } = await launchAndPay();
    kill();
    phone.seller.refundedTokens.add(token());
    phone.seller.connection = 'down';
    const { isPurchased } = await launchBuyer(phone);
    phone.seller.connection = 'up';

    await leaveFor(phone, MINUTE_MS);

    expect(isPurchased()).toBe(false);
  });

  test('is checked only daily when the store has forgotten the token', async () => {
    const { phone } = await launchAndPay();
    phone.seller.paidTokens.clear();
    phone.seller.requests = 0;

    await leaveFor(phone, DAY_MS);
    await leaveFor(phone, MINUTE_MS);

    expect(phone.seller.requests).toBe(1);
  });
});

describe('restoring', () => {
  test('the code of one phone unlocks another', async () => {
    const first = await launchAndPay();
    const second = await launchBuyer(createPhone({ seller: first.phone.seller }));

    expect(await second.restore(first.token())).toBe('unlocked');
    expect(second.isPurchased()).toBe(true);
  });

  test('a new code replaces one whose refund the phone has not heard of', async () => {
    const { phone, restore, token } = await launchAndPay();
    phone.seller.refundedTokens.add(token());
    phone.seller.paidTokens.add(OTHER_TOKEN);

    expect(await restore(OTHER_TOKEN)).toBe('unlocked');
    expect(token()).toBe(OTHER_TOKEN);
  });

  test('a slow answer about the old token does not undo a restore', async () => {
    const { app, phone, buy, restore, isPurchased } = await launchBuyer();
    app.services.entitlements.readEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, REFUNDED));
    await buy();
    phone.seller.paidTokens.add(OTHER_TOKEN);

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
    buyer.phone.seller.paidTokens.add(OTHER_TOKEN);
    await buyer.restore(OTHER_TOKEN);
    buyer.phone.seller.paidTokens.add(ownToken);
    return { ...buyer, ownToken };
  }

  test('gives way to this phone’s payment when it is refunded, even a month later', async () => {
    const { app, phone, ownToken } = await payForBoth();
    phone.seller.refundedTokens.add(OTHER_TOKEN);

    await leaveFor(phone, 30 * DAY_MS);

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token: ownToken });
  });

  test('still unlocks Pro when this phone’s payment is refunded', async () => {
    const { app, phone, ownToken } = await payForBoth();
    await leaveFor(phone, MINUTE_MS);
    phone.seller.refundedTokens.add(ownToken);

    await leaveFor(phone, DAY_MS);

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token: OTHER_TOKEN });
  });
});

describe('while the stored state has failed to load', () => {
  async function launchUnloaded() {
    const { phone, kill } = await launchAndPay();
    kill();
    phone.failing.add('load');
    phone.seller.paidTokens.add(OTHER_TOKEN);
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

describe('a purchase row that was cut short', () => {
  function phoneWithRow(purchase = `{"token":"${OTHER_TOKEN}","purch`) {
    const phone = createPhone();
    phone.seller.paidTokens.add(OTHER_TOKEN);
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
    phone.seller.connection = 'down';

    const { isPurchased } = await launchBuyer(phone);

    expect(isPurchased()).toBe(false);
  });

  test('causes no request when the cut is inside the code', async () => {
    const { phone } = await launchBuyer(phoneWithRow('{"token":"7K3M9QXA0B'));

    expect(phone.seller.requests).toBe(0);
  });
});
