import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import { createSound } from './sound';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    playing: false,
    replace: jest.fn(),
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
  })),
}));

const isHoldingAudio = () => jest.mocked(createAudioPlayer).mock.results[0]?.value.playing;

test('198 chimes use one player', async () => {
  const sound = createSound();

  for (let chime = 0; chime < 198; chime += 1) await sound.play('chime');

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('a sound ducks music, and plays with the silent switch on', async () => {
  await createSound().play('chime');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('music is ducked for as long as the speech lasts', async () => {
  let whileSpeaking;
  jest.mocked(speak).mockImplementation((_text, options) => {
    whileSpeaking = isHoldingAudio();
    options?.onDone?.();
  });

  await createSound().speak('Rest', 'en');

  expect([whileSpeaking, isHoldingAudio()]).toEqual([true, false]);
});

test('music comes back when the speech fails', async () => {
  jest
    .mocked(speak)
    .mockImplementation((_text, options) => options?.onError?.(new Error('No voice')));

  await expect(createSound().speak('Rest', 'en')).rejects.toThrow('No voice');

  expect(isHoldingAudio()).toBe(false);
});

test('music comes back when the speech engine never answers', async () => {
  jest.mocked(speak).mockImplementation(() => {});

  void createSound().speak('Rest', 'en');
  await jest.advanceTimersByTimeAsync(5000);

  expect(isHoldingAudio()).toBe(false);
});
