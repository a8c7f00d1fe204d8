import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/core/time';

import {
  chooseMode,
  chooseScreenReaderAction,
  doubleTap,
  face,
  openApp,
  perform,
  press,
  pressAtOnce,
  setSwitch,
  skipAhead,
  tapFace,
  type,
} from '../../../dev/testing/drive-app';
import {
  intervals,
  openEditor,
  openMyTimers,
  goToMyTimers,
} from '../../../dev/testing/drive-my-timers';
import { storedTimers } from '../../../dev/testing/launch';
import { POMODORO } from '../../../dev/testing/timers';

/** With a single block, the editor opens sooner. */
const SLIDES = intervals('Slides', { blocks: [{ name: 'Slide', durationSec: 20 }] });

test('three blocks for two rounds survive a kill, and run as six phases', async () => {
  const { phone, kill } = await openMyTimers();
  await press('New timer');
  await type('Timer name', 'Circuit');
  await press('Add block');
  await type('Block 3: name', 'Stretch');
  await type('Block 3: seconds', '5');
  await type('Rounds', '2');
  await press('Save');
  await kill();

  await openApp(phone);
  await chooseMode('My timers');
  await press(/^Circuit/);
  await tapFace();
  const phases = [];
  for (const seconds of [30, 15, 5, 30, 15, 5]) {
    phases.push(face().props['aria-label']);
    await skipAhead(seconds * 1000 + 1500);
  }

  expect(phases).toEqual([
    'Work 1 of 2, 30 seconds left, running',
    'Rest 1 of 2, 15 seconds left, running',
    'Stretch 1 of 2, 5 seconds left, running',
    'Work 2 of 2, 30 seconds left, running',
    'Rest 2 of 2, 15 seconds left, running',
    'Stretch 2 of 2, 5 seconds left, running',
  ]);
  expect(face()).toHaveAccessibleName(/finished/i);
});

describe('from New timer to Save, with each field counted as a tap', () => {
  async function countTaps(taps: (() => Promise<void>)[]) {
    for (const tap of taps) await tap();
    return taps.length;
  }

  test('three Tabatas take 10 taps', async () => {
    await openMyTimers();

    const taps = await countTaps([
      () => press('New timer'),
      () => type('Timer name', 'Three Tabatas'),
      () => type('Block 1: seconds', '20'),
      () => type('Block 2: seconds', '10'),
      () => type('Rounds', '8'),
      () => setSwitch('No rest at the end', true),
      () => type('Sets', '3'),
      () => press(/^Between phases/),
      () => press(/^No gap/),
      () => press('Save'),
    ]);

    expect(taps).toBe(10);
    expect(screen.getByRole('button', { name: /^Three Tabatas/ })).toHaveTextContent(/13:30/);
  });

  test('a circuit of 12 named exercises with rests takes 12 taps', async () => {
    const { phone } = await openMyTimers();
    const names = Array.from({ length: 12 }, (_, index) => `Exercise ${index + 1}`);

    const taps = await countTaps([
      () => press('New timer'),
      () => type('Timer name', 'Circuit'),
      () => press('Add several…'),
      () => type('Each block: seconds', '40'),
      () => type('Rest after each: seconds', '10'),
      () => type('Names, one on each line', names.join('\n')),
      () => press('Add'),
      () => type('Rounds', '1'),
      () => setSwitch('No rest at the end', true),
      () => press(/^Between phases/),
      () => press(/^No gap/),
      () => press('Save'),
    ]);

    const blocks = names.flatMap((name) => [
      { name, durationSec: 40 },
      { name: 'Rest', durationSec: 10 },
    ]);
    expect(taps).toBe(12);
    expect(storedTimers(phone)).toMatchObject([
      { name: 'Circuit', routine: { blocks, rounds: 1, skipsLastBlock: true, hasGaps: false } },
    ]);
  });
});

test('two quick taps on Save make one timer', async () => {
  await openEditor();

  await doubleTap('Save');

  expect(screen.getAllByRole('button', { name: /^Timer 1/ })).toHaveLength(1);
});

test('a new timer that is left unnamed is saved under the name that its field suggests', async () => {
  const { phone } = await openMyTimers([intervals('Timer 1')]);
  await press('New timer');
  expect(screen.getByPlaceholderText('Timer 2')).toHaveDisplayValue('');

  await press('Save');

  expect(storedTimers(phone)).toMatchObject([{ name: 'Timer 1' }, { name: 'Timer 2' }]);
});

test('a refused Save stores nothing', async () => {
  const { phone } = await openEditor(SLIDES);
  await type('Rounds', '');

  await press('Save');

  expect(screen.getByText('Not saved yet. Check the marked fields.')).toBeVisible();
  expect(storedTimers(phone)).toMatchObject([SLIDES]);
});

test.each([
  ['Done', 'Save', /^Between phases/],
  ['Cancel', 'Close', /^Add several/],
])('a second tap on a sheet’s %s does not reach %s', async (button, beneath, sheet) => {
  await openEditor(SLIDES);
  await press(sheet);

  await press(button);
  await pressAtOnce(beneath);

  expect(screen.getByLabelText('Timer name')).toBeVisible();
});

