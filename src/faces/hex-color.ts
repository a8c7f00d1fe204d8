import type { HexColor } from '@/core/appearance';

import { memoize } from './memoize';

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** What WCAG asks of small text. */
export const SMALL_TEXT_CONTRAST = 4.5;

const SHIFT_STEPS = 50;

/** Reads hex as people type it: `#fb0`, ` ffb000 `, or in full-width characters. */
export function parseHexColor(typed: string): HexColor | undefined {
  const digits = typed.normalize('NFKC').trim().replace(/^#\s*/, '').toUpperCase();
  if (!/^([\dA-F]{3}){1,2}$/.test(digits)) return undefined;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** The colour that lies `share` of the way from one colour to another. */
export function mix(from: HexColor, to: HexColor, share: number): HexColor {
  return fromChannels((index) => channel(from, index) * (1 - share) + channel(to, index) * share);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function contrast(first: HexColor, second: HexColor): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Whether two colours would pass for the same one at a glance. */
export function looksAlike(first: HexColor, second: HexColor): boolean {
  return [0, 1, 2].every(
    (index) => Math.abs(channel(first, index) - channel(second, index)) < 0.15,
  );
}

export function isDarkColor(color: HexColor): boolean {
  return contrast(color, WHITE) > contrast(color, BLACK);
}

/** Lightens or darkens a colour just enough. Any ratio up to 4.5 can be reached on any ground. */
export const readableOn = memoize(
  (background: HexColor, color: HexColor, ratio: number): HexColor => {
    const extreme = isDarkColor(background) ? WHITE : BLACK;
    for (let step = 0; step < SHIFT_STEPS; step++) {
      const share = step / SHIFT_STEPS;
      const shifted = extreme === WHITE ? mix(color, WHITE, share) : deepen(color, share);
      if (contrast(shifted, background) >= ratio) return shifted;
    }
    return extreme;
  },
);

/** Darkens the weaker channels most, since plain black would turn a pastel to grey. */
function deepen(color: HexColor, share: number): HexColor {
  return fromChannels((index) => channel(color, index) ** (1 + 4 * share) * (1 - share));
}

function fromChannels(valueOf: (index: number) => number): HexColor {
  const pairs = [0, 1, 2].map((index) =>
    Math.round(valueOf(index) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${pairs.join('').toUpperCase()}`;
}

/** Red, green or blue, from 0 to 1. */
function channel(color: HexColor, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
}

function luminance(color: HexColor): number {
  const linear = (index: number): number => {
    const value = channel(color, index);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(0) + 0.7152 * linear(1) + 0.0722 * linear(2);
}
