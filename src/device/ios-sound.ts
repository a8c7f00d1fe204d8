import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import type { AudibleSound } from '@/core/sounds';
import type { Sound } from '@/services/alerting';

import { requireIosModule } from './ios-module';
import { VOICE_LANGUAGES } from './sound-voices';

const FILES: Record<AudibleSound, number> = {
  beep: require('../../assets/sounds/beep.wav'),
  chime: require('../../assets/sounds/chime.wav'),
  rising: require('../../assets/sounds/rising.wav'),
  falling: require('../../assets/sounds/falling.wav'),
  warning: require('../../assets/sounds/warning.wav'),
  coin: require('../../assets/sounds/coin.wav'),
  fanfare: require('../../assets/sounds/fanfare.wav'),
  levelup: require('../../assets/sounds/levelup.wav'),
  lullaby: require('../../assets/sounds/lullaby.wav'),
  sonar: require('../../assets/sounds/sonar.wav'),
  sparkle: require('../../assets/sounds/sparkle.wav'),
};

/** Sound and speech on iOS. */
export function createIosSound(): Sound {
  // One player serves for the life of the app. It is created for the first sound.
  let player: AudioPlayer | undefined;
  let latestSound: AudibleSound | undefined;

  return {
    async play(sound) {
      latestSound = sound;
      await setAudioModeAsync({
        interruptionMode: 'duckOthers',
        playsInSilentMode: true,
        // Without this, a sound that is cut off by leaving the app resumes when the app returns.
        shouldPlayInBackground: true,
      });
      // The sound may have been stopped or replaced while the audio mode was being set.
      if (latestSound !== sound) return;

      player ??= createAudioPlayer();
      // expo-audio halves the volume when a call or Siri interrupts, and may never restore it.
      player.volume = 1;
      player.replace(FILES[sound]);
      player.play();
    },

    async stop() {
      latestSound = undefined;
      player?.pause();
      // With the media volume at zero, the alarm rings in the app's place.
      await requireIosModule().stopRingingAlarm();
    },

    speak: (text, locale) =>
      new Promise((resolve, reject) => {
        speak(text, {
          language: VOICE_LANGUAGES[locale],
          // In its own audio session, the system ducks other audio for as long as it speaks.
          useApplicationAudioSession: false,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      }),
  };
}
