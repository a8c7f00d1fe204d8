import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/chromium';
import { serveViewer, type Site } from '../../scripts/serve-viewer';

/** The instant that the tests' links count from. */
export const T = 1_718_000_000_000;
export const TEN_MINUTES = `v=1&p=,600,&t=${T}&st=running&r=600000`;
export const INTERVALS = `v=1&p=Work,20,&p=Rest,10,&n=2&t=${T}&st=running&r=20000`;

interface Visit extends BrowserContextOptions {
  /** The page's clock, which stands still until a test moves it. */
  now?: number;
  /** The time that the server gives. By default it agrees with the page. */
  serverNow?: number;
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

/** Opens the built viewer in Chromium from the real server, and waits for its words. */
export async function openViewer(fragment: string, visit: Visit = {}): Promise<Page> {
  const { now = T, serverNow = now, prepare, ...options } = visit;
  const page = await browser.newPage({ viewport: { width: 640, height: 360 }, ...options });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(now);
  await page.route('**/healthz', (route) =>
    route.fulfill({ headers: { date: new Date(serverNow).toUTCString() } }),
  );
  await prepare?.(page);

  await Promise.all([page.waitForRequest('**/healthz'), page.goto(`${site.origin}/#${fragment}`)]);
  return page;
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
