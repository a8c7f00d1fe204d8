import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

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
import { intervals, openEditor } from '../../../dev/testing/drive-my-timers';

const WORK = { name: 'Work', durationSec: 20 };
const REST = { name: 'Rest', durationSec: 10 };

async function edit(change: Partial<Routine> = {}) {
  const { app, phone } = await openEditor(intervals('Sprints', change));

  async function save() {
    await press('Save');
    return getTimer(app, 'timer-0')?.routine;
  }
  return { phone, save };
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

  await press('Block 1: options');
  await press('Duplicate');

  expect((await save())?.blocks.map(({ name }) => name)).toEqual(['Row', 'Row', 'Rest']);
});

test.each([
  [1, [REST]],
  [2, [WORK]],
])('deleting block %i leaves only the other', async (place, left) => {
  const { save } = await edit();

  await press(`Block ${place}: options`);
  await press('Delete');

  expect((await save())?.blocks).toEqual(left);
});

test('a screen reader moves a block by a named action', async () => {
  const { save } = await edit();

  await chooseScreenReaderAction(screen.getByLabelText('Reorder block 1'), 'Move down');

  expect((await save())?.blocks).toEqual([REST, WORK]);
});

test('a problem moves with its block', async () => {
  const { save } = await edit();
  await type('Block 2: name', '');
  await save();

  await chooseScreenReaderAction(screen.getByLabelText('Reorder block 2'), 'Move up');

  expect(screen.getByHintText('Enter a name.')).toHaveAccessibleName('Block 1: name');
});

test('a new order counts as an unsaved change', async () => {
  const { phone } = await edit();
  await chooseScreenReaderAction(screen.getByLabelText('Reorder block 1'), 'Move down');

  await perform(router.back);

  expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
});

test('a timer without blocks asks for one', async () => {
  const { save } = await edit({ blocks: [WORK] });

  await chooseScreenReaderAction(screen.getByLabelText('Reorder block 1'), 'Delete');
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
    await press('Block 2: options');

    await pick('Blue');
    await pick('Coin');

    expect((await save())?.blocks).toEqual([
      WORK,
      { ...REST, colorHex: '#3D9BFF', soundId: 'coin' },
    ]);
  });

  test('the colours name the setting that puts them on the digits, while it is off', async () => {
    await edit();

    await press('Block 1: options');

    expect(screen.getByText(/switch on “Colour by phase”/)).toBeVisible();
  });

  test('a sound plays when it is picked', async () => {
    const { phone } = await edit();
    await press('Block 1: options');

    await pick('Sonar');

    expect(phone.sounds).toEqual(['sonar']);
  });

  test('a block can go back to the sound of Settings', async () => {
    const { save } = await edit({ blocks: [{ ...WORK, soundId: 'coin' }] });
    await press('Block 1: options');

    await pick('As in Settings');

    expect(screen.getByRole('radio', { name: 'As in Settings' })).toBeChecked();
    expect((await save())?.blocks).toEqual([WORK]);
  });

  test('a block does not inherit the sound of the one whose place it takes', async () => {
    const { save } = await edit({ blocks: [{ ...WORK, soundId: 'coin' }, REST] });

    await chooseScreenReaderAction(screen.getByLabelText('Reorder block 1'), 'Delete');
    await press('Block 1: options');

    expect(screen.getByRole('radio', { name: 'As in Settings' })).toBeChecked();
    expect((await save())?.blocks).toEqual([REST]);
  });
});

describe('around the rounds', () => {
  test.each([
    ['Gaps between blocks', '04:22'],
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

    expect(await save()).toEqual(intervals('Sprints').routine);
  });

  test('a cool-down switched off and on again keeps what was typed', async () => {
    const { save } = await edit();
    await setSwitch('Cool-down', true);
    await type('Cool-down: name', 'Stretch');

    await setSwitch('Cool-down', false);
    await setSwitch('Cool-down', true);

    expect((await save())?.coolDown).toEqual({
      name: 'Stretch',
      durationSec: 60,
      colorHex: '#3D9BFF',
    });
  });
});
