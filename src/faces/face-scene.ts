import type { Appearance, StyleChoice } from '@/core/appearance';

import { composeScene, type SceneOptions } from './compose-scene';
import type { FaceStyle } from './face-style';
import type { FaceContent, Scene } from './scene';
import { crt } from './styles/crt';
import { dotMatrix } from './styles/dot-matrix';
import { flipClock } from './styles/flip-clock';
import { pocketLcd } from './styles/pocket-lcd';
import { sevenSegment } from './styles/seven-segment';
import { sixteenSegment } from './styles/sixteen-segment';
import { smallAndBig } from './styles/small-and-big';
import { smallDotMatrix } from './styles/small-dot-matrix';

/** In a face that is shorter and narrower than this, digits of 8 × 12 dots blur into grey. */
const MIN_SIZE_FOR_BOLD_DOTS = 100;

const FIXED_STYLES = {
  sevenSeg: sevenSegment,
  flip: flipClock,
  smallBig: smallAndBig,
  pocketLcd,
  sixteenSeg: sixteenSegment,
  crt,
};

/** Everything that a face shows at one instant, for a renderer that knows nothing of styles. */
export function faceScene(
  appearance: Appearance,
  content: FaceContent,
  options: SceneOptions,
): Scene {
  const { styleId, dotShape } = appearance;
  const isTiny = Math.max(options.width, options.height) < MIN_SIZE_FOR_BOLD_DOTS;
  const style =
    isTiny && styleId === 'dotMatrix' ? smallDotMatrix(dotShape) : faceStyle(appearance);
  return composeScene(style, appearance, content, options);
}

export function faceStyle({ styleId, dotWeight, dotShape }: StyleChoice): FaceStyle {
  return styleId === 'dotMatrix' ? dotMatrix(dotWeight, dotShape) : FIXED_STYLES[styleId];
}
