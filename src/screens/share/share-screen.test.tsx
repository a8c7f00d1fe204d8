import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeSettings } from '@/state/settings';

import { createPhone } from '../../../dev/stand-ins/phone';
import { chooseMode, openApp, perform, press, tapFace } from '../../../dev/testing/drive-app';
import { tabata } from '../../../dev/testing/timers';

const TEN_MINUTES_LINK = 'https://timer.example/#v=1&p=,600,&t=1803891600000&r=600000&st=running';

async function shareTenMinutes() {
  const opened = await openApp();
  await chooseMode('10 minutes');
  await tapFace();
  await press('Share');
  return opened;
}

test('Copy puts the link on the clipboard', async () => {
  const { phone } = await shareTenMinutes();

  await press('Copy link');

  expect(phone.clipboard).toBe(TEN_MINUTES_LINK);
});

test('the system’s share sheet gets the link', async () => {
  const { phone } = await shareTenMinutes();

  await press('Share link');

  expect(phone.opened).toEqual([TEN_MINUTES_LINK]);
});

test('a short link has a QR code', async () => {
  await shareTenMinutes();

  expect(screen.getByRole('img', { name: 'QR code of the link' })).toBeOnTheScreen();
});

test('a link too long to scan has no QR code, and says why', async () => {
  const { app } = await openApp();
  const blocks = Array(100).fill({ name: 'Burpees', durationSec: 20 });
  await perform(() => app.run.load(tabata({ blocks })));
  await tapFace();

  await press('Share');

  expect(screen.queryByRole('img', { name: 'QR code of the link' })).toBeNull();
  expect(screen.getByText(/too long for a QR code/)).toBeOnTheScreen();
});

test('without Pro, the link leaves a Pro style out', async () => {
  const { app, phone } = await openApp(createPhone({ firstLaunchAt: 0 }));
  await perform(() => changeSettings(app, { styleId: 'flip' }));
  await chooseMode('10 minutes');
  await tapFace();

  await press('Share');
  await press('Copy link');

  expect(phone.clipboard).toBe(TEN_MINUTES_LINK);
});

test('a pause after sharing says that the link is out of date', async () => {
  await shareTenMinutes();
  await perform(router.back);
  expect(screen.queryByText(/Link out of date/)).toBeNull();

  await tapFace();

  expect(screen.getByText(/Link out of date/)).toBeOnTheScreen();
});

test('the next run is not held against the old link', async () => {
  await shareTenMinutes();
  await perform(router.back);

  await chooseMode('5 minutes');
  await tapFace();

  expect(screen.queryByText(/Link out of date/)).toBeNull();
});
