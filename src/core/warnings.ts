import type { Block, Routine } from './routine';

/** The digits turn amber at the first warning, and red at the second. */
export type WarningLevel = 'first' | 'second';

export interface Warning {
  level: WarningLevel;
  secondsLeft: number;
}

/** Puts warnings in the order in which they come, so the one with the most time left is first. */
export function sortWarnings(warningsSec: number[]): number[] {
  return [...warningsSec].sort((a, b) => b - a);
}

/** The warnings that apply to a phase, in the order in which they come. */
export function warningsFor(routine: Routine, phase: Block): Warning[] {
  return sortWarnings(routine.warningsSec)
    .map((secondsLeft, index): Warning => ({
      level: index === 0 ? 'first' : 'second',
      secondsLeft,
    }))
    .filter(({ secondsLeft }) => secondsLeft < phase.durationSec);
}

/** The latest warning that a phase has reached when it shows `seconds`. */
export function warningAt(
  routine: Routine,
  phase: Block,
  seconds: number,
): WarningLevel | undefined {
  return warningsFor(routine, phase).findLast(({ secondsLeft }) => seconds <= secondsLeft)?.level;
}
