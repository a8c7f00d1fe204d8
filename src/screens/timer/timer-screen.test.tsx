import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Run } from '@/core/run-schema';
import { getRun } from '@/state/run';
import { markRunShared } from '@/state/shared-run';

import { createPhone } from '../../../dev/stand-ins/phone';
import {
  chooseMode,
  face,
  holdFace,
  isScreenCovered,
  openApp,
  perform,
  press,
  skipAhead,
  startPomodoro,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';
import { largestRoutine, TALK, THREE_TABATAS } from '../../../dev/testing/timers';

const UPRIGHT = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: UPRIGHT }));

async function start(timer: Run) {
  const { app } = await openApp();
  await perform(() => app.run.load(timer));
  await tapFace();
}

function turnSideways() {
  return perform(() => Dimensions.set({ window: { ...UPRIGHT, width: 852, height: 393 } }));
}

function swipe(end: { translationX: number; translationY: number; absoluteY: number }) {
  return perform(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { ...end, state: State.END },
    ]),
  );
}

describe('the face', () => {
  test('is an idle 25 minutes at the first launch', async () => {
    await openApp();

    expect(face()).toHaveAccessibleName('25 minutes left, ready');
  });

  test('counts after a tap, and holds after the next', async () => {
    await openApp();

    await tapFace();
    await wait(3000);
    await tapFace();
    await wait(60_000);

    expect(face()).toHaveAccessibleName('24 minutes 57 seconds left, paused');
  });

  test('waits in the gap after 25 minutes of Pomodoro, with a chime and a haptic', async () => {
    const { phone } = await startPomodoro();

    await skipAhead(1_500_000);

    expect(face()).toHaveAccessibleName('Break 1 of 4, 5 minutes left, about to start');
    expect([phone.sounds, phone.haptics]).toEqual([['chime'], ['tap', 'phaseEnd']]);
  });

  test('resumes from a pause in the gap into the next phase at full length', async () => {
    await startPomodoro();
    await skipAhead(1_501_000);

    await tapFace();
    await wait(10_000);
    await tapFace();

    expect(face()).toHaveAccessibleName('Break 1 of 4, 5 minutes left, running');
  });

  test('lands on the right second after a kill, with no burst of chimes', async () => {
    const { phone, kill } = await startPomodoro();
    await kill();
    await wait(2_400_000);

    await openApp(phone);

    expect(face()).toHaveAccessibleName('Work 2 of 4, 15 minutes 3 seconds left, running');
    expect(phone.sounds).toEqual([]);
  });

  test('returns to idle when it is tapped after the finish', async () => {
    await startPomodoro();
    await skipAhead(7_810_500);

    await tapFace();

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, ready');
  });

  test('is refitted, with the same run, when the phone is turned', async () => {
    await startPomodoro();
    await wait(2000);

    await turnSideways();

    expect(face()).toHaveStyle({ width: 836 });
    expect(face()).toHaveAccessibleName('Work 1 of 4, 24 minutes 58 seconds left, running');
  });
});

describe('a swipe', () => {
  test('upwards opens Settings', async () => {
    await openApp();

    await swipe({ translationX: 10, translationY: -200, absoluteY: 400 });

    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeOnTheScreen();
  });

  test.each([
    ['that is short', { translationX: 0, translationY: -40, absoluteY: 400 }],
    ['sideways', { translationX: 220, translationY: -90, absoluteY: 400 }],
    ['from the bottom edge', { translationX: 0, translationY: -330, absoluteY: 1000 }],
  ])('%s does nothing', async (_name, end) => {
    await startPomodoro();

    await swipe(end);

    expect(screen.queryByRole('switch', { name: 'Haptics' })).toBeNull();
    expect(face()).toHaveAccessibleName(/running$/);
  });
});

