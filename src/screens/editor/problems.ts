import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { LIMITS } from '@/core/limits';
import type { RoutineProblem } from '@/core/routine-schema';

const { minBlockSec, blocks: maxBlocks, rounds: maxRounds, sets: maxSets } = LIMITS;
const maxBlockMinutes = LIMITS.maxBlockSec / 60;
const maxHours = LIMITS.totalSec / 3600;

export const PROBLEMS = {
  nameMissing: msg`Enter a name.`,
  blockTooShort: msg`A block lasts at least ${minBlockSec} seconds.`,
  blockTooLong: msg`A block lasts at most ${maxBlockMinutes} minutes.`,
  noBlocks: msg`Add at least one block.`,
  tooManyBlocks: msg`A timer holds at most ${maxBlocks} blocks.`,
  roundsOutOfRange: msg`Enter 1 to ${maxRounds} rounds.`,
  setsOutOfRange: msg`Enter 1 to ${maxSets} sets.`,
  warningOutOfRange: msg`A warning comes 1 second to ${maxBlockMinutes} minutes before the end.`,
  warningsAlike: msg`Give the two warnings different times.`,
  nothingToLeaveOut: msg`This needs at least two blocks. Add one, or switch it off.`,
  totalTooLong: msg`A timer lasts at most ${maxHours} hours. Use fewer rounds or shorter blocks.`,
} satisfies Record<Exclude<RoutineProblem, 'nameTooLong'>, MessageDescriptor>;

/** A schema's issue or a form's error. Its message is a `RoutineProblem`, or else zod's own. */
interface Issue {
  message?: string;
}

export function nameProblem({ message }: Issue, maxLength: number, i18n: I18n): string {
  if (message === 'nameMissing') return i18n._(PROBLEMS.nameMissing);
  return i18n._(msg`Use at most ${maxLength} characters.`);
}

export function durationProblem({ message }: Issue, i18n: I18n): string {
  if (message === 'blockTooShort' || message === 'blockTooLong') return i18n._(PROBLEMS[message]);
  return i18n._(msg`Use whole numbers for minutes and seconds.`);
}
