import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  chooseMode,
  face,
  openApp,
  perform,
  skipAhead,
  startPomodoro,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';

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
