import type { FaceColors } from './colors';
import type { FaceStyle, Layout } from './face-style';
import { type LabelRoom, type SpelledLine, spelledLines, systemLines } from './label';
import type { Painter } from './painter';
import { grow } from './path';
import type { FaceContent, PlacedPath, Shape, Sprite, SystemText } from './scene';
import { allSignsIn, SIGN_SIZE, SIGN_STROKE, signIn, SIGNS } from './signs';
import { tapeFor, tapeIn } from './tape';

/** A digit's cell has an empty margin up to this wide, which may lie outside the face. */
const SIDE_MARGIN = 12;

/** Draws the label, the status's sign, and the tape of a warning or of overtime. */
export function drawStrip(
  style: FaceStyle,
  layout: Layout,
  content: FaceContent,
  colors: FaceColors,
  painter: Painter,
): { sprite: Sprite; texts: SystemText[] } {
  const { label, status } = content;
  const { lettering } = style;
  const color = painter.signColor;

  function paintLine({ path, letterCount, ...at }: SpelledLine): Shape[] {
    const { strokeWidth, cards } = lettering;
    if (!strokeWidth) return painter.lit({ path, ...at }, color);
    if (!cards) return painter.place([{ path, color, strokeWidth }], at);
    const letters = { path, color: colors.digitColors[0], strokeWidth };
    return painter.place([{ path: cards(letterCount), color: colors.panel }, letters], at);
  }

  const { marks, labelRoom } = divideStrip(style, layout, content);
  const spelled = label ? spelledLines(label, labelRoom, lettering) : [];
  const isBlank = !label && marks.length === 0 && layout.stripUse === 'label';
  const unlitSigns = isBlank && style.showsUnlitSigns ? allSignsIn(style, layout.strip) : [];
  const shapes = [
    ...unlitSigns.flatMap((sign) => painter.unlit(sign, color)),
    ...marks.flatMap((mark) => painter.lit(mark, color)),
    ...(spelled ?? []).flatMap(paintLine),
  ];

  return {
    sprite: {
      ...painter.sprite('strip', layout.strip, shapes),
      character: SIGNS[status]?.character,
    },
    texts: (spelled ? [] : systemLines(label, labelRoom)).map(({ text, box, size }) => ({
      text,
      color,
      box: painter.toPoints(box),
      fontSize: size * layout.fit.scale,
      fontWeight: style.labelWeight,
    })),
  };
}

/** A sign stands on the left, or in the middle when it is alone. A tape runs under the label. */
function divideStrip(
  style: FaceStyle,
  { strip, stripUse }: Layout,
  content: FaceContent,
): { marks: PlacedPath[]; labelRoom: LabelRoom } {
  const { status, label } = content;
  const sign = SIGNS[status];
  const tape = tapeFor(content);
  const room = grow(strip, -SIDE_MARGIN, 0);

  const isSignAlone = !label && !tape && stripUse === 'label';
  const signBox = isSignAlone ? room : { ...room, width: SIGN_SIZE };
  const signs = sign ? [signIn(style, sign, signBox)] : [];
  const signWidth = sign ? SIGN_SIZE + SIGN_STROKE : 0;
  const rest = { ...room, x: room.x + signWidth, width: room.width - signWidth };
  if (!tape) return { marks: signs, labelRoom: { ...rest, signWidth } };

  const height = label || tape === 'dashed' ? SIGN_STROKE : 2 * SIGN_STROKE;
  const labelRoom = { ...rest, height: rest.height - height };
  const y = rest.y + (label ? labelRoom.height : labelRoom.height / 2);
  return { marks: [...signs, tapeIn(style, tape, { ...rest, y, height })], labelRoom };
}
