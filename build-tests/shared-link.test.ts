import jsQR from 'jsqr';
import type { Browser, Page } from 'playwright-core';
import { PNG } from 'pngjs';

import type { SavedTimer } from '@/core/saved-timer';

import { at } from '../dev/testing/times';
import { launchChromium } from '../scripts/chromium';
import { servePreview } from '../scripts/serve-preview';
import { serveViewer, type Site } from '../scripts/serve-viewer';

const SMALLEST_PHONE = { width: 320, height: 568 };

let preview: Site;
let viewer: Site;
let browser: Browser;

beforeAll(async () => {
  [preview, viewer, browser] = await Promise.all([servePreview(), serveViewer(), launchChromium()]);
});

afterAll(async () => {
  await browser.close();
  await Promise.all([preview.close(), viewer.close()]);
});

function press(app: Page, name: string) {
  return app.getByRole('button', { name }).click();
}

async function savedTimers(app: Page) {
  const timers = await app.evaluate<Record<string, SavedTimer>>('dev.app.store.getTable("timers")');
  return Object.values(timers).map(({ name, routine }) => ({ name, routine }));
}

async function scanQrCode(app: Page) {
  const picture = await app.getByRole('img', { name: 'QR code of the link' }).screenshot();
  const { data, width, height } = PNG.sync.read(picture);
  return new URL(String(jsQR(new Uint8ClampedArray(data), width, height)?.data));
}

async function startTenMinutesAndOpenShare(app: Page) {
  await app.goto(preview.origin);
  await press(app, 'Modes');
  await press(app, '10 minutes');
  await app.getByTestId('timer').click();
  await press(app, 'Share');
}

/** Starts ten minutes at 09:00:00, and opens the Share sheet's QR code in a second tab. */
async function shareTenMinutes() {
  const room = await browser.newContext({ viewport: { width: 393, height: 852 } });
  await room.clock.setFixedTime(at('09:00:00'));
  const app = await room.newPage();
  await startTenMinutesAndOpenShare(app);
  const link = await scanQrCode(app);

  const page = await room.newPage();
  await page.goto(`${viewer.origin}/${link.hash}`);
  return { clock: room.clock, app, page };
}

test.each([
  ['09:02:30.400', '07:30', '7 minutes 30 seconds left, running'],
  ['09:09:59.999', '00:01', '1 second left, running'],
  ['09:10:00.000', '00:00', 'finished'],
])('at %s the viewer shows %s, and the app "%s"', async (time, inViewer, inApp) => {
  const { clock, app, page } = await shareTenMinutes();

  await clock.setFixedTime(at(time));

  const viewerTime = page.getByRole('timer').filter({ hasNotText: '10:00' });
  const appFace = app.locator('[data-testid=timer]:not([aria-label^="10 minutes"])');
  expect(await viewerTime.innerText()).toBe(inViewer);
  expect(await appFace.getAttribute('aria-label')).toBe(inApp);
});

test('a saved timer reaches another phone through its QR code and the viewer', async () => {
  const coach = await browser.newPage({ viewport: SMALLEST_PHONE, deviceScaleFactor: 2 });
  await coach.goto(preview.origin);
  await press(coach, 'Modes');
  await press(coach, 'Gallery');
  await press(coach, 'Use Seven-minute workout');
  await press(coach, 'Show actions for Seven-minute workout');
  await press(coach, 'Share');
  const link = await scanQrCode(coach);

  const client = await browser.newPage({ viewport: SMALLEST_PHONE });
  await client.goto(`${viewer.origin}/${link.hash}`);
  const appLink = await client.getByRole('link', { name: 'Open in app' }).getAttribute('href');
  // A browser has no app to hand this link to, so the preview is opened at the link's route.
  await client.goto(String(appLink).replace('dotmatrixtimer:/', preview.origin));
  await press(client, 'Save');

  expect(await savedTimers(client)).toEqual(await savedTimers(coach));
});

test('the error of a failed share lies clear of the button', async () => {
  const app = await browser.newPage({ viewport: SMALLEST_PHONE });
  await startTenMinutesAndOpenShare(app);
  await app.evaluate('void (navigator.share = () => Promise.reject(new Error("No sheet")))');

  await press(app, 'Share link');

  const errorBottom = await app
    .getByRole('alert')
    .evaluate((error) => error.getBoundingClientRect().bottom);
  const button = await app.getByRole('button', { name: 'Share link' }).boundingBox();
  expect(button?.y).toBeGreaterThan(errorBottom);
});
