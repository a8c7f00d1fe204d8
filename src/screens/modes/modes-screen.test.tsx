import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPhone } from '../../../dev/stand-ins/phone';
import {
  chooseMode,
  chooseScreenReaderAction,
  face,
  openApp,
  perform,
  press,
  tapFace,
  wait,
} from '../../../dev/testing/drive-app';

const wheel = () => screen.getByRole('slider', { name: 'Duration' });

async function openWheelAt(minutes: number) {
  const { app } = await openApp();
  app.store.setCell('state', 'lastCustomMinutes', 'value', minutes);
  await chooseMode(/^Custom duration/);
}

test.each([5, 10, 25, 45])('the preset of %i minutes is loaded, idle', async (minutes) => {
  await openApp();

  await chooseMode(`${minutes} minutes`);

  expect(face()).toHaveAccessibleName(`${minutes} minutes left, ready`);
});

test('the stopwatch counts up', async () => {
  await openApp();
  await chooseMode(/^Stopwatch/);

  await tapFace();
  await wait(2000);

  expect(face()).toHaveAccessibleName('Stopwatch, 2 seconds, running');
});

test('the last mode is there at the next launch', async () => {
  const { phone, kill } = await openApp();
  await chooseMode('10 minutes');
  await kill();

  await openApp(phone);

  expect(face()).toHaveAccessibleName('10 minutes left, ready');
});

test('the wheel reaches 180 minutes and not 181', async () => {
  await openWheelAt(179);

  await chooseScreenReaderAction(wheel(), 'increment');
  await chooseScreenReaderAction(wheel(), 'increment');
  await press('Set 3 hours');

  expect(face()).toHaveAccessibleName('3 hours left, ready');
});

test('the wheel does not go below one minute', async () => {
  await openWheelAt(1);

  await chooseScreenReaderAction(wheel(), 'decrement');

  expect(wheel()).toHaveAccessibilityValue({ text: '1 minute' });
});

test('a live run is replaced after a question', async () => {
  const { phone } = await openApp();
  await tapFace();

  await chooseMode('5 minutes');

  expect(phone.questions).toMatchObject([{ title: 'Replace the current timer?' }]);
  expect(face()).toHaveAccessibleName('5 minutes left, ready');
});

test('a paused run stays when the question is declined', async () => {
  await openApp(createPhone({ confirms: false }));
  await tapFace();
  await tapFace();

  await chooseMode('5 minutes');
  await perform(router.back);

  expect(face()).toHaveAccessibleName('25 minutes left, paused');
});

describe('a link into the app', () => {
  test('starts its timer after asking about the running one', async () => {
    const { phone } = await openApp();
    await tapFace();

    await perform(() => router.navigate('/start?mode=duration&durationSec=300'));

    expect(phone.questions).toHaveLength(1);
    expect(face()).toHaveAccessibleName('5 minutes left, running');
  });

  test('for 90 seconds leaves the wheel on a whole minute', async () => {
    await openApp();
    await perform(() => router.navigate('/start?mode=duration&durationSec=90'));

    await chooseMode(/^Custom duration/);

    expect(wheel()).toHaveAccessibilityValue({ text: '15 minutes' });
  });

  test.each(['/start?mode=duration&durationSec=999999', '/start?mode=egg', '/nowhere'])(
    'that makes no sense (%s) leads to the timer as it was',
    async (link) => {
      await openApp();

      await perform(() => router.navigate(link));

      expect(face()).toHaveAccessibleName('25 minutes left, ready');
    },
  );
});
