import { Share } from 'react-native';

import { createSharing } from './sharing';

const openSheet = jest.spyOn(Share, 'share');
const newSharing = () => createSharing('https://timer.example');

beforeEach(() => {
  // Android answers this at once, before its sheet is on the screen.
  openSheet.mockResolvedValue({ action: 'sharedAction', activityType: undefined });
});

test('two quick taps open one sheet', async () => {
  const sharing = newSharing();

  await sharing.share('a link');
  jest.advanceTimersByTime(300);
  await sharing.share('a link');

  expect(openSheet).toHaveBeenCalledTimes(1);
});

test('a tap a second later opens the sheet again', async () => {
  const sharing = newSharing();

  await sharing.share('a link');
  jest.advanceTimersByTime(1000);
  await sharing.share('a link');

  expect(openSheet).toHaveBeenCalledTimes(2);
});

test('a quick second tap does not hide that the first has failed', async () => {
  const sharing = newSharing();
  openSheet.mockRejectedValue(new Error('No sheet'));

  const [, second] = await Promise.allSettled([sharing.share('a link'), sharing.share('a link')]);

  expect(second.status).toBe('rejected');
});

test.each([
  ['sharedAction', true],
  ['dismissedAction', false],
] as const)('when the system answers %s, "sent" is %s', async (action, isSent) => {
  openSheet.mockResolvedValue({ action, activityType: undefined });

  expect(await newSharing().share('a link')).toBe(isSent);
});
