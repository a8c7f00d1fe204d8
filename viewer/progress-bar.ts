import type { Appearance } from '@/core/appearance';
import { phaseCount, type Routine } from '@/core/routine';
import { barPosition, barStripes, type Stripe } from '@/core/routine-bar';
import { faceColors } from '@/faces/colors';
import { readableOn } from '@/faces/hex-color';

import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './timer';

/** What WCAG asks of a graphic. */
const STRIPE_CONTRAST = 3;

/** A routine's phases in their colours, with the position in them. A plain timer has no bar. */
export function createProgressBar(): PagePart {
  let shownRoutine: Routine | undefined;
  let stripes: Stripe[] = [];

  const showPosition = onChange((position: string) => {
    byId('bar').style.setProperty('--position', position);
  });

  return (view) => {
    if (view?.run.routine !== shownRoutine) {
      shownRoutine = view?.run.routine;
      stripes = shownRoutine && phaseCount(shownRoutine) > 1 ? barStripes(shownRoutine) : [];
      byId('bar').hidden = stripes.length === 0;
      if (view) drawStripes(stripes, view.appearance);
    }
    if (view && stripes.length > 0) showPosition(percent(barPosition(stripes, view.run, view.now)));
  };
}

function drawStripes(stripes: Stripe[], appearance: Appearance): void {
  const isSystemDark = matchMedia('(prefers-color-scheme: dark)').matches;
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
