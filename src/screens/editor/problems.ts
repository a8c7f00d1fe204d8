import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type FieldError, useWatch } from 'react-hook-form';

import { LIMITS } from '@/core/limits';
import { type RoutineProblem, routineSchema } from '@/core/routine-schema';

import type { TimerForm } from './timer-form';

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

export function nameProblem(error: FieldError, maxLength: number, i18n: I18n): string {
  if (error.message === 'nameMissing') return i18n._(PROBLEMS.nameMissing);
  return i18n._(msg`Use at most ${maxLength} characters.`);
}

export function durationProblem({ message }: { message?: string }, i18n: I18n): string {
  if (message === 'blockTooShort' || message === 'blockTooLong') return i18n._(PROBLEMS[message]);
  return i18n._(msg`Use whole numbers for minutes and seconds.`);
}

/** Follows a problem that comes from several fields at once, which no one field would clear. */
export function useHasProblem({ control }: TimerForm, problem: RoutineProblem): boolean {
  return useWatch({
    control,
    name: 'routine',
    compute(routine) {
      const issues = routineSchema.safeParse(routine).error?.issues ?? [];
      return issues.some(({ message }) => message === problem);
    },
  });
}
