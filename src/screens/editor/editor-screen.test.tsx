import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/core/time';

import {
  chooseMode,
  doubleTap,
  face,
  openApp,
  perform,
  press,
  setSwitch,
  tapFace,
  type,
  wait,
} from '../../../dev/testing/drive-app';
import {
  intervals,
  openEditor,
  openMyTimers,
  pause,
  pressAndPause,
  pressTimerAction,
} from '../../../dev/testing/drive-my-timers';
import { storedTimers } from '../../../dev/testing/launch';
import { POMODORO } from '../../../dev/testing/timers';

function problems() {
  return screen.queryAllByRole('alert').map((alert) => alert.children.join(''));
}

test('three blocks for two rounds survive a kill, and run as six phases', async () => {
  const { phone, kill } = await openMyTimers();
  await pressAndPause('New timer');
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
    await wait(seconds * 1000 + 1500);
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
    for (const tap of taps) {
      await tap();
      await pause();
    }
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

test('a new timer gets a name that no other has', async () => {
  await openMyTimers([intervals('Timer 1')]);

  await pressAndPause('New timer');

  expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Timer 2');
});

test('two quick taps on Save make one timer', async () => {
  await openEditor();

  await doubleTap('Save');

  expect(screen.getAllByRole('button', { name: /^Timer 1/ })).toHaveLength(1);
});

describe('typing', () => {
  test('the total follows each keystroke, gaps included', async () => {
    await openEditor();

    await type('Block 1: minutes', '1');

    expect(screen.getByText('08:58')).toBeVisible();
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

  test('a key held down leaves the total open', async () => {
    await openEditor();

    await type('Block 1: minutes', '9'.repeat(25));

    expect(screen.queryByLabelText(/in total$/)).toBeNull();
  });

  test('90 seconds become 1 and 30 when the field is left', async () => {
    await openEditor();

    await type('Block 1: seconds', '90');
    await fireEvent(screen.getByLabelText('Block 1: seconds'), 'blur');
    await wait(100);

    expect(screen.getByLabelText('Block 1: minutes')).toHaveDisplayValue('01');
    expect(screen.getByLabelText('Block 1: seconds')).toHaveDisplayValue('30');
  });

  test('90 seconds stay as typed while the minutes are put right', async () => {
    await openEditor();
    await type('Block 1: seconds', '90');

    await fireEvent(screen.getByLabelText('Block 1: seconds'), 'blur');
    await fireEvent(screen.getByLabelText('Block 1: minutes'), 'focus');
    await wait(100);

    expect(screen.getByLabelText('Block 1: seconds')).toHaveDisplayValue('90');
  });

  test('a pasted 1:30 is saved without leaving the field', async () => {
    await openEditor();

    await type('Block 1: minutes', '1:30');
    await press('Save');

    expect(screen.getByText('Work 01:30 · Rest 00:15 · 5 rounds')).toBeVisible();
  });

  test('stepping stops at 99 rounds', async () => {
    await openEditor();
    await type('Rounds', '98');

    await press('One round more');
    await press('One round more');

    expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('99');
  });
});

describe('a refused Save', () => {
  test.each([
    ['Timer name', '   ', 'Enter a name.'],
    ['Timer name', 'x'.repeat(41), 'Use at most 40 characters.'],
    ['Block 2: name', 'x'.repeat(21), 'Use at most 20 characters.'],
    ['Block 1: seconds', '4', 'A block lasts at least 5 seconds.'],
    ['Block 1: minutes', '180', 'A block lasts at most 180 minutes.'],
    ['Block 1: minutes', '1.5', 'Use whole numbers for minutes and seconds.'],
    ['Rounds', '', 'Enter 1 to 99 rounds.'],
    ['Rounds', '100', 'Enter 1 to 99 rounds.'],
  ])('keeps %s as "%s" and says: %s', async (label, text, problem) => {
    const { phone } = await openEditor();

    await type(label, text);
    await press('Save');

    expect(problems()).toEqual([problem, 'Not saved yet. Check the marked fields.']);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(storedTimers(phone)).toEqual([]);
  });

  test('stops complaining as soon as the field is put right', async () => {
    await openEditor();
    await type('Block 1: seconds', '4');
    await press('Save');

    await type('Block 1: seconds', '40');

    expect(problems()).toEqual([]);
  });

  test('names the limit of 24 hours', async () => {
    await openEditor();

    await type('Block 1: minutes', '60');
    await type('Rounds', '24');
    await press('Save');

    expect(problems()).toEqual([
      'A timer lasts at most 24 hours. Use fewer rounds or shorter blocks.',
    ]);
  });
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
    const { phone } = await openEditor(intervals('Sprints'));

    await perform(router.back);

    expect(phone.questions).toEqual([]);
    expect(screen.queryByLabelText('Timer name')).toBeNull();
  });

  test.each([
    ['going back', () => router.back()],
    ['a link that starts a timer', () => router.navigate('/start?mode=pomodoro')],
    ['a jump to the face', () => router.dismissTo('/')],
  ])('%s asks first, and Keep editing keeps the changes', async (_way, leave) => {
    const { phone } = await openEditor();
    await type('Timer name', 'Yoga');
    phone.confirms = false;

    await perform(leave);

    expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Yoga');
  });

  test('Discard leaves the saved timer as it was', async () => {
    await openMyTimers([intervals('Sprints')]);
    await pressTimerAction('Sprints', 'Edit');
    await type('Block 1: seconds', '45');

    await perform(router.back);

    expect(screen.getByText('Work 00:20 · Rest 00:10 · 8 rounds')).toBeVisible();
  });

  test('Save asks nothing', async () => {
    const { phone } = await openEditor();
    await type('Timer name', 'Yoga');

    await press('Save');

    expect(phone.questions).toEqual([]);
  });

  test('a link to a timer that is gone leads to My timers', async () => {
    await openApp();

    await perform(() => router.navigate('/editor?id=gone'));

    expect(screen.getByText('No custom timers yet')).toBeVisible();
  });
});

describe('when the app is killed', () => {
  async function killWhileEditing() {
    const opened = await openEditor(intervals('Sprints'));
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

    expect(phone.questions).toMatchObject([{ title: 'Keep editing “Yoga”?' }]);
    expect(screen.getByLabelText('Block 1: name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Block 3: seconds')).toHaveDisplayValue('30');
  });

  test('the draft of a saved timer replaces it, even if the trial has ended since', async () => {
    const phone = await killWhileEditing();
    jest.setSystemTime(Date.now() + 15 * DAY_MS);
    await openApp(phone);
    await pause();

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
    await chooseMode('My timers');

    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  test('a running timer is not interrupted, and the draft waits in My timers', async () => {
    const { app, phone, kill } = await openEditor();
    await type('Timer name', 'Yoga');
    await perform(() => app.run.load(POMODORO));
    await perform(() => app.run.toggle());
    await kill();

    await openApp(phone);
    await chooseMode('My timers');
    await press(/^Yoga ?Unsaved changes$/);

    expect(phone.questions).toEqual([]);
    expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Yoga');
  });

  test.each([
    ['saved', () => press('Save')],
    ['discarded', () => perform(router.back)],
    ['typed back', () => type('Timer name', 'Timer 1')],
  ])('a change that was %s is not offered', async (_way, finish) => {
    const { phone, kill } = await openEditor();
    await type('Timer name', 'Yoga');
    await finish();
    await kill();
    phone.questions.length = 0;

    await openApp(phone);

    expect(phone.questions).toEqual([]);
  });
});
