import { chooseMode, face, openApp, tapFace, wait } from '../../../dev/testing/drive-app';

test('a first launch shows an idle 25 minutes', async () => {
  await openApp();

  expect(face()).toHaveAccessibleName('25 minutes left, ready');
});
test('x', async () => {
  const { phone, kill } = await openApp();
  await chooseMode(/^Pomodoro/);
  await tapFace();
  await wait(3000);
  expect(face()).toHaveAccessibleName('Work 1 of 4, 24 minutes 57 seconds left, running');
  await kill();
  await wait(2397000);
  await openApp(phone);
  expect(face()).toHaveAccessibleName('Work 2 of 4, 15 minutes 3 seconds left, running');
});
