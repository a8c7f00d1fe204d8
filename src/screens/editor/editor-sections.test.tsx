import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { AddSeveral } from './add-several';
import { BlockList } from './block-list';
import { BlockRow } from './block-row';
import { BlockSheet } from './block-sheet';
import { PhaseOptions } from './phase-options';
import { RoundsSection, SetsSection, WarmUpAndCoolDown } from './routine-sections';
import { TimerNameField } from './timer-name-field';
import { Toolbar } from './toolbar';
import {
  chooseScreenReaderAction,
  isScreenCovered,
  pick,
  press,
  setSwitch,
  type,
  wait,
} from '../../../dev/testing/drive-app';
import { intervals, pressDeleteBehindRow } from '../../../dev/testing/drive-my-timers';
import { renderSections, type SectionProps } from '../../../dev/testing/render-editor-sections';

const WORK = { name: 'Work', durationSec: 20 };
const REST = { name: 'Rest', durationSec: 10 };
const JUMP = { name: 'Jump', durationSec: 15 };

function NameField({ form }: SectionProps) {
  return <TimerNameField form={form} defaultName="Timer 1" />;
}

function FirstRow({ form }: SectionProps) {
  return <BlockRow form={form} path="routine.blocks.0" title="Block 1" onOpenOptions={jest.fn()} />;
}

function FirstSheet({ form }: SectionProps) {
  return <BlockSheet form={form} path="routine.blocks.0" onClose={jest.fn()} />;
}

function problems() {
  return screen.queryAllByRole('alert').map((alert) => alert.children.join(''));
}

async function chooseAction(place: number, action: string) {
  await chooseScreenReaderAction(screen.getByLabelText(`Block ${place}: options`), action);
}

test('added blocks carry on the turns of work and rest', async () => {
  const { save } = await renderSections([Toolbar]);

  await press('Add block');
  await press('Add block');

  expect((await save())?.blocks).toEqual([WORK, REST, WORK, REST]);
});

test('a duplicate comes after its block, with what was just typed', async () => {
  const { save } = await renderSections([BlockList]);
  await type('Block 1: name', 'Row');

  await press('Block 1: options');
  await press('Duplicate');

  expect((await save())?.blocks.map(({ name }) => name)).toEqual(['Row', 'Row', 'Rest']);
});

test.each([
  [1, [REST]],
  [2, [WORK]],
])('deleting block %i leaves only the other', async (place, left) => {
  const { save } = await renderSections([BlockList]);

  await press(`Block ${place}: options`);
  await press('Delete');

  expect((await save())?.blocks).toEqual(left);
});

test('the copy of the last block scrolls into view', async () => {
  await renderSections([BlockList], { blocks: [WORK, REST, JUMP] });
  const layOut = (element: ReturnType<typeof screen.getByText>, layout: object) =>
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  await layOut(screen.getByTestId('blocks'), { y: 100 });
  for (const row of screen.getAllByTestId('block')) await layOut(row, { height: 600 });

  await chooseAction(3, 'Duplicate');

  // The copy is at 1,900 pt, and comes to rest 40 % of the way down a window of 1,334 pt.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1366.4, animated: true });
});

test('two taps on Move up move a block twice', async () => {
  const { save } = await renderSections([BlockList], { blocks: [WORK, REST, JUMP] });
  await press('Block 3: options');

  await press('Move up');
  await press('Move up');

  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
  await press('Done');
  expect((await save())?.blocks).toEqual([JUMP, WORK, REST]);
});

test('Undo brings swiped blocks back to their places, one by one', async () => {
  const blocks = [WORK, { ...REST, soundId: 'coin' }, JUMP];
  const { save } = await renderSections([BlockList, Toolbar], { blocks });
  await pressDeleteBehindRow(2);
  await pressDeleteBehindRow(1);
  expect(screen.getByText('Deleted “Work”')).toBeVisible();

  await press('Undo');
  await press('Undo');

  expect((await save())?.blocks).toEqual(blocks);
});

