import type { HexColor } from '@/core/appearance';
import type { Routine } from '@/core/routine';
import { barStripes, type Stripe } from '@/core/routine-bar';

import { readableOn } from './hex-color';

/** What WCAG asks of a graphic. */
const GRAPHIC_CONTRAST = 3;

/** The stripes of a routine's bar, each shifted until it has this contrast with the background. */
export function readableStripes(
  routine: Routine,
  background: HexColor,
  contrast = GRAPHIC_CONTRAST,
): Stripe[] {
  return barStripes(routine).map((stripe) => ({
    ...stripe,
    colorHex: stripe.colorHex && readableOn(background, stripe.colorHex, contrast),
  }));
}
