import { requireNativeModule } from 'expo';

import type { AudibleSound } from '@/core/sounds';
import type { Sound } from '@/services/alerting';

import { VOICE_LANGUAGES } from './sound-voices';

/** Android has a volume for each stream. */
export type AudioStream = 'alarm' | 'media';

interface AudioOutput {
  hasHeadphones: boolean;
  /** Zero when media is muted. */
  mediaVolume: number;
}

/** Kotlin ducks other audio and restores it, since JavaScript's timers stop on a locked phone. */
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

/**
 * The app plays at the alarm volume, so that it is heard with media muted. An alarm also comes out
 * of the loudspeaker, so someone who is listening on headphones gets the media stream instead.
 */
function audioStreamFor({ hasHeadphones, mediaVolume }: AudioOutput): AudioStream {
  return hasHeadphones && mediaVolume > 0 ? 'media' : 'alarm';
}
