import { applyCommand, type Command } from './command';
import { pause, start } from './run';
import type { Run } from './run-schema';
import { POMODORO } from '../../dev/testing/timers';
import { at } from '../../dev/testing/times';

const running = start(POMODORO, at('09:00:00'));
const startStopwatch = { type: 'start', timer: { mode: 'stopwatch' } } as const;

function apply(run: Run, command: Command, now = at('09:01:00')) {
  return applyCommand(run, command, now, POMODORO);
}

test('a timer of a given length starts at once', () => {
  const result = apply(POMODORO, { type: 'start', timer: { mode: 'duration', durationSec: 90 } });

  expect(result).toMatchObject({ run: { progress: { endsAt: at('09:02:30') } } });
});

test.each([0, 4, 10_801, 1.5, -60])('a length of %d seconds is refused', (durationSec) => {
  const result = apply(POMODORO, { type: 'start', timer: { mode: 'duration', durationSec } });

  expect(result).toEqual({ outcome: 'durationOutOfRange' });
});

test('a running timer is not replaced without asking', () => {
  expect(apply(running, startStopwatch)).toEqual({ outcome: 'needsConfirmation' });
});

test('a running timer is replaced once that is confirmed', () => {
  const result = apply(running, { ...startStopwatch, isConfirmed: true });

  expect(result).toMatchObject({ run: { mode: 'stopwatch' } });
});

test('a paused timer is not replaced without asking', () => {
  expect(apply(pause(running, at('09:00:30')), startStopwatch).outcome).toBe('needsConfirmation');
});

test.each(['pause', 'resume', 'reset'] as const)('an idle timer has nothing to %s', (type) => {
  expect(apply(POMODORO, { type })).toEqual({ outcome: 'noTimerRunning' });
});

test('a timer that has run out has nothing to pause', () => {
  expect(apply(running, { type: 'pause' }, at('13:00:00'))).toEqual({ outcome: 'noTimerRunning' });
});
