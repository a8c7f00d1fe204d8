import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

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

/** The shapes and colours of the timer's face or of the live preview. */
function drawing(of: 'timer' | 'preview') {
  const shapes = screen.getByTestId(of, HIDDEN_TOO).queryAll(({ props }) => props.d !== undefined);
  return shapes.map(({ props }) => [props.d, props.fill, props.fillOpacity]);
}

async function slideDotWeight(weight: number) {
  await fireEvent(screen.getByLabelText('Dot weight'), 'valueChange', weight);
  await wait(0);
}

async function typeColor(row: RegExp, ...texts: string[]) {
  await press(row);
  for (const text of texts) await type('Hex code', text);
  await fireEvent(screen.getByLabelText('Hex code'), 'blur');
  await wait(0);
}

test.each([
  [{ styleId: 'sixteenSeg' }, () => pick('16-Segment', 'styleId')],
  [{ dotWeight: 2 }, () => slideDotWeight(2)],
  [{ dotShape: 'round' }, () => setSwitch('Round dots', true)],
  [{ schemeId: 'amber' }, () => pick('Amber', 'schemeId')],
  [{ customText: '#FFBB00' }, () => typeColor(/^Text colour/, '#fb0')],
  [{ customBackground: '#FFB000' }, () => typeColor(/^Background/, ' ffb000')],
  [{ palette: 'rainbow' }, () => pick('Rainbow', 'palette')],
  [{ colorByPhase: true }, () => setSwitch('Colour by phase', true)],
])('%j changes the running face at once and survives a restart', async (expected, change) => {
  const { phone, kill } = await openOverRunningTimer();
  const before = drawing('timer');

  await change();

  expect(drawing('timer')).not.toEqual(before);
  await kill();
  expect(getSettings((await openApp(phone)).app)).toMatchObject(expected);
});

test('the settings that are not about the digits survive a restart', async () => {
  const { phone, kill } = await openOverRunningTimer();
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
  await kill();

  const { app } = await openApp(phone);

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

test.each([
  [{ iconId: 'terminal' }, () => pick('Terminal', 'iconId')],
  [{ isLandscape: true }, () => setSwitch('Landscape', true)],
  [{ isKeptAwake: false }, () => press('Off')],
])('%j reaches the phone at once', async (expected, change) => {
  const { phone } = await openOverRunningTimer();
  await change();
  expect(phone).toMatchObject(expected);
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
  const { phone } = await openOverRunningTimer();
  await press(/^Completion sound/);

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

describe('custom colours', () => {
  test('give way to a scheme that is chosen after them', async () => {
    const { app } = await openOverRunningTimer();
    const dark = drawing('timer');
    await perform(() =>
      changeSettings(app, { customText: '#FF0000', customBackground: '#FFFFFF', palette: 'neon' }),
    );

    await pick('Dark', 'schemeId');

    expect(drawing('timer')).toEqual(dark);
  });

  test('can be cleared again', async () => {
    const { app } = await openOverRunningTimer();
    await typeColor(/^Text colour/, '#fb0');

    await press('Use the scheme’s colour');

    expect(getSettings(app).customText).toBeUndefined();
  });

  test('come from the picker too', async () => {
    const { app } = await openOverRunningTimer();
    await perform(() => changeSettings(app, { customText: '#FF0000' }));
    await press(/^Text colour/);

    await chooseScreenReaderAction(screen.getByLabelText('Hue'), 'increment');
    await wait(100);

    expect(getSettings(app).customText).toBe('#FF0400');
  });

  test('are picked in a sheet that a drag cannot pull down', async () => {
    await openOverRunningTimer();

    await press(/^Text colour/);

    const sheets = screen.container.queryAll(({ props }) => props.stackPresentation === 'modal');
    expect(sheets.map(({ props }) => props.gestureEnabled)).toEqual([false]);
  });

  test('stay as they were when the typed text ends up as no colour', async () => {
    const { app } = await openOverRunningTimer();

    await typeColor(/^Text colour/, '123', '1234', '1234G');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use 3 or 6 of the characters/);
    expect(getSettings(app).customText).toBeUndefined();
  });

  test('leave the palette alone when the typed text is refused', async () => {
    const { app } = await openOverRunningTimer();
    await pick('Rainbow', 'palette');

    await typeColor(/^Text colour/, 'FFB', 'FFB0G0');

    expect(getSettings(app).palette).toBe('rainbow');
  });

  test('are kept when the screen is left with the keyboard open', async () => {
    const { app } = await openOverRunningTimer();
    await press(/^Text colour/);
    await type('Hex code', 'FFB000');

    await perform(router.back);

    expect(getSettings(app).customText).toBe('#FFB000');
  });
});
