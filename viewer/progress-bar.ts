import { phaseCount, type Routine } from '@/core/routine';
import { barPosition, type Stripe } from '@/core/routine-bar';
import { faceColors } from '@/faces/colors';
import { readableStripes } from '@/faces/readable-stripes';

import { byId } from './elements';
import { onChange } from './on-change';
import type { PagePart, TimerView } from './view';

/** A routine's phases in their colours, with the position in them. A plain timer has no bar. */
export function createProgressBar(): PagePart {
  const systemDark = matchMedia('(prefers-color-scheme: dark)');
  let view: TimerView | undefined;
  let stripes: Stripe[] = [];

  function draw(): void {
    stripes = view ? stripesOf(view, systemDark.matches) : [];
    byId('bar').hidden = stripes.length === 0;
    byId('stripes').replaceChildren(...stripes.map(stripeElement));
  }

  const showRoutine = onChange<Routine | undefined>(draw);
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

function stripesOf({ run, appearance }: TimerView, isSystemDark: boolean): Stripe[] {
  if (phaseCount(run.routine) === 1) return [];
  return readableStripes(run.routine, faceColors(appearance, { isSystemDark }).background);
}

function stripeElement({ width, colorHex }: Stripe): HTMLElement {
  const element = document.createElement('div');
  element.style.flexGrow = String(width);
  if (colorHex) element.style.color = colorHex;
  return element;
}

/** Rounded up to about a pixel, so that a long routine's bar is not repainted every second. */
function percent(fraction: number): string {
  return `${Math.ceil(fraction * 1000) / 10}%`;
}
