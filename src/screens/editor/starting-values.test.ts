import { newTimerName, nextBlock } from './starting-values';
import { i18nFor } from '../../../dev/testing/i18n';

const i18n = i18nFor('en');
const WORK = { name: 'Work', durationSec: 20 };
const REST = { name: 'Rest', durationSec: 10 };

test('an added block does not inherit a sound', () => {
  expect(nextBlock([{ ...WORK, soundId: 'none' }, REST], i18n)).toEqual(WORK);
});

test('a new timer gets the first number that is free', () => {
  expect(newTimerName(['Timer 1', 'Timer 3'], i18n)).toBe('Timer 2');
});
