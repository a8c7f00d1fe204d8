import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import type { Locale } from '@/core/locale';
import type { AudibleSound } from '@/core/sounds';
import { SECOND_MS } from '@/core/time';
import type { Sound } from '@/services/alerting';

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

/** Speech engines know their voices by country. */
const VOICE_LANGUAGES: Record<Locale, string> = {
  en: 'en-US',
  es: 'es-ES',
  'es-419': 'es-MX',
  de: 'de-DE',
  fr: 'fr-FR',
  'zh-Hans': 'zh-CN',
};

/** Android's engine never answers once the app's window has been closed and opened again. */
const MAX_SPEECH_MS = 5 * SECOND_MS;

export function createSound(): Sound {
  // Two players serve for the life of the app, and neither exists before it is needed.
  let soundPlayer: AudioPlayer | undefined;
  let duckingPlayer: AudioPlayer | undefined;

  return {
    async play(sound) {
      await duckOthers();
      soundPlayer ??= createAudioPlayer();
      soundPlayer.replace(FILES[sound]);
      soundPlayer.play();
    },

    stop: async () => soundPlayer?.pause(),

    async speak(text, locale) {
      await duckOthers();
      // Speech neither takes the audio focus nor gives it back, so a muted player does both.
      duckingPlayer ??= createMutedLoop();
      duckingPlayer.play();
      let deadline: ReturnType<typeof setTimeout> | undefined;
      try {
        await new Promise<void>((onDone, onError) => {
          deadline = setTimeout(onDone, MAX_SPEECH_MS);
          speak(text, { language: VOICE_LANGUAGES[locale], onDone, onStopped: onDone, onError });
        });
      } finally {
        clearTimeout(deadline);
        duckingPlayer.pause();
      }
    },
  };
}

function duckOthers(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    // Otherwise a player that the app was left in the middle of starts again on its return.
    shouldPlayInBackground: true,
  });
}

function createMutedLoop(): AudioPlayer {
  const player = createAudioPlayer(FILES.chime);
  player.muted = true;
  player.loop = true;
  return player;
}
