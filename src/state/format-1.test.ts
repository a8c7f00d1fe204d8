import { getPurchase } from './purchase';
import { getTimer } from './saved-timers';
import { getSettings } from './settings';
import { getReading } from './ticker';
import { createPhone } from '../../dev/stand-ins/phone';
import { launch } from '../../dev/testing/launch';
import { fakeTheClock } from '../../dev/testing/times';

// Rows as format 1 writes them. Every later release must open these, so never edit them.
const STATE = {
  formatVersion: '1',
  run: '{"run":{"mode":"preset","name":"","routine":{"blocks":[{"name":"","durationSec":600}],"rounds":1,"skipsLastBlock":false,"hasGaps":true},"progress":{"status":"running","phaseIndex":0,"startedAt":1803891480000,"endsAt":1803892080000}},"changedAt":1803891480000}',
  settings:
    '{"styleId":"flip","dotWeight":2,"dotShape":"round","schemeId":"amber","customText":"#112233","palette":"neon","colorByPhase":true,"endBehaviour":"overtime","soundId":"coin","haptics":false,"speakPhases":true,"countdownBeeps":true,"keepAwake":"charging","landscape":true,"showButton":true,"iconId":"vfdCyan"}',
  trial: '{"firstLaunchAt":1798761600000,"trialEndsAt":1799971200000,"latestSeenAt":1803891480000}',
  purchase: '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":true,"lastVerifiedAt":1803891480000}',
};
const TIMER =
  '{"name":"Legs 💪","routine":{"warmUp":{"name":"Jog","durationSec":120},"blocks":[{"name":"Squat","durationSec":40,"colorHex":"#FF5A4E","soundId":"coin"},{"name":"Rest","durationSec":20}],"rounds":5,"skipsLastBlock":true,"hasGaps":false},"id":"legs","createdAt":"2027-01-02T10:00:00.000Z","updatedAt":"2027-01-03T10:00:00.000Z"}';

beforeEach(fakeTheClock);

async function launchOnFormat1() {
  const phone = createPhone();
  const rows = Object.entries(STATE).map(([id, json]) => [id, { json }]);
  phone.disk.setItem('state', JSON.stringify(Object.fromEntries(rows)));
  phone.disk.setItem('timers', JSON.stringify({ legs: { json: TIMER } }));
  return (await launch(phone)).app;
}

test('the run goes on', async () => {
  const app = await launchOnFormat1();

  expect(getReading(app)).toMatchObject({ status: 'running', time: '08:00' });
});

test('every setting is kept', async () => {
  const app = await launchOnFormat1();

  expect(getSettings(app)).toMatchObject(JSON.parse(STATE.settings));
});

test('a buyer has Pro and their code', async () => {
  const app = await launchOnFormat1();

  expect(getPurchase(app)).toMatchObject({ purchased: true, token: '7K3M9QXA2B4CHJ5NPR6T' });
});

test('a saved timer is whole', async () => {
  const app = await launchOnFormat1();

  await app.database.loadTimers();

  expect(getTimer(app, 'legs')).toMatchObject(JSON.parse(TIMER));
});
