import { singleTimer } from '@/core/modes';

import { launchApp } from './app';
import { getErrors } from './errors';
import { getTimerNames } from './saved-timers';
import { changeSettings, getSettings } from './settings';
import { getReading } from './ticker';
import { createPhone, type Phone } from '../../dev/stand-ins/phone';
import { createStandIns } from '../../dev/stand-ins/services';
import { StagedFailure } from '../../dev/stand-ins/staged-failure';
import { DAMAGED, readRows, writeRows } from '../../dev/stand-ins/storage';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { at, fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

describe('when the load fails with a Pomodoro running', () => {
  async function relaunch() {
    const { app, phone, kill } = await launchAndStart(POMODORO);
    changeSettings(app, { iconId: 'amber' });
    await pass(0);
    kill();
    phone.failing.add('load');
    return launch(phone);
  }

  test('the person is told', async () => {
    const { app } = await relaunch();

    expect(getErrors(app)).toEqual(['load']);
  });

  test('nothing outside is touched', async () => {
    const { app, phone } = await relaunch();

    app.run.load(singleTimer(300));
    await leaveFor(phone, 60_000);

    expect(phone).toMatchObject({
      pendingAlerts: { length: 8 },
      shownSnapshot: { run: { mode: 'pomodoro' } },
      iconId: 'amber',
    });
  });

  test('the stored data is not saved over', async () => {
    const { app, phone } = await relaunch();
    const stored = readRows(phone.disk, 'state');

    app.run.toggle();
    await pass(60_000);

    expect(readRows(phone.disk, 'state')).toEqual(stored);
  });

  test('a timer that the person starts gets its alert', async () => {
    const { app, phone } = await relaunch();

    app.run.load(singleTimer(300));
    app.run.toggle();
    await pass(0);

    expect(phone.pendingAlerts).toMatchObject([{ at: at('09:05:00') }]);
  });

  test('a retry that works brings the Pomodoro back', async () => {
    const { app, phone } = await relaunch();

    phone.failing.clear();
    await pass(10_000);

    expect(getReading(app)).toMatchObject({ label: 'Work 1/4', time: '24:50' });
  });

  test('a retry that works takes the banner away', async () => {
    const { app, phone } = await relaunch();

    phone.failing.clear();
    await pass(10_000);

    expect(getErrors(app)).toEqual([]);
  });

  test('a retry that works leaves a finish on the screen', async () => {
    const { app, phone } = await relaunch();
    app.run.load(singleTimer(5));
    app.run.toggle();
    await pass(6000);

    phone.failing.clear();
    await pass(10_000);

    expect(getReading(app).status).toBe('finished');
  });

  test('a retry that works puts the alerts and the surfaces right', async () => {
    const { phone } = await relaunch();
    Object.assign(phone, { pendingAlerts: [], shownSnapshot: undefined });

    phone.failing.clear();
    await pass(10_000);

    expect(phone).toMatchObject({ pendingAlerts: { length: 8 }, shownSnapshot: { locale: 'en' } });
  });

  test('a retry that works keeps a timer that was started meanwhile', async () => {
    const { app, phone } = await relaunch();
    app.run.load(singleTimer(300));
    app.run.toggle();
    await pass(0);

    phone.failing.clear();
    await pass(60_000);

    expect([getSettings(app).iconId, getReading(app).time]).toEqual(['amber', '04:00']);
  });
});

test('one SQL error at launch goes unnoticed', async () => {
  const { phone, kill } = await launchAndStart(POMODORO);
  kill();
  const { services } = createStandIns(phone);
  jest.spyOn(services.storage, 'read').mockRejectedValueOnce(new StagedFailure());

  const app = await launchApp(services);

  expect([getReading(app).label, getErrors(app)]).toEqual(['Work 1/4', []]);
});

describe('data of a newer format', () => {
  function launchOnNewerFormat() {
    const phone = createPhone();
    writeRows(phone.disk, 'state', { formatVersion: '3' });
    return launchAndStart(POMODORO, phone);
  }

  test('has the person told', async () => {
    const { app } = await launchOnNewerFormat();

    expect(getErrors(app)).toEqual(['newerFormat']);
  });

  test('is not saved over', async () => {
    const { phone } = await launchOnNewerFormat();

    expect(readRows(phone.disk, 'state')).toEqual({ formatVersion: '3' });
  });
});

describe('unreadable data', () => {
  const CUT_PURCHASE = '{"token":"7K3M9QXA2B4CHJ5NPR6T","purch';
  const DAMAGE = {
    unreadableRun: (phone: Phone) => writeRows(phone.disk, 'state', { run: '{"run":{"mo' }),
    unreadablePurchase: (phone: Phone) =>
      writeRows(phone.disk, 'state', { purchase: CUT_PURCHASE }),
    unreadableSettings: (phone: Phone) => writeRows(phone.disk, 'state', { settings: '{"sty' }),
    unreadableTimer: (phone: Phone) => writeRows(phone.disk, 'timers', { cut: '{"name":"Le' }),
    unreadableTimers: (phone: Phone) => phone.disk.setItem('timers', DAMAGED),
    unreadableState: (phone: Phone) => phone.disk.setItem('state', DAMAGED),
  };

  /** Opens the app and My timers, and returns what the person was told. */
  async function visit(phone: Phone) {
    const { app, kill } = await launch(phone);
    await app.database.loadTimers();
    await pass(0);
    kill();
    return getErrors(app);
  }

  test.each(Object.entries(DAMAGE))('is reported once as %s', async (error, damage) => {
    const phone = createPhone();
    damage(phone);

    expect([await visit(phone), await visit(phone)]).toEqual([[error], []]);
  });

  test('that a launch with no screen found is reported at the next visit', async () => {
    const phone = createPhone();
    DAMAGE.unreadablePurchase(phone);
    phone.isInFront.set(false);
    await visit(phone);
    phone.isInFront.set(true);

    expect(await visit(phone)).toEqual(['unreadablePurchase']);
  });

  test('keeps the paid code when Buy makes a new one', async () => {
    const phone = createPhone();
    DAMAGE.unreadablePurchase(phone);
    const { app } = await launch(phone);

    await app.purchase.buy(new AbortController().signal);

    expect(readRows(phone.disk, 'state').unreadableData).toContain('7K3M9QXA2B4CHJ5NPR6T');
  });

  test('in the timers table lets everything else save', async () => {
    const phone = createPhone();
    DAMAGE.unreadableTimers(phone);
    const { app } = await launch(phone);
    await app.database.loadTimers();

    changeSettings(app, { schemeId: 'light' });
    await pass(0);

    expect(readRows(phone.disk, 'state').settings).toContain('light');
  });

  test('in one timer lets the others load', async () => {
    const phone = createPhone();
    DAMAGE.unreadableTimer(phone);
    const date = '2027-01-01T00:00:00.000Z';
    const whole = JSON.stringify({ ...tabata(), id: 'whole', createdAt: date, updatedAt: date });
    writeRows(phone.disk, 'timers', { whole });
    const { app } = await launch(phone);

    await app.database.loadTimers();

    expect(getTimerNames(app)).toEqual(['Tabata']);
  });
});
