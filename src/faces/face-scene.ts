import type { Appearance } from '@/core/appearance';
import type { Reading } from '@/core/reading';

import { composeScene, type SceneOptions } from './compose-scene';
import type { FaceStyle } from './face-style';
import type { Glyphs } from './glyphs';
import type { Scene } from './scene';
import { dotMatrix } from './styles/dot-matrix';

type StyleChoice = Pick<Appearance, 'styleId' | 'dotWeight' | 'dotShape'>;

/** Everything that a face shows at one instant, for a renderer that knows nothing of styles. */
export function faceScene(appearance: Appearance, reading: Reading, options: SceneOptions): Scene {
  return composeScene(faceStyle(appearance), appearance, reading, options);
}

/** The bare shapes of a face, for fonts and bitmaps. */
export function faceGlyphs(choice: StyleChoice): Glyphs {
  return faceStyle(choice).glyphs;
}

function faceStyle({ dotWeight, dotShape }: StyleChoice): FaceStyle {
  return dotMatrix(dotWeight, dotShape);
}
