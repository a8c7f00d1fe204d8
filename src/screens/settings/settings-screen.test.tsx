import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Settings } from '@/core/settings';
import { changeSettings, getSettings } from '@/state/settings';

import { createPhone } from '../../../dev/stand-ins/phone';
import {
  chooseScreenReaderAction,
  face,
  openApp,
  perform,
  pick,
  press,
  setSwitch,
  startPomodoro,
  type,
  wait,
} from '../../../dev/testing/drive-app';

const HIDDEN_TOO = { includeHiddenElements: true };

async function openOverRunningTimer(phone = createPhone()) {
  const opened = await startPomodoro(phone);
  await chooseScreenReaderAction(face(), 'settings');
  return opened;
}

async function openPage(link: string, settings: Partial<Settings> = {}) {
  const opened = await openApp();
  await perform(() => changeSettings(opened.app, settings));
  await perform(() => router.navigate(link));
  return opened;
}

/** The shapes and colours of the timer's face or of the live preview. */
function drawing(of: 'timer' | 'preview') {
  const shapes = screen.getByTestId(of, HIDDEN_TOO).queryAll(({ props }) => props.d !== undefined);
  return shapes.map(({ props }) => [props.d, props.fill, props.fillOpacity]);
}

async function slideDotWeight(weight: number) {
  await fireEvent(screen.getByLabelText('Dot weight'), 'valueChange', weight);
  await wait(0);
}

async function enterHexCode(...texts: string[]) {
  for (const text of texts) await type('Hex code', text);
  await fireEvent(screen.getByLabelText('Hex code'), 'blur');
  await wait(0);
}

async function setColor(row: RegExp, text: string) {
  await press(row);
  await enterHexCode(text);
}

test.each([
  [{ styleId: 'sixteenSeg' }, () => pick('16-Segment', 'styleId')],
  [{ dotWeight: 2 }, () => slideDotWeight(2)],
  [{ dotShape: 'round' }, () => setSwitch('Round dots', true)],
  [{ schemeId: 'amber' }, () => pick('Amber', 'schemeId')],
  [{ customText: '#FFBB00' }, () => setColor(/^Text colour/, '#fb0')],
  [{ customBackground: '#FFB000' }, () => setColor(/^Background/, ' ffb000')],
  [{ palette: 'rainbow' }, () => pick('Rainbow', 'palette')],
  [{ colorByPhase: true }, () => setSwitch('Colour by phase', true)],
])('choosing %j changes the running face at once', async (expected, choose) => {
  const { app } = await openOverRunningTimer();
  const before = drawing('timer');

  await choose();

  expect(getSettings(app)).toMatchObject(expected);
  expect(drawing('timer')).not.toEqual(before);
});

test('each of the other controls changes its own setting', async () => {
  const { app } = await openOverRunningTimer();

  await pick('Overtime', 'endBehaviour');
  await pick('VFD Cyan', 'iconId');
  await setSwitch('Haptics', false);
  await setSwitch('Ring until stopped', true);
  await setSwitch('Wait for a tap', true);
  await setSwitch('Spoken phase names', true);
  await setSwitch('3-2-1 beeps', true);
  await setSwitch('Landscape', true);
  await setSwitch('Start/Pause button', true);
  await press('Only while charging');
  await press(/^Completion sound/);
  await press('Sonar');

  expect(getSettings(app)).toMatchObject({
    endBehaviour: 'overtime',
    iconId: 'vfdCyan',
    haptics: false,
    ringUntilStopped: true,
    pomodoroWaitsForTap: true,
    speakPhases: true,
    countdownBeeps: true,
    landscape: true,
    showButton: true,
    keepAwake: 'charging',
    soundId: 'sonar',
  });
});

test('a second that passes renders the preview and not the list', async () => {
  await openOverRunningTimer();
  const preview = drawing('preview');
  const pickerProps = screen.getByTestId('styleId').props;

  await wait(1000);

  expect(drawing('preview')).not.toEqual(preview);
  expect(screen.getByTestId('styleId').props).toBe(pickerProps);
});

test('a pause does not dim the preview', async () => {
  const { app } = await openOverRunningTimer();
  const running = drawing('preview');

  await perform(() => app.run.toggle());

  expect(drawing('preview')).toEqual(running);
});

test('a sound plays as it is chosen', async () => {
  const { phone } = await openPage('/settings/sound');

  await press('Fanfare');

  expect(phone.sounds).toEqual(['fanfare']);
});

test('refused notifications are named, and their row opens the system’s page', async () => {
  const { phone } = await openOverRunningTimer(createPhone({ grantsPermission: false }));

  await press(/^Notifications off — open settings/);

  expect(phone.opened).toEqual(['notification settings']);
});

test('exact alarms that are off are named, and their row opens the system’s page', async () => {
  const { phone } = await openOverRunningTimer(createPhone({ allowsExactAlarms: false }));

  await press(/^Alarms & reminders off — open settings/);

  expect(phone.opened).toEqual(['exact alarm settings']);
});

test('refused alarms are named once "Ring until stopped" is on', async () => {
  await openOverRunningTimer(createPhone({ alarmPermission: 'denied' }));

  await setSwitch('Ring until stopped', true);

  expect(screen.getByText('Alarms off — open settings')).toBeVisible();
});

test.each([
  ['granted', /rings like an alarm clock/],
  ['denied', /only a notification, because alarms are off/],
  ['unavailable', /only a notification, because this phone doesn’t let apps set alarms/],
] as const)('with alarms %s, "Ring until stopped" says %s', async (alarmPermission, text) => {
  await openOverRunningTimer(createPhone({ alarmPermission }));

  expect(screen.getByText(text)).toBeVisible();
});

test('a fresh install shows 14 days of trial', async () => {
  await openOverRunningTimer();

  expect(screen.getByText('Free trial: 14 days left')).toBeVisible();
});

describe('a custom colour', () => {
  test('can be cleared again', async () => {
    const { app } = await openPage('/settings/text-color', { customText: '#FF0000' });

    await press('Use the scheme’s colour');

    expect(getSettings(app).customText).toBeUndefined();
  });

  test('can come from the picker', async () => {
    const { app } = await openPage('/settings/text-color', { customText: '#FF0000' });

    await chooseScreenReaderAction(screen.getByLabelText('Hue'), 'increment');
    await wait(100);

    expect(getSettings(app).customText).toBe('#FF0400');
  });

  test('is picked in a sheet that a drag cannot pull down', async () => {
    await openPage('/settings/text-color');

    const sheets = screen.container.queryAll(({ props }) => props.stackPresentation === 'modal');

    expect(sheets.map(({ props }) => props.gestureEnabled)).toEqual([false]);
  });

  test('that is mistyped gets a message', async () => {
    await openPage('/settings/text-color');

    await enterHexCode('1234G');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use 3 or 6 of the characters/);
  });

  test('that is mistyped changes nothing, though it was a colour on the way', async () => {
    const { app } = await openPage('/settings/text-color', { palette: 'rainbow' });
    const before = getSettings(app);

    await enterHexCode('FFB', 'FFB0G0');

    expect(getSettings(app)).toEqual(before);
  });

  test('is kept when the screen is left with the keyboard open', async () => {
    const { app } = await openPage('/settings/text-color');
    await type('Hex code', 'FFB000');

    await perform(router.back);

    expect(getSettings(app).customText).toBe('#FFB000');
  });
});
