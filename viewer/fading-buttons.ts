import { byId } from './elements';

const FADE = { delay: 3000, duration: 500, fill: 'forwards' } as const;

/** The buttons fade when the pointer rests, so that a projector or a stream shows the timer alone. */
export function fadeButtonsAtRest(): void {
  const fades = ['buttons', 'open-in-app'].map((id) => byId(id).animate({ opacity: 0 }, FADE));

  function showButtons(): void {
    for (const fade of fades) fade.currentTime = 0;
  }

  document.addEventListener('pointermove', showButtons);
  document.addEventListener('pointerdown', showButtons);
  // A clicked button would keep the focus. It would then never fade, and Space would press it again.
  byId('buttons').addEventListener('mousedown', (event) => event.preventDefault());
}
