import { Resvg } from '@resvg/resvg-js';
import jsQR from 'jsqr';

import type { Appearance } from '@/core/appearance';
import { linkFragment } from '@/core/link-writer';
import { type Locale, LOCALES } from '@/core/locale';
import { phasedTimer } from '@/core/modes';
import { totalMs } from '@/core/routine';
import { start } from '@/core/run';
import type { Countdown } from '@/core/run-schema';

import { qrCode, wholePixelWidth } from './qr-code';
import { i18nFor } from '../../../dev/testing/i18n';
import { at } from '../../../dev/testing/times';
import { GALLERY } from '../gallery/gallery';
import { timerFromTemplate } from '../gallery/template';

const ADDRESS_OF_40_CHARACTERS = 'https://timer.a-rather-long-name.example';

const LONGEST_LOOK: Appearance = {
  styleId: 'sixteenSeg',
  schemeId: 'greenTerminal',
  customText: '#FFFFFF',
  customBackground: '#000000',
  dotWeight: 1,
  dotShape: 'round',
  palette: 'rainbow',
  colorByPhase: true,
  endBehaviour: 'overtime',
};

/** The link of each gallery timer, both ready and running in its last phase. */
function galleryLinks(locale: Locale) {
  const i18n = i18nFor(locale);
  return GALLERY.flatMap(({ templates }) => templates).flatMap((template) => {
    const ready = phasedTimer(timerFromTemplate(template, i18n));
    const running = start(ready, at('09:00:00')) as Countdown;
    const now = at('09:00:00') + totalMs(ready.routine) - 1;
    return [ready, running].map(
      (run) => `${ADDRESS_OF_40_CHARACTERS}/#${linkFragment(run, LONGEST_LOOK, now)}`,
    );
  });
}

/** On a 320 point phone the card is 304 points wide, with two pixels to the point. */
function drawAndScan(link: string) {
  const code = qrCode(link);
  if (!code) return undefined;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${code.size} ${code.size}"><path d="${code.path}"/></svg>`;
  const { pixels, width, height } = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: 2 * wholePixelWidth(code, 304, 2) },
    font: { loadSystemFonts: false },
  }).render();
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}

// A shorter link has larger modules, so the longest one stands for them all.
test('the gallery’s longest link, of all languages, scans from the smallest phone', () => {
  const longest = LOCALES.flatMap(galleryLinks).reduce((a, b) => (b.length > a.length ? b : a));

  expect(drawAndScan(longest)).toBe(longest);
});

test('a link of 1,273 characters still scans', () => {
  const link = 'a'.repeat(1273);

  expect(drawAndScan(link)).toBe(link);
});

test('a longer link has no code', () => {
  expect(qrCode('a'.repeat(1274))).toBeUndefined();
});
