import { phasedTimer, singleTimer } from '@/core/modes';
import { start } from '@/core/run';
import type { Run } from '@/core/run-schema';

import { getLastPresetMinutes } from './recent-timers';
import { getRun } from './run';
import { deleteTimer, saveTimer } from './saved-timers';
import { changeSettings } from './settings';
import { getReading } from './ticker';
import { createPhone, type Phone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

function startByVoice(phone: Phone, timer: Run) {
  phone.outsideRun.set({ run: start(timer, Date.now()), changedAt: Date.now() });
}

describe('a timer started by voice, of which the app was not told,', () => {
  async function startFiveMinutesUnnoticed() {
    const launched = await launch(createPhone({ losesOutsideEvents: true }));
    startByVoice(launched.phone, singleTimer(300));
    await pass(10_000);
    return launched;
  }

  test('is the one that a tap pauses', async () => {
    const { app } = await startFiveMinutesUnnoticed();

    app.run.toggle();

    expect(getReading(app)).toMatchObject({ status: 'paused', time: '04:50' });
  });

  test('shows when the app comes back', async () => {
    const { app, phone } = await startFiveMinutesUnnoticed();
    phone.isInFront.set(false);
    startByVoice(phone, singleTimer(600));

    await leaveFor(phone, 1000);

    expect(getReading(app)).toMatchObject({ status: 'running', time: '09:59' });
  });

  test('is the one that Undo brings back after a Reset', async () => {
    const { app } = await startFiveMinutesUnnoticed();

    app.run.reset();
    app.run.undo();

    expect(getReading(app)).toMatchObject({ status: 'running', time: '04:50' });
  });

  test('becomes the last preset', async () => {
    const { app, phone } = await startFiveMinutesUnnoticed();

    await leaveFor(phone, 1000);

    expect(getLastPresetMinutes(app)).toBe(5);
  });
});

describe('Undo', () => {
  async function tenMinutesIntoPomodoro() {
    const launched = await launchAndStart(POMODORO);
    await pass(600_000);
    return launched;
  }

  test.each([
    [['reset']],
    [['goBack']],
    [['skipPhase']],
    [['skipPhase', 'skipPhase']],
    [['reset', 'reset']],
    [['reset', 'toggle', 'addMinute']],
  ] as const)('takes back %j', async (actions) => {
    const { app } = await tenMinutesIntoPomodoro();
    actions.forEach((action) => app.run[action]());
    await pass(7000);

    app.run.undo();

    expect(getReading(app)).toMatchObject({ status: 'running', label: 'Work 1/4', time: '14:53' });
  });

  test('takes back different actions one at a time', async () => {
    const { app } = await tenMinutesIntoPomodoro();
    app.run.skipPhase();
    app.run.reset();

    app.run.undo();
    const afterOne = getReading(app).label;
    app.run.undo();

    expect([afterOne, getReading(app).label]).toEqual(['Break 1/4', 'Work 1/4']);
  });

  test('does not replace a timer that a shortcut has started since', async () => {
    const { app } = await tenMinutesIntoPomodoro();
    app.run.reset();
    app.run.command({ type: 'start', timer: { mode: 'stopwatch' } });

    app.run.undo();

    expect(getRun(app).mode).toBe('stopwatch');
  });

  test('is over after 8 seconds', async () => {
    const { app } = await tenMinutesIntoPomodoro();
    app.run.reset();
    await pass(8000);

    app.run.undo();

    expect(getReading(app).status).toBe('idle');
  });

  test('does not replace a timer that a voice action has started since', async () => {
    const { app, phone } = await tenMinutesIntoPomodoro();
    app.run.reset();
    await pass(1000);
    startByVoice(phone, singleTimer(300));

    app.run.undo();

    expect(getReading(app).time).toBe('05:00');
  });
});

describe('a saved timer', () => {
  async function startSavedTabata() {
    const launched = await launch();
    launched.app.run.load(phasedTimer(saveTimer(launched.app, tabata(), 'mine')));
    launched.app.run.toggle();
    return launched;
  }

  test('that is edited mid-run goes on unchanged', async () => {
    const { app } = await startSavedTabata();

    saveTimer(app, tabata({ rounds: 3 }), 'mine');

    expect(getRun(app)).toMatchObject({ routine: { rounds: 8 } });
  });

  test('that was edited mid-run is the new version after a relaunch and a Reset', async () => {
    const first = await startSavedTabata();
    saveTimer(first.app, tabata({ rounds: 3 }), 'mine');
    await pass(0);
    first.kill();
    const { app } = await launch(first.phone);

    app.run.reset();

    expect(getReading(app).label).toBe('Work 1/3');
  });

  test('that was deleted mid-run gives way to the default after a Reset', async () => {
    const { app } = await startSavedTabata();
    deleteTimer(app, 'mine');

    app.run.reset();

    expect(getReading(app).time).toBe('25:00');
  });
});

describe('a Pomodoro that is set to wait for a tap, and is left for 40 minutes,', () => {
  async function comeBackLate() {
    const launched = await launch();
    launched.app.run.load(POMODORO);
    changeSettings(launched.app, { pomodoroWaitsForTap: true });
    await pass(0);
    launched.app.run.toggle();
    await pass(0);
    await leaveFor(launched.phone, 2_400_000);
    return launched;
  }

  test('waits before its first break', async () => {
    const { app } = await comeBackLate();

    expect(getReading(app)).toMatchObject({ status: 'paused', label: 'Break 1/4', time: '05:00' });
  });

  test('has given one alert', async () => {
    const { phone } = await comeBackLate();

    expect([...phone.alertsGiven, ...phone.sounds]).toMatchObject([{ title: 'Break 1/4' }]);
  });
});
