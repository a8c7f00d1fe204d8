import type { FaceStyle } from '../face-style';
import { glyph, glyphSet } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { grow, outline, rectangle } from '../path';
import type { Box, Fade } from '../scene';
import { dotLettering, dotPen } from './dot-font';
import { sevenSegments } from './segments';

const ADVANCE = 88;
const BEZEL = 15;
const SHADOW_OFFSET = 2.4;

// Upright and round-shouldered, cut the way a wristwatch's are: the uprights run past the bars.
const digit = sevenSegments(ADVANCE, {
  a: 'M22,0 L66,0 Q67.5,0 67,1.5 L60,17 28,17 21,1.5 Q20.5,0 22,0Z',
  f: 'M17.5,1 L25,18 25,58 12,68.5 Q7,68.5 7,63 L7,15 Q7,4 17.5,1Z',
  g: 'M15,70 L25.6,61.5 62.4,61.5 73,70 62.4,78.5 25.6,78.5Z',
});

const CHECKMARK =
  'M14,72 L22,64 Q26,60 30,64 L64,98 64,128 62,128 14,80 Q10,76 14,72Z' +
  'M67,98 L104,61 120,77 69,128 67,128Z' +
  'M106,59 L145,20 Q149,16 153,20 L161,28 Q165,32 161,36 L122,75Z';

function downward({ y, height }: Box, opacities: number[]): Fade {
  return { kind: 'vertical', top: y, bottom: y + height, opacities };
}

/** Dark segments on grey-green glass, casting a slight shadow, in a bezel. */
export const pocketLcd: FaceStyle = {
  glyphs: glyphSet(
    (character) => glyph(digit(character), ADVANCE, digit('8')),
    glyph(CHECKMARK, 2 * ADVANCE),
    (x, y, width, height) => rectangle(x + 2, y + 2, width - 4, height - 4, 2),
  ),
  lettering: dotLettering(dotPen(18, 0)),
  labelWeight: 700,
  rowGap: 14,
  stripGap: 8,
  padding: { x: BEZEL + 11, y: BEZEL + 13 },
  bleed: 4,
  hasCase: true,
  checkmarkMotion: 'blink',
  unlitOpacity: 0.06,
  light: (path, color) => [
    { path, color: BLACK, opacity: 0.17, offset: SHADOW_OFFSET },
    { path, color },
  ],
  ground: ({ bounds }, { background, panel, isDark }) => {
    const plastic = mix(background, isDark ? WHITE : BLACK, 0.17);
    const glass = grow(bounds, -BEZEL);
    const glassPath = outline(glass, 11);
    return [
      { path: outline(bounds, 26), color: mix(plastic, WHITE, 0.2) },
      {
        path: outline({ ...bounds, y: bounds.y + 1.5, height: bounds.height - 1.5 }, 26),
        color: plastic,
      },
      { path: outline(grow(glass, 3), 14), color: mix(plastic, BLACK, 0.7) },
      { path: glassPath, color: panel },
      {
        path: glassPath,
        color: BLACK,
        fade: downward({ ...glass, height: 36 }, [0.3, 0.08, 0.03, 0.01, 0]),
      },
    ];
  },
};
