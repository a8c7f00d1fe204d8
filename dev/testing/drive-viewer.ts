import type {
  Browser,
  Disposable,
  Locator,
  Page,
  PageScreenshotOptions,
  ViewportSize,
} from 'playwright-core';
import { PNG } from 'pngjs';

import { T } from './viewer-links';
import { launchChromium } from '../../scripts/chromium';
import { serveViewer, type Site } from '../../scripts/serve-viewer';

// Drives the built viewer in Chromium, from the real server. All the tests use one tab, because a
// new tab costs several times as much as a test.

interface Visit {
  /** The page's clock, which stands still until a test moves it. */
  now?: number;
  /** By default the page gets no answer when it asks for the server's time. */
  checksClock?: boolean;
  /** What comes between the origin and the fragment. */
  path?: string;
  /** Runs in the page before the viewer does. */
  initScript?: string;
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
}

const DEFAULT_VISIT: Required<Visit> = {
  now: T,
  checksClock: false,
  path: '/#',
  initScript: '',
  viewport: { width: 480, height: 270 },
  colorScheme: 'light',
  reducedMotion: 'reduce',
};

/** A route would do this too, but Playwright then switches the browser's cache off. */
const NEVER_ANSWER = 'fetch = () => new Promise(() => {})';

let site: Site;
let browser: Browser;
let page: Page;
let addedScript: Disposable | undefined;

beforeAll(async () => {
  [site, browser] = await Promise.all([serveViewer(), launchChromium()]);
  page = await browser.newPage({ isMobile: true, locale: 'en-GB', timezoneId: 'UTC' });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(T);
});

afterEach(async () => {
  // The page leaves the link's address, so that going to the next link opens it afresh.
  await page.evaluate(() => history.replaceState(null, '', '/closed'));
  await page.evaluate(() => sessionStorage.clear());
});

/** Chromium logs an SVG that it can't draw, and anything that the security policy blocks. */
afterEach(async () => {
  const logged = (await page.consoleMessages()).map((message) => message.text());
  expect(logged.filter((text) => /^Error: <|Content Security Policy/.test(text))).toEqual([]);
  expect(await page.pageErrors()).toEqual([]);
});

afterAll(async () => {
  await browser.close();
  await site.close();
});

export async function openViewer(fragment: string, changes: Visit = {}): Promise<Page> {
  const visit = { ...DEFAULT_VISIT, ...changes };
  const { now, checksClock, path, initScript, viewport, colorScheme, reducedMotion } = visit;
  await page.clock.setSystemTime(now);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme, reducedMotion });
  await addedScript?.dispose();
  addedScript = await page.addInitScript(`${checksClock ? '' : NEVER_ANSWER}; ${initScript}`);
  await page.goto(site.origin + path + fragment);
  return page;
}

export function button(name: string): Locator {
  return page.getByRole('button', { name });
}

export function shownTime(): Promise<string | undefined> {
  return page.evaluate(() => document.querySelector('[role=timer]')?.textContent);
}

/** All the page's text, a line for each part. */
export async function pageText(): Promise<string[]> {
  const text = await page.evaluate(() => document.body.innerText);
  return text.replaceAll('\u00A0', ' ').split('\n').filter(Boolean);
}

/** The names of the sounds that the page plays while this much time passes. */
export async function soundsDuring(ms: number): Promise<string[]> {
  const played = await page.evaluateHandle(() => {
    const urls: string[] = [];
    Audio.prototype.play = async function () {
      urls.push(this.src);
    };
    return urls;
  });
  await page.clock.runFor(ms);
  return (await played.jsonValue()).map((url) => url.replace(/.*\/(\w+)-.*/, '$1'));
}

/** Chromium under test never hides a tab, so this tells the page what the browser would. */
export function setHidden(isHidden: boolean): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

/** Goes to another link without loading the page again. */
export function changeFragment(fragment: string): Promise<void> {
  return page.evaluate((hash) => {
    location.hash = hash;
    return new Promise<void>((resolve) => window.addEventListener('hashchange', () => resolve()));
  }, fragment);
}

/** The face is drawn once the browser has measured the room for it. */
export function waitForFace(): Promise<void> {
  return page.locator('#face svg').first().waitFor();
}

export async function screenshot(options?: PageScreenshotOptions): Promise<PNG> {
  await waitForFace();
  return PNG.sync.read(await page.screenshot({ animations: 'disabled', ...options }));
}

/** How many of the screen's pixels have a colour, written as `#rrggbb`, that matches. */
export function countPixels({ data }: PNG, pattern: RegExp): number {
  const countsByColor = new Map<number, number>();
  for (let offset = 0; offset < data.length; offset += 4) {
    const color = data.readUIntBE(offset, 3);
    countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1);
  }
  return [...countsByColor]
    .filter(([color]) => pattern.test(`#${color.toString(16).padStart(6, '0')}`))
    .reduce((sum, [, count]) => sum + count, 0);
}
