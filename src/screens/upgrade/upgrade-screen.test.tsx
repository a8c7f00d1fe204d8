import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS, HOUR_MS } from '@/core/time';
import { getIsPro } from '@/state/pro';
import { changeSettings, getChosenSettings, getSettings } from '@/state/settings';

import { createFakeStore, type FakeStore } from '../../../dev/stand-ins/fake-store';
import { createPhone, type Phone } from '../../../dev/stand-ins/phone';
import {
  doubleTap,
  isScreenCovered,
  openApp,
  perform,
  pick,
  press,
  tapFace,
  type,
  wait,
} from '../../../dev/testing/drive-app';

const CODE = /^(\w{4}-){4}\w{4}$/;

function phoneAfterTrial(fakeStore: Partial<FakeStore> = {}) {
  const firstLaunchAt = Date.now() - 15 * DAY_MS;
  return createPhone({ firstLaunchAt, fakeStore: { ...createFakeStore(), ...fakeStore } });
}

async function openAt(link: string, phone = phoneAfterTrial()) {
  const opened = await openApp(phone);
  await perform(() => router.navigate(link));
  return opened;
}

async function buyAndPay(phone: Phone) {
  await press('Buy Pro for $4.99');
  await perform(() => phone.isInFront.set(false));
  phone.fakeStore.entitlement = { purchased: true };
  await perform(() => phone.isInFront.set(true));
}

async function restoreWith(typed: string) {
  await press('Restore purchase');
  await type('Unlock code', typed);
  await press('Restore');
}

describe('a Pro choice without Pro', () => {
  test('is marked, and opens the Upgrade sheet on it instead of applying', async () => {
    const { app } = await openAt('/settings');

    await pick('Flip Clock, needs Pro');

    expect(screen.getByRole('heading', { name: 'Flip Clock' })).toBeVisible();
    expect(getChosenSettings(app).styleId).toBe('dotMatrix');
  });

  test('applies once Pro is bought', async () => {
    const { app, phone } = await openAt('/upgrade?styleId=crt');

    await buyAndPay(phone);

    expect(getSettings(app).styleId).toBe('crt');
  });
});

test('buying from the locked tile of the stored scheme brings its colours back', async () => {
  const { app, phone } = await openAt('/upgrade?schemeId=amber');
  const stored = { schemeId: 'amber', customBackground: '#112233', palette: 'neon' } as const;
  await perform(() => changeSettings(app, stored));

  await buyAndPay(phone);

  expect(getSettings(app)).toMatchObject(stored);
});

describe('after a checkout', () => {
  async function leaveCheckoutFor(ms: number) {
    const opened = await openAt('/upgrade');
    await press(/^Buy Pro/);
    await perform(router.back);
    jest.setSystemTime(Date.now() + ms);
    await wait(2000);
    return opened;
  }

  test('the sheet says that a payment is awaited, in place of Buy', async () => {
    await leaveCheckoutFor(2 * HOUR_MS);

    await perform(() => router.navigate('/upgrade'));

    expect(screen.getByText('Waiting for your payment')).toBeVisible();
    expect(screen.queryByText(/^Buy Pro/)).toBeNull();
  });

  test.each([
    ['two hours', 2 * HOUR_MS],
    ['a month', 30 * DAY_MS],
  ])('the sheet finds a payment that was confirmed %s late', async (_, ms) => {
    const { phone } = await leaveCheckoutFor(ms);
    phone.fakeStore.entitlement = { purchased: true };

    await perform(() => router.navigate('/upgrade'));

    expect(screen.getByRole('heading', { name: 'Pro is unlocked' })).toBeVisible();
  });

  test('Check again finds the payment', async () => {
    const { phone } = await leaveCheckoutFor(2 * HOUR_MS);
    await perform(() => router.navigate('/upgrade'));
    phone.fakeStore.entitlement = { purchased: true };

    await press('Check again');

    expect(screen.getByRole('heading', { name: 'Pro is unlocked' })).toBeVisible();
  });

  test('someone who has not paid can open the checkout again', async () => {
    const { phone } = await openAt('/upgrade');
    await press(/^Buy Pro/);

    await press('Not paid yet? Pay now');

    expect(phone.opened).toEqual(['https://checkout.example/', 'https://checkout.example/']);
  });
});

test('Settings says that a purchase was refunded', async () => {
  const { phone, kill } = await openAt('/upgrade');
  await buyAndPay(phone);
  await kill();
  phone.fakeStore.entitlement = { purchased: false, refunded: true };

  await openAt('/settings', phone);

  expect(screen.getByText('Your purchase was refunded')).toBeVisible();
});

