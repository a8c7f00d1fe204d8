import type { Appearance } from '@/core/appearance';
import { phaseCount, type Routine } from '@/core/routine';
import { barPosition, barStripes, type Stripe } from '@/core/routine-bar';
import { faceColors } from '@/faces/colors';
import { readableOn } from '@/faces/hex-color';

import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart, TimerView } from './view';

/** What WCAG asks of a graphic. */
const STRIPE_CONTRAST = 3;

/** A routine's phases in their colours, with the position in them. A plain timer has no bar. */
export function createProgressBar(): PagePart {
  const systemDark = matchMedia('(prefers-color-scheme: dark)');
  let view: TimerView | undefined;
  let stripes: Stripe[] = [];

  function draw(): void {
    if (view) drawStripes(stripes, view.appearance, systemDark.matches);
  }

  const showRoutine = onChange((routine: Routine | undefined) => {
    stripes = routine && phaseCount(routine) > 1 ? barStripes(routine) : [];
    byId('bar').hidden = stripes.length === 0;
    draw();
  });
  const showPosition = onChange((position: string) => {
    byId('bar').style.setProperty('--position', position);
  });

  systemDark.addEventListener('change', draw);

  return (next) => {
    view = next;
    showRoutine(view?.run.routine);
    if (view && stripes.length > 0) showPosition(percent(barPosition(stripes, view.run, view.now)));
  };
}

function drawStripes(stripes: Stripe[], appearance: Appearance, isSystemDark: boolean): void {
  const { background } = faceColors(appearance, { isSystemDark });
  const elements = stripes.map(({ width, colorHex }) => {
    const element = document.createElement('div');
    element.style.flexGrow = String(width);
    if (colorHex) element.style.color = readableOn(background, colorHex, STRIPE_CONTRAST);
    return element;
  });
  byId('stripes').replaceChildren(...elements);
}

/** Rounded up to about a pixel, so that a long routine's bar is not repainted every second. */
function percent(fraction: number): string {
  return `${Math.ceil(fraction * 1000) / 10}%`;
}
