import { singleTimer } from './modes';
import { phaseAt, phaseCount, phaseLabel, type Routine, totalMs } from './routine';
import { POMODORO, tabata, THREE_TABATAS } from '../../dev/testing/timers';

function labels(routine: Routine) {
  return Array.from({ length: phaseCount(routine) }, (_, i) => phaseLabel(phaseAt(routine, i)));
}

test('Pomodoro has eight phases, and its long break takes the place of the fourth break', () => {
  expect(labels(POMODORO.routine)).toEqual([
    'Work 1/4',
    'Break 1/4',
    'Work 2/4',
    'Break 2/4',
    'Work 3/4',
    'Break 3/4',
    'Work 4/4',
    'Long break',
  ]);
});

test('a preset is one phase with no label', () => {
  expect(labels(singleTimer(300).routine)).toEqual(['']);
});

test('a single round is left out of the label', () => {
  expect(labels(tabata({ rounds: 1 }).routine)).toEqual(['Work', 'Rest']);
});

test('the warm-up comes once, with no round', () => {
  const { routine } = tabata({ rounds: 2, warmUp: { name: 'Warm-up', durationSec: 60 } });

  expect(labels(routine)).toEqual(['Warm-up', 'Work 1/2', 'Rest 1/2', 'Work 2/2', 'Rest 2/2']);
});

test('gaps lie between the phases and not after the last', () => {
  expect(totalMs(tabata({ hasGaps: true }).routine)).toBe(262_500);
});

test('no rest at the end shortens the total by the last block', () => {
  expect(totalMs(tabata({ skipsLastBlock: true }).routine)).toBe(230_000);
});

test('there is no phase after the last', () => {
  expect(() => phaseAt(POMODORO.routine, 8)).toThrow(RangeError);
});

test('waiting for a tap adds nothing to the total', () => {
  expect(totalMs(tabata({ hasGaps: true, waitsForTap: true }).routine)).toBe(240_000);
});

test('three Tabatas with a minute between them take 13:30', () => {
  expect(totalMs(THREE_TABATAS.routine)).toBe(810_000);
});

test('each set counts its rounds anew, and the warm-up and cool-down run once', () => {
  const { routine } = tabata({
    ...THREE_TABATAS.routine,
    rounds: 2,
    sets: 2,
    warmUp: { name: 'Jog', durationSec: 60 },
    coolDown: { name: 'Stretch', durationSec: 60 },
  });
  const oneSet = ['Work 1/2', 'Rest 1/2', 'Work 2/2'];

  expect(labels(routine)).toEqual(['Jog', ...oneSet, 'Recover', ...oneSet, 'Stretch']);
});