describe('the caption', () => {
  test('of an idle routine says how to start it, and when it would end', async () => {
    await openApp();

    await chooseMode(/^Pomodoro/);

    expect(screen.getByText('Tap to start · Pomodoro · Ends at 11:10')).toBeOnTheScreen();
  });

  test('has an end time that slips while the timer is paused', async () => {
    await startPomodoro();
    await tapFace();

    await wait(60_000);

    expect(screen.getByText('Tap to resume · Ends at 11:11')).toBeOnTheScreen();
  });

  test('of a plain running timer is its end time alone', async () => {
    await openApp();

    await tapFace();

    expect(screen.getByTestId('caption')).toHaveTextContent('Ends at 09:25');
  });

  test('of a running routine has the set, the next phase and what is left in all', async () => {
    await start(THREE_TABATAS);

    await skipAhead(324_000);
    await wait(1000);

    expect(screen.getByText('Set 2 of 3 · Next: Rest · 8:05 left')).toHaveAccessibleName(
      'Set 2 of 3 · Next: Rest · 8 minutes 5 seconds left',
    );
  });

  test.each([
    ['an hour', 1, /^Ended at 09:20$/],
    ['a day', 24, /^\w+ \d+ · Ended at 09:20$/],
  ])('says when a timer ended, %s after its start', async (_name, hours, expected) => {
    await start(TALK);

    await skipAhead(hours * 3_600_000);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('of a finished routine names it', async () => {
    await startPomodoro();

    await skipAhead(7_810_500);

    expect(screen.getByText('Pomodoro · Ended at 11:10')).toBeOnTheScreen();
  });

  test('gives its place to Undo when the phone is sideways', async () => {
    await startPomodoro();
    await turnSideways();

    await press('Skip this phase');

    expect(screen.getByTestId('caption')).toBeEmptyElement();
  });

  test('no longer names the hold once it has been used, even after a kill', async () => {
    const { phone, kill } = await openApp();
    await holdFace();
    await kill();

    await openApp(phone);

    expect(screen.getByText('Swipe up for settings')).toBeOnTheScreen();
  });

  test('no longer names the swipe once it has been used', async () => {
    await openApp();

    await swipe({ translationX: 0, translationY: -200, absoluteY: 400 });
    await perform(router.back);

    expect(screen.getByText('Hold for modes')).toBeOnTheScreen();
  });

  test.each([
    [{ grantsPermission: false }, 'Notifications off: can’t ring in the background'],
    [{ allowsExactAlarms: false }, 'Exact alarms off: alerts may come late'],
  ])('of a running timer warns on a phone with %j', async (setUp, expected) => {
    await startPomodoro(createPhone(setUp));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('says that a link is out of date after a pause', async () => {
    const { app } = await startPomodoro();
    await perform(() => markRunShared(app, getRun(app)));

    await tapFace();

    expect(screen.getByText('Link out of date')).toBeOnTheScreen();
  });
});

describe('the bar', () => {
  test('moves on with a routine', async () => {
    await startPomodoro();

    await skipAhead(800_000);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 10 });
  });

  test('is left out for a plain timer', async () => {
    await start(TALK);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('a screen reader', () => {
  test('is told of a warning once, and of no second', async () => {
    await start(TALK);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await skipAhead(899_000);
    for (let second = 0; second < 3; second += 1) await wait(1000);

    expect(announce.mock.calls).toEqual([['time warning']]);
  });

  test('finds the warning in the face’s name', async () => {
    await start(TALK);

    await skipAhead(1_140_000);

    expect(face()).toHaveAccessibleName('1 minute left, running, final time warning');
  });
});

describe('the error banner', () => {
  const phoneThatCannotSave = () => createPhone({ failing: new Set(['save']) });

  test('says that alerts couldn’t be scheduled', async () => {
    await startPomodoro(createPhone({ failing: new Set(['schedule']) }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Alerts couldn’t be scheduled/);
  });

  test('tries a failed save again', async () => {
    const { phone } = await startPomodoro(phoneThatCannotSave());
    phone.failing.clear();

    await press('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(phone.disk.getItem('state')).toContain('pomodoro');
  });

  test('lets no second tap on Dismiss reach the button that moves into its place', async () => {
    await startPomodoro(phoneThatCannotSave());

    await press('Dismiss');

    expect(isScreenCovered()).toBe(true);
  });

  test('pushes the buttons down', async () => {
    await startPomodoro(phoneThatCannotSave());

    await fireEvent(screen.getByTestId('banner-room'), 'layout', {
      nativeEvent: { layout: { height: 100 } },
    });

    expect(screen.getByRole('button', { name: 'Share' }).parent).toHaveStyle({ top: 100 });
  });

  test.each(['Share', 'Modes'])('is shown on the %s sheet too', async (sheet) => {
    await startPomodoro(phoneThatCannotSave());
    await tapFace();

    await press(sheet);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('over time, the screen', () => {
  test('drifts by a few points', async () => {
    await start(TALK);

    for (let minute = 0; minute < 5; minute += 1) await skipAhead(60_000);

    expect(screen.getByTestId('drift')).toHaveStyle({
      transform: [{ translateX: 3 }, { translateY: 3 }],
    });
  });

  test('wakes once and commits once a second, even with 9,900 phases', async () => {
    const onCommit = jest.fn();
    const { app, phone } = await openApp(createPhone(), ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    ));
    await perform(() => app.run.load(largestRoutine()));
    await tapFace();
    await skipAhead(58_000);
    onCommit.mockClear();
    phone.wakeUps = 0;

    for (let second = 0; second < 5; second += 1) await wait(1000);

    expect([phone.wakeUps, onCommit.mock.calls.length]).toEqual([5, 5]);
  });
});
