import { fireEvent, screen } from '@testing-library/react-native';

import { changeSettings } from '@/state/settings';

import { createPhone } from '../../../dev/stand-ins/phone';
import {
  openApp,
  perform,
  press,
  startPomodoro,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';

describe('the phone', () => {
  test('with notifications denied hears the end once, on return', async () => {
    const { phone } = await openApp(createPhone({ grantsPermission: false }));
    await tapFace();
    await perform(() => phone.isInFront.set(false));
    await wait(1_600_000);
    expect([phone.pendingAlerts, phone.sounds]).toEqual([[], []]);

    await perform(() => phone.isInFront.set(true));

    expect(phone.sounds).toEqual(['chime']);
  });

  test('stays awake while the timer runs, and not while it is paused', async () => {
    const { phone } = await startPomodoro();
    expect(phone.isKeptAwake).toBe(true);

    await tapFace();

    expect(phone.isKeptAwake).toBe(false);
  });

  test('set to stay awake only while charging follows the plug', async () => {
    const { app, phone } = await startPomodoro();
    await perform(() => changeSettings(app, { keepAwake: 'charging' }));

    await perform(() => phone.isPluggedIn.set(true));
    expect(phone.isKeptAwake).toBe(true);

    await perform(() => phone.isPluggedIn.set(false));
    expect(phone.isKeptAwake).toBe(false);
  });

  test('that can’t schedule alerts has its owner told', async () => {
    await startPomodoro(createPhone({ failing: new Set(['schedule']) }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Alerts couldn’t be scheduled/);
  });

  test('that couldn’t save can be told to try again', async () => {
    const { phone } = await startPomodoro(createPhone({ failing: new Set(['save']) }));
    phone.failing.clear();

    await press('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(phone.disk.getItem('state')).toContain('pomodoro');
  });
});

test('the buttons make room for an error banner', async () => {
  await startPomodoro(createPhone({ failing: new Set(['save']) }));

  await fireEvent(screen.getByTestId('banner-room'), 'layout', {
    nativeEvent: { layout: { height: 100 } },
  });

  expect(screen.getByRole('button', { name: 'Share' }).parent).toHaveStyle({ top: 100 });
});

test.each(['Share', 'Modes'])('an error is shown on the %s sheet too', async (sheet) => {
  await startPomodoro(createPhone({ failing: new Set(['save']) }));
  await tapFace();

  await press(sheet);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});
