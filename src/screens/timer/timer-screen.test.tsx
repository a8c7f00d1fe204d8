import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  chooseMode,
  chooseScreenReaderAction,
  face,
  openApp,
  perform,
  press,
  startPomodoro,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';

const buttons = () =>
  screen
    .getAllByRole('button')
    .slice(1)
    .map((button) => button.props.accessibilityLabel);

/** Lets time pass with the app in front, but renders only its last second. */
async function skipAhead(ms: number) {
  jest.setSystemTime(Date.now() + ms - 1000);
  await wait(1000);
}

function pressPlace(place: number) {
  return fireEvent.press(within(screen.getByTestId(`button-place-${place}`)).getByRole('button'));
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
    expect(face()).toHaveAccessibleName('Long break, finished');

    await tapFace();

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, ready');
  });

  test('is refitted, with the same run, when the phone is turned', async () => {
    await startPomodoro();
    await wait(2000);
    const upright = Dimensions.get('window');

    await perform(() => Dimensions.set({ window: { ...upright, width: 852, height: 393 } }));

    expect(face()).toHaveStyle({ width: 836 });
    expect(face()).toHaveAccessibleName('Work 1 of 4, 24 minutes 58 seconds left, running');
    await perform(() => Dimensions.set({ window: upright }));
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

describe('the buttons', () => {
  test('of a running timer are Share alone', async () => {
    await startPomodoro();

    expect(buttons()).toEqual(['Share']);
  });

  test('of a paused routine are all of them', async () => {
    await startPomodoro();

    await tapFace();

    expect(buttons()).toEqual([
      'Modes',
      'Settings',
      'Share',
      'Reset',
      'One more minute',
      'Skip this phase',
    ]);
  });

  test('give a finished timer one more minute', async () => {
    await openApp();
    await tapFace();
    await skipAhead(1_600_000);

    await press('One more minute');

    expect(face()).toHaveAccessibleName('1 minute left, running');
  });

  test('take over from the face when the Start/Pause button is on', async () => {
    const { app } = await openApp();
    await perform(() => app.changeSettings({ showButton: true }));

    await press('Start');
    await tapFace();

    expect(face()).toHaveAccessibleName('25 minutes left, running');
  });

  test('keep Resume in the place of Pause', async () => {
    const { app } = await startPomodoro();
    await perform(() => app.changeSettings({ showButton: true }));

    await pressPlace(2);
    await pressPlace(2);

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, running');
  });

  test('are named actions of the face for a screen reader', async () => {
    await startPomodoro();

    await chooseScreenReaderAction(face(), 'skip');
    await chooseScreenReaderAction(face(), 'addMinute');
    await chooseScreenReaderAction(face(), 'activate');

    expect(face()).toHaveAccessibleName('Break 1 of 4, 6 minutes left, paused');
  });
});

describe('Undo', () => {
  test('puts a running timer back as if it had never been reset', async () => {
    await startPomodoro();
    await chooseScreenReaderAction(face(), 'reset');
    await wait(4000);

    await press('Undo');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 24 minutes 56 seconds left, running');
  });

  test('takes the place of Reset, so a double tap loses nothing', async () => {
    await startPomodoro();
    await tapFace();

    await pressPlace(0);
    await pressPlace(0);

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, paused');
  });

  test('brings back overtime that a tap cleared', async () => {
    const { app } = await openApp();
    await perform(() => app.changeSettings({ endBehaviour: 'overtime' }));
    await tapFace();
    await skipAhead(1_530_000);
    await tapFace();

    await press('Undo');

    expect(face()).toHaveAccessibleName('30 seconds over, finished');
  });

  test('goes away after a few seconds', async () => {
    await startPomodoro();
    await tapFace();
    await press('Reset');

    await wait(8000);

    expect(buttons()).toEqual(['Modes', 'Settings']);
  });
});

describe('the end time', () => {
  test('is that of the whole run', async () => {
    await openApp();

    await chooseMode(/^Pomodoro/);

    expect(screen.getByText('Pomodoro · Ends at 11:10')).toBeOnTheScreen();
  });

  test('slips while the timer is paused', async () => {
    await startPomodoro();
    await tapFace();

    await wait(60_000);

    expect(screen.getByText('Ends at 11:11')).toBeOnTheScreen();
  });
});
