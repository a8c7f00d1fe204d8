import { phaseCount, type Routine } from '@/core/routine';
import { barPosition, barStripes, type Stripe } from '@/core/routine-bar';

import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart } from './timer';

/** A routine's phases in their colours, with the position in them. A plain timer has no bar. */
export function createProgressBar(): PagePart {
  let stripes: Stripe[] = [];

  const showRoutine = onChange((routine: Routine | undefined) => {
    stripes = routine && phaseCount(routine) > 1 ? barStripes(routine) : [];
    byId('stripes').replaceChildren(...stripes.map(stripeElement));
    byId('bar').hidden = stripes.length === 0;
  });
  const showPosition = onChange((position: string) => {
    byId('bar').style.setProperty('--position', position);
  });

  return (view) => {
    showRoutine(view?.run.routine);
    if (view && stripes.length > 0) showPosition(percent(barPosition(stripes, view.run, view.now)));
  };
}

function stripeElement({ width, colorHex = '' }: Stripe): HTMLElement {
  const element = document.createElement('div');
  Object.assign(element.style, { flexGrow: width, color: colorHex });
  return element;
}

/** Rounded up to about a pixel, so that a long routine's bar is not repainted every second. */
function percent(fraction: number): string {
  return `${Math.ceil(fraction * 1000) / 10}%`;
}
