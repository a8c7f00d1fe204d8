import type { Page } from 'playwright-core';

import {
  INTERVALS,
  openViewer,
  pageText,
  setHidden,
  T,
  TEN_MINUTES,
} from '../dev/testing/drive-viewer';

describe('the chime', () => {
  async function switchChime(page: Page) {
    await page.getByRole('button', { name: 'Chime' }).click();
  }

  async function chimesDuring(page: Page, action: () => Promise<void>) {
    const heard = await page.evaluateHandle(() => {
      const tally = { chimes: 0 };
      Audio.prototype.play = () => Promise.resolve(void tally.chimes++);
      return tally;
    });
    await action();
    return (await heard.jsonValue()).chimes;
  }

  test('is off at first', async () => {
    const page = await openViewer(INTERVALS);

    expect(await chimesDuring(page, () => page.clock.runFor(25_000))).toBe(0);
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

    expect(await chimesDuring(page, () => page.clock.runFor(70_000))).toBe(4);
  });

  test('replays nothing after the device has slept', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);

    expect(await chimesDuring(page, () => page.clock.fastForward(50_000))).toBe(0);
  });

  test('can be switched off again', async () => {
    const page = await openViewer(INTERVALS);
    await switchChime(page);
    await switchChime(page);

    expect(await chimesDuring(page, () => page.clock.runFor(25_000))).toBe(0);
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

describe('the clock check', () => {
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
    const page = await openViewer(TEN_MINUTES, { serverNow: T + 47_000 });

    await page.getByRole('button', { name: 'Correct the timer' }).click();

    expect(await pageText(page)).toEqual(['09:13']);
  });

  test('says nothing when the server cannot be reached', async () => {
    const page = await openViewer(TEN_MINUTES, {
      prepare: (tab) => tab.route('**/healthz', (route) => route.abort()),
    });

    await page.clock.runFor(1000);

    expect(await pageText(page)).toEqual(['09:59']);
    expect(await page.pageErrors()).toEqual([]);
  });
});
