import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { appLink } from '@/core/link-to-app';
import { DAY_MS } from '@/core/time';
import { getRun } from '@/state/run';

import { createPhone, type Phone } from '../../../dev/stand-ins/phone';
import {
  doubleTap,
  face,
  openApp,
  perform,
  press,
  startPomodoro,
  type,
  wait,
} from '../../../dev/testing/drive-app';
import { intervals, openEditor } from '../../../dev/testing/drive-my-timers';
import { storedTimers } from '../../../dev/testing/launch';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const LEGS = appLink('v=2&nm=Legs&p=Squats,20,FF5A4E&p=Rest,10,&n=8&g=0&so=fr&st=ready');
const ARMS = appLink('v=2&nm=Arms&p=Dips,45,&st=ready');

const heading = (name: string) => screen.queryByRole('heading', { name });
const savedNames = (phone: Phone) => storedTimers(phone).map(({ name }) => name);
const phoneWithoutPro = () => createPhone({ firstLaunchAt: Date.now() - 15 * DAY_MS });

/** Hands a link to the open app, as the system does. */
async function followLink(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await perform(() => listener?.({ url }));
}

async function launchByLink(url: string, phone = createPhone()) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  const opened = await openApp(phone);
  jest.mocked(getLinkingURL).mockReturnValue(null);
  return opened;
}

test('a link shows the timer’s name, total and blocks', async () => {
  await launchByLink(LEGS);

  expect(heading('Legs')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 minutes in total')).toBeOnTheScreen();
  expect(screen.getByLabelText('Squats, 20 seconds')).toBeOnTheScreen();
});

test('a name with the signs of an address in it arrives whole', async () => {
  const name = 'Q&A 100% #1 + a_b=%20 💪';

  await launchByLink(appLink(`v=2&nm=${encodeURIComponent(name)}&p=Talk,60,&st=ready`));

  expect(heading(name)).toBeOnTheScreen();
});

test.each([
  ['is cut short', LEGS.slice(0, -3)],
  ['has a broken escape', 'dotmatrixtimer://receive?link=%E0%A4%A'],
  ['has no timer', 'dotmatrixtimer://receive'],
])('a link that %s is invalid', async (_, url) => {
  await launchByLink(url);

  expect(heading('Link invalid')).toBeOnTheScreen();
});

test('opening a link saves and replaces nothing', async () => {
  const { app, phone } = await startPomodoro();

  await followLink(LEGS);

  expect(heading('Legs')).toBeOnTheScreen();
  expect(getRun(app)).toMatchObject({ mode: 'pomodoro', progress: { status: 'running' } });
  expect(savedNames(phone)).toEqual([]);
});

test('a link over the editor leaves what was typed there', async () => {
  await openEditor(intervals('Tabata'));
  await type('Timer name', 'Half done');

  await followLink(LEGS);
  await press('Save');
  await perform(router.back);

  expect(screen.getByDisplayValue('Half done')).toBeOnTheScreen();
});

test('a double tap on Close leaves the sheet beneath open', async () => {
  await launchByLink(LEGS, phoneWithoutPro());
  await press(/^Save/);

  await doubleTap('Close');

  expect(heading('Legs')).toBeOnTheScreen();
});

describe('a second link', () => {
  test('replaces the first', async () => {
    await launchByLink(LEGS);

    await followLink(ARMS);

    expect(heading('Arms')).toBeOnTheScreen();
    expect(screen.queryByText('Legs', { includeHiddenElements: true })).toBeNull();
  });

  test('is saved beside the first', async () => {
    const { phone } = await launchByLink(LEGS);
    await press('Save');

    await followLink(ARMS);
    await press('Save');

    expect(savedNames(phone)).toEqual(['Legs', 'Arms']);
  });
});

describe('Run', () => {
  test('puts the timer on the face, without Pro', async () => {
    await launchByLink(LEGS, phoneWithoutPro());

    await press('Run timer');

    expect(face()).toHaveAccessibleName('Squats 1 of 8, 20 seconds left, ready');
  });

  test('leaves a running timer alone unless the person agrees', async () => {
    const { app } = await startPomodoro(createPhone({ confirms: false }));
    await followLink(LEGS);

    await press('Run timer');

    expect(getRun(app).mode).toBe('pomodoro');
  });

  test('works again after the person has chosen to keep editing another timer', async () => {
    const { phone } = await openEditor(intervals('Tabata'));
    await type('Timer name', 'Half done');
    await followLink(LEGS);
    phone.confirms = false;
    await press('Run timer');
    await wait(1000);

    phone.confirms = true;
    await press('Run timer');

    expect(face()).toHaveAccessibleName('Squats 1 of 8, 20 seconds left, ready');
  });
});

describe('Save', () => {
  test('keeps the blocks’ colours and sounds', async () => {
    const { phone } = await launchByLink(LEGS);

    await press('Save');

    expect(storedTimers(phone)[0]?.routine.blocks).toEqual([
      { name: 'Squats', durationSec: 20, colorHex: '#FF5A4E', soundId: 'falling' },
      { name: 'Rest', durationSec: 10, soundId: 'rising' },
    ]);
  });

  test('says where the timer has gone', async () => {
    await launchByLink(LEGS);

    await press('Save');

    expect(screen.getByText('Saved in My timers')).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const { phone } = await launchByLink(LEGS);

    await doubleTap('Save');

    expect(savedNames(phone)).toEqual(['Legs']);
  });

  test('numbers a name that was saved in an earlier launch', async () => {
    const { phone, kill } = await launchByLink(LEGS);
    await press('Save');
    await kill();
    await launchByLink(LEGS, phone);

    await press('Save');

    expect(savedNames(phone)).toEqual(['Legs', 'Legs (2)']);
  });
});

describe('without Pro', () => {
  async function pressSave() {
    const opened = await launchByLink(LEGS, phoneWithoutPro());
    await press(/^Save/);
    return opened;
  }

  test('Save offers Pro in place of saving', async () => {
    const { phone } = await pressSave();

    expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
    expect(savedNames(phone)).toEqual([]);
  });

  test('the timer is there to save once Pro has been bought', async () => {
    const { phone } = await pressSave();
    await press(/^Buy Pro/);
    await perform(() => phone.isInFront.set(false));
    phone.fakeStore.entitlement = { purchased: true };
    await perform(() => phone.isInFront.set(true));
    await press('Done');

    await press('Save');

    expect(savedNames(phone)).toEqual(['Legs']);
  });

  test('the timer comes back when the app was killed during the checkout', async () => {
    const { phone, kill } = await pressSave();
    await press(/^Buy Pro/);
    await kill();
    phone.fakeStore.entitlement = { purchased: true };
    await openApp(phone);
    await press('Done');

    await press('Save');

    expect(savedNames(phone)).toEqual(['Legs']);
  });

  test('a timer whose sheet was closed does not come back', async () => {
    const { phone, kill } = await pressSave();
    await perform(router.dismissAll);
    await kill();

    await openApp(phone);

    expect(heading('Legs')).toBeNull();
  });
});

test.each([
  ['dotmatrixtimer://start?mode=pomodoro', 'Work 1 of 4, 25 minutes left, running'],
  ['dotmatrixtimer://nowhere', '25 minutes left, ready'],
])('a launch by another link, %s, leads to the face', async (url, name) => {
  await launchByLink(url);

  expect(face()).toHaveAccessibleName(name);
});
