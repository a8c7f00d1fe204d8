import { readFileSync } from 'node:fs';

import { AppRegistry, Linking, ToastAndroid } from 'react-native';

import { launchApp } from '@/state/app';
import { getReading } from '@/state/ticker';
import { buildPlan } from '@/surfaces/android/build-plan';
import { SHORTCUTS } from '@/surfaces/android/resources';

import { registerAndroidCommands } from './android-commands';
import { createPhone, type Phone } from '../dev/stand-ins/phone';
import { createStandIns } from '../dev/stand-ins/services';
import { blocksOf } from '../dev/testing/timers';
import { at } from '../dev/testing/times';

const POMODORO = 'dotmatrixtimer://start?mode=pomodoro';
const FAILURE = 'That didn’t work. Open the app to check your timer.';

const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const toast = jest.spyOn(ToastAndroid, 'show').mockImplementation();
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
const toasts = () => toast.mock.calls.map(([text]) => text);

let phone: Phone;

beforeEach(() => {
  phone = createPhone({ permission: 'granted' });
  phone.isInFront.set(false);
});

/** Starts the app's JavaScript with no screen, from what the phone has stored. */
function startProcess() {
  const { services, kill } = createStandIns(phone);
  const launch = launchApp(services);
  registerAndroidCommands(launch);
  const provideTask = register.mock.lastCall?.[1];
  return { launch, kill, send: (link: unknown) => provideTask?.()({ link }) };
}

/** The process lives no longer than the task. */
async function sendCold(link: unknown) {
  const { send, kill } = startProcess();
  await send(link);
  kill();
}

async function storedReading() {
  const { launch, kill } = startProcess();
  const { status, label, time } = getReading(await launch);
  kill();
  return [status, label, time].filter(Boolean).join(', ');
}

function shownPlan() {
  return phone.shownSnapshot && buildPlan(phone.shownSnapshot, Date.now());
}

function pressButton(label: string) {
  const buttons = shownPlan()?.entries[0]?.notification?.buttons;
  return sendCold(buttons?.find((button) => button.label === label)?.link);
}

test('the task has the name that Kotlin starts it by', async () => {
  const folder = 'modules/android-surfaces/android/src/main/java/app/dotmatrix/surfaces';

  await sendCold(POMODORO);

  expect(readFileSync(`${folder}/CommandService.kt`, 'utf8')).toContain(
    `HeadlessJsTaskConfig("${register.mock.lastCall?.[0]}"`,
  );
});

