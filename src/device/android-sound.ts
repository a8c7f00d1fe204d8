import { requireNativeModule } from 'expo';

import type { AudibleSound } from '@/core/sounds';
import type { Sound } from '@/services/alerting';
import {
  type AudioOutput,
  type AudioStream,
  audioStreamFor,
} from '@/surfaces/android/audio-stream';

import { VOICE_LANGUAGES } from './sound-voices';

/** Kotlin ducks other audio and restores it, because JavaScript's timers stop when the phone is locked. */
interface AndroidAudioModule {
  readOutput(): AudioOutput;
  play(sound: AudibleSound, stream: AudioStream): Promise<void>;
  stop(): Promise<void>;
  speak(text: string, languageTag: string, stream: AudioStream): Promise<void>;
}

export function createAndroidSound(): Sound {
  const native = requireNativeModule<AndroidAudioModule>('AndroidAudio');
  const stream = (): AudioStream => audioStreamFor(native.readOutput());
  return {
    play: (sound) => native.play(sound, stream()),
    stop: () => native.stop(),
    speak: (text, locale) => native.speak(text, VOICE_LANGUAGES[locale], stream()),
  };
}
