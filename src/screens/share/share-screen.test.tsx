import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { singleTimer } from '@/core/modes';
import type { Countdown } from '@/core/run-schema';
import { DAY_MS } from '@/core/time';
import { saveTimer } from '@/state/saved-timers';
import { changeSettings } from '@/state/settings';

import { createPhone } from '../../../dev/stand-ins/phone';
import { openApp, perform, press, skipAhead, wait } from '../../../dev/testing/drive-app';
import { intervals } from '../../../dev/testing/drive-my-timers';
import { largestRoutine } from '../../../dev/testing/timers';

const TEN_MINUTES = singleTimer(600);
const TOO_LONG_FOR_A_CODE = largestRoutine();
const TEN_MINUTES_LINK = 'https://timer.example/#v=1&p=,600,&t=1803891600000&r=600000&st=running';

const qrCode = () => screen.queryByRole('img', { name: 'QR code of the link' });
const outOfDateHint = () => screen.queryByText(/Link out of date/);
const phoneWithoutPro = () => createPhone({ firstLaunchAt: Date.now() - 15 * DAY_MS });

async function startAndOpenShare(timer: Countdown, phone = createPhone()) {
  const opened = await openApp(phone);
  await perform(() => opened.app.run.load(timer));
  await perform(opened.app.run.toggle);
  await perform(() => router.navigate('/share'));
  return opened;
}

describe('a running countdown', () => {
  test('has its link copied', async () => {
    const { phone } = await startAndOpenShare(TEN_MINUTES);

    await press('Copy link');

    expect(phone.clipboard).toBe(TEN_MINUTES_LINK);
  });

  test('has its link given to the system’s share sheet', async () => {
    const { phone } = await startAndOpenShare(TEN_MINUTES);

    await press('Share link');

    expect(phone.opened).toEqual([TEN_MINUTES_LINK]);
  });

  test('has a QR code', async () => {
    await startAndOpenShare(TEN_MINUTES);

    expect(qrCode()).toBeOnTheScreen();
  });

  test('says why it has no QR code when its link is too long', async () => {
    await startAndOpenShare(TOO_LONG_FOR_A_CODE);

    expect(qrCode()).toBeNull();
    expect(screen.getByText(/too long for a QR code/)).toBeOnTheScreen();
  });

  test('has no Pro style in its link without Pro', async () => {
    const { app, phone } = await startAndOpenShare(TEN_MINUTES, phoneWithoutPro());
    await perform(() => changeSettings(app, { styleId: 'flip' }));

    await press('Copy link');

    expect(phone.clipboard).toBe(TEN_MINUTES_LINK);
  });

  test('says so when it finishes under the open sheet', async () => {
    await startAndOpenShare(TEN_MINUTES);

    await skipAhead(600_000);

    expect(screen.getByText('The countdown has finished.')).toBeOnTheScreen();
  });
});

test('an idle countdown is not shared', async () => {
  await openApp();

  await perform(() => router.navigate('/share'));

  expect(screen.getByText('Start a countdown to share it.')).toBeOnTheScreen();
});

test('a share that fails says so', async () => {
  await startAndOpenShare(TEN_MINUTES, createPhone({ failing: new Set(['share']) }));

  await press('Share link');

  expect(screen.getByRole('alert')).toHaveTextContent('That didn’t work. Please try again.');
});

test('the error of a failed share closes with the sheet', async () => {
  await startAndOpenShare(TEN_MINUTES, createPhone({ failing: new Set(['share']) }));
  await press('Share link');

  await perform(router.back);

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a saved timer', () => {
  test('is shared as a ready link, without Pro and before My timers has been opened', async () => {
    const { app, phone, kill } = await openApp(phoneWithoutPro());
    await perform(() => saveTimer(app, intervals('Legs'), 'legs'));
    await kill();
    await openApp(phone);

    await perform(() => router.navigate('/share?id=legs'));
    await press('Copy link');

    expect(phone.clipboard).toBe(
      'https://timer.example/#v=2&nm=Legs&p=Work,20,&p=Rest,10,&n=8&g=0&st=ready',
    );
  });

  test('is not mistaken for the running countdown when its id is unknown', async () => {
    await startAndOpenShare(TEN_MINUTES);

    await perform(() => router.navigate('/share?id=gone'));

    expect(screen.getByText('This timer isn’t in My timers.')).toBeOnTheScreen();
  });
});

describe('"Link out of date"', () => {
  async function showCode() {
    const opened = await startAndOpenShare(TEN_MINUTES);
    await perform(router.back);
    await wait(1000);
    return opened;
  }

  test('is not shown while the run goes as shared', async () => {
    await showCode();

    expect(outOfDateHint()).toBeNull();
  });

  test.each([
    ['a pause', ['toggle']],
    ['an added minute', ['addMinute']],
    ['a reset', ['reset']],
    ['a reset and a new start', ['reset', 'toggle']],
  ] as const)('is shown after %s', async (_, actions) => {
    const { app } = await showCode();

    for (const action of actions) await perform(app.run[action]);

    expect(outOfDateHint()).toBeOnTheScreen();
  });

  test('is shown when the same timer is chosen and started again', async () => {
    const { app } = await showCode();

    await perform(() => app.run.load(TEN_MINUTES));
    await perform(app.run.toggle);

    expect(outOfDateHint()).toBeOnTheScreen();
  });

  test('is not shown for another timer', async () => {
    const { app } = await showCode();

    await perform(() => app.run.load(singleTimer(300)));
    await perform(app.run.toggle);

    expect(outOfDateHint()).toBeNull();
  });

  test('is not shown once the shared run has finished and been cleared', async () => {
    const { app } = await showCode();
    await skipAhead(600_000);

    await perform(app.run.reset);

    expect(outOfDateHint()).toBeNull();
  });

  test('goes when a new code has been shown', async () => {
    const { app } = await showCode();
    await perform(app.run.toggle);

    await perform(() => router.navigate('/share'));
    await perform(router.back);

    expect(outOfDateHint()).toBeNull();
  });

  test('stays when a saved timer is shared', async () => {
    const { app } = await showCode();
    await perform(app.run.toggle);
    await perform(() => saveTimer(app, intervals('Legs'), 'legs'));

    await perform(() => router.navigate('/share?id=legs'));
    await press('Copy link');
    await perform(router.back);

    expect(outOfDateHint()).toBeOnTheScreen();
  });

  describe('for a link that has no code', () => {
    async function copyPauseAndOpenShare(phone = createPhone()) {
      const { app } = await startAndOpenShare(TOO_LONG_FOR_A_CODE, phone);
      await press('Copy link');
      await perform(router.back);
      await perform(app.run.toggle);
      await perform(() => router.navigate('/share'));
    }

    test('stays when Share is only opened and closed', async () => {
      await copyPauseAndOpenShare();

      await perform(router.back);

      expect(outOfDateHint()).toBeOnTheScreen();
    });

    test('stays when the system’s sheet is dismissed', async () => {
      await copyPauseAndOpenShare(createPhone({ dismissesShareSheet: true }));

      await press('Share link');
      await perform(router.back);

      expect(outOfDateHint()).toBeOnTheScreen();
    });

    test.each(['Share link', 'Copy link'])('goes after "%s"', async (button) => {
      await copyPauseAndOpenShare();

      await press(button);
      await perform(router.back);

      expect(outOfDateHint()).toBeNull();
    });
  });
});
