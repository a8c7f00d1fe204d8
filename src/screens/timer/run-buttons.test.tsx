import { fireEvent, screen, within } from '@testing-library/react-native';

import { changeSettings } from '@/state/settings';

import {
  chooseScreenReaderAction,
  face,
  openApp,
  perform,
  press,
  skipAhead,
  startPomodoro,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';

const buttons = () =>
  screen
    .getAllByRole('button')
    .slice(1)
    .map((button) => button.props.accessibilityLabel);

function pressPlace(place: number) {
  return fireEvent.press(within(screen.getByTestId(`button-place-${place}`)).getByRole('button'));
}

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
    await perform(() => changeSettings(app, { showButton: true }));

    await press('Start');
    await tapFace();

    expect(face()).toHaveAccessibleName('25 minutes left, running');
  });

  test('keep Resume in the place of Pause', async () => {
    const { app } = await startPomodoro();
    await perform(() => changeSettings(app, { showButton: true }));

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
    await perform(() => changeSettings(app, { endBehaviour: 'overtime' }));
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