describe('a tile or shortcut', () => {
  test.each([
    ['pomodoroTile', 'running, Work 1/4, 25:00'],
    ['presetTile', 'running, 25:00'],
  ] as const)('%s works though the app has never been opened', async (tile, reading) => {
    await sendCold('dotmatrixtimer://renew');

    await sendCold(shownPlan()?.[tile].link);

    expect(await storedReading()).toBe(reading);
  });

  test.each([
    ['timer_pomodoro', 'Started: Pomodoro', 8],
    ['timer_5_minutes', 'Started: 5 minutes', 1],
    ['timer_25_minutes', 'Started: 25 minutes', 1],
    ['timer_stopwatch', 'Started: Stopwatch', 0],
  ])('%s says "%s", sets %i alerts and opens nothing', async (id, reply, alertCount) => {
    await sendCold(SHORTCUTS.find((shortcut) => shortcut.id === id)?.link);

    expect(toasts()).toEqual([reply]);
    expect(phone.pendingAlerts).toHaveLength(alertCount);
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('leaves a running timer alone, and opens the question in the app', async () => {
    await sendCold(POMODORO);

    await sendCold('dotmatrixtimer://start?mode=stopwatch');

    expect(await storedReading()).toBe('running, Work 1/4, 25:00');
    expect(openUrl.mock.calls).toEqual([['dotmatrixtimer://start?mode=stopwatch']]);
  });

  test('warns that a countdown can’t ring with notifications off', async () => {
    phone.permission = 'denied';

    await sendCold(POMODORO);

    expect(toasts()).toEqual(['The timer is running, but it can’t ring: notifications are off']);
  });

  test.each(['load', 'save', 'schedule', 'surfaces'] as const)(
    'tells of a failed %s',
    async (call) => {
      phone.failing.add(call);

      await sendCold(POMODORO);

      expect(toasts()).toEqual([FAILURE]);
    },
  );
});

describe('the notification’s', () => {
  beforeEach(async () => {
    await sendCold(POMODORO);
    jest.setSystemTime(at('09:10:00'));
    toast.mockClear();
  });

  test('Pause stores the time left and cancels the alerts', async () => {
    await pressButton('Pause');

    expect(phone.pendingAlerts).toEqual([]);
    expect(await storedReading()).toBe('paused, Work 1/4, 15:00');
  });

  test('Resume moves the alerts by the length of the pause', async () => {
    await pressButton('Pause');
    jest.setSystemTime(at('09:30:00'));

    await pressButton('Resume');

    expect(phone.pendingAlerts[0]?.at).toBe(at('09:45:00'));
  });

  test('Reset leaves no alert and no notification', async () => {
    await pressButton('Reset');

    expect(phone.pendingAlerts).toEqual([]);
    expect(shownPlan()?.entries).toMatchObject([{ notification: undefined }]);
  });

  test('Pause, after the run has ended, says so', async () => {
    jest.setSystemTime(at('12:00:00'));

    await sendCold('dotmatrixtimer://pause');

    expect(toasts()).toEqual(['No timer running']);
  });
});

describe('the assistant', () => {
  test('sets a timer for ten minutes without the app', async () => {
    await sendCold('dotmatrixtimer://set-timer?skipUi=true&durationSec=600');

    expect(await storedReading()).toBe('running, 10:00');
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('can ask for the timer to be shown', async () => {
    await sendCold('dotmatrixtimer://set-timer?skipUi=false&durationSec=600');

    expect(openUrl.mock.calls).toEqual([['dotmatrixtimer://']]);
  });

  test('opens the modes when it names no length', async () => {
    await sendCold('dotmatrixtimer://set-timer?skipUi=true');

    expect(openUrl.mock.calls).toEqual([['dotmatrixtimer://modes']]);
  });

  test.each([-1, 0, 4, 10_801, 2 ** 31 - 1])('is refused %i seconds', async (seconds) => {
    await sendCold(`dotmatrixtimer://set-timer?skipUi=false&durationSec=${seconds}`);

    expect(toasts()).toEqual(['A timer can last from 5 seconds to 180 minutes']);
    expect(await storedReading()).toBe('idle, 25:00');
  });
});

test.each([null, 'no link', 'dotmatrixtimer://explode', 'dotmatrixtimer://start?mode=egg'])(
  'the link %p changes nothing, and the task still ends',
  async (link) => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

    await sendCold(link);

    expect(toasts()).toEqual([FAILURE]);
    expect(await storedReading()).toBe('idle, 25:00');
  },
);

test.each(['closed', 'in the background'])(
  'with the app %s, a renewal carries 9,900 phases on',
  async (appState) => {
    const first = startProcess();
    const app = await first.launch;
    app.run.load(blocksOf(Array(100).fill(5), 99));
    app.run.toggle();
    await jest.advanceTimersByTimeAsync(0);
    phone.shownSnapshot = undefined;
    jest.setSystemTime(at('19:00:01'));

    if (appState === 'closed') first.kill();
    await (appState === 'closed' ? sendCold : first.send)('dotmatrixtimer://renew');

    expect(shownPlan()?.entries[0]?.title).toBe('Block 0 73/99');
    expect(phone.pendingAlerts[0]).toMatchObject({ at: at('19:00:05'), title: 'Block 1 73/99' });
    expect([...toasts(), ...phone.sounds]).toEqual([]);
  },
);
