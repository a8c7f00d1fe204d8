import { type Locale, LOCALES } from '@/core/locale';
import { phaseAfter, phaseAt, phaseCount, totalMs } from '@/core/routine';
import { timerDefinitionSchema } from '@/core/saved-timer';
import { endSound } from '@/core/sounds';

import { GALLERY } from './gallery';
import { timerFromTemplate } from './template';
import { WORKOUTS } from './workouts';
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
    ['Three Tabatas', 820],
    ['Norwegian 4×4', 2400],
    ['Run and walk, first week', 1800],
    ['Deep work 52/17', 11_406],
    ['Long Pomodoro 50/10', 13_809],
    ['20 slides of 20 seconds', 400],
    ['Seven-minute speech', 420],
    ['Twenty-minute talk', 1200],
    ['Workshop 1-2-4-All', 724.5],
    ['Pour-over coffee', 210],
    ['French press', 558],
  ]);
});

test.each(LOCALES)('every gallery timer keeps to the limits in %s', (locale) => {
  const refused = galleryIn(locale).filter(
    (timer) => !timerDefinitionSchema.safeParse(timer).success,
  );

  expect(refused).toEqual([]);
});

test('no two gallery timers share an id', () => {
  const ids = galleryIn('en').map(({ fromTemplateId }) => fromTemplateId);

  expect(new Set(ids).size).toBe(16);
});

test('boxing and the two talks have warnings', () => {
  const warnings = galleryIn('en')
    .filter(({ routine }) => routine.warningsSec.length > 0)
    .map(({ name, routine }) => [name, routine.warningsSec]);

  expect(warnings).toEqual([
    ['Boxing rounds', [10]],
    ['Seven-minute speech', [120, 60]],
    ['Twenty-minute talk', [300, 60]],
  ]);
});

test('in each workout a rising sound starts an effort, a falling one a rest, and the chime ends it', () => {
  const heard = WORKOUTS.map((template) => {
    const { routine } = timerFromTemplate(template, i18nFor('en'));
    const sounds = Array.from({ length: phaseCount(routine) }, (_, index) => {
      const ended = phaseAt(routine, index);
      const next = phaseAfter(routine, ended);
      return endSound({ ended, next }, { soundId: 'chime', isPro: false });
    });
    return [template.id, sounds.join(' ')];
  });

  const restThenEffort = (times: number) => 'falling rising '.repeat(times);
  expect(heard).toEqual([
    ['tabata', `${restThenEffort(7)}falling chime`],
    ['plank-ladder', `${restThenEffort(3)}chime`],
    ['every-minute', `${'rising '.repeat(9)}chime`],
    ['seven-minutes', `${restThenEffort(11)}chime`],
    ['boxing', `${restThenEffort(11)}chime`],
    ['three-tabatas', `rising ${restThenEffort(23)}chime`],
    ['norwegian', `rising ${restThenEffort(3)}falling chime`],
    ['run-and-walk', `rising ${restThenEffort(7)}falling falling chime`],
  ]);
});