test('Settings alone causes no request', async () => {
  const { phone } = await openAt('/settings');

  expect(phone.fakeStore.requests).toBe(0);
});

test('the price is written as in the person’s region', async () => {
  await openAt('/upgrade', createPhone({ languageTags: ['en-GB'] }));

  expect(screen.getByRole('button', { name: 'Buy Pro for US$4.99' })).toBeVisible();
});

describe('the unlock code', () => {
  test('is offered to save after paying', async () => {
    const { phone } = await openAt('/upgrade');
    await buyAndPay(phone);

    await press('Save code');

    expect(phone.opened).toEqual(['https://checkout.example/', expect.stringMatching(CODE)]);
  });

  test('is offered at the next launch when the app was killed in the checkout', async () => {
    const { phone, kill } = await openAt('/upgrade');
    await press(/^Buy Pro/);
    await kill();
    phone.fakeStore.entitlement = { purchased: true };

    await openApp(phone);

    expect(screen.getByText(CODE)).toBeVisible();
  });

  test('is offered only once', async () => {
    const { phone } = await openAt('/upgrade');
    await buyAndPay(phone);

    await press('Done');

    expect(screen.queryByText(CODE)).toBeNull();
  });

  test('is not put over a running timer', async () => {
    const { app, phone } = await openAt('/upgrade');
    await press(/^Buy Pro/);
    await perform(router.back);
    await tapFace();

    phone.fakeStore.entitlement = { purchased: true };
    await wait(2000);

    expect(getIsPro(app)).toBe(true);
    expect(screen.queryByText(CODE)).toBeNull();
  });
});

describe('a store in trouble', () => {
  test('is said to be unavailable', async () => {
    await openAt('/upgrade', phoneAfterTrial({ connection: 'down' }));

    expect(screen.getByText('Store unavailable, try later')).toBeVisible();
  });

  test('can be cancelled while the price is slow, and tried again', async () => {
    const { phone } = await openAt('/upgrade', phoneAfterTrial({ connection: 'hanging' }));
    await press('Cancel');
    phone.fakeStore.connection = 'up';

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Buy Pro for $4.99' })).toBeVisible();
  });

  test('opens no checkout once the sheet has been closed', async () => {
    const { app, phone } = await openAt('/upgrade');
    const answer = { purchased: false, checkoutUrl: 'https://checkout.example/' };
    app.services.entitlements.purchase = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, answer));
    await press(/^Buy Pro/);

    await perform(router.back);
    await wait(5000);

    expect(phone.opened).toEqual([]);
  });

  test('can be cancelled while Buy is slow, which is no error', async () => {
    const { phone } = await openAt('/upgrade');
    phone.fakeStore.connection = 'hanging';
    await press(/^Buy Pro/);

    await press('Cancel');

    expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeVisible();
    expect(screen.queryByText('Store unavailable, try later')).toBeNull();
  });
});

describe('the second tap of a double tap', () => {
  test('cannot reach Buy as the sheet opens', async () => {
    await openAt('/upgrade');

    expect(isScreenCovered()).toBe(true);
  });

  test.each([
    ['Cancel', 'hanging'],
    ['Try again', 'down'],
  ] as const)('cannot reach the button that replaces %s', async (button, connection) => {
    await openAt('/upgrade', phoneAfterTrial({ connection }));

    await press(button);

    expect(isScreenCovered()).toBe(true);
  });

  test('on Done leaves the sheet beneath open', async () => {
    const { phone } = await openAt('/settings/sound');
    await press(/^Fanfare/);
    await buyAndPay(phone);

    await doubleTap('Done');

    expect(screen.getByRole('button', { name: 'Fanfare' })).toBeVisible();
  });
});

describe('restoring', () => {
  test('a sloppily typed code unlocks Pro, and Settings then shows it', async () => {
    await openAt('/settings', phoneAfterTrial({ paidTokens: new Set(['7K3M9QXA0B1CHJ5NPR6T']) }));

    await restoreWith(' 7k3m 9qxa-oblc hj5npr6t');

    expect(screen.getByText('Pro is unlocked')).toBeVisible();
    expect(screen.getByText('7K3M-9QXA-0B1C-HJ5N-PR6T')).toBeVisible();
  });

  test.each([
    ['7K3M-9QXA', 'An unlock code has 20 letters and digits.'],
    ['7K3M-9QXA-0B1C-HJ5N-PR6X', 'No purchase has this code. Check it for typing mistakes.'],
  ])('%s is refused with "%s"', async (typed, message) => {
    await openAt('/upgrade');

    await restoreWith(typed);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});
