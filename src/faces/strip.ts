import type { HexColor } from '@/core/appearance';

import type { FaceStyle, Layout } from './face-style';
import { type LabelRoom, spelledLines, systemLines } from './label';
import type { Painter } from './painter';
import { grow } from './path';
import type { FaceContent, PlacedPath, Sprite, SystemText } from './scene';
import { allSignsIn, signIn, SIGNS, stripesIn } from './signs';

const SIGN_ASPECT = 4 / 3;
const TAPE_INSET = 13;
const TAPE_SHARE = { alone: 0.6, underLabel: 0.3 };

/** The label and the status's sign, with warning tape in overtime. */
export function drawStrip(
  style: FaceStyle,
  layout: Layout,
  reading: FaceContent,
  color: HexColor,
  painter: Painter,
): { sprite: Sprite; texts: SystemText[] } {
  const { label, status } = reading;
  const { marks, labelBox } = divideStrip(style, layout, reading);
  const spelled = label ? spelledLines(label, labelBox, style.lettering) : [];
  const isBlank = !label && marks.length === 0 && layout.stripUse === 'label';
  const unlitSigns = isBlank && style.showsUnlitSigns ? allSignsIn(style, layout.strip) : [];
  const letters = spelled ?? [];
  const { letterStroke: strokeWidth } = style;
  const shapes = [
    ...unlitSigns.flatMap((sign) => painter.unlit(sign, color)),
    ...[...marks, ...letters].flatMap((mark) => painter.lit(mark, color)),
    ...(strokeWidth ? letters : []).flatMap(({ path, ...at }) =>
      painter.place([{ path, color, strokeWidth }], at),
    ),
  ];

  return {
    sprite: {
      ...painter.sprite('strip', layout.strip, shapes),
      character: SIGNS[status]?.character,
    },
    texts: (spelled ? [] : systemLines(label, labelBox)).map(({ text, box, size }) => ({
      text,
      color,
      box: painter.toPoints(box),
      fontSize: size * layout.fit.scale,
      fontWeight: style.labelWeight,
    })),
  };
}

/** A sign stands on the left, or in the middle when it is alone. */
function divideStrip(
  style: FaceStyle,
  { strip, stripUse }: Layout,
  { status, label }: FaceContent,
): { marks: PlacedPath[]; labelBox: LabelRoom } {
  const sign = SIGNS[status];
  if (!sign) return { marks: [], labelBox: strip };

  const signBox = { ...strip, width: strip.height * SIGN_ASPECT };
  const rest = { ...strip, x: signBox.width, width: strip.width - signBox.width };
  if (status !== 'overtime') {
    const isAlone = !label && stripUse === 'label';
    const labelBox = { ...rest, signWidth: signBox.width };
    return { marks: [signIn(style, sign, isAlone ? strip : signBox)], labelBox };
  }

  const height = rest.height * (label ? TAPE_SHARE.underLabel : TAPE_SHARE.alone);
  const labelBox = { ...rest, height: rest.height - height };
  const y = rest.y + (label ? labelBox.height : labelBox.height / 2);
  const tape = stripesIn(style, grow({ ...rest, y, height }, -TAPE_INSET, 0));
  return { marks: [signIn(style, sign, signBox), tape], labelBox };
}
