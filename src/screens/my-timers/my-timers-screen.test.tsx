import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { DAY_MS } from '@/core/time';

import type { Phone } from '../../../dev/stand-ins/phone';
import {
  chooseMode,
  chooseScreenReaderAction,
  doubleTap,
  face,
  isScreenCovered,
  openApp,
  perform,
  press,
  tapFace,
  type,
} from '../../../dev/testing/drive-app';
import {
  goToMyTimers,
  intervals,
  openMyTimers,
  phoneWith,
  pressDeleteBehindRow,
  pressTimerAction,
} from '../../../dev/testing/drive-my-timers';
import { storedTimers } from '../../../dev/testing/launch';

const SPRINTS = intervals('Sprints');

const goToGallery = () => perform(() => router.navigate('/modes/gallery'));

async function outliveTrial(phone: Phone) {
  await perform(() => phone.isInFront.set(false));
  jest.setSystemTime(Date.now() + 15 * DAY_MS);
  await perform(() => phone.isInFront.set(true));
}

test('a first launch has no timers', async () => {
  await openApp();

  await chooseMode('My timers');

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

test('a row’s actions are scrolled into view when they appear', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockReturnValueOnce();
  await openMyTimers([SPRINTS]);
  await press('Show actions for Sprints');

  await fireEvent(screen.getByText('Edit'), 'layout');

  expect(scrollToIndex).toHaveBeenCalledWith({ index: 0, viewPosition: 0.5, animated: true });
});

test('a second tap on Duplicate does not load the timer that slides under it', async () => {
  await openMyTimers([SPRINTS]);
  await press('Show actions for Sprints');

  await press('Duplicate');

  expect(isScreenCovered()).toBe(true);
});

test('timers that fail to load say so, and can be loaded again', async () => {
  const { phone } = await openApp(phoneWith([SPRINTS]));
  phone.failing.add('load');
  await goToMyTimers();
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

test('a loaded timer shows its new version when it is edited while idle', async () => {
  await openMyTimers([SPRINTS]);
  await press(/^Sprints/);
  await goToMyTimers();

  await pressTimerAction('Sprints', 'Edit');
  await type('Block 1: seconds', '45');
  await press('Save');
  await perform(() => router.dismissTo('/'));

  expect(face()).toHaveAccessibleName('Work 1 of 8, 45 seconds left, ready');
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
    await goToGallery();

    await press('Use Plank ladder');

    expect(screen.getByText('Plank ladder (2)')).toBeVisible();
  });

  test('two quick taps on Use make one copy', async () => {
    const { phone } = await openApp();
    await goToGallery();

    await doubleTap('Use Plank ladder');

    expect(storedTimers(phone)).toHaveLength(1);
  });

  test('a tap loads a timer without saving it, even without Pro', async () => {
    const { phone } = await openApp();
    await outliveTrial(phone);
    await goToGallery();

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
    await goToGallery();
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
    await press('New timer');
    await outliveTrial(phone);

    await press('Save');

    expect(screen.getByText('Timer 1')).toBeVisible();
  });
});
