import { byId } from './elements';

const FADE = { delay: 3000, duration: 500, fill: 'forwards' } as const;

/** The buttons fade when the pointer rests, so that a projector or a stream shows the timer alone. */
export function fadeButtonsAtRest(): void {
  const buttons = byId('buttons');
  const fade = buttons.animate({ opacity: 0 }, FADE);
  for (const activity of ['pointermove', 'pointerdown']) {
    document.addEventListener(activity, () => {
      fade.currentTime = 0;
    });
  }
  // A clicked button would keep the focus, and Space would then press it again.
  buttons.addEventListener('mousedown', (event) => event.preventDefault());
}
