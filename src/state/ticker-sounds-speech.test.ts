import { changeSettings } from './settings';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

async function startSpeaking(timer = tabata()) {
  const launched = await launch();
  changeSettings(launched.app, { speakPhases: true });
  launched.app.run.load(timer);
  launched.app.run.toggle();
  return launched;
}

test.each([true, false])('each phase is named once, with gaps %s', async (hasGaps) => {
  const { phone } = await startSpeaking(tabata({ hasGaps }));

  await pass(40_000);

  expect(phone.speech).toEqual(['Work', 'Rest', 'Work']);
});

test('the name does not talk over the chime', async () => {
  const { phone } = await startSpeaking();

  await pass(20_999);

  expect(phone.speech).toEqual(['Work']);
});

test('resuming does not name the phase again', async () => {
  const { app, phone } = await startSpeaking();

  await pass(300);
  app.run.toggle();
  app.run.toggle();
  await pass(2000);

  expect(phone.speech).toEqual(['Work']);
});

test('a phase that began while the app was away is not named on return', async () => {
  const { phone } = await startSpeaking();

  await leaveFor(phone, 24_000);
  await pass(2000);

  expect(phone.speech).toEqual(['Work']);
});

test('nothing is spoken unless it is switched on', async () => {
  const { phone } = await launchAndStart(tabata());

  await pass(40_000);

  expect(phone.speech).toEqual([]);
});

test('a minute added in the gap does not lose the name', async () => {
  const { app, phone } = await startSpeaking(tabata({ hasGaps: true }));
  await pass(20_500);

  app.run.addMinute();
  await pass(2000);

  expect(phone.speech).toEqual(['Work', 'Rest']);
});

test('a Reset just after the chime stops the name from being spoken', async () => {
  const { app, phone } = await startSpeaking();
  await pass(20_500);

  app.run.reset();
  await pass(2000);

  expect(phone.speech).toEqual(['Work']);
});
