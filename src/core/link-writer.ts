import { type Appearance, DEFAULT_APPEARANCE, type HexColor } from './appearance';
import { soundLetters } from './link-sounds';
import { type Block, type Routine, withoutUnusedRest } from './routine';
import type { Countdown } from './run-schema';
import { progressAt } from './schedule';
import { DAY_MS, type EpochMs } from './time';

type Value = string | number | undefined;

/** A key is left out when its value is the one that a reader assumes. */
type Field = [key: string, value: Value, assumed?: Value];

/**
 * The part of a share link after `#`. An idle countdown gives a link that anyone can start, and a
 * finished one gives none.
 */
export function linkFragment(
  run: Countdown,
  appearance: Appearance,
  now: EpochMs,
): string | undefined {
  const position = positionFields(run, now);
  if (!position) return undefined;

  const routine = withoutUnusedRest(run.routine);
  const isReady = run.progress.status === 'idle';
  return encode([
    // A viewer that knows only version 1 would show these wrongly, so it must refuse them.
    ['v', routine.sets > 1 || routine.waitsForTap || isReady ? 2 : 1],
    ['nm', run.name, ''],
    ...appearanceFields(appearance),
    ...routineFields(routine),
    ['so', isReady ? soundLetters(routine) : '', ''],
    ...position,
  ]);
}

function appearanceFields(appearance: Appearance): Field[] {
  return [
    ['s', appearance.styleId, DEFAULT_APPEARANCE.styleId],
    ['c', appearance.schemeId, DEFAULT_APPEARANCE.schemeId],
    ['fg', hexDigits(appearance.customText)],
    ['bg', hexDigits(appearance.customBackground)],
    ['dw', appearance.dotWeight, DEFAULT_APPEARANCE.dotWeight],
    ['ds', appearance.dotShape, DEFAULT_APPEARANCE.dotShape],
    ['pl', appearance.palette, DEFAULT_APPEARANCE.palette],
    ['cp', Number(appearance.colorByPhase), 0],
    ['e', appearance.endBehaviour, DEFAULT_APPEARANCE.endBehaviour],
  ];
}

function routineFields(routine: Routine): Field[] {
  return [
    ['w', routine.warmUp && blockText(routine.warmUp)],
    ...routine.blocks.map((block): Field => ['p', blockText(block)]),
    ['b', routine.setRest && blockText(routine.setRest)],
    ['d', routine.coolDown && blockText(routine.coolDown)],
    ['n', routine.rounds, 1],
    ['k', routine.sets, 1],
    ['x', Number(routine.skipsLastBlock), 0],
    ['g', routine.waitsForTap ? 2 : Number(routine.hasGaps), 1],
    ...routine.warningsSec.map((seconds): Field => ['a', seconds]),
  ];
}

/** `st` comes last, so that a link cut short is invalid. A number cut short would still be a number. */
function positionFields(run: Countdown, now: EpochMs): Field[] | undefined {
  const progress = progressAt(run, now);
  if (progress.status === 'finished') return undefined;
  if (progress.status === 'idle') return [['st', 'ready']];

  // While a phase runs, `t` is its start and not `now`, so that the QR code holds still. Added
  // minutes can make a phase longer than the 24 hours that `r` allows. `t` is then 24 hours before
  // its end.
  const isPaused = progress.status === 'paused';
  const at = isPaused ? now : Math.max(progress.startedAt, progress.endsAt - DAY_MS);
  const leftMs = isPaused ? progress.pausedRemainingMs : progress.endsAt - at;
  return [
    ['i', progress.phaseIndex, 0],
    ['t', Math.round(at)],
    ['r', Math.round(leftMs)],
    ['st', progress.status],
  ];
}

function blockText({ name, durationSec, colorHex }: Block): string {
  return `${name},${durationSec},${hexDigits(colorHex) ?? ''}`;
}

function hexDigits(color: HexColor | undefined): string | undefined {
  return color?.slice(1);
}

/** Commas need no escape, which keeps the link short. Chats would read `*` and `_` as emphasis. */
function encode(fields: Field[]): string {
  const written = fields
    .filter(([, value, assumed]) => value !== assumed)
    .map(([key, value]) => [key, String(value)]);
  return new URLSearchParams(written)
    .toString()
    .replaceAll('%2C', ',')
    .replaceAll('*', '%2A')
    .replaceAll('_', '%5F');
}
