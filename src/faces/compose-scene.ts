import type { Appearance, HexColor } from '@/core/appearance';
import type { Reading, ReadingStatus } from '@/core/reading';

import { faceColors } from './colors';
import type { FaceStyle } from './face-style';
import { DIGITS } from './glyphs';
import { spelledLines, systemLines } from './label';
import { checkmarkCell, layOut } from './layout';
import { createPainter } from './painter';
import type { Scene, Size } from './scene';
import { divideStrip } from './strip';

const WAITING_OPACITY: Partial<Record<ReadingStatus, number>> = { paused: 0.5, gap: 0.7 };

export interface SceneOptions extends Size {
  isSystemDark: boolean;
  /** For the stopwatch. */
  hasHundredths?: boolean;
}

/** `faceScene` for a style that is handed in, so that a page can load only the one it shows. */
export function composeScene(
  style: FaceStyle,
  appearance: Appearance,
  reading: Reading,
  { isSystemDark, hasHundredths = false, ...size }: SceneOptions,
): Scene {
  const colors = faceColors(appearance, { phaseColor: reading.phase?.colorHex, isSystemDark });
  const [ink] = colors.inks;
  const inkAt = (index: number): HexColor => colors.inks[index % colors.inks.length] ?? ink;
  const opacity = WAITING_OPACITY[reading.status];

  const isChecked = reading.status === 'finished' && appearance.endBehaviour === 'checkmark';
  const layout = layOut(style, reading, size, hasHundredths ? 'below' : 'above');
  if (isChecked) layout.cells = [checkmarkCell(style, layout.digits)];
  const colons = layout.cells.filter(({ character }) => character === ':');
  const cells = layout.cells.filter(({ character }) => character !== ':');
  const { sign, labelBox, hundredths } = divideStrip(style, layout.strip, reading, hasHundredths);
  const spelled = style.lettering && spelledLines(reading.label, labelBox, style.lettering);
  const painter = createPainter(style, colors, layout.fit);

  const ground = painter.sprite('ground', layout.bounds, [
    ...painter.place(style.ground?.(layout, colors)),
    ...cells.flatMap((cell, index) => painter.unlit(cell, inkAt(index))),
    ...colons.flatMap((cell) => painter.lit(style.glyphs[':'].lit, cell, ink, opacity)),
  ]);
  const glyphs = cells.map((cell, index) => ({
    ...painter.glyphSprite(isChecked ? 'checkmark' : `digit-${index}`, cell, inkAt(index), opacity),
    motion: isChecked ? style.checkmarkMotion : style.digitMotion,
  }));
  const strip = painter.sprite('strip', layout.strip, [
    ...(sign?.character ? painter.lit(style.glyphs[sign.character].lit, sign, ink) : []),
    ...(spelled ?? []).flatMap((line) => (line.path ? painter.lit(line.path, line, ink) : [])),
  ]);
  const cover = painter.sprite(
    'cover',
    layout.bounds,
    painter.place(style.cover?.(layout, colors)),
  );

  const sprites = [ground, ...glyphs, { ...strip, character: sign?.character }, cover];
  return {
    sprites: sprites.filter(({ shapes }) => shapes.length > 0),
    texts: (reading.label && !spelled ? systemLines(reading.label, labelBox) : []).map((line) => ({
      text: line.text,
      frame: painter.toPoints(line.box),
      fontSize: line.size * layout.fit.scale,
      fontWeight: style.labelWeight,
      color: ink,
    })),
    hundredths: hundredths.map((at, place) =>
      DIGITS.map((character) =>
        painter.glyphSprite(
          `hundredths-${place}`,
          { ...at, character },
          inkAt(cells.length + place),
          opacity,
        ),
      ),
    ),
  };
}
