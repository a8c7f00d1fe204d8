import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { singleTimer } from '@/core/modes';
import { DAY_MS } from '@/core/time';
import { getRun } from '@/state/run';

import { createPhone } from '../../../dev/stand-ins/phone';
import {
  chooseMode,
  chooseScreenReaderAction,
  doubleTap,
  face,
  holdFace,
  isScreenCovered,
  openApp,
  perform,
  press,
  tapFace,
  tapFaceAtOnce,
  wait,
} from '../../../dev/testing/drive-app';
import { POMODORO, tabata, TALK } from '../../../dev/testing/timers';

const wheel = (name = 'Minutes') => screen.getByRole('slider', { name });
const warning = (time: string) =>
  screen.getByRole('checkbox', { name: `Warn ${time} before the end` });

async function openWheelAt(minutes: number) {
  const { app } = await openApp();
  app.store.setCell('state', 'lastCustomMinutes', 'value', minutes);
  await chooseMode(/^Custom duration/);
  return app;
}

test('the presets are 5, 10, 25 and 45 minutes', async () => {
  await openApp();

  await holdFace();

  expect(screen.getAllByLabelText(/^(5|10|25|45) minutes$/)).toHaveLength(4);
});

test('a preset is loaded, idle', async () => {
  await openApp();

  await chooseMode('45 minutes');

  expect(face()).toHaveAccessibleName('45 minutes left, ready');
});

test('the stopwatch counts up', async () => {
  await openApp();
  await chooseMode(/^Stopwatch/);

  await tapFace();
  await wait(2000);

  expect(face()).toHaveAccessibleName('Stopwatch, 2 seconds, running');
});

test('the last mode is there at the next launch', async () => {
  const { phone, kill } = await openApp();
  await chooseMode('10 minutes');
  await kill();

  await openApp(phone);

  expect(face()).toHaveAccessibleName('10 minutes left, ready');
});

test('the wheel reaches 180 minutes and not 181', async () => {
  await openWheelAt(179);

  await chooseScreenReaderAction(wheel(), 'increment');
  await chooseScreenReaderAction(wheel(), 'increment');
  await press('Set 3 hours');

  expect(face()).toHaveAccessibleName('3 hours left, ready');
});

test('the wheel does not go below one minute', async () => {
  await openWheelAt(1);

  await chooseScreenReaderAction(wheel(), 'decrement');

  expect(wheel()).toHaveAccessibilityValue({ text: '1 minute' });
});

test('the wheels give a 3:30 egg', async () => {
  await openWheelAt(209 / 60);

  await chooseScreenReaderAction(wheel('Seconds'), 'increment');
  await press('Set 3 minutes 30 seconds');

  expect(face()).toHaveAccessibleName('3 minutes 30 seconds left, ready');
});

test('no seconds can be added to 180 minutes', async () => {
  await openWheelAt(179.5);

  await chooseScreenReaderAction(wheel(), 'increment');
  await chooseScreenReaderAction(wheel('Seconds'), 'increment');

  expect(screen.getByRole('button', { name: 'Set 3 hours' })).toBeOnTheScreen();
});

test('Set takes the number that shows while the wheel still turns', async () => {
  await openWheelAt(15);

  await fireEvent(
    within(wheel()).getByText('15', { includeHiddenElements: true }),
    'valueChanging',
    { item: { value: 24 } },
  );
  await press(/^Set /);

  expect(face()).toHaveAccessibleName('24 minutes left, ready');
});

test('a custom duration shows when it would end, as the minutes pass', async () => {
  await openWheelAt(40);

  await wait(60_000);

  expect(screen.getByText('Ends at 09:41')).toBeOnTheScreen();
});

test('a custom duration takes warnings without Pro', async () => {
  const { app } = await openApp(createPhone({ firstLaunchAt: Date.now() - 15 * DAY_MS }));
  await chooseMode(/^Custom duration/);

  await fireEvent.press(warning('5 minutes'));
  await fireEvent.press(warning('1 minute'));
  await press('Set 15 minutes');

  expect(getRun(app)).toEqual(singleTimer(900, [300, 60]));
});

