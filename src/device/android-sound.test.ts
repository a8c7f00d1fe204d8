import { createAndroidSound } from './android-sound';

const mockAudio = { readOutput: jest.fn(), play: jest.fn(), stop: jest.fn(), speak: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockAudio }));

beforeEach(() => {
  mockAudio.readOutput.mockReturnValue({ hasHeadphones: false, mediaVolume: 0 });
});

test.each([
  { hasHeadphones: false, mediaVolume: 0, stream: 'alarm' },
  { hasHeadphones: false, mediaVolume: 9, stream: 'alarm' },
  { hasHeadphones: true, mediaVolume: 0, stream: 'alarm' },
  { hasHeadphones: true, mediaVolume: 1, stream: 'media' },
])(
  'with headphones $hasHeadphones and media at $mediaVolume, a sound plays on the $stream stream',
  async ({ stream, ...output }) => {
    const sound = createAndroidSound();
    mockAudio.readOutput.mockReturnValue(output);

    await sound.play('chime');

    expect(mockAudio.play.mock.calls).toEqual([['chime', stream]]);
  },
);

test('a stop straight after a play does not overtake it', async () => {
  const calls: string[] = [];
  mockAudio.play.mockImplementationOnce(() => calls.push('play'));
  mockAudio.stop.mockImplementationOnce(() => calls.push('stop'));
  const sound = createAndroidSound();

  await Promise.all([sound.play('chime'), sound.stop()]);

  expect(calls).toEqual(['play', 'stop']);
});

test('a name is spoken in the app’s language, on the same stream as a sound', async () => {
  await createAndroidSound().speak('Descanso', 'es-419');

  expect(mockAudio.speak.mock.calls).toEqual([['Descanso', 'es-MX', 'alarm']]);
});
