import type { Reading, ReadingStatus } from '@/core/reading';

import type { Cell, FaceStyle } from './face-style';
import { type Character, GLYPH_HEIGHT } from './glyphs';
import { centredCell, STRIP_HEIGHT } from './layout';
import type { Box, Placement } from './scene';

const SIGN_WIDTH = 80;
const HUNDREDTHS_SCALE = STRIP_HEIGHT / GLYPH_HEIGHT;

// The pause and the plus are as heavy as the digits, so that they read from as far away.
const SIGNS: Partial<Record<ReadingStatus, { character: Character; scale: number }>> = {
  paused: { character: 'pause', scale: 1 },
  overtime: { character: '+', scale: 1 },
  gap: { character: 'hourglass', scale: 0.6 },
};

interface StripParts {
  sign?: Cell;
  labelBox: Box;
  hundredths: Placement[];
}

/** A sign stands on the left of a label or the hundredths, and in the middle when alone. */
export function divideStrip(
  style: FaceStyle,
  strip: Box,
  { status, label }: Reading,
  hasHundredths: boolean,
): StripParts {
  const hundredths = (hasHundredths ? [2, 1] : []).map((fromRight) => ({
    x: strip.width - fromRight * style.glyphs[0].advance * HUNDREDTHS_SCALE,
    y: strip.y,
    scale: HUNDREDTHS_SCALE,
  }));
  const sign = SIGNS[status];
  if (!sign) return { labelBox: strip, hundredths };

  const signBox = label || hasHundredths ? { ...strip, width: SIGN_WIDTH } : strip;
  return {
    sign: centredCell(style, sign.character, signBox, sign.scale),
    labelBox: { ...strip, x: SIGN_WIDTH, width: strip.width - SIGN_WIDTH },
    hundredths,
  };
}
