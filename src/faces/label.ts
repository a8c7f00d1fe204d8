import type { Lettering } from './face-style';
import { GLYPH_HEIGHT } from './glyphs';
import type { Box, PlacedPath } from './scene';

const MAX_LETTER_HEIGHT = 28;
const MAX_FONT_SIZE = 30;
// One line reads better, so two must make the letters this much larger.
const WORTH_BREAKING = 1.3;
// Line heights, as multiples of the size. Capitals need the extra room for their accents.
const LETTER_LEADING = 1.72;
const FONT_LEADING = 1.25;

export interface LabelRoom extends Box {
  /** What a sign took from the left. The label moves aside only as far as it must. */
  signWidth?: number;
}

export interface SpelledLine extends PlacedPath {
  letterCount: number;
}

interface Line {
  text: string;
  box: Box;
  size: number;
}

/** The label in a style's own capitals, or nothing if its alphabet lacks one of them. */
export function spelledLines(
  label: string,
  room: LabelRoom,
  lettering: Lettering,
): SpelledLine[] | undefined {
  const capitals = toCapitals(label);
  if (lettering.spell(capitals) === undefined) return undefined;

  const { advance, spell } = lettering;
  const widthOf = (text: string): number => (text.length * advance) / GLYPH_HEIGHT;
  return setLines(capitals, room, MAX_LETTER_HEIGHT, LETTER_LEADING, widthOf).map((line) => ({
    path: spell(line.text) ?? '',
    letterCount: line.text.length,
    x: line.box.x + (line.box.width - widthOf(line.text) * line.size) / 2,
    y: line.box.y + (line.box.height - line.size) / 2,
    scale: line.size / GLYPH_HEIGHT,
  }));
}

export function systemLines(label: string, room: LabelRoom): Line[] {
  return setLines(label, room, MAX_FONT_SIZE, FONT_LEADING, estimatedEms);
}

function toCapitals(label: string): string {
  return label
    .toUpperCase()
    .normalize()
    .replace(/Œ/g, 'OE')
    .replace(/Æ/g, 'AE')
    .replace(/’/g, "'")
    .replace(/\s/g, ' ');
}

/** One line, or two where that makes the letters much larger. */
function setLines(
  label: string,
  box: LabelRoom,
  maxSize: number,
  leading: number,
  widthOf: (text: string) => number,
): Line[] {
  const widestOf = (lines: string[]): number => Math.max(...lines.map(widthOf));
  const sizeOf = (lines: string[]): number =>
    Math.min(maxSize, box.height / (lines.length * leading), box.width / widestOf(lines));
  const broken = lineBreaks(label).reduce(
    (best, pair) => (widestOf(pair) < widestOf(best) ? pair : best),
    [label],
  );
  const lines = sizeOf(broken) > sizeOf([label]) * WORTH_BREAKING ? broken : [label];
  const size = sizeOf(lines);
  const height = size * leading;
  const top = box.y + (box.height - lines.length * height) / 2;
  const textWidth = widestOf(lines) * size;
  const width = Math.max(textWidth, box.width - (box.signWidth ?? 0));
  return lines.map((text, row) => ({
    text,
    size,
    box: { x: box.x, y: top + row * height, width, height },
  }));
}

/** Every way to break a label in two: at a space, or before a Chinese character. */
function lineBreaks(label: string): string[][] {
  return [...label.matchAll(/[ \u4E00-\u9FFF]/g)].map(({ index }) => [
    label.slice(0, index).trim(),
    label.slice(index).trim(),
  ]);
}

/**
 * Text can't be measured here, so its width is estimated. East Asian characters and emoji are about
 * a full em wide.
 */
function estimatedEms(text: string): number {
  return [...text].reduce((sum, character) => sum + (character > '\u2300' ? 1.1 : 0.62), 0);
}
