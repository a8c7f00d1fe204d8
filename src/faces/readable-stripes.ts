import type { HexColor } from '@/core/appearance';
import type { Routine } from '@/core/routine';
import { barStripes, type Stripe } from '@/core/routine-bar';

import { readableOn } from './hex-color';

/** The stripes of a routine's bar, each shifted until it has this contrast with the background. */
export function readableStripes(routine: Routine, background: HexColor, contrast = 3): Stripe[] {
  return barStripes(routine).map((stripe) => ({
    ...stripe,
    colorHex: stripe.colorHex && readableOn(background, stripe.colorHex, contrast),
  }));
}
