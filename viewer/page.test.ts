import type { Locator, Page } from 'playwright-core';
import type { PNG } from 'pngjs';

import { STYLE_IDS } from '@/core/appearance';
import { appLink } from '@/core/link-to-app';
import { HOUR_MS } from '@/core/time';

import {
  button,
  changeFragment,
  countPixels,
  openViewer,
  pageText,
  screenshot,
  setHidden,
  shownTime,
  soundsDuring,
  waitForFace,
} from '../dev/testing/drive-viewer';
import { INTERVALS, T, TEN_MINUTES } from '../dev/testing/viewer-links';

// Every test that needs a browser is in this file, so that the viewer is built and Chromium is
// launched only once. The page's rules and words are tested beside their own files.

const READY = 'v=2&nm=Tabata&p=Work,5,&p=Rest,10,&g=0&so=fr&st=ready';

const tapFace = (page: Page, clickCount = 1) => page.mouse.click(240, 135, { clickCount });

describe('the countdown', () => {
  test('of the example link runs', async () => {
    const page = await openViewer(
      'v=1&s=dotMatrix&c=amber&p=Work,1500,FFB000&t=1718000000000&st=running&r=1500000',
    );

    await page.clock.runFor(1000);

    expect(await pageText()).toEqual(['Work', '24:59', 'Ends at 06:38']);
  });

  test('says that it has finished', async () => {
    const page = await openViewer(TEN_MINUTES, { now: T + 599_999 });

    await page.clock.runFor(1);

    expect(await pageText()).toEqual(['00:00', 'Finished Ended at 06:23']);
  });

  test('goes on in the title of a hidden tab', async () => {
    const page = await openViewer(INTERVALS);
    await setHidden(true);

    await page.clock.runFor(1000);

    expect(await page.title()).toBe('00:19 · Work 1/2');
  });
});

describe('a link', () => {
  test('reads with the punctuation of a chat after it', async () => {
    await openViewer(`${TEN_MINUTES}",。`);

    expect(await shownTime()).toBe('10:00');
  });

  test('whose # became %23 is invalid', async () => {
    await openViewer(TEN_MINUTES, { path: '/%23' });

    expect(await pageText()).toContain('Link invalid');
  });

  test('that turns invalid takes the timer away', async () => {
    const page = await openViewer(INTERVALS);

    await changeFragment('v=2');
    await page.clock.runFor(2000);

    expect(await pageText()).toEqual([
      'Link invalid',
      'Check that the whole link was copied, or ask for a new one.',
    ]);
  });
});

test('the page is in the browser’s language', async () => {
  const initScript = `Object.defineProperty(navigator, 'languages', { value: ['de-AT'] })`;

  const page = await openViewer('', { initScript });

  expect(await page.locator('html[lang=de]').innerText()).toContain('Geteilter Timer');
});

describe('the text', () => {
  let page: Page;

  beforeAll(async () => {
    page = await openViewer('');
  });

  test('of a name is never markup, in the heading, the face or the caption', async () => {
    const name = '& <b>more</b> #2 💪';
    const escaped = encodeURIComponent(name);

    await changeFragment(`v=1&nm=${escaped}&p=${escaped},60,&n=2&t=${T}&r=60000&st=running`);
    await waitForFace();

    const label = `${name} 1/2`;
    expect(await pageText()).toEqual([name, label, label, '01:00', `Next: ${name} · 2:02 left`]);
  });

  test('of a Hebrew label runs from right to left', async () => {
    await changeFragment(`w=שלום!,600,&${TEN_MINUTES}`);

    const label = page.locator('#face').getByText('שלום!');

    expect(await label.evaluate((text) => getComputedStyle(text).direction)).toBe('rtl');
  });

  test('of a Telugu name has room for its deep letters', async () => {
    await changeFragment(`nm=క్ష్మి&${TEN_MINUTES}`);

    const heightInEms = await page
      .locator('#name')
      .evaluate((name) => name.clientHeight / parseFloat(getComputedStyle(name).fontSize));

    expect(heightInEms).toBeGreaterThan(1.7);
  });

  test('of the caption can wrap only between its parts', async () => {
    await changeFragment(INTERVALS);

    expect((await page.locator('#caption').innerText()).split(' ')).toHaveLength(2);
  });
});

