import type { DotShape, DotWeight } from '@/core/appearance';

import { traceBitmap } from '../bitmap';
import type { FaceStyle } from '../face-style';
import { type Glyph, glyph, GLYPH_HEIGHT, glyphSet, type Pen } from '../glyphs';
import { memoize } from '../memoize';
import { move } from '../path';
import {
  DOT_ADVANCE,
  DOT_PITCH,
  dotPictures,
  dotLettering,
  dotPen,
  drawDotCharacter,
} from './dot-font';

const MARGIN = DOT_PITCH / 2;
const UNLIT_OPACITY = 0.08;

// A round dot covers less than a square one, so it is drawn larger to look as heavy.
const DOT_SIZES: Record<DotShape, Record<DotWeight, number>> = {
  square: { 1: 8, 2: 11, 3: 14, 4: 16.6, 5: 19 },
  round: { 1: 9, 2: 12, 3: 15, 4: 17.6, 5: 19.8 },
};

const CHECKMARK_DOTS = [
  '.........##',
  '........##.',
  '.......##..',
  '##....##...',
  '.##..##....',
  '..####.....',
  '...##......',
];

/** An LED panel: a 5 × 7 font on one even grid, with the unlit dots faintly there. */
export const dotMatrix = memoize((weight: DotWeight, shape: DotShape): FaceStyle => {
  const penOf = (size: number): Pen => dotPen(size, shape === 'round' ? size / 2 : 0);
  const sizes = DOT_SIZES[shape];
  const pen = penOf(sizes[weight]);
  // The lightest dots would vanish at a label's size.
  const smallPrintPen = penOf(Math.max(sizes[weight], sizes[4]));
  const panel = memoize((width: number, height: number) =>
    pen(MARGIN, 0, width - DOT_PITCH, height),
  );
  const onPanel = (lit: string | undefined, advance: number): Glyph =>
    glyph(lit ?? '', advance, panel(advance, GLYPH_HEIGHT));

  return {
    glyphs: glyphSet({
      digit: (digit) => onPanel(drawDotCharacter(digit, pen), DOT_ADVANCE),
      checkmark: onPanel(
        move(traceBitmap(CHECKMARK_DOTS, pen, DOT_PITCH), MARGIN),
        2 * DOT_ADVANCE,
      ),
      ...dotPictures(smallPrintPen),
      pen,
    }),
    lettering: dotLettering(smallPrintPen),
    labelWeight: 700,
    rowGap: DOT_PITCH,
    stripGap: DOT_PITCH,
    padding: { x: -MARGIN, y: 0 },
    bleed: MARGIN,
    hasGrid: true,
    checkmarkMotion: 'wipe',
    ground: ({ digits }, { controls }) => [
      { path: panel(digits.width, digits.height), color: controls, opacity: UNLIT_OPACITY },
    ],
  };
});
