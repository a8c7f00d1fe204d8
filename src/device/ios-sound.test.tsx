import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import { createIosSound } from './ios-sound';

let mockPlayer: { playing: boolean; volume: number };
const mockIosModule = { stopRingingAlarm: jest.fn(async () => undefined) };

jest.mock('expo', () => ({ requireNativeModule: () => mockIosModule }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() =>
    Object.assign(mockPlayer, {
      replace: jest.fn(),
      play: () => (mockPlayer.playing = true),
      pause: () => (mockPlayer.playing = false),
    }),
  ),
}));

beforeEach(() => {
  mockPlayer = { playing: false, volume: 1 };
});

test('198 chimes use one player', async () => {
  const sound = createIosSound();

  for (let chime = 0; chime < 198; chime += 1) await sound.play('chime');

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('a sound ducks music, and plays with the silent switch on', async () => {
  await createIosSound().play('chime');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('a sound has its full volume after an interruption has halved the player’s', async () => {
  const sound = createIosSound();
  await sound.play('chime');
  mockPlayer.volume = 0.5;

  await sound.play('chime');

  expect(mockPlayer).toMatchObject({ playing: true, volume: 1 });
});

test('a playing sound can be stopped', async () => {
  const sound = createIosSound();
  await sound.play('chime');

  await sound.stop();

  expect(mockPlayer.playing).toBe(false);
});

test('stopping the sound also stops an alarm that rings in its place', async () => {
  await createIosSound().stop();

  expect(mockIosModule.stopRingingAlarm).toHaveBeenCalled();
});

test('a sound that is stopped before it has begun never plays', async () => {
  const sound = createIosSound();

  await Promise.all([sound.play('chime'), sound.stop()]);

  expect(mockPlayer.playing).toBe(false);
});

test('speech is in the app’s language, in the system’s own audio session', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => options?.onDone?.());

  await createIosSound().speak('Descanso', 'es-419');

  expect(speak).toHaveBeenCalledWith(
    'Descanso',
    expect.objectContaining({ language: 'es-MX', useApplicationAudioSession: false }),
  );
});

test('a failure to speak is passed on', async () => {
  jest
    .mocked(speak)
    .mockImplementation((_text, options) => options?.onError?.(new Error('No voice')));

  await expect(createIosSound().speak('Rest', 'en')).rejects.toThrow('No voice');
});
