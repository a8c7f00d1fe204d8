import { singleTimer } from '@/core/modes';

import { dismissError, getErrors } from './errors';
import { deleteTimer, getTimerNames, saveTimer } from './saved-timers';
import { changeSettings, getSettings } from './settings';
import { getReading } from './ticker';
import { createPhone } from '../../dev/stand-ins/phone';
import { readRows } from '../../dev/stand-ins/storage';
import { launch, launchAndStart, pass, storedTimers } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test('an app killed a millisecond after Pause opens paused at the same time', async () => {
  const { app, phone, kill } = await launchAndStart(POMODORO);
  await pass(7000);
  app.run.toggle();
  await pass(1);
  kill();
  await pass(3_600_000);

  const reopened = await launch(phone);

  expect(getReading(reopened.app)).toMatchObject({ status: 'paused', time: '24:53' });
});

test('a killed app saves nothing more', async () => {
  const { app, phone, kill } = await launch();

  kill();
  saveTimer(app, tabata());
  await pass(60_000);

  expect(storedTimers(phone)).toEqual([]);
});

test('a finish that came while the app was closed is shown once', async () => {
  const { phone, kill } = await launchAndStart(singleTimer(300));
  kill();
  await pass(600_000);

  const second = await launch(phone);
  second.kill();
  const third = await launch(phone);

  expect([second, third].map(({ app }) => getReading(app).status)).toEqual(['finished', 'idle']);
});

test('the store is marked with its format', async () => {
  const { phone } = await launch();

  expect(readRows(phone.disk, 'state').formatVersion).toBe('2');
});

test('saving one timer of several writes only its row', async () => {
  const first = await launch();
  ['a', 'b', 'c'].forEach((id) => saveTimer(first.app, tabata(), id));
  await pass(0);
  first.kill();
  const { app } = await launch(first.phone);
  const write = jest.spyOn(app.services.storage, 'write');
  await app.database.loadTimers();

  saveTimer(app, tabata({ rounds: 2 }), 'b');
  await pass(0);

  expect(write.mock.calls).toEqual([['timers', { b: expect.any(String) }]]);
});

test('a timer saved before the others are loaded joins them', async () => {
  const first = await launch();
  saveTimer(first.app, { ...tabata(), name: 'Old' });
  await pass(0);
  first.kill();
  const { app } = await launch(first.phone);

  saveTimer(app, { ...tabata(), name: 'New' });
  await app.database.loadTimers();

  expect(getTimerNames(app).sort()).toEqual(['New', 'Old']);
});

test('a timer keeps a name that TinyBase would refuse as a cell of its own', async () => {
  const { app, phone } = await launch();

  saveTimer(app, { ...tabata(), name: '\uFFFDbung' });
  await pass(0);

  expect(storedTimers(phone)).toMatchObject([{ name: '\uFFFDbung' }]);
});

describe('on a full disk', () => {
  async function saveTimerAndDismissBanner() {
    const launched = await launch();
    launched.phone.failing.add('save');
    saveTimer(launched.app, tabata(), 'mine');
    await pass(0);
    dismissError(launched.app, 'saveTimers');
    return launched;
  }

  test('the person is told of a timer that was not saved', async () => {
    const { app, phone } = await launch();
    phone.failing.add('save');

    saveTimer(app, tabata());
    await pass(0);

    expect(getErrors(app)).toEqual(['saveTimers']);
  });

  test('a timer is saved within five seconds of space being freed', async () => {
    const { phone } = await saveTimerAndDismissBanner();
    await pass(600_000);

    phone.failing.clear();
    await pass(5000);

    expect(storedTimers(phone)).toMatchObject([{ name: 'Tabata' }]);
  });

  test('a timer is saved at the first tap after space is freed', async () => {
    const { app, phone } = await saveTimerAndDismissBanner();

    phone.failing.clear();
    app.run.toggle();
    await pass(0);

    expect(storedTimers(phone)).toMatchObject([{ name: 'Tabata' }]);
  });

  test('a timer that was deleted meanwhile is not saved after all', async () => {
    const { app, phone } = await saveTimerAndDismissBanner();
    deleteTimer(app, 'mine');

    phone.failing.clear();
    await pass(60_000);

    expect(storedTimers(phone)).toEqual([]);
  });

  test('loading the timers does not undo an edit that is still unsaved', async () => {
    const { app, phone } = await launch();
    saveTimer(app, tabata(), 'mine');
    await pass(0);
    phone.failing.add('save');
    saveTimer(app, { ...tabata(), name: 'Edited' }, 'mine');

    await app.database.loadTimers();

    expect(getTimerNames(app)).toEqual(['Edited']);
  });

  test('the retries do not bring a dismissed banner back', async () => {
    const { app } = await saveTimerAndDismissBanner();

    await pass(600_000);

    expect(getErrors(app)).toEqual([]);
  });

  test('the next save that works also holds what a failed one missed', async () => {
    const { app, phone, kill } = await launch(createPhone({ failing: new Set(['save']) }));
    changeSettings(app, { schemeId: 'light' });
    await pass(0);
    phone.failing.clear();
    app.run.toggle();
    await pass(0);
    kill();

    const reopened = await launch(phone);

    expect(getSettings(reopened.app).schemeId).toBe('light');
  });
});
