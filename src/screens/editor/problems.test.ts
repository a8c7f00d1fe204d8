import { durationProblem, nameProblem } from './problems';
import { timerFormSchema } from './timer-form';
import { i18nFor } from '../../../dev/testing/i18n';
import { tabata } from '../../../dev/testing/timers';

const i18n = i18nFor('en');

function issuesOfBlock(name: string, durationSec: number) {
  const { routine } = tabata({ blocks: [{ name, durationSec }], rounds: 1 });
  return timerFormSchema.safeParse({ name: 'Sprints', routine }).error?.issues ?? [];
}

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(21), 'Use at most 20 characters.'],
])('a block named "%s" gets: %s', (name, problem) => {
  const problems = issuesOfBlock(name, 20).map((issue) => nameProblem(issue, 20, i18n));

  expect(problems).toEqual([problem]);
});

test.each([
  [4, 'A block lasts at least 5 seconds.'],
  [10_801, 'A block lasts at most 180 minutes.'],
  [NaN, 'Use whole numbers for minutes and seconds.'],
])('a block of %d seconds gets: %s', (durationSec, problem) => {
  const problems = issuesOfBlock('Work', durationSec).map((issue) => durationProblem(issue, i18n));

  expect(problems).toEqual([problem]);
});
