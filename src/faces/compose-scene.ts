import type { Appearance, HexColor } from '@/core/appearance';
import type { ReadingStatus } from '@/core/reading';

import { faceColors } from './colors';
import type { FaceStyle, StripUse } from './face-style';
import { type Digit, DIGITS } from './glyphs';
import { checkmarkCell, layOut } from './layout';
import { createPainter } from './painter';
import type { FaceContent, Scene, Size, Sprite } from './scene';
import { SIGNS } from './signs';
import { drawStrip } from './strip';

const WAITING_OPACITY: Partial<Record<ReadingStatus, number>> = { paused: 0.55, gap: 0.75 };

export interface SceneOptions extends Size {
  isSystemDark: boolean;
  /** For the stopwatch. */
  hasHundredths?: boolean;
  /** For thumbnails: keeps no room for a label or a sign that is not there. */
  isCompact?: boolean;
}

/** Lays a face out in a style, and paints it from back to front. */
export function composeScene(
  style: FaceStyle,
  appearance: Appearance,
  content: FaceContent,
  options: SceneOptions,
): Scene {
  const { width, height, isSystemDark } = options;
  if (width <= 0 || height <= 0) return { sprites: [], texts: [], hundredths: [] };

  const colors = faceColors(appearance, {
    phaseColor: content.phase?.colorHex,
    warning: content.warning,
    isSystemDark,
  });
  const colorAt = (index: number): HexColor =>
    colors.digitColors[index % colors.digitColors.length] ?? colors.digitColors[0];
  const opacity = WAITING_OPACITY[content.status];

  const layout = layOut(style, content.time, options, stripUse(content, options));
  const isChecked = content.status === 'finished' && appearance.endBehaviour === 'checkmark';
  if (isChecked) layout.cells = [checkmarkCell(style, layout, content.label !== '')];
  const colons = layout.cells.filter(({ character }) => character === ':');
  const cells = layout.cells.filter(({ character }) => character !== ':');
  const painter = createPainter(style, colors, layout.fit);

  const ground = painter.sprite('ground', layout.bounds, [
    ...painter.place(style.ground?.(layout, colors)),
    ...[...cells, ...layout.hundredths].flatMap((cell, index) =>
      painter.unlit({ ...cell, path: style.glyphs[cell.character ?? '0'].unlit }, colorAt(index)),
    ),
    ...colons.flatMap((cell) =>
      painter.lit({ ...cell, path: style.glyphs[':'].lit }, painter.signColor, opacity),
    ),
  ]);
  const glyphs = cells.map((cell, index): Sprite =>
    isChecked
      ? {
          ...painter.glyphSprite('checkmark', cell, colorAt(0)),
          motion: style.checkmarkMotion,
          blank: painter.card(cell),
        }
      : {
          ...painter.glyphSprite(`digit-${index}`, cell, colorAt(index), opacity),
          motion: style.digitMotion,
        },
  );
  const strip = drawStrip(style, layout, content, colors, painter);
  const cover = painter.sprite(
    'cover',
    layout.bounds,
    painter.place(style.cover?.(layout, colors)),
  );

  return {
    sprites: [ground, ...glyphs, strip.sprite, cover].filter(({ shapes }) => shapes.length > 0),
    texts: strip.texts,
    hundredths: layout.hundredths.map((cell, place) => {
      const color = colorAt(cells.length + place);
      const spriteOf = (character: Digit): Sprite =>
        painter.glyphSprite(`hundredths-${place}`, { ...cell, character }, color, opacity);
      return {
        unitMs: place === 0 ? 100 : 10,
        box: spriteOf('0').box,
        digits: DIGITS.map(spriteOf),
      };
    }),
  };
}

function stripUse(
  { status, label }: FaceContent,
  { hasHundredths, isCompact }: SceneOptions,
): StripUse {
  if (hasHundredths) return 'hundredths';
  return isCompact && !label && !SIGNS[status] ? 'none' : 'label';
}
