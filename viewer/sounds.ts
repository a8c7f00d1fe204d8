import { t } from '@lingui/core/macro';

import { byId, textSetter } from './elements';
import { onChange } from './on-change';
import { type Sound, SOUND_URLS } from './sound-files';
import { soundDue, soundsOf } from './sound-rules';
import { load, save } from './tab-storage';
import type { PagePart, TimerView } from './view';

/** Plays the sounds of warnings and of the ends of phases, while the Chime button is on. */
export function createSounds(): PagePart {
  const button = byId('chime');
  const setHint = textSetter('sound-hint');
  const setPressed = onChange((isPressed) => button.setAttribute('aria-pressed', `${isPressed}`));
  const players = new Map<Sound, HTMLAudioElement>();
  let choice = load<boolean>('chime');
  let view: TimerView | undefined;

  /** A room of phones that watch one timer stays quiet. Whoever runs a timer wants to hear it. */
  function isOn(): boolean {
    return choice ?? view?.canControl ?? false;
  }

  function switchChime(isSwitchedOn: boolean): void {
    choice = isSwitchedOn;
    save('chime', choice);
    players.forEach((player) => player.pause());
    players.clear();
    showState();
  }

  /** A browser lets a page play sounds only after a tap, and Safari only those loaded during one. */
  function loadSounds(): void {
    if (!view || !isOn()) return;
    for (const sound of soundsOf(view.run.routine)) {
      if (players.has(sound)) continue;
      const player = new Audio(SOUND_URLS[sound]);
      player.load();
      players.set(sound, player);
    }
    showState();
  }

  function play(sound: Sound): void {
    const player = players.get(sound) ?? new Audio(SOUND_URLS[sound]);
    player.currentTime = 0;
    player.play().catch((error: unknown) => {
      console.warn(error);
      // A sound that failed to load switches the chime off, so that nobody relies on it.
      if (player.error) switchChime(false);
    });
  }

  function showState(): void {
    const needsTap = isOn() && players.size === 0 && view?.reading.changesAt !== undefined;
    setPressed(isOn());
    setHint(needsTap ? t`Tap here to allow sound` : '');
  }

  button.title = t`Chime`;
  button.addEventListener('click', () => {
    switchChime(!isOn());
    loadSounds();
    if (isOn()) play('chime');
  });
  document.body.addEventListener('click', loadSounds);
  // Space starts a timer without a click. Keys such as Alt and Escape don't count as a tap.
  document.body.addEventListener('keydown', ({ key }) => {
    if (key === ' ') loadSounds();
  });

  return (next) => {
    const sound = view && next && isOn() ? soundDue(view, next) : 'none';
    if (sound !== 'none') play(sound);
    view = next;
    showState();
  };
}
