import jsQR from 'jsqr';
import type { Browser, Page } from 'playwright-core';
import { PNG } from 'pngjs';

import { at } from '../dev/testing/times';
import { launchChromium } from '../scripts/chromium';
import { servePreview } from '../scripts/preview';
import { serveViewer, type Site } from '../scripts/serve-viewer';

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

async function scanQrCode(app: Page) {
  const picture = await app.getByRole('img', { name: 'QR code of the link' }).screenshot();
  const { data, width, height } = PNG.sync.read(picture);
  return new URL(String(jsQR(new Uint8ClampedArray(data), width, height)?.data));
}

/** Starts ten minutes at 09:00:00, and opens the Share sheet's QR code in a second tab. */
async function shareTenMinutes() {
  const room = await browser.newContext({ viewport: { width: 393, height: 852 } });
  await room.clock.setFixedTime(at('09:00:00'));
  const app = await room.newPage();
  await app.goto(preview.origin);
  await app.getByRole('button', { name: 'Modes' }).click();
  await app.getByRole('button', { name: '10 minutes' }).click();
  await app.getByTestId('timer').click();
  await app.getByRole('button', { name: 'Share' }).click();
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
