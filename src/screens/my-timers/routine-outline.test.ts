import { routineOutline } from './routine-outline';
import { i18nFor } from '../../../dev/testing/i18n';
import { blocksOf, THREE_TABATAS } from '../../../dev/testing/timers';

const i18n = i18nFor('en');

test('the outline of one long round only counts its blocks', () => {
  const { routine } = blocksOf(Array(7).fill(30));

  expect(routineOutline(routine, i18n)).toBe('7\u00A0blocks');
});

test('the outline counts the sets after the rounds', () => {
  expect(routineOutline(THREE_TABATAS.routine, i18n)).toBe(
    'Work 00:20 · Rest 00:10 · 8\u00A0rounds · 3\u00A0sets',
  );
});
