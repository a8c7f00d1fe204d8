import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import type { Routine } from '@/core/routine';
import { getTimer } from '@/state/saved-timers';

import {
  chooseScreenReaderAction,
  perform,
  pick,
  press,
  setSwitch,
  type,
} from '../../../dev/testing/drive-app';
import {
  intervals,
  openEditor,
  pause,
  pressAndPause,
  pressDeleteBehindRow,
  pressUnlessCovered,
} from '../../../dev/testing/drive-my-timers';

const WORK = { name: 'Work', durationSec: 20 };
const REST = { name: 'Rest', durationSec: 10 };
const JUMP = { name: 'Jump', durationSec: 15 };

async function edit(change: Partial<Routine> = {}) {
  const { app, phone } = await openEditor(intervals('Sprints', change));

  async function save() {
    await press('Save');
    return getTimer(app, 'timer-0')?.routine;
  }
  return { phone, save };
}

async function chooseAction(place: number, action: string) {
  await chooseScreenReaderAction(screen.getByLabelText(`Block ${place}: options`), action);
  await pause();
}

test('added blocks carry on the turns of work and rest', async () => {
  const { save } = await edit();

  await press('Add block');
  await press('Add block');

  expect((await save())?.blocks).toEqual([WORK, REST, WORK, REST]);
});

test('a duplicate comes after its block, with what was just typed', async () => {
  const { save } = await edit();
  await type('Block 1: name', 'Row');

  await pressAndPause('Block 1: options');
  await pressAndPause('Duplicate');

  expect((await save())?.blocks.map(({ name }) => name)).toEqual(['Row', 'Row', 'Rest']);
});

test.each([
  [1, [REST]],
  [2, [WORK]],
])('deleting block %i leaves only the other', async (place, left) => {
  const { save } = await edit();

  await pressAndPause(`Block ${place}: options`);
  await pressAndPause('Delete');

  expect((await save())?.blocks).toEqual(left);
});

test('the copy of the last of 12 blocks scrolls into view', async () => {
  await edit({ blocks: Array(12).fill(WORK) });
  const layOut = (element: ReturnType<typeof screen.getByText>, layout: object) =>
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  await layOut(screen.getByTestId('blocks'), { y: 100 });
  for (const row of screen.getAllByTestId('block')) await layOut(row, { height: 150 });

  await chooseAction(12, 'Duplicate');

  // The copy is at 1,900 pt, and comes to rest 40 % of the way down a window of 1,334 pt.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1366.4, animated: true });
});

test('two taps on Move up move a block twice', async () => {
  const { save } = await edit({ blocks: [WORK, REST, JUMP] });
  await pressAndPause('Block 3: options');

  await press('Move up');
  await press('Move up');

  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
  await pressAndPause('Done');
  expect((await save())?.blocks).toEqual([JUMP, WORK, REST]);
});

test('Undo brings swiped blocks back to their places, one by one', async () => {
  const blocks = [WORK, { ...REST, soundId: 'coin' }, JUMP];
  const { save } = await edit({ blocks });
  await pressDeleteBehindRow(2);
  await pressDeleteBehindRow(1);
  await pause();
  expect(screen.getByText('Deleted “Work”')).toBeVisible();

  await pressAndPause('Undo');
  await pressAndPause('Undo');

  expect((await save())?.blocks).toEqual(blocks);
});

