import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/core/time';

import type { Phone } from '../../../dev/stand-ins/phone';
import {
  chooseMode,
  chooseScreenReaderAction,
  doubleTap,
  face,
  openApp,
  perform,
  press,
  tapFace,
  type,
  wait,
} from '../../../dev/testing/drive-app';
import {
  intervals,
  openMyTimers,
  phoneWith,
  pressAndPause,
  pressDeleteBehindRow,
  pressTimerAction,
  pressUnlessCovered,
} from '../../../dev/testing/drive-my-timers';
import { storedTimers } from '../../../dev/testing/launch';

const SPRINTS = intervals('Sprints');

async function outliveTrial(phone: Phone) {
  await perform(() => phone.isInFront.set(false));
  jest.setSystemTime(Date.now() + 15 * DAY_MS);
  await perform(() => phone.isInFront.set(true));
}

test('a first launch has no timers', async () => {
  await openMyTimers();

  expect(screen.getByText('No custom timers yet')).toBeVisible();
});

test('a tap loads a timer without starting it', async () => {
  await openMyTimers([SPRINTS]);

  await press(/^Sprints/);

  expect(face()).toHaveAccessibleName('Work 1 of 8, 20 seconds left, ready');
});

test('a screen reader duplicates a timer by a named action', async () => {
  const { phone } = await openMyTimers([SPRINTS]);

  await chooseScreenReaderAction(screen.getByRole('button', { name: /^Sprints/ }), 'Duplicate');

  expect(storedTimers(phone)).toMatchObject([SPRINTS, intervals('Sprints (2)')]);
});

test('a timer is deleted after a question that names it', async () => {
  const { phone } = await openMyTimers([SPRINTS]);

  await pressTimerAction('Sprints', 'Delete');

  expect(phone.questions).toMatchObject([{ title: 'Delete “Sprints”?' }]);
  expect(screen.getByText('No custom timers yet')).toBeVisible();
});

test('a swiped timer is deleted only after the same question', async () => {
  const { phone } = await openMyTimers([SPRINTS]);

  await pressDeleteBehindRow(1);

  expect(phone.questions).toMatchObject([{ title: 'Delete “Sprints”?' }]);
  expect(storedTimers(phone)).toEqual([]);
});

test('a second tap on Duplicate does not load the timer that slides under it', async () => {
  await openMyTimers([SPRINTS]);
  await press('Show actions for Sprints');

  await press('Duplicate');
  await pressUnlessCovered(/^Sprints \(2\)/);

  expect(screen.getByRole('button', { name: 'New timer' })).toBeVisible();
});

test('timers that fail to load say so, and can be loaded again', async () => {
  const { phone } = await openApp(phoneWith([SPRINTS]));
  phone.failing.add('load');
  await chooseMode('My timers');
  expect(screen.getByText('Your timers couldn’t be loaded')).toBeVisible();
  expect(screen.queryByText('No custom timers yet')).toBeNull();

  phone.failing.clear();
  await press('Load again');

  expect(screen.getByText('Sprints')).toBeVisible();
});

test('Cancel keeps a timer from being deleted', async () => {
  const { phone } = await openMyTimers([SPRINTS]);
  phone.confirms = false;

  await pressTimerAction('Sprints', 'Delete');

  expect(screen.getByText('Sprints')).toBeVisible();
});

test('the last timer stays deleted after a relaunch', async () => {
  const { phone, kill } = await openMyTimers([SPRINTS]);
  await pressTimerAction('Sprints', 'Delete');
  await kill();

  await openApp(phone);
  await chooseMode('My timers');

  expect(screen.getByText('No custom timers yet')).toBeVisible();
});

test('an unreadable timer neither hides the others nor is overwritten', async () => {
  const { phone } = await openMyTimers([{ name: 'Garbled', routine: 7 }, SPRINTS]);

  await pressTimerAction('Sprints', 'Duplicate');

  expect(phone.disk.getItem('timers')).toContain('Sprints (2)');
  expect(phone.disk.getItem('timers')).toContain('Garbled');
});

