import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Settings } from '@/core/settings';
import { changeSettings } from '@/state/settings';

import {
  chooseScreenReaderAction,
  face,
  isScreenCovered,
  openApp,
  perform,
  press,
  pressAtOnce,
  skipAhead,
  startPomodoro,
  tapFace,
  tapFaceAtOnce,
  wait,
} from '../../../dev/testing/drive-app';

const buttons = () =>
  screen
    .getAllByRole('button')
    .slice(1)
    .map((button) => button.props.accessibilityLabel);

/** Taps the spot where a button is, and then whatever is on that spot after the redraw. */
async function tapSpotTwice(name: string) {
  const place = screen
    .getAllByTestId('button-place')
    .findIndex((each) => within(each).queryByRole('button', { name }));
  await press(name);
  const spot = screen.getAllByTestId('button-place')[place];
  const button = spot && within(spot).queryByRole('button');
  if (button) await fireEvent.press(button);
}

async function finishTimer(settings: Partial<Settings> = {}) {
  const opened = await openApp();
  await perform(() => changeSettings(opened.app, settings));
  await perform(opened.app.run.toggle);
  await skipAhead(1_500_000);
  return opened;
}

describe('the buttons', () => {
  test('of a plain running timer are Share and +1:00 alone', async () => {
    await openApp();

    await tapFace();

    expect(buttons()).toEqual(['Share', 'One more minute']);
  });

  test.each([
    ['One more minute', 'Work 1 of 4, 25 minutes 50 seconds left, running'],
    ['Restart phase or go back', 'Work 1 of 4, 25 minutes left, running'],
    ['Skip this phase', 'Break 1 of 4, 5 minutes left, running'],
  ])('take one tap for “%s”, and don’t stop the clock', async (name, expected) => {
    await startPomodoro();
    await skipAhead(10_000);

    await press(name);

    expect(face()).toHaveAccessibleName(expected);
  });

  test('of a paused routine are all of them', async () => {
    await startPomodoro();

    await tapFace();

    expect(buttons()).toEqual([
      'Modes',
      'Settings',
      'Share',
      'Reset',
      'Restart phase or go back',
      'One more minute',
      'Skip this phase',
    ]);
  });

  test('give a finished timer two more minutes at two taps', async () => {
    await finishTimer();

    await tapSpotTwice('One more minute');

    expect(face()).toHaveAccessibleName('2 minutes left, running');
  });

  test('reset a paused timer once at two taps', async () => {
    await startPomodoro();
    await tapFace();

    await tapSpotTwice('Reset');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, ready');
  });

  test('don’t start a finished timer again at two taps on Reset, beside Start/Pause', async () => {
    await finishTimer({ showButton: true });

    await tapSpotTwice('Reset');

    expect(face()).toHaveAccessibleName('25 minutes left, ready');
  });

  test('take over from the face when the Start/Pause button is on', async () => {
    const { app } = await openApp();
    await perform(() => changeSettings(app, { showButton: true }));

    await press('Start');
    await tapFace();

    expect(face()).toHaveAccessibleName('25 minutes left, running');
  });

  test('keep Resume in the place of Pause', async () => {
    const { app } = await startPomodoro();
    await perform(() => changeSettings(app, { showButton: true }));

    await tapSpotTwice('Pause');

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

    await press('Undo reset');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 24 minutes 56 seconds left, running');
  });

  test('still brings the old run back after a tap has started a new one', async () => {
    await startPomodoro();
    await skipAhead(600_000);
    await tapFace();
    await press('Reset');
    await tapFace();

    await press('Undo reset');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 15 minutes left, paused');
  });

  test('brings back two phases that were skipped by mistake', async () => {
    await startPomodoro();
    await skipAhead(600_000);
    await tapSpotTwice('Skip this phase');

    await press('Undo skip');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 15 minutes left, running');
  });

  test('covers the screen for a moment, so that a double tap takes back only one action', async () => {
    await startPomodoro();
    await press('Skip this phase');

    await press('Undo skip');

    expect(isScreenCovered()).toBe(true);
  });

  test('takes back the action before at a later tap', async () => {
    await startPomodoro();
    await tapFace();
    await press('Skip this phase');
    await press('Reset');

    await press('Undo reset');
    await press('Undo skip');

    expect(face()).toHaveAccessibleName('Work 1 of 4, 25 minutes left, paused');
  });

  test('is offered to a screen reader', async () => {
    await startPomodoro();

    await chooseScreenReaderAction(face(), 'back');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Undo going back');
  });

  test('brings back overtime that a tap cleared', async () => {
    const { app } = await openApp();
    await perform(() => changeSettings(app, { endBehaviour: 'overtime' }));
    await tapFace();
    await skipAhead(1_530_000);
    await tapFace();

    await press('Undo reset');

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

test('a double tap that opens a sheet doesn’t close it again', async () => {
  await startPomodoro();

  await press('Share');
  await pressAtOnce('Close');

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
});

test('a double tap on a finished face doesn’t start the timer again', async () => {
  await finishTimer();

  await tapFace();
  await tapFaceAtOnce();

  expect(face()).toHaveAccessibleName('25 minutes left, ready');
});

describe('a finish that rings until it is stopped', () => {
  test('says how to stop it', async () => {
    await finishTimer({ ringUntilStopped: true });

    expect(screen.getByText('Tap to stop ringing · Ended at 09:25')).toBeOnTheScreen();
  });

  test.each([false, true])('only stops at a tap (Start/Pause button: %s)', async (showButton) => {
    const { phone } = await finishTimer({ ringUntilStopped: true, showButton });

    await tapFace();
    await wait(10_000);

    expect(phone.sounds).toEqual(['chime']);
    expect(face()).toHaveAccessibleName('finished');
  });
});
