import type { StyleId } from '@/core/appearance';
import type { EpochMs } from '@/core/time';
import { CHECKMARK } from '@/faces/glyphs';

import FONT_METRICS from './font-metrics.json';

/** A stretch of time that the system counts through by itself. */
export interface Ticking {
  from: EpochMs;
  to: EpochMs;
  countsDown: boolean;
}

export interface Digits {
  /** While the digits tick, this only says which cells lie behind them. */
  text: string;
  ticking?: Ticking;
  /** Width over height. Ticking text takes all the width that it gets, so it needs a frame. */
  aspectRatio: number;
  /** Where each digit's colour ends, as a share of the width. */
  colorEdges: number[];
}

export function digitsOf(text: string, styleId: StyleId, ticking?: Ticking): Digits {
  const { digit, colon, checkmark } = FONT_METRICS[styleId].advances;
  if (text === CHECKMARK) return { text, aspectRatio: checkmark, colorEdges: [1] };

  const digitEnds: number[] = [];
  let width = 0;
  for (const character of text) {
    width += character === ':' ? colon : digit;
    if (character !== ':') digitEnds.push(width);
  }
  return {
    text: ticking ? text.replace(/\d/g, '8') : text,
    ticking,
    aspectRatio: toThousandths(width),
    colorEdges: digitEnds.map((end) => toThousandths(end / width)),
  };
}

function toThousandths(value: number): number {
  return Math.round(value * 1000) / 1000;
}