test('a second tap on Delete does not reach the row that takes its place', async () => {
  await renderSections([BlockList]);

  await pressDeleteBehindRow(1);

  expect(isScreenCovered()).toBe(true);
});

test('no name is selected on focus, which on Android would overwrite a long one', async () => {
  await renderSections([NameField, FirstRow]);

  const names = screen.getAllByLabelText(/name$/);

  expect(names.filter(({ props }) => props.selectTextOnFocus)).toEqual([]);
});

test('no number has a text alignment, which on Android would stop the list scrolling', async () => {
  await renderSections([FirstRow, RoundsSection]);

  const numbers = screen.getAllByDisplayValue(/^\d+$/);

  expect(numbers.filter(({ props }) => StyleSheet.flatten(props.style).textAlign)).toEqual([]);
});

test('a stored timer whose last block never runs says so', async () => {
  await renderSections([RoundsSection], {
    blocks: [WORK, REST, JUMP],
    rounds: 1,
    skipsLastBlock: true,
  });

  expect(screen.getByText(/“Jump”, never runs/)).toBeVisible();
});

test('a screen reader moves a block by a named action', async () => {
  const { save } = await renderSections([BlockList]);

  await chooseAction(1, 'Move down');

  expect((await save())?.blocks).toEqual([REST, WORK]);
});

test('a problem moves with its block', async () => {
  const { save } = await renderSections([BlockList]);
  await type('Block 2: name', '');
  await save();

  await chooseAction(2, 'Move up');

  expect(screen.getByHintText('Enter a name.')).toHaveAccessibleName('Block 1: name');
});

test('a timer without blocks asks for one', async () => {
  const { save } = await renderSections([BlockList], { blocks: [WORK] });

  await chooseAction(1, 'Delete');
  await save();

  expect(screen.getByText('Add at least one block.')).toBeVisible();
});

test('"No rest at the end" says that it needs two blocks', async () => {
  await renderSections([RoundsSection], { blocks: [WORK], rounds: 1 });

  await setSwitch('No rest at the end', true);

  expect(screen.getByRole('alert')).toHaveTextContent(/needs at least two blocks/);
});

test('there is no 101st block', async () => {
  await renderSections([Toolbar], { blocks: Array(100).fill(WORK) });

  expect(screen.getByRole('button', { name: 'Add block' })).toBeDisabled();
  expect(screen.getByText('A timer holds at most 100 blocks.')).toBeVisible();
});