describe('the digits', () => {
  const REDDISH = /#[c-f].[0-7].[0-7]./;

  beforeAll(() => openViewer(TEN_MINUTES));

  test.each(STYLE_IDS)('of %s have the sharer’s colour', async (styleId) => {
    await changeFragment(`${TEN_MINUTES}&s=${styleId}&fg=FF0000`);

    expect(countPixels(await screenshot(), REDDISH)).toBeGreaterThan(1000);
  });

  test.each([
    ['amber at the first', 300_000, /#ffb000/],
    ['red at the second', 60_000, /#ff3226/],
  ])('turn %s warning', async (_, leftMs, color) => {
    await changeFragment(`v=1&p=,1200,&a=300&a=60&t=${T}&r=${leftMs}&st=running`);

    expect(countPixels(await screenshot(), color)).toBeGreaterThan(1000);
  });
});

describe('the face', () => {
  const UPRIGHT = { width: 390, height: 664 };
  const SIDEWAYS = { width: 844, height: 340 };

  /** Chromium may round the edge of a shape differently when it repaints only a part of the page. */
  async function looksTheSameAfterReload(page: Page) {
    const before = (await screenshot()).data;
    await page.reload();
    const after = (await screenshot()).data;
    return after.every((value, offset) => {
      const difference = value - before.readUInt8(offset);
      return difference >= -2 && difference <= 2;
    });
  }

  test('is the same after some ticks as on a page opened at that time', async () => {
    const page = await openViewer(TEN_MINUTES);
    await waitForFace();

    await page.clock.runFor(3000);

    expect(await looksTheSameAfterReload(page)).toBe(true);
  });

  test.each([
    ['sideways', UPRIGHT, SIDEWAYS],
    ['upright', SIDEWAYS, UPRIGHT],
  ])('is the same on a phone turned %s as on one held so all along', async (_, before, after) => {
    const page = await openViewer(TEN_MINUTES, { viewport: before });
    await waitForFace();

    await page.setViewportSize(after);

    expect(await looksTheSameAfterReload(page)).toBe(true);
  });

  test('redraws only the digit that changed', async () => {
    const page = await openViewer(TEN_MINUTES, { now: T + 1000 });
    await waitForFace();
    const drawn = await page.evaluateHandle(() =>
      Array.from(document.querySelectorAll('#face svg')),
    );

    await page.clock.runFor(1000);

    expect(await drawn.evaluate((all) => all.filter((svg) => !svg.isConnected).length)).toBe(1);
  });

  test('of Flip Clock flips only the card that changed', async () => {
    const visit = { now: T + 1000, reducedMotion: 'no-preference' } as const;
    const page = await openViewer(`${TEN_MINUTES}&s=flip`, visit);
    await waitForFace();
    const flipped = await page.evaluateHandle(() => {
      const cards = new Set();
      Element.prototype.animate = function () {
        cards.add(this.parentElement);
        return new Animation();
      };
      return cards;
    });

    await page.clock.runFor(1500);

    expect(await flipped.evaluate((cards) => cards.size)).toBe(1);
  });
});

describe('the background', () => {
  const NEARLY_BLACK = /#([01].){3}/;
  const NEARLY_WHITE = /#([ef].){3}/;

  /** The top left and the bottom right pixel, as `#rrggbbaa`. */
  const corners = ({ data }: PNG) =>
    [data.subarray(0, 4), data.subarray(-4)].map((pixel) => `#${pixel.toString('hex')}`);

  test('of the sharer fills the window', async () => {
    await openViewer(`${TEN_MINUTES}&bg=123456`);

    expect(corners(await screenshot())).toEqual(['#123456ff', '#123456ff']);
  });

  describe.each([
    ['light', NEARLY_WHITE, NEARLY_BLACK],
    ['dark', NEARLY_BLACK, NEARLY_WHITE],
  ] as const)('of Transparent, on a %s system,', (colorScheme, tabColor, digitColor) => {
    beforeAll(() => openViewer(`${TEN_MINUTES}&c=transparent`, { colorScheme }));

    test('is absent in an overlay', async () => {
      const overlay = await screenshot({ omitBackground: true });

      expect(corners(overlay)).toEqual(['#00000000', '#00000000']);
    });

    test('contrasts with the digits in a normal tab', async () => {
      const picture = await screenshot();

      expect(corners(picture)[0]).toMatch(tabColor);
      expect(countPixels(picture, digitColor)).toBeGreaterThan(2000);
    });
  });
});

describe('a routine’s bar', () => {
  test('has its phases’ colours, each as wide as the phase is long', async () => {
    await openViewer(`v=1&p=A,30,FF0000&p=B,10,00FF00&i=1&t=${T}&r=0&st=running`);

    const picture = await screenshot();

    expect(countPixels(picture, /#ff0000/) / countPixels(picture, /#00ff00/)).toBeCloseTo(3, 0);
  });

  test('has a mark that moves with the time', async () => {
    const page = await openViewer(`${INTERVALS}&g=0`);

    await page.clock.fastForward(30_000);

    const position = await page
      .locator('#bar')
      .evaluate((bar) => parseFloat(getComputedStyle(bar, '::after').left) / bar.clientWidth);
    expect(position).toBeCloseTo(0.5);
  });

  test('follows the system from light to dark in Transparent', async () => {
    const page = await openViewer(`${TEN_MINUTES}&w=,600,FFFFFF&c=transparent`);

    await page.emulateMedia({ colorScheme: 'dark' });

    const whiteStripe = page.locator('#stripes [style*="color: rgb(255, 255, 255)"]');
    await expect(whiteStripe.waitFor()).resolves.toBeUndefined();
  });
});

describe('a ready link', () => {
  const timeAndCaption = async () => (await pageText()).slice(-2);

  let page: Page;

  beforeAll(async () => {
    page = await openViewer('');
  });

  beforeEach(() => changeFragment(READY));

  async function runTwoSeconds() {
    await tapFace(page);
    await page.clock.runFor(2000);
  }

  test('shows its name and total', async () => {
    expect(await pageText()).toEqual([
      'Tabata',
      'Total 0:15',
      'Open in app',
      'Work',
      '00:05',
      'Tap to start',
    ]);
  });

  test('starts at a tap', async () => {
    await runTwoSeconds();

    expect(await shownTime()).toBe('00:03');
  });

  test('pauses at a later tap', async () => {
    await runTwoSeconds();

    await tapFace(page);
    await page.clock.runFor(2000);

    expect(await timeAndCaption()).toEqual(['00:03', 'Paused Tap to resume']);
  });

  test('keeps running after a double tap on Start', async () => {
    await button('Start').dblclick();

    expect(await button('Pause').count()).toBe(1);
  });

  test('is cleared, and not started again, by a double tap on its finish', async () => {
    await runTwoSeconds();
    await page.clock.fastForward(13_000);

    await tapFace(page, 2);

    expect(await timeAndCaption()).toEqual(['00:05', 'Tap to start']);
  });

  test('goes back to its start with Pause and Reset', async () => {
    await runTwoSeconds();

    await button('Pause').click();
    await button('Reset').click();

    expect(await timeAndCaption()).toEqual(['00:05', 'Tap to start']);
  });

  test.each([
    ['is reset by the R key while it is paused', ' r', '00:05'],
    ['ignores the R key while it runs', 'r', '00:03'],
  ])('%s', async (_, keys, time) => {
    await runTwoSeconds();

    await page.keyboard.type(keys);

    expect(await shownTime()).toBe(time);
  });

  test('is handed to the app by Open in app', async () => {
    const href = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');

    expect(href).toBe(appLink(READY));
  });
});

describe('Space', () => {
  test('starts a ready link, also after a click on another button', async () => {
    const page = await openViewer(READY);
    await button('Chime').click();

    await page.keyboard.press('Space');

    expect(await button('Pause').count()).toBe(1);
  });

  test('on the focused Start button starts the timer, and does not pause it again', async () => {
    await openViewer(READY);

    await button('Start').press('Space');

    expect(await button('Pause').count()).toBe(1);
  });
});

describe('the chime', () => {
  const SOUND_HINT = 'Tap here to allow sound';
  const openLastSecond = () => openViewer(TEN_MINUTES, { now: T + 599_000 });

  async function switchOnAndReload() {
    const page = await openLastSecond();
    await button('Chime').click();
    await page.reload();
    return page;
  }

  test('is off for a link that is only watched', async () => {
    await openLastSecond();

    expect(await soundsDuring(1000)).toEqual([]);
  });

  test('is on for a ready link, with its blocks’ sounds', async () => {
    await tapFace(await openViewer(READY));

    expect(await soundsDuring(5000)).toEqual(['falling']);
  });

  test('plays the app’s own chime when it is switched on', async () => {
    const initScript = `
      const { play } = Audio.prototype;
      Audio.prototype.play = function () {
        return (window.playing = play.call(this).then(() => this.src));
      };`;
    const page = await openViewer(TEN_MINUTES, { initScript });

    await button('Chime').click();

    expect(await page.evaluate('window.playing')).toMatch(/chime.*\.wav/);
  });

  test('can be switched off again', async () => {
    await openLastSecond();
    await button('Chime').click();

    await button('Chime').click();

    expect(await soundsDuring(1000)).toEqual([]);
  });

  test('stays on after a reload', async () => {
    await switchOnAndReload();

    expect(await soundsDuring(1000)).toEqual(['chime']);
  });

  test('asks after a reload for the tap that browsers need', async () => {
    const page = await switchOnAndReload();

    await page.getByText(SOUND_HINT).click();

    expect(await pageText()).not.toContain(SOUND_HINT);
  });

  test('goes on asking after a key that browsers don’t take for a tap', async () => {
    const page = await switchOnAndReload();

    await page.keyboard.press('Alt');

    expect(await pageText()).toContain(SOUND_HINT);
  });

  test('switches itself off when its sound fails to load', async () => {
    const initScript = `Audio = class extends Audio { constructor() { super('/assets/gone.wav'); } }`;
    const page = await openViewer(TEN_MINUTES, { initScript });

    await button('Chime').click();

    const switchedOff = page.getByRole('button', { name: 'Chime', pressed: false });
    await expect(switchedOff.waitFor()).resolves.toBeUndefined();
  });
});

describe('the buttons', () => {
  const isFaded = (control: Locator) =>
    control.evaluate((element) => !element.checkVisibility({ opacityProperty: true }));
  /** Animations don't follow the page's stopped clock, so this takes them to their end. */
  const restPointer = (page: Page) =>
    page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));

  test('fade while the pointer rests, also on one that it has clicked', async () => {
    const page = await openViewer(TEN_MINUTES);
    await button('Chime').click();

    await restPointer(page);

    expect(await isFaded(button('Chime'))).toBe(true);
  });

  test('come back when the pointer moves', async () => {
    const page = await openViewer(TEN_MINUTES);
    await restPointer(page);

    await page.mouse.move(100, 100);

    expect(await isFaded(button('Chime'))).toBe(false);
  });

  test('stay while a ready link waits to be started', async () => {
    const page = await openViewer(READY);

    await restPointer(page);

    expect(await isFaded(button('Start'))).toBe(false);
  });

  test('fade with Open in app once a ready link runs', async () => {
    const page = await openViewer(READY);
    await tapFace(page);

    await restPointer(page);

    expect(await isFaded(page.getByRole('link', { name: 'Open in app' }))).toBe(true);
  });

  test('include Full screen', async () => {
    const page = await openViewer(TEN_MINUTES);

    await button('Full screen').click();
    await page.getByRole('button', { name: 'Full screen', pressed: true }).waitFor();

    expect(await page.evaluate(() => document.fullscreenElement?.tagName)).toBe('HTML');
  });
});

describe('on a device whose clock is three hours fast,', () => {
  /** An hour that has just started, by the real clock, which the server has. */
  function openOneHour() {
    const fragment = `v=1&p=,3600,&t=${Date.now()}&r=3590000&st=running`;
    return openViewer(fragment, { now: Date.now() + 3 * HOUR_MS, checksClock: true });
  }

  test('the page says so', async () => {
    const page = await openOneHour();

    expect(await page.getByText('This device').innerText()).toContain('3 hours fast');
  });

  test('one tap corrects the timer', async () => {
    await openOneHour();

    await button('Correct the timer').click();

    expect(await shownTime()).toMatch(/^59:/);
  });

  test('a ready link has no warning, since the clock changes nothing for it', async () => {
    const page = await openOneHour();
    await button('Correct the timer').waitFor();

    await changeFragment(READY);
    await tapFace(page);

    expect(await page.getByText('This device').count()).toBe(0);
  });
});
