import type { DotShape, DotWeight } from '@/core/appearance';

import { type Bitmap, traceBitmap } from '../bitmap';
import type { FaceStyle, Layout } from '../face-style';
import { CHECKMARK, type Glyph, glyph, GLYPH_HEIGHT, glyphSet, type Pen } from '../glyphs';
import { memoize } from '../memoize';
import { BOLD_CHECKMARK, BOLD_DOTS, BOLD_PITCH } from './bold-dot-font';
import { DOT_PITCH, dotLettering, dotPen, dotPictures } from './dot-font';

const UNLIT_OPACITY = 0.09;

// As shares of the pitch. A round dot covers less than a square one, so it is drawn larger.
const DOT_SIZES: Record<DotShape, Record<DotWeight, number>> = {
  square: { 1: 0.41, 2: 0.55, 3: 0.7, 4: 0.85, 5: 0.98 },
  round: { 1: 0.46, 2: 0.6, 3: 0.74, 4: 0.87, 5: 1 },
};

// Of a digit's square dots. A label's are too small for round corners to show.
const CORNER_RADIUS = 1.2;

/** A station's LED board: bold digits of 8 × 12 dots, with the unlit dots faintly there. */
export const dotMatrix = memoize((weight: DotWeight, shape: DotShape): FaceStyle => {
  function penOf(dotWeight: DotWeight, pitch: number, cornerRadius: number): Pen {
    const size = DOT_SIZES[shape][dotWeight] * pitch;
    return dotPen(size, shape === 'round' ? size / 2 : cornerRadius, pitch);
  }

  const digitPen = penOf(weight, BOLD_PITCH, CORNER_RADIUS);
  // The lighter dots would vanish at the size of a label or a sign.
  const pen = penOf(weight === 5 ? 5 : 4, DOT_PITCH, 0);

  /** Leaves one unlit column on each side. */
  function onPanel(bitmap: Bitmap = []): Glyph {
    const advance = ((bitmap[0]?.length ?? 0) + 2) * BOLD_PITCH;
    const indented = bitmap.map((row) => `.${row}`);
    const lit = traceBitmap(indented, digitPen, BOLD_PITCH);
    return glyph(lit, advance, digitPen(0, 0, advance, GLYPH_HEIGHT));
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
