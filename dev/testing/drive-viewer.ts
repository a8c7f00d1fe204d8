import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/chromium';
import { serveViewer, type Site } from '../../scripts/serve-viewer';

/** The instant that the tests' links count from. */
export const T = 1_718_000_000_000;
export const TEN_MINUTES = `v=1&p=,600,&t=${T}&st=running&r=600000`;
export const INTERVALS = `v=1&p=Work,20,&p=Rest,10,&n=2&t=${T}&st=running&r=20000`;
const READY = 'v=2&nm=Tabata&p=Work,20,&p=Rest,10,&n=2&so=fr&g=0&st=ready';

interface Visit extends BrowserContextOptions {
  /** The page's clock, which stands still until a test moves it. */
  now?: number;
  /** The time that the server gives. By default the server is out of reach once the page is open. */
  serverNow?: number;
  /** What comes between the origin and the fragment. */
  path?: string;
  prepare?: (page: Page) => unknown;
}

let site: Site;
let browser: Browser;

beforeAll(async () => {
  [site, browser] = await Promise.all([serveViewer(), launchChromium()]);
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  await browser.close();
  await site.close();
});

/** Opens the built viewer in Chromium, from the real server. */
export async function openViewer(fragment: string, visit: Visit = {}): Promise<Page> {
  const { now = T, serverNow, path = '/#', prepare, ...options } = visit;
  const viewport = { width: 640, height: 360 };
  const page = await browser.newPage({ viewport, locale: 'en-GB', timezoneId: 'UTC', ...options });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(now);
  await setServerTime(page, serverNow);
  await prepare?.(page);

  await page.goto(site.origin + path + fragment);
  return page;
}

/** With no time, the page's requests for it fail. */
export async function setServerTime(page: Page, now: number | undefined): Promise<void> {
  await page.route('**/healthz', (route) =>
    now ? route.fulfill({ headers: { date: new Date(now).toUTCString() } }) : route.abort(),
  );
}

/** The names of the sounds that the page plays during an action. */
export async function soundsDuring(page: Page, action: () => Promise<void>): Promise<string[]> {
  const played = await page.evaluateHandle(() => {
    const urls: string[] = [];
    Audio.prototype.play = async function () {
      urls.push(this.src);
    };
    return urls;
  });
  await action();
  return (await played.jsonValue()).map((url) => url.replace(/.*\/(\w+)-.*/, '$1'));
}

export function shownTime(page: Page): Promise<string> {
  return page.getByRole('timer').innerText();
}

/** All the page's text, a line for each part. */
export async function pageText(page: Page): Promise<string[]> {
  return (await page.locator('body').innerText()).split('\n').filter(Boolean);
}

/** Chromium under test never hides a tab, so this tells the page what the browser would. */
export function setHidden(page: Page, isHidden: boolean): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

export function changeFragment(page: Page, fragment: string): Promise<void> {
  return page.evaluate((hash) => {
    location.hash = hash;
    return new Promise<void>((resolve) => window.addEventListener('hashchange', () => resolve()));
  }, fragment);
}
