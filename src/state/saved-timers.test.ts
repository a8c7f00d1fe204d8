import { phasedTimer } from '@/core/modes';
import type { Block } from '@/core/routine';

import { getRun } from './run';
import { addTimer, deleteTimer, getTimerNames, saveTimer } from './saved-timers';
import { createPhone } from '../../dev/stand-ins/phone';
import { writeRows } from '../../dev/stand-ins/storage';
import { launch, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

const ROW = { name: 'Row', durationSec: 20 };

function timerOf(blocks: Block[]) {
  return { name: 'Sprints', routine: tabata({ blocks, rounds: 1 }).routine };
}

async function saveAndStart(blocks: Block[]) {
  const launched = await launch();
  const { app } = launched;
  app.run.load(phasedTimer(saveTimer(app, timerOf(blocks), 'sprints')));
  app.run.toggle();
  await pass(0);
  return launched;
}

test('the last timer stays deleted after a relaunch', async () => {
  const { app, phone, kill } = await launch();
  saveTimer(app, timerOf([ROW]), 'sprints');
  await pass(0);
  deleteTimer(app, 'sprints');
  await pass(0);
  kill();

  const relaunched = await launch(phone);
  await relaunched.app.database.loadTimers();

  expect(getTimerNames(relaunched.app)).toEqual([]);
});

describe('an unreadable timer', () => {
  async function saveBesideUnreadable() {
    const phone = createPhone();
    const json = JSON.stringify({ name: 'Garbled', routine: 7 });
    writeRows(phone.disk, 'timers', { garbled: json });
    const { app, kill } = await launch(phone);
    await app.database.loadTimers();
    addTimer(app, timerOf([ROW]));
    await pass(0);
    kill();
    return phone;
  }

  test('does not hide the others', async () => {
    const { app } = await launch(await saveBesideUnreadable());

    await app.database.loadTimers();

    expect(getTimerNames(app)).toEqual(['Sprints']);
  });

  test('is not overwritten', async () => {
    const phone = await saveBesideUnreadable();

    expect(phone.disk.getItem('timers')).toContain('Garbled');
  });
});

test('a timer runs on unchanged when it is edited while running', async () => {
  const { app } = await saveAndStart([ROW]);

  saveTimer(app, timerOf([{ ...ROW, durationSec: 45 }]), 'sprints');

  expect(getRun(app)).toMatchObject({
    routine: { blocks: [ROW] },
    progress: { status: 'running' },
  });
});

test.each([
  ['its own sound', 'coin', 'coin'],
  ['the default sound when its own no longer exists', 'gong', 'chime'],
])('a saved block ends with %s', async (_case, soundId, heard) => {
  const { phone } = await saveAndStart([{ ...ROW, soundId }]);

  await pass(20_000);

  expect(phone.sounds).toEqual([heard]);
});

test('notifications get the names and sounds of a saved timer’s blocks', async () => {
  const { phone } = await saveAndStart([
    { ...ROW, soundId: 'coin' },
    { name: 'Breathe', durationSec: 10 },
  ]);

  expect(phone.pendingAlerts).toMatchObject([
    { title: 'Breathe', soundFile: 'coin.wav' },
    { title: 'Time is up', body: 'Sprints', soundFile: 'chime.wav' },
  ]);
});
