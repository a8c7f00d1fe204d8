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
import { fitsLength, isHexColor, isWithinLimits, LIMITS } from './limits';
import { withSounds } from './link-sounds';
import { type Block, DEFAULT_ROUTINE_OPTIONS, phaseCount, type Routine } from './routine';
import type { Countdown } from './run-schema';
import { DAY_MS } from './time';

const MAX_FRAGMENT_LENGTH = 32_000;

/** What a share link carries. The run is idle in the link of a timer that has not been started. */
export interface SharedTimer {
  run: Countdown;
  appearance: Appearance;
}

/** Reads the part of a share link after `#`. An invalid link gives nothing. */
export function readLink(fragment: string): SharedTimer | undefined {
  if (fragment.length > MAX_FRAGMENT_LENGTH) return undefined;
  const fields = [...new URLSearchParams(fragment)];
  const [lastKey, lastValue] = fields.pop() ?? ['', ''];
  return possibleValues(lastKey, lastValue)
    .map((value) => readKeys(new URLSearchParams([...fields, [lastKey, value]])))
    .find((timer) => timer !== undefined);
}

/**
 * What a link's last value may have been before a chat stuck punctuation or white space to it.
 * A value ends in a letter or a digit, with two exceptions: a name is free text, so it is kept
 * whole, and a block without a colour ends in a comma.
 */
function possibleValues(key: string, value: string): string[] {
  if (key === 'nm') return [value];
  const [stripped = ''] = /^.*[a-z\d]/is.exec(value) ?? [];
  return value.startsWith(`${stripped},`) ? [stripped, `${stripped},`] : [stripped];
}

function readKeys(keys: URLSearchParams): SharedTimer | undefined {
  const version = keys.get('v');
  if (version !== '1' && version !== '2') return undefined;

  const name = keys.get('nm')?.trim() ?? '';
  const routine = version === '1' ? version1Routine(keys) : version2Routine(keys);
  const appearance = chosenAppearance(keys);
  const isValid =
    ['0', '1'].includes(keys.get('x') ?? '0') &&
    (['0', '1'].includes(keys.get('g') ?? '1') || routine.waitsForTap) &&
    [appearance.customText, appearance.customBackground].every((hex) => !hex || isHexColor(hex)) &&
    fitsLength(name, LIMITS.timerNameLength) &&
    isWithinLimits(routine);
  if (!isValid) return undefined;

  const isReady = version === '2' && keys.get('st') === 'ready';
  const progress = isReady ? ({ status: 'idle' } as const) : liveProgress(keys, routine);
  return progress && { run: { mode: 'phased', name, routine, progress }, appearance };
}

/** A version 1 link ignores the keys of version 2, so it reads the same in old and new viewers. */
function version1Routine(keys: URLSearchParams): Routine {
  return {
    ...DEFAULT_ROUTINE_OPTIONS,
    warmUp: keys.getAll('w').map(block)[0],
    blocks: keys.getAll('p').map(block),
    coolDown: keys.getAll('d').map(block)[0],
    rounds: wholeNumber(keys.get('n') ?? '1'),
    skipsLastBlock: keys.get('x') === '1',
    hasGaps: keys.get('g') !== '0',
    warningsSec: keys.getAll('a').map(wholeNumber),
  };
}

function version2Routine(keys: URLSearchParams): Routine {
  const routine = {
    ...version1Routine(keys),
    sets: wholeNumber(keys.get('k') ?? '1'),
    setRest: keys.getAll('b').map(block)[0],
    waitsForTap: keys.get('g') === '2',
  };
  return { ...routine, ...withSounds(routine, keys.get('so') ?? '') };
}

/** At the instant `t`, phase `i` had `r` milliseconds left. */
function liveProgress(keys: URLSearchParams, routine: Routine): Countdown['progress'] | undefined {
  const status = keys.get('st');
  const phaseIndex = wholeNumber(keys.get('i') ?? '0');
  const at = wholeNumber(keys.get('t'));
  const leftMs = wholeNumber(keys.get('r'));
  const isValid = phaseIndex < phaseCount(routine) && Number.isSafeInteger(at) && leftMs <= DAY_MS;
  if (!isValid) return undefined;
  if (status === 'paused') return { status, phaseIndex, pausedRemainingMs: leftMs };
  if (status === 'running') return { status, phaseIndex, startedAt: at, endsAt: at + leftMs };
  return undefined;
}

/** A choice that this version doesn't know falls back, since the time matters more. */
function chosenAppearance(keys: URLSearchParams): Appearance {
  const choice = <T>(key: string, choices: readonly T[]): T | undefined =>
    choices.find((known) => String(known) === keys.get(key));
  return {
    styleId: choice('s', STYLE_IDS) ?? DEFAULT_APPEARANCE.styleId,
    schemeId: choice('c', SCHEME_IDS) ?? DEFAULT_APPEARANCE.schemeId,
    customText: color(keys.get('fg')),
    customBackground: color(keys.get('bg')),
    dotWeight: choice('dw', DOT_WEIGHTS) ?? DEFAULT_APPEARANCE.dotWeight,
    dotShape: choice('ds', DOT_SHAPES) ?? DEFAULT_APPEARANCE.dotShape,
    palette: choice('pl', PALETTE_IDS) ?? DEFAULT_APPEARANCE.palette,
    colorByPhase: keys.get('cp') === '1',
    endBehaviour: choice('e', END_BEHAVIOURS) ?? DEFAULT_APPEARANCE.endBehaviour,
  };
}

// Each of these turns malformed text into a value that the checks above refuse.

/** The last two commas separate, so a name may hold commas. */
function block(text: string): Block {
  const [, name = '', seconds, hexDigits] = /^(.*),([^,]*),([^,]*)$/s.exec(text) ?? [];
  return { name: name.trim(), durationSec: wholeNumber(seconds), colorHex: color(hexDigits) };
}

/** `Number` alone would accept `1e3`, `0x10` and an empty text. */
function wholeNumber(text?: string | null): number {
  return text && /^\d+$/.test(text) ? Number(text) : NaN;
}

function color(hexDigits?: string | null): string | undefined {
  return hexDigits ? `#${hexDigits.toUpperCase()}` : undefined;
}