test('a second tap on Delete does not reach the row that takes its place', async () => {
  await edit();

  await pressDeleteBehindRow(1);
  await pressUnlessCovered('Block 1: options');

  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('a second tap on a sheet’s Done does not reach Save', async () => {
  await edit();
  await pressAndPause('Block 1: options');

  await press('Done');
  await press('Save');

  expect(screen.getByLabelText('Timer name')).toBeVisible();
});

test('no name is selected on focus, which on Android would overwrite a long one', async () => {
  await edit();

  const names = screen.getAllByLabelText(/name$/);

  expect(names.filter(({ props }) => props.selectTextOnFocus)).toEqual([]);
});

test('no number has a text alignment, which on Android would stop the list scrolling', async () => {
  await edit();

  const numbers = screen.getAllByDisplayValue(/^\d+$/);

  expect(numbers.filter(({ props }) => StyleSheet.flatten(props.style).textAlign)).toEqual([]);
});

test.each([
  [{ rounds: 1 }, '“Jump” never runs, because there is only one round.'],
  [{ rounds: 8 }, 'The last round leaves out “Jump”.'],
  [{ sets: 3 }, 'The last round of each set leaves out “Jump”.'],
])('a stored timer with no rest at the end and %j says: %s', async (change, note) => {
  await edit({ blocks: [WORK, REST, JUMP], skipsLastBlock: true, ...change });

  expect(screen.getByText(note)).toBeVisible();
});

test('a screen reader moves a block by a named action', async () => {
  const { save } = await edit();

  await chooseAction(1, 'Move down');

  expect((await save())?.blocks).toEqual([REST, WORK]);
});

test('a problem moves with its block', async () => {
  const { save } = await edit();
  await type('Block 2: name', '');
  await save();

  await chooseAction(2, 'Move up');

  expect(screen.getByHintText('Enter a name.')).toHaveAccessibleName('Block 1: name');
});

test('a new order counts as an unsaved change', async () => {
  const { phone } = await edit();
  await chooseAction(1, 'Move down');

  await perform(router.back);

  expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
});

test('a timer without blocks asks for one', async () => {
  const { save } = await edit({ blocks: [WORK] });

  await chooseAction(1, 'Delete');
  await save();

  expect(screen.getByText('Add at least one block.')).toBeVisible();
});

test('"No rest at the end" says that it needs two blocks', async () => {
  await edit({ blocks: [WORK], rounds: 1 });

  await setSwitch('No rest at the end', true);

  expect(screen.getByRole('alert')).toHaveTextContent(/needs at least two blocks/);
});

test('there is no 101st block', async () => {
  await edit({ blocks: Array(100).fill(WORK) });

  expect(screen.getByText('Add block').parent).toBeDisabled();
  expect(screen.getByText('A timer holds at most 100 blocks.')).toBeVisible();
});

describe('colour and sound', () => {
  test('both are saved with the block', async () => {
    const { save } = await edit();
    await pressAndPause('Block 2: options');

    await pick('Blue');
    await press('Coin');
    await pressAndPause('Done');

    expect((await save())?.blocks).toEqual([
      WORK,
      { ...REST, colorHex: '#3D9BFF', soundId: 'coin' },
    ]);
  });

  test('the colours name the setting that puts them on the digits, while it is off', async () => {
    await edit();

    await pressAndPause('Block 1: options');

    expect(screen.getByText(/switch on “Colour by phase”/)).toBeVisible();
  });

  test('a block’s own sound shows on its row', async () => {
    await edit({ blocks: [{ ...WORK, soundId: 'none' }, REST] });

    expect(screen.getByLabelText(/^Sound at its end/)).toHaveTextContent('None');
  });

  test('an added block does not inherit a sound', async () => {
    const { save } = await edit({ blocks: [{ ...WORK, soundId: 'none' }, REST] });

    await press('Add block');

    expect((await save())?.blocks[2]).toEqual(WORK);
  });

  test('a sound plays when it is picked', async () => {
    const { phone } = await edit();
    await pressAndPause('Block 1: options');

    await press('Sonar');

    expect(phone.sounds).toEqual(['sonar']);
  });

  test('a block can go back to the sound of Settings', async () => {
    const { save } = await edit({ blocks: [{ ...WORK, soundId: 'coin' }] });
    await pressAndPause('Block 1: options');

    await press('As in Settings');
    await pressAndPause('Done');

    expect(screen.queryByText('Coin')).toBeNull();
    expect((await save())?.blocks).toEqual([WORK]);
  });

  test('a block does not inherit the sound of the one whose place it takes', async () => {
    const { save } = await edit({ blocks: [{ ...WORK, soundId: 'coin' }, REST] });

    await chooseAction(1, 'Delete');

    expect(screen.queryByText('Coin')).toBeNull();
    expect((await save())?.blocks).toEqual([REST]);
  });
});

describe('around the rounds', () => {
  test.each([
    ['No rest at the end', '03:50'],
    ['Warm-up', '05:00'],
    ['Cool-down', '05:00'],
  ])('%s makes 04:00 into %s', async (option, total) => {
    await edit();

    await setSwitch(option, true);

    expect(screen.getByText(total)).toBeVisible();
  });

  test('a saved warm-up can be switched off', async () => {
    const { save } = await edit({ warmUp: { name: 'Jog', durationSec: 300 } });

    await setSwitch('Warm-up', false);
    await pause();

    expect(await save()).toEqual(intervals('Sprints').routine);
  });

  test('a cool-down switched off and on again keeps what was typed', async () => {
    const { save } = await edit();
    await setSwitch('Cool-down', true);
    await type('Cool-down: name', 'Stretch');

    await setSwitch('Cool-down', false);
    await pause();
    await setSwitch('Cool-down', true);

    expect((await save())?.coolDown).toEqual({
      name: 'Stretch',
      durationSec: 60,
      colorHex: '#3D9BFF',
    });
  });
});

describe('sets', () => {
  test('a second set brings a minute’s rest with it', async () => {
    const { save } = await edit();

    await press('One set more');

    expect(await save()).toMatchObject({ sets: 2, setRest: { name: 'Recover', durationSec: 60 } });
  });

  test('the rest can be switched off', async () => {
    await edit({ sets: 2, setRest: JUMP });

    await setSwitch('Rest between sets', false);

    expect(screen.getByText('08:00')).toBeVisible();
  });

  test('going back to one set leaves no hidden rest that could refuse Save', async () => {
    const { save } = await edit({ sets: 2, setRest: JUMP });
    await type('Rest between sets: name', '');

    await pressAndPause('One set fewer');

    expect(await save()).toEqual(intervals('Sprints').routine);
  });
});

test.each([
  [/^Short gap/, { hasGaps: true, waitsForTap: false }],
  [/^Wait for a tap/, { hasGaps: false, waitsForTap: true }],
])('%s between phases is saved', async (choice, saved) => {
  const { save } = await edit();

  await pressAndPause(/^Between phases ?No gap$/);
  await pressAndPause(choice);

  expect(await save()).toMatchObject(saved);
});

describe('warnings', () => {
  const TALK = { name: 'Talk', durationSec: 1200 };
  const warning = (time: string) => screen.getByLabelText(`Warn ${time} before the end`);

  test.each([
    ['a second time is added', [300], [300, 60]],
    ['a third time replaces the one ticked first', [600, 300], [300, 60]],
    ['a ticked time is unticked', [45, 60], [45]],
  ])('%s', async (_case, warningsSec, saved) => {
    const { save } = await edit({ blocks: [TALK], warningsSec });
    await pressAndPause(/^Warnings/);

    await fireEvent.press(warning('1 minute'));
    await pressAndPause('Done');

    expect((await save())?.warningsSec).toEqual(saved);
  });

  test('a time that no phase is longer than can’t be chosen', async () => {
    await edit();

    await pressAndPause(/^Warnings/);

    expect(warning('30 seconds')).toBeDisabled();
  });

  test('the editor says so when the phases become too short for a warning', async () => {
    await edit({ blocks: [TALK], warningsSec: [300] });

    await type('Block 1: minutes', '5');

    expect(screen.getByText('No phase is longer than 05:00.')).toBeVisible();
  });
});

describe('adding several blocks', () => {
  test('they come after the person’s own blocks', async () => {
    const { save } = await edit();
    await pressAndPause('Add several…');

    await type('Names, one on each line', 'Row');
    await pressAndPause('Add');

    expect((await save())?.blocks.map(({ name }) => name)).toEqual(['Work', 'Rest', 'Row', 'Rest']);
  });

  test('a name that is too long is named, and the list stays as typed', async () => {
    await edit();
    await pressAndPause('Add several…');

    await type('Names, one on each line', 'Bulgarian split squats');
    await press('Add');

    expect(
      screen.getByHintText('“Bulgarian split squats” has more than 20 characters.'),
    ).toHaveDisplayValue('Bulgarian split squats');
  });
});
