import { STOPWATCH } from '@/core/modes';
import { DAY_MS } from '@/core/time';

import { proSettingsEndAt } from './snapshot';
import { snapshotOf } from '../../dev/testing/snapshots';
import { at } from '../../dev/testing/times';

const TRIAL_END = Date.parse('2027-03-15T08:00:00Z');
const WITH_CRT = snapshotOf(STOPWATCH, { styleId: 'crt' });

test('a Pro setting ends with the trial', () => {
  expect(proSettingsEndAt(WITH_CRT, at('09:00:00'))).toBe(TRIAL_END);
});

test('on a clock that is a year behind, it ends a year earlier', () => {
  const clockOffsetMs = 365 * DAY_MS;
  const snapshot = { ...WITH_CRT, trial: { ...WITH_CRT.trial, clockOffsetMs } };

  expect(proSettingsEndAt(snapshot, at('09:00:00') - clockOffsetMs)).toBe(
    TRIAL_END - clockOffsetMs,
  );
});

test.each([
  ['with only free settings', snapshotOf(STOPWATCH), at('09:00:00')],
  ['for a buyer', { ...WITH_CRT, purchased: true }, at('09:00:00')],
  ['once the trial is over', WITH_CRT, TRIAL_END],
])('nothing is going to end %s', (_, snapshot, now) => {
  expect(proSettingsEndAt(snapshot, now)).toBeUndefined();
});
