import type { Page } from 'playwright-core';

import {
  INTERVALS,
  openViewer,
  setHidden,
  setServerTime,
  shownTime,
  soundsDuring,
  T,
  TEN_MINUTES,
} from '../dev/testing/drive-viewer';

describe('the chime', () => {
  async function switchChime(page: Page) {
    await page.getByRole('button', { name: 'Chime' }).click();
  }

  test('is off at first', async () => {
    const page = await openViewer(INTERVALS);

    expect(await soundsDuring(page, () => page.clock.runFor(25_000))).toEqual([]);
  });

  test('plays the app’s own chime when it is switched on', async () => {
    const page = await openViewer(INTERVALS);

    const [response] = await Promise.all([page.waitForResponse(/chime.*\.wav/), switchChime(page)]);

    expect(response.ok()).toBe(true);
    await page.waitForLoadState('networkidle');
    expect(await page.getByRole('button', { name: 'Chime', pressed: true }).count()).toBe(1);
  });

  test('sounds once at the end of each of four phases, and not through overtime', async () => {
    const page = await openViewer(`${INTERVALS}&e=overtime`);
    await switchChime(page);

    expect(await soundsDuring(page, () => page.clock.runFor(70_000))).toEqual(
      Array(4).fill('chime'),
    );
  });

  test('replays nothing after the device has slept', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);

    expect(await soundsDuring(page, () => page.clock.fastForward(50_000))).toEqual([]);
  });

  test('sounds each warning once', async () => {
    const page = await openViewer(`${TEN_MINUTES}&a=5&a=2`, { now: T + 593_000 });
    await switchChime(page);

    expect(await soundsDuring(page, () => page.clock.runFor(8000))).toEqual([
      'warning',
      'warning',
      'chime',
    ]);
  });

  test('stays on after a reload', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);

    await page.reload();

    expect(await soundsDuring(page, () => page.clock.runFor(21_000))).toEqual(['chime']);
  });

  test('asks after a reload for the tap that browsers need', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);
    await page.reload();
    const hint = page.getByText('Tap here to allow sound');

    await hint.click();

    expect(await hint.count()).toBe(0);
  });

  test('switches itself off when its sound fails to load', async () => {
    const page = await openViewer(INTERVALS);
    await page.route(/\.wav/, (route) => route.fulfill({ status: 404 }));

    await Promise.all([page.waitForResponse(/\.wav/), switchChime(page)]);

    expect(await page.getByRole('button', { name: 'Chime', pressed: false }).isEnabled()).toBe(
      true,
    );
  });

  test('can be switched off again', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);
    await switchChime(page);

    expect(await soundsDuring(page, () => page.clock.runFor(25_000))).toEqual([]);
  });
});

describe('the screen', () => {
  /** Chromium under test has no screen to keep awake, so this stands in for its lock. */
  function grantWakeLock() {
    navigator.wakeLock.request = () => {
      sessionStorage.screen = 'awake';
      const release = () => Promise.resolve(sessionStorage.clear());
      return Promise.resolve({ release } as WakeLockSentinel);
    };
  }

  const watchWakeLock = (page: Page) => page.addInitScript(grantWakeLock);
  const isAwake = (page: Page) => page.evaluate(() => sessionStorage.screen === 'awake');

  test('is kept awake until the finish', async () => {
    const page = await openViewer(TEN_MINUTES, { now: T + 599_000, prepare: watchWakeLock });
    expect(await isAwake(page)).toBe(true);

    await page.clock.runFor(1000);

    expect(await isAwake(page)).toBe(false);
  });

  test('is kept awake again when a hidden tab comes back', async () => {
    const page = await openViewer(TEN_MINUTES, { prepare: watchWakeLock });
    await setHidden(page, true);
    expect(await isAwake(page)).toBe(false);

    await setHidden(page, false);

    expect(await isAwake(page)).toBe(true);
  });

  test('is kept awake after a tap, in a browser that refused at first', async () => {
    const refuse = 'navigator.wakeLock.request = () => Promise.reject(new Error("Tap first"))';
    const page = await openViewer(TEN_MINUTES, { prepare: (tab) => tab.addInitScript(refuse) });
    await page.evaluate(grantWakeLock);

    await page.locator('main').click();

    expect(await isAwake(page)).toBe(true);
  });

  test('is filled by the Full screen button', async () => {
    const page = await openViewer(TEN_MINUTES);

    await page.getByRole('button', { name: 'Full screen' }).click();
    await page.getByRole('button', { name: 'Full screen', pressed: true }).waitFor();

    expect(await page.evaluate(() => document.fullscreenElement?.tagName)).toBe('HTML');
  });
});

