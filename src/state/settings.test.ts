import type { Settings } from '@/core/settings';
import { DAY_MS } from '@/core/time';

import { applyBoughtChoice, changeSettings, chooseSetting, getSettings } from './settings';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { POMODORO } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

const COLORS = { customText: '#FF0000', customBackground: '#112233', palette: 'neon' } as const;

beforeEach(fakeTheClock);

async function endTrialWith(settings: Partial<Settings>) {
  const { app, phone } = await launch();
  changeSettings(app, settings);
  await leaveFor(phone, 14 * DAY_MS);
  phone.fakeStore.entitlement = { purchased: true };
  return { app, buy: () => app.purchase.buy(new AbortController().signal) };
}

function colorsOf({ schemeId, customText, customBackground, palette }: Settings) {
  return { schemeId, customText, customBackground, palette };
}

test('a choice survives a restart', async () => {
  const { app, phone, kill } = await launch();
  chooseSetting(app, { styleId: 'crt' });
  await pass(0);
  kill();

  const relaunched = await launch(phone);

  expect(getSettings(relaunched.app).styleId).toBe('crt');
});

test.each([
  [{ iconId: 'terminal' }, { iconId: 'terminal' }],
  [{ landscape: true }, { isLandscape: true }],
  [{ keepAwake: 'off' }, { isKeptAwake: false }],
] as const)('%j reaches the phone at once, while a timer runs', async (choice, expected) => {
  const { app, phone } = await launchAndStart(POMODORO);

  chooseSetting(app, choice);
  await pass(0);

  expect(phone).toMatchObject(expected);
});

test('with Pro, choosing even the ticked scheme clears the colours that would hide it', async () => {
  const { app } = await launch();
  changeSettings(app, COLORS);

  chooseSetting(app, { schemeId: 'dark' });

  expect(colorsOf(getSettings(app))).toEqual({ schemeId: 'dark', palette: 'none' });
});

test('tapping the ticked free choices leaves the Pro ones for a purchase', async () => {
  const stored = { styleId: 'flip', soundId: 'fanfare', schemeId: 'amber', ...COLORS } as const;
  const { app, buy } = await endTrialWith(stored);
  chooseSetting(app, { styleId: 'dotMatrix' });
  chooseSetting(app, { soundId: 'chime' });
  chooseSetting(app, { schemeId: 'dark' });

  await buy();

  expect(getSettings(app)).toMatchObject(stored);
});

test('a scheme that is chosen without Pro still shows after a purchase', async () => {
  const { app, buy } = await endTrialWith(COLORS);
  chooseSetting(app, { schemeId: 'light' });

  await buy();

  expect(colorsOf(getSettings(app))).toEqual({ schemeId: 'light', palette: 'none' });
});

test('a new scheme that Pro was bought for replaces the stored colours', async () => {
  const { app, buy } = await endTrialWith({ schemeId: 'amber', ...COLORS });
  await buy();

  applyBoughtChoice(app, { schemeId: 'sunset' });

  expect(colorsOf(getSettings(app))).toEqual({ schemeId: 'sunset', palette: 'none' });
});
