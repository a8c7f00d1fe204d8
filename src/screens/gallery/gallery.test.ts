import { type Locale, LOCALES } from '@/core/locale';
import { totalMs } from '@/core/routine';
import { timerDraftSchema } from '@/core/saved-timer';

import { GALLERY } from './gallery';
import { timerFromTemplate } from './template';
import { i18nFor } from '../../../dev/testing/i18n';

function galleryIn(locale: Locale) {
  const i18n = i18nFor(locale);
  return GALLERY.flatMap(({ templates }) => templates).map((template) =>
    timerFromTemplate(template, i18n),
  );
}

test('each gallery timer takes the seconds that its protocol says', () => {
  const totals = galleryIn('en').map(({ name, routine }) => [name, totalMs(routine) / 1000]);

  expect(totals).toEqual([
    ['Tabata 20/10 ×8', 240],
    ['Plank ladder', 209],
    ['Every minute on the minute', 600],
    ['Seven-minute workout', 470],
    ['Boxing rounds', 2820],
    ['Norwegian 4×4', 2400],
    ['Run and walk, first week', 1800],
    ['Deep work 52/17', 11_406],
    ['Long Pomodoro 50/10', 13_809],
    ['20 slides of 20 seconds', 400],
    ['Speech, green / yellow / red', 450],
    ['Workshop 1-2-4-All', 724.5],
    ['Pour-over coffee', 210],
    ['French press', 558],
  ]);
});

test.each(LOCALES)('every gallery timer keeps to the limits in %s', (locale) => {
  const refused = galleryIn(locale).filter((timer) => !timerDraftSchema.safeParse(timer).success);

  expect(refused).toEqual([]);
});

test('no two gallery timers share an id', () => {
  const ids = galleryIn('en').map(({ fromTemplateId }) => fromTemplateId);

  expect(new Set(ids).size).toBe(14);
});
