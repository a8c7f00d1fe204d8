import type { DotShape, DotWeight } from '@/core/appearance';

import { type Bitmap, columnCount, cutSheet, traceBitmap } from '../bitmap';
import type { FaceStyle, Layout } from '../face-style';
import {
  CHECKMARK,
  type Glyph,
  glyph,
  GLYPH_HEIGHT,
  glyphSet,
  type Pen,
  SIGN_HEIGHT,
} from '../glyphs';
import { memoize } from '../memoize';
import { move } from '../path';
import { BOLD_CHECKMARK, BOLD_DOTS, BOLD_PITCH } from './bold-dot-font';
import { DOT_PITCH, dotLettering, dotPen, dotPictures } from './dot-font';

const UNLIT_OPACITY = 0.09;

// Each size is a share of the pitch. A round dot covers less than a square one, so it is larger.
const DOT_SIZES: Record<DotShape, Record<DotWeight, number>> = {
  square: { 1: 0.41, 2: 0.55, 3: 0.7, 4: 0.85, 5: 0.98 },
  round: { 1: 0.46, 2: 0.6, 3: 0.74, 4: 0.87, 5: 1 },
};

// A digit's square dots have rounded corners. A label's dots are too small for that to show.
const CORNER_RADIUS = 1.2;

// The signs have seven rows, as a label's letters do, so that their dots are the same size.
const SIGN_PITCH = SIGN_HEIGHT / 7;
const SIGN_DOTS = cutSheet(
  '‖+',
  `
##..## .....
##..## ..#..
##..## ..#..
##..## #####
##..## ..#..
##..## ..#..
##..## .....`,
);

/** A station's LED board: bold digits of 8 × 12 dots, with the unlit dots faintly there. */
export const dotMatrix = memoize((weight: DotWeight, shape: DotShape): FaceStyle => {
  function penOf(dotWeight: DotWeight, pitch: number, cornerRadius: number): Pen {
    const size = DOT_SIZES[shape][dotWeight] * pitch;
    return dotPen(size, shape === 'round' ? size / 2 : cornerRadius, pitch);
  }

  const digitPen = penOf(weight, BOLD_PITCH, CORNER_RADIUS);
  // The lighter dots would vanish at the size of a label or a sign.
  const labelDotWeight = weight === 5 ? 5 : 4;
  const pen = penOf(labelDotWeight, DOT_PITCH, 0);

  /** Leaves one unlit column on each side. */
  function onPanel(bitmap: Bitmap = []): Glyph {
    const advance = (columnCount(bitmap) + 2) * BOLD_PITCH;
    const indented = bitmap.map((row) => `.${row}`);
    const lit = traceBitmap(indented, digitPen, BOLD_PITCH);
    return glyph(lit, advance, digitPen(0, 0, advance, GLYPH_HEIGHT));
  }

  function sign(bitmap: Bitmap = []): Glyph {
    const lit = traceBitmap(bitmap, penOf(labelDotWeight, SIGN_PITCH, 0), SIGN_PITCH);
    return glyph(move(lit, 0, (GLYPH_HEIGHT - SIGN_HEIGHT) / 2), columnCount(bitmap) * SIGN_PITCH);
  }

  const panel = memoize((y: number, width: number, height: number) =>
    digitPen(BOLD_PITCH, y, width - 2 * BOLD_PITCH, height),
  );

  /** Each row of digits has a panel of its own. The checkmark has one as large as all of them. */
  function panelsOf({ cells, digits }: Layout): string[] {
    const checkmark = cells.find(({ character }) => character === CHECKMARK);
    if (checkmark) {
      const top = checkmark.y % BOLD_PITCH;
      return [panel(top, digits.width, digits.height - 2 * top)];
    }
    const rowTops = new Set(cells.map(({ y }) => y));
    return [...rowTops].map((y) => panel(y, digits.width, GLYPH_HEIGHT));
  }

  return {
    glyphs: glyphSet({
      digit: (digit) => onPanel(BOLD_DOTS[digit]),
      checkmark: onPanel(BOLD_CHECKMARK),
      ':': onPanel(BOLD_DOTS[':']),
      '-': onPanel(BOLD_DOTS['-']),
      '+': sign(SIGN_DOTS['+']),
      pause: sign(SIGN_DOTS['‖']),
      ...dotPictures(pen),
      pen,
    }),
    pen,
    lettering: dotLettering(pen),
    labelWeight: 700,
    rowGap: 16,
    stripGap: 6,
    stripHeights: { row: 40, stack: 41 },
    padding: { x: -BOLD_PITCH, y: 0 },
    bleed: BOLD_PITCH,
    hasGrid: true,
    checkmarkMotion: 'wipe',
    ground: (layout, { controls }) =>
      panelsOf(layout).map((path) => ({ path, color: controls, opacity: UNLIT_OPACITY })),
  };
});
