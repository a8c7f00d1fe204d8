import * as z from 'zod/mini';

import {
  type Appearance,
  DEFAULT_APPEARANCE,
  DOT_SHAPES,
  DOT_WEIGHTS,
  END_BEHAVIOURS,
  PALETTE_IDS,
  SCHEME_IDS,
  STYLE_IDS,
} from './appearance';
import { type Block, phaseCount } from './routine';
import { hexColorSchema, routineSchema } from './routine-schema';
import type { Countdown } from './run-schema';
import { DAY_MS } from './time';

const MAX_FRAGMENT_LENGTH = 32_000;
/** What clings to a link that is copied out of a sentence. */
const TRAILING_PUNCTUATION = /([.!?)]|%20){1,3}$/;

/** What a share link carries. */
export interface SharedTimer {
  run: Countdown;
  appearance: Appearance;
}

const linkSchema = z
  .object({
    routine: routineSchema,
    phaseIndex: z.int(),
    at: z.int(),
    isPaused: z.boolean(),
    leftMs: z.int().check(z.lte(DAY_MS)),
    customText: z.optional(hexColorSchema),
    customBackground: z.optional(hexColorSchema),
  })
  .check(z.refine(({ routine, phaseIndex }) => phaseIndex < phaseCount(routine)));

/** Reads the part of a share link after `#`. An invalid link gives nothing. */
export function readLink(fragment: string): SharedTimer | undefined {
  if (fragment.length > MAX_FRAGMENT_LENGTH) return undefined;
  const keys = new URLSearchParams(fragment.replace(TRAILING_PUNCTUATION, ''));
  if (keys.get('v') !== '1') return undefined;

  const link = linkSchema.safeParse({
    routine: {
      warmUp: keys.getAll('w').map(block)[0],
      blocks: keys.getAll('p').map(block),
      coolDown: keys.getAll('d').map(block)[0],
      rounds: wholeNumber(keys.get('n') ?? '1'),
      skipsLastBlock: yesOrNo(keys.get('x') ?? '0', '1', '0'),
      hasGaps: yesOrNo(keys.get('g') ?? '1', '1', '0'),
    },
    phaseIndex: wholeNumber(keys.get('i') ?? '0'),
    at: wholeNumber(keys.get('t')),
    isPaused: yesOrNo(keys.get('st'), 'paused', 'running'),
    leftMs: wholeNumber(keys.get('r')),
    customText: color(keys.get('fg')),
    customBackground: color(keys.get('bg')),
  });
  if (!link.success) return undefined;

  const { routine, phaseIndex, at, isPaused, leftMs, ...customColors } = link.data;
  const progress: Countdown['progress'] = isPaused
    ? { status: 'paused', phaseIndex, pausedRemainingMs: leftMs }
    : { status: 'running', phaseIndex, startedAt: at, endsAt: at + leftMs };
  return {
    run: { mode: 'phased', name: '', routine, progress },
    appearance: { ...chosenAppearance(keys), ...customColors },
  };
}

/** A choice that this version doesn't know falls back, since the time matters more. */
function chosenAppearance(keys: URLSearchParams): Appearance {
  const choice = <T>(key: string, choices: readonly T[]): T | undefined =>
    choices.find((known) => String(known) === keys.get(key));
  return {
    styleId: choice('s', STYLE_IDS) ?? DEFAULT_APPEARANCE.styleId,
    schemeId: choice('c', SCHEME_IDS) ?? DEFAULT_APPEARANCE.schemeId,
    dotWeight: choice('dw', DOT_WEIGHTS) ?? DEFAULT_APPEARANCE.dotWeight,
    dotShape: choice('ds', DOT_SHAPES) ?? DEFAULT_APPEARANCE.dotShape,
    palette: choice('pl', PALETTE_IDS) ?? DEFAULT_APPEARANCE.palette,
    colorByPhase: keys.get('cp') === '1',
    endBehaviour: choice('e', END_BEHAVIOURS) ?? DEFAULT_APPEARANCE.endBehaviour,
  };
}

// Each of these turns malformed text into a value that the schema refuses.

/** The last two commas separate, so a name may hold commas. */
function block(text: string): Block {
  const [, name = '', seconds, hexDigits] = /^(.*),([^,]*),([^,]*)$/s.exec(text) ?? [];
  return { name, durationSec: wholeNumber(seconds), colorHex: color(hexDigits) };
}

/** `Number` alone would accept `1e3`, `0x10` and an empty text. */
function wholeNumber(text?: string | null): number {
  return text && /^\d+$/.test(text) ? Number(text) : NaN;
}

function yesOrNo(text: string | null, yes: string, no: string): boolean | undefined {
  return text === yes || text === no ? text === yes : undefined;
}

function color(hexDigits?: string | null): string | undefined {
  return hexDigits ? `#${hexDigits.toUpperCase()}` : undefined;
}