describe('colour and sound', () => {
  test('both are saved with the block', async () => {
    const { save } = await renderSections([BlockList]);
    await press('Block 2: options');

    await pick('Blue');
    await press('Coin');
    await press('Done');

    expect((await save())?.blocks).toEqual([
      WORK,
      { ...REST, colorHex: '#3D9BFF', soundId: 'coin' },
    ]);
  });

  test('the colours name the setting that puts them on the digits, while it is off', async () => {
    await renderSections([FirstSheet]);

    expect(screen.getByText(/switch on “Colour by phase”/)).toBeVisible();
  });

  test('a block’s own sound shows on its row', async () => {
    await renderSections([FirstRow], { blocks: [{ ...WORK, soundId: 'none' }, REST] });

    expect(screen.getByLabelText(/^Sound at its end/)).toHaveTextContent('None');
  });

  test('a sound plays when it is picked', async () => {
    const { phone } = await renderSections([FirstSheet]);

    await press('Sonar');

    expect(phone.sounds).toEqual(['sonar']);
  });

  test('a block can go back to the sound of Settings', async () => {
    const { save } = await renderSections([FirstRow, FirstSheet], {
      blocks: [{ ...WORK, soundId: 'coin' }],
    });

    await press('As in Settings');

    expect(screen.queryByLabelText('Sound at its end: Coin')).toBeNull();
    expect((await save())?.blocks).toEqual([WORK]);
  });

  test('a block does not inherit the sound of the one whose place it takes', async () => {
    const { save } = await renderSections([BlockList], {
      blocks: [{ ...WORK, soundId: 'coin' }, REST],
    });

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
    await renderSections([RoundsSection, WarmUpAndCoolDown, Toolbar]);

    await setSwitch(option, true);

    expect(screen.getByText(total)).toBeVisible();
  });

  test('a saved warm-up can be switched off', async () => {
    const { save } = await renderSections([WarmUpAndCoolDown], {
      warmUp: { name: 'Jog', durationSec: 300 },
    });

    await setSwitch('Warm-up', false);

    expect(await save()).toEqual(intervals('Sprints').routine);
  });

  test('a cool-down switched off and on again keeps what was typed', async () => {
    const { save } = await renderSections([WarmUpAndCoolDown]);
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

describe('sets', () => {
  test('a second set brings a minute’s rest with it', async () => {
    const { save } = await renderSections([SetsSection]);

    await press('One set more');

    expect(await save()).toMatchObject({ sets: 2, setRest: { name: 'Recover', durationSec: 60 } });
  });

  test('the rest can be switched off', async () => {
    await renderSections([SetsSection, Toolbar], { sets: 2, setRest: JUMP });

    await setSwitch('Rest between sets', false);

    expect(screen.getByText('08:00')).toBeVisible();
  });

  test('a rest that is off stays off while 12 sets are typed, digit by digit', async () => {
    const { save } = await renderSections([SetsSection], { sets: 3 });

    await type('Sets', '1');
    await type('Sets', '12');

    expect(await save()).toEqual(intervals('Sprints', { sets: 12 }).routine);
  });

  test('going back to one set leaves no hidden rest that could refuse Save', async () => {
    const { save } = await renderSections([SetsSection], { sets: 2, setRest: JUMP });
    await type('Rest between sets: name', '');

    await press('One set fewer');

    expect(await save()).toEqual(intervals('Sprints').routine);
  });
});

test.each([
  [/^Short gap/, { hasGaps: true, waitsForTap: false }],
  [/^Wait for a tap/, { hasGaps: false, waitsForTap: true }],
])('%s between phases is saved', async (choice, saved) => {
  const { save } = await renderSections([PhaseOptions]);

  await press(/^Between phases ?No gap$/);
  await press(choice);

  expect(await save()).toMatchObject(saved);
});

describe('warnings', () => {
  const TALK = { name: 'Talk', durationSec: 1200 };
  const warning = (time: string) => screen.getByLabelText(`Warn ${time} before the end`);

  async function openWarnings(warningsSec: number[] = []) {
    const rendered = await renderSections([PhaseOptions], { blocks: [TALK], warningsSec });
    await press(/^Warnings/);
    return rendered;
  }

  test('a ticked time is saved', async () => {
    const { save } = await openWarnings([300]);

    await fireEvent.press(warning('1 minute'));

    expect((await save())?.warningsSec).toEqual([300, 60]);
  });

  test('any two times can be typed', async () => {
    const { save } = await openWarnings();

    await type('Warning 1: minutes', '2');
    await type('Warning 1: seconds', '30');
    await type('Warning 2: seconds', '45');

    expect((await save())?.warningsSec).toEqual([150, 45]);
  });

  test('unticking a time clears the field that it was typed in', async () => {
    await openWarnings();
    await type('Warning 1: minutes', '1');

    await fireEvent.press(warning('1 minute'));

    expect(screen.getByLabelText('Warning 1: minutes')).toHaveDisplayValue('00');
  });

  test.each([
    ['20', 'Enter less than 20:00.'],
    ['2.5', 'Use whole numbers for minutes and seconds.'],
  ])('%s typed minutes get: %s', async (text, problem) => {
    await openWarnings();

    await type('Warning 1: minutes', text);

    expect(problems()).toEqual([problem]);
  });

  test('a time that no phase is longer than can’t be chosen', async () => {
    await renderSections([PhaseOptions]);

    await press(/^Warnings/);

    expect(warning('30 seconds')).toBeDisabled();
  });

  test('the editor says so when the phases become too short for a warning', async () => {
    await renderSections([FirstRow, PhaseOptions], { blocks: [TALK], warningsSec: [300] });

    await type('Block 1: minutes', '5');

    expect(screen.getByText('No phase is longer than 05:00.')).toBeVisible();
  });
});

describe('adding several blocks', () => {
  test('they come after the person’s own blocks', async () => {
    const { save } = await renderSections([AddSeveral]);
    await press('Add several…');

    await type('Names, one on each line', 'Row');
    await press('Add');

    expect((await save())?.blocks.map(({ name }) => name)).toEqual(['Work', 'Rest', 'Row', 'Rest']);
  });

  test('a name that is too long is named, and the list stays as typed', async () => {
    await renderSections([AddSeveral]);
    await press('Add several…');

    await type('Names, one on each line', 'Bulgarian split squats');
    await press('Add');

    expect(
      screen.getByHintText('“Bulgarian split squats” has more than 20 characters.'),
    ).toHaveDisplayValue('Bulgarian split squats');
  });
});

describe('typing', () => {
  test('the total follows each keystroke, gaps included', async () => {
    await renderSections([FirstRow, Toolbar], { hasGaps: true });

    await type('Block 1: minutes', '1');

    expect(screen.getByText('12:22')).toBeVisible();
  });

  test('a key held down leaves the total unknown', async () => {
    await renderSections([FirstRow, Toolbar]);

    await type('Block 1: minutes', '9'.repeat(25));

    expect(screen.queryByLabelText(/in total$/)).toBeNull();
  });

  test('90 seconds become 1 and 30 when the field is left', async () => {
    await renderSections([FirstRow]);

    await type('Block 1: seconds', '90');
    await fireEvent(screen.getByLabelText('Block 1: seconds'), 'blur');
    await wait(100);

    expect(screen.getByLabelText('Block 1: minutes')).toHaveDisplayValue('01');
    expect(screen.getByLabelText('Block 1: seconds')).toHaveDisplayValue('30');
  });

  test('90 seconds stay as typed while the minutes are put right', async () => {
    await renderSections([FirstRow]);
    await type('Block 1: seconds', '90');

    await fireEvent(screen.getByLabelText('Block 1: seconds'), 'blur');
    await fireEvent(screen.getByLabelText('Block 1: minutes'), 'focus');
    await wait(100);

    expect(screen.getByLabelText('Block 1: seconds')).toHaveDisplayValue('90');
  });

  test('stepping stops at 99 rounds', async () => {
    await renderSections([RoundsSection]);
    await type('Rounds', '98');

    await press('One round more');
    await press('One round more');

    expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('99');
  });

  test('a pasted 1:30 is saved without leaving the field', async () => {
    const { save } = await renderSections([FirstRow]);

    await type('Block 1: minutes', '1:30');

    expect((await save())?.blocks[0]?.durationSec).toBe(90);
  });
});

describe('a refused Save', () => {
  test.each([
    ['Timer name', 'x'.repeat(41), 'Use at most 40 characters.', NameField],
    ['Block 1: name', 'x'.repeat(21), 'Use at most 20 characters.', FirstRow],
    ['Block 1: minutes', '1.5', 'Use whole numbers for minutes and seconds.', FirstRow],
    ['Rounds', '', 'Enter 1 to 99 rounds.', RoundsSection],
    ['Rounds', '100', 'Enter 1 to 99 rounds.', RoundsSection],
  ])('keeps %s as "%s" and says: %s', async (label, text, problem, section) => {
    const { save } = await renderSections([section, Toolbar]);

    await type(label, text);
    await save();

    expect(problems()).toEqual([problem, 'Not saved yet. Check the marked fields.']);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('stops complaining as soon as the field is put right', async () => {
    const { save } = await renderSections([FirstRow, Toolbar]);
    await type('Block 1: seconds', '4');
    await save();

    await type('Block 1: seconds', '40');

    expect(problems()).toEqual([]);
  });

  test('names the limit of 24 hours', async () => {
    const { save } = await renderSections([FirstRow, Toolbar], { rounds: 24 });

    await type('Block 1: minutes', '60');
    await save();

    expect(problems()).toEqual([
      'A timer lasts at most 24 hours. Use fewer rounds or shorter blocks.',
    ]);
  });
});