test('a keystroke re-renders only its own row', async () => {
  await openEditor();
  const fields = screen.getAllByLabelText(/name$|^Rounds$|^Sets$/);
  // React gives an element new props whenever its parent renders.
  const propsBefore = fields.map(({ props }) => props);

  await type('Block 1: seconds', '20');

  const rendered = fields.filter(({ props }, index) => props !== propsBefore[index]);
  expect(rendered.map(({ props }) => props['aria-label'])).toEqual(['Block 1: name']);
});

test('a timer that the phone fails to store is reported, and stored on a second try', async () => {
  const { phone } = await openEditor();
  phone.failing.add('save');
  await press('Save');

  phone.failing.clear();
  await press('Try again');

  expect(phone.disk.getItem('timers')).toContain('Timer 1');
});

describe('leaving', () => {
  test('an untouched editor closes without a question', async () => {
    const { phone } = await openEditor(SLIDES);

    await perform(router.back);

    expect(phone.questions).toEqual([]);
    expect(screen.queryByLabelText('Timer name')).toBeNull();
  });

  test.each([
    ['going back', () => router.back()],
    ['a link that starts a timer', () => router.navigate('/start?mode=pomodoro')],
    ['a jump to the face', () => router.dismissTo('/')],
  ])('%s asks first, and Keep editing keeps the changes', async (_way, leave) => {
    const { phone } = await openEditor(SLIDES);
    await type('Timer name', 'Yoga');
    phone.confirms = false;

    await perform(leave);

    expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Yoga');
  });

  test('a new order of blocks counts as an unsaved change', async () => {
    const { phone } = await openEditor();
    await chooseScreenReaderAction(screen.getByLabelText('Block 1: options'), 'Move down');

    await perform(router.back);

    expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
  });

  test('Save asks nothing', async () => {
    const { phone } = await openEditor(SLIDES);
    await type('Timer name', 'Yoga');

    await press('Save');

    expect(phone.questions).toEqual([]);
  });

  test('Discard leaves the saved timer as it was', async () => {
    const { phone } = await openEditor(SLIDES);
    await type('Block 1: seconds', '45');

    await perform(router.back);

    expect(screen.queryByLabelText('Timer name')).toBeNull();
    expect(storedTimers(phone)).toMatchObject([SLIDES]);
  });

  test('a link to a timer that is gone leads to My timers', async () => {
    await openApp();

    await perform(() => router.navigate('/editor?id=gone'));

    expect(screen.getByText('No custom timers yet')).toBeVisible();
  });
});

describe('when the app is killed', () => {
  async function killWhileEditing() {
    const opened = await openEditor(SLIDES);
    await type('Block 1: seconds', '45');
    await opened.kill();
    opened.phone.confirms = false;
    return opened.phone;
  }

  test('the next launch offers the draft, even one that could not be saved yet', async () => {
    const { phone, kill } = await openEditor();
    await type('Timer name', 'Yoga');
    await type('Block 1: name', '');
    await type('Rounds', '');
    await press('Add block');
    await kill();
    phone.confirms = false;

    await openApp(phone);

    expect(phone.questions).toMatchObject([{ title: 'Unsaved changes to “Yoga”' }]);
    expect(screen.getByLabelText('Block 1: name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Block 3: seconds')).toHaveDisplayValue('30');
  });

  test('names that were typed but not yet added are still there', async () => {
    const { phone, kill } = await openEditor(SLIDES);
    await press('Add several…');
    await type('Names, one on each line', 'Intro\nDemo');
    await kill();
    phone.confirms = false;

    await openApp(phone);
    await press('Add several…');

    expect(screen.getByLabelText('Names, one on each line')).toHaveDisplayValue('Intro\nDemo');
  });

  test('the draft of a saved timer replaces it, even if the trial has ended since', async () => {
    const phone = await killWhileEditing();
    jest.setSystemTime(Date.now() + 15 * DAY_MS);
    await openApp(phone);

    await press('Save');

    expect(storedTimers(phone).map(({ routine }) => routine.blocks[0]?.durationSec)).toEqual([45]);
  });

  test('a reopened draft is not closed without a question', async () => {
    const { phone } = await openApp(await killWhileEditing());

    await perform(router.back);

    expect(phone.questions.at(-1)).toMatchObject({ title: 'Discard your changes?' });
  });

  test('a draft that is discarded at launch is gone', async () => {
    const phone = await killWhileEditing();
    phone.confirms = true;

    await openApp(phone);
    await goToMyTimers();

    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  test('a running timer is not interrupted, and the draft waits in My timers', async () => {
    const { app, phone, kill } = await openEditor(SLIDES);
    await type('Timer name', 'Yoga');
    await perform(() => app.run.load(POMODORO));
    await perform(() => app.run.toggle());
    await kill();

    await openApp(phone);
    await goToMyTimers();
    await press(/^Yoga ?Unsaved changes$/);

    expect(phone.questions).toEqual([]);
    expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Yoga');
  });

  test.each([
    ['saved', () => press('Save')],
    ['discarded', () => perform(router.back)],
    ['typed back', () => type('Timer name', 'Slides')],
  ])('a change that was %s is not offered', async (_way, finish) => {
    const { phone, kill } = await openEditor(SLIDES);
    await type('Timer name', 'Yoga');
    await finish();
    await kill();
    phone.questions.length = 0;

    await openApp(phone);

    expect(phone.questions).toEqual([]);
  });
});