describe('the buttons', () => {
  const opacity = (page: Page) =>
    page.locator('#buttons').evaluate((buttons) => getComputedStyle(buttons).opacity);
  /** Animations don't follow the page's stopped clock, so this takes them to their end. */
  const rest = (page: Page) =>
    page.evaluate(() => document.getAnimations().forEach((one) => one.finish()));

  test('fade while the pointer rests, also on one that it has clicked', async () => {
    const page = await openViewer(TEN_MINUTES);
    await page.getByRole('button', { name: 'Chime' }).click();

    await rest(page);

    expect(await opacity(page)).toBe('0');
  });

  test('come back when the pointer moves', async () => {
    const page = await openViewer(TEN_MINUTES);
    await rest(page);

    await page.mouse.move(100, 100);

    expect(await opacity(page)).toBe('1');
  });
});

describe('the clock check', () => {
  const correct = (page: Page) => page.getByRole('button', { name: 'Correct the timer' }).click();
  /** One minute into ten, on a device whose clock is three minutes fast. */
  const openWithFastClock = () =>
    openViewer(TEN_MINUTES, { now: T + 240_500, serverNow: T + 60_000 });
  const mendClock = (page: Page) => page.clock.setSystemTime(T + 60_500);

  test.each([
    ['This device’s clock is 47 seconds slow.', T + 47_000],
    ['This device’s clock is 5 minutes fast.', T - 300_000],
  ])('says "%s"', async (warning, serverNow) => {
    const page = await openViewer(TEN_MINUTES, { now: T + 500, serverNow });

    expect(await page.getByText('This device').innerText()).toContain(warning);
  });

  test('reads the real server’s Date header', async () => {
    const now = Date.now() + 3 * 3_600_000;

    const page = await openViewer(TEN_MINUTES, { now, prepare: (tab) => tab.unrouteAll() });

    expect(await page.getByText('This device').innerText()).toContain('3 hours fast');
  });

  test('corrects the timer with one tap', async () => {
    const page = await openWithFastClock();

    await correct(page);

    expect(await shownTime(page)).toBe('09:00');
  });

  test('keeps its correction through a reload', async () => {
    const page = await openWithFastClock();
    await correct(page);

    await page.reload();

    expect(await shownTime(page)).toBe('09:00');
  });

  test('drops its correction when the clock is mended, also with the server out of reach', async () => {
    const page = await openWithFastClock();
    await correct(page);
    await setServerTime(page, undefined);

    await mendClock(page);
    await page.clock.runFor(1000);

    expect(await shownTime(page)).toBe('08:59');
  });

  test('corrects nothing when the clock was mended before the tap', async () => {
    const page = await openWithFastClock();
    await page.getByText('This device').waitFor();
    await mendClock(page);

    await correct(page);

    expect(await shownTime(page)).toBe('09:00');
  });

  test('renews its correction when the clock is set to another wrong time', async () => {
    const page = await openWithFastClock();
    await correct(page);

    await page.clock.setSystemTime(T + 400_000);
    await page.clock.runFor(1000);

    expect(await page.getByRole('timer').filter({ hasText: /^09/ }).innerText()).toBe('09:00');
  });

  test('is made again on a return to the tab', async () => {
    const page = await openViewer(TEN_MINUTES, { serverNow: T });
    await setHidden(page, true);
    await setServerTime(page, T + 300_000);

    await setHidden(page, false);

    expect(await page.getByText('This device').innerText()).toContain('5 minutes slow');
  });

  test('is made again after a failed request', async () => {
    const page = await openViewer(TEN_MINUTES);
    await page.waitForLoadState('networkidle');
    await setServerTime(page, T + 310_000);

    await page.clock.runFor(10_000);

    expect(await page.getByText('This device').innerText()).toContain('5 minutes slow');
  });
});
