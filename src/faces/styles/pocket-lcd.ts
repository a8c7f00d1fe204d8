import type { FaceStyle } from '../face-style';
import { glyph, glyphSet } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { grow, outline, rectangle } from '../path';
import type { Box, Fade } from '../scene';
import { dotLettering, dotPen } from './dot-font';
import { barPen, sevenSegments } from './segments';

const ADVANCE = 94;
const BEZEL = 12;
const SHADOW_OFFSET = 2.6;
const STRIP_GAP = 12;
// The bezel shades the top of the glass, and the reflector dulls towards the bottom.
const GLASS_SHADE = [0.26, 0.07, 0.02, 0, 0, 0, 0.01, 0.02, 0.03, 0.05, 0.07, 0.1];
const RESIN = '#26282C';

// Cut the way a wristwatch's are: round-shouldered, with uprights heavier than the bars.
const digit = sevenSegments(ADVANCE, {
  a: 'M23,0 L71,0 Q76,0 79.5,2.2 L65.5,17 28.5,17 14.5,2.2 Q18,0 23,0Z',
  f: 'M12.3,4 L27,19.5 27,58.5 13,68.6 Q7,68.6 7,62 L7,16 Q7,8.5 12.3,4Z',
  g: 'M16,70 L27.8,61.5 66.2,61.5 78,70 66.2,78.5 27.8,78.5Z',
});
const pixelPen = dotPen(18.5, 0);

const CHECKMARK =
  'M14,72 L22,64 Q26,60 30,64 L64,98 64,128 62,128 14,80 Q10,76 14,72Z' +
  'M67,98 L104,61 120,77 69,128 67,128Z' +
  'M106,59 L145,20 Q149,16 153,20 L161,28 Q165,32 161,36 L122,75Z';

function downward({ y, height }: Box, opacities: number[]): Fade {
  return { kind: 'vertical', top: y, bottom: y + height, opacities };
}

/** Dark segments on grey-green glass, casting a slight shadow, in a bezel. */
export const pocketLcd: FaceStyle = {
  glyphs: glyphSet({
    digit: (character) => glyph(digit(character), ADVANCE, digit('8')),
    checkmark: glyph(CHECKMARK, 175),
    pen: barPen,
  }),
  pen: barPen,
  lettering: dotLettering(pixelPen),
  labelWeight: 700,
  rowGap: 14,
  stripGap: STRIP_GAP,
  stripHeights: { row: 34, stack: 50 },
  padding: { x: BEZEL + 8, y: BEZEL + 8 },
  bleed: 4,
  hasCase: true,
  checkmarkMotion: 'blink',
  unlitOpacity: 0.065,
  showsUnlitSigns: true,
  light: (path, color) => [
    { path, color: BLACK, opacity: 0.17, offset: SHADOW_OFFSET },
    { path, color },
  ],
  ground: ({ bounds, digits, stripUse }, { background, panel, digitColors: [color] }) => {
    const resin = mix(RESIN, background, 0.08);
    const glass = grow(bounds, -BEZEL);
    const glassPath = outline(glass, 12);
    const ruleY = stripUse === 'label' ? -STRIP_GAP / 2 : digits.height + STRIP_GAP / 2;
    const rule = {
      path: rectangle(7, ruleY - 0.6, digits.width - 14, 1.2),
      color,
      opacity: 0.5,
    };
    return [
      { path: outline(bounds, 24), color: mix(resin, WHITE, 0.22) },
      { path: outline(grow(bounds, -1.2), 23), color: resin },
      { path: outline(grow(glass, 2.4), 14), color: mix(resin, BLACK, 0.75) },
      { path: glassPath, color: panel },
      { path: glassPath, color: BLACK, fade: downward(glass, GLASS_SHADE) },
      ...(stripUse === 'none' ? [] : [rule]),
    ];
  },
};
