import { leftOutNote, longestPhaseSec } from './routine-notes';
import { i18nFor } from '../../../dev/testing/i18n';
import { tabata } from '../../../dev/testing/timers';

test.each([
  [{ rounds: 1 }, 'The last block, “Rest”, never runs, because there is only one round.'],
  [{ rounds: 8 }, 'The last round leaves out “Rest”.'],
  [{ sets: 3 }, 'The last round of each set leaves out “Rest”.'],
])('no rest at the end, with %j, is noted as: %s', (change, note) => {
  const { routine } = tabata({ skipsLastBlock: true, ...change });

  expect(leftOutNote(routine, i18nFor('en'))).toBe(note);
});

test.each([
  [1, 20],
  [2, 60],
])('in %i sets with a minute between them, the longest phase lasts %i s', (sets, longestSec) => {
  const { routine } = tabata({ sets, setRest: { name: 'Recover', durationSec: 60 } });

  expect(longestPhaseSec(routine)).toBe(longestSec);
});