test('a warning that no longer fits the duration is left out', async () => {
  const app = await openWheelAt(4);
  await fireEvent.press(warning('3 minutes'));

  await chooseScreenReaderAction(wheel(), 'decrement');
  await press('Set 3 minutes');

  expect(getRun(app)).toEqual(singleTimer(180));
});

test('a recent timer is two taps away, with its warnings', async () => {
  const { app } = await openApp();
  await perform(() => [TALK, POMODORO].forEach(app.run.load));

  await press('Modes');
  await press(/^20 minutes/);

  expect(getRun(app)).toEqual(TALK);
});

test.each([
  [/^10 minutes/, singleTimer(600)],
  [/^3 minutes 30 seconds/, singleTimer(210)],
  [/^Tabata/, tabata()],
])('the loaded timer is the one that is marked (%s)', async (name, timer) => {
  const { app } = await openApp();
  await perform(() => app.run.load(timer));

  await holdFace();

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(name);
});

test('a loaded timer is marked even if it is not among the recent ones', async () => {
  const { app } = await openApp();
  await perform(() => app.run.load(tabata()));
  app.store.delRow('state', 'recentTimers');

  await holdFace();

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/^Tabata/);
});

test('a double tap on a tile doesn’t reach the face behind it', async () => {
  await openApp();

  await chooseMode('5 minutes');
  await tapFaceAtOnce();

  expect(face()).toHaveAccessibleName('5 minutes left, ready');
});

test('a double tap on a row doesn’t reach the screen that it opens', async () => {
  await openApp();

  await chooseMode('My timers');

  expect(isScreenCovered()).toBe(true);
});

test('a double tap on a tile asks only once about a live run', async () => {
  const { phone } = await openApp();
  await tapFace();
  await holdFace();

  await doubleTap('5 minutes');

  expect(phone.questions).toHaveLength(1);
});

test('a live run is replaced after a question', async () => {
  const { phone } = await openApp();
  await tapFace();

  await chooseMode('5 minutes');

  expect(phone.questions).toMatchObject([{ title: 'Replace the current timer?' }]);
  expect(face()).toHaveAccessibleName('5 minutes left, ready');
});

test('a paused run stays when the question is declined', async () => {
  await openApp(createPhone({ confirms: false }));
  await tapFace();
  await tapFace();

  await chooseMode('5 minutes');
  await perform(router.back);

  expect(face()).toHaveAccessibleName('25 minutes left, paused');
});

describe('a link into the app', () => {
  test('starts its timer after asking about the running one', async () => {
    const { phone } = await openApp();
    await tapFace();

    await perform(() => router.navigate('/start?mode=duration&durationSec=300'));

    expect(phone.questions).toHaveLength(1);
    expect(face()).toHaveAccessibleName('5 minutes left, running');
  });

  test('leaves a paused timer alone when its question is declined', async () => {
    await openApp(createPhone({ confirms: false }));
    await tapFace();
    await tapFace();

    await perform(() => router.navigate('/start?mode=pomodoro'));

    expect(face()).toHaveAccessibleName('25 minutes left, paused');
  });

  test('for 90 seconds leaves the wheels on 1:30', async () => {
    await openApp();
    await perform(() => router.navigate('/start?mode=duration&durationSec=90'));

    await chooseMode(/^Custom duration/);

    expect(screen.getByRole('button', { name: 'Set 1 minute 30 seconds' })).toBeOnTheScreen();
  });

  test.each(['/start?mode=duration&durationSec=999999', '/start?mode=egg', '/nowhere'])(
    'that makes no sense (%s) leads to the timer as it was',
    async (link) => {
      await openApp();

      await perform(() => router.navigate(link));

      expect(face()).toHaveAccessibleName('25 minutes left, ready');
    },
  );
});