describe('a loaded timer', () => {
  async function lengthenWork() {
    await chooseMode('My timers');
    await pressTimerAction('Sprints', 'Edit');
    await type('Block 1: seconds', '45');
    await press('Save');
    await perform(() => router.dismissTo('/'));
  }

  test('shows its new version when it is edited while idle', async () => {
    await openMyTimers([SPRINTS]);
    await press(/^Sprints/);

    await lengthenWork();

    expect(face()).toHaveAccessibleName('Work 1 of 8, 45 seconds left, ready');
  });

  test('runs on unchanged when it is edited while running', async () => {
    await openMyTimers([SPRINTS]);
    await press(/^Sprints/);
    await tapFace();

    await lengthenWork();

    expect(face()).toHaveAccessibleName('Work 1 of 8, 20 seconds left, running');
  });

  test.each([
    ['its own sound', 'coin', 'coin'],
    ['the default sound when its own no longer exists', 'gong', 'chime'],
  ])('ends a block with %s', async (_case, soundId, heard) => {
    const blocks = [{ name: 'Work', durationSec: 5, soundId }];
    const { phone } = await openMyTimers([intervals('Sprints', { blocks })]);
    await press(/^Sprints/);

    await tapFace();
    await wait(5000);

    expect(phone.sounds).toEqual([heard]);
  });

  test('gives notifications the names and sounds of its blocks', async () => {
    const blocks = [
      { name: 'Row', durationSec: 20, soundId: 'coin' },
      { name: 'Breathe', durationSec: 10 },
    ];
    const { phone } = await openMyTimers([intervals('Sprints', { blocks, rounds: 1 })]);
    await press(/^Sprints/);

    await tapFace();

    expect(phone.pendingAlerts).toMatchObject([
      { title: 'Breathe', soundFile: 'coin.wav' },
      { title: 'Time is up', body: 'Sprints', soundFile: 'chime.wav' },
    ]);
  });
});

describe('the gallery', () => {
  test('Use puts a copy into My timers', async () => {
    const { phone } = await openApp();
    await chooseMode('Gallery');

    await press('Use Tabata 20/10 ×8');

    expect(screen.getByText('Work 00:20 · Rest 00:10 · 8 rounds')).toBeVisible();
    expect(storedTimers(phone)).toMatchObject([{ fromTemplateId: 'tabata' }]);
  });

  test('a second copy of a gallery timer is numbered', async () => {
    await openApp(phoneWith([intervals('Plank ladder')]));
    await chooseMode('Gallery');

    await press('Use Plank ladder');

    expect(screen.getByText('Plank ladder (2)')).toBeVisible();
  });

  test('two quick taps on Use make one copy', async () => {
    const { phone } = await openApp();
    await chooseMode('Gallery');

    await doubleTap('Use Plank ladder');

    expect(storedTimers(phone)).toHaveLength(1);
  });

  test('a tap loads a timer without saving it, even without Pro', async () => {
    const { phone } = await openApp();
    await outliveTrial(phone);
    await chooseMode('Gallery');

    await press(/^French press/);

    expect(face()).toHaveAccessibleName('Steep, 4 minutes left, ready');
    expect(storedTimers(phone)).toEqual([]);
  });
});

describe('without Pro', () => {
  async function openWithoutPro() {
    const opened = await openMyTimers([SPRINTS]);
    await outliveTrial(opened.phone);
    return opened;
  }

  async function pressUse() {
    await perform(() => router.navigate('/modes/gallery'));
    await press('Use Plank ladder, needs Pro');
  }

  test('a saved timer still runs', async () => {
    await openWithoutPro();

    await press(/^Sprints/);
    await tapFace();

    expect(face()).toHaveAccessibleName('Work 1 of 8, 20 seconds left, running');
  });

  test('a saved timer can still be shared', async () => {
    await openWithoutPro();

    await chooseScreenReaderAction(screen.getByRole('button', { name: /^Sprints/ }), 'Share');

    expect(screen.getByRole('button', { name: 'Share link' })).toBeVisible();
  });

  test('a saved timer can still be deleted', async () => {
    await openWithoutPro();

    await pressTimerAction('Sprints', 'Delete');

    expect(screen.getByText('No custom timers yet')).toBeVisible();
  });

  test.each([
    ['New', () => press(/^New timer/)],
    ['Edit', () => pressTimerAction('Sprints', /^Edit ?Pro$/)],
    ['Duplicate', () => pressTimerAction('Sprints', /^Duplicate ?Pro$/)],
    ['Use', pressUse],
    ['a link to the editor', () => perform(() => router.navigate('/editor?id=timer-0'))],
  ])('%s opens the Upgrade sheet and saves nothing', async (_way, attempt) => {
    const { phone } = await openWithoutPro();

    await attempt();

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeVisible();
    expect(storedTimers(phone)).toMatchObject([SPRINTS]);
  });

  test('an editor that was already open still saves', async () => {
    const { phone } = await openMyTimers();
    await pressAndPause('New timer');
    await outliveTrial(phone);

    await press('Save');

    expect(screen.getByText('Timer 1')).toBeVisible();
  });
});
