import type { HexColor } from '@/core/appearance';

import type { FaceColors } from './colors';
import type { Cell, FaceStyle } from './face-style';
import { glow, GLOW_REACH } from './glow';
import { GLYPH_HEIGHT } from './glyphs';
import { grow } from './path';
import type { Box, Paint, PlacedPath, Placement, Shape, Sprite } from './scene';

const ORIGIN: Placement = { x: 0, y: 0, scale: 1 };

/** Turns what a style draws in glyph units into shapes and sprites in points. */
export interface Painter {
  /** The colour of colons, signs and the label. */
  signColor: HexColor;
  toPoints: (box: Box) => Box;
  place: (paints: Paint[] | undefined, at?: Placement) => Shape[];
  lit: (placed: PlacedPath, color: HexColor, opacity?: number) => Shape[];
  unlit: (placed: PlacedPath, color: HexColor) => Shape[];
  card: (cell: Cell) => Shape[];
  sprite: (id: string, box: Box, shapes: Shape[]) => Sprite;
  glyphSprite: (id: string, cell: Cell, color: HexColor, opacity?: number) => Sprite;
}

export function createPainter(style: FaceStyle, colors: FaceColors, fit: Placement): Painter {
  const bleed = Math.max(style.bleed, colors.hasGlow ? GLOW_REACH : 0);
  // Without a case, whatever is not a digit lies on the background, and not on the panel.
  const signColor = style.hasCase ? colors.digitColors[0] : colors.text;

  function toPoints({ x, y, width, height }: Box): Box {
    const { scale } = fit;
    return {
      x: fit.x + x * scale,
      y: fit.y + y * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  function place(paints: Paint[] = [], at = ORIGIN, opacity = 1): Shape[] {
    return paints.map(({ offset = 0, ...paint }) => ({
      ...paint,
      opacity: (paint.opacity ?? 1) * opacity,
      x: fit.x + (at.x + offset * at.scale) * fit.scale,
      y: fit.y + (at.y + offset * at.scale) * fit.scale,
      scale: at.scale * fit.scale,
    }));
  }

  function lit({ path, ...at }: PlacedPath, color: HexColor, opacity = 1): Shape[] {
    const halo = colors.hasGlow ? glow(path, color, at.scale * fit.scale) : [];
    const fill = style.light?.(path, color, colors) ?? [{ path, color }];
    return place([...halo, ...fill], at, opacity);
  }

  function unlit({ path, ...at }: PlacedPath, color: HexColor): Shape[] {
    return path && style.unlitOpacity ? place([{ path, color }], at, style.unlitOpacity) : [];
  }

  function card(cell: Cell): Shape[] {
    return place(style.card?.(cell, colors));
  }

  function sprite(id: string, box: Box, shapes: Shape[], scale = 1): Sprite {
    return { id, box: wholePoints(toPoints(grow(box, bleed * scale))), shapes };
  }

  function glyphSprite(id: string, cell: Cell, color: HexColor, opacity = 1): Sprite {
    const { character, x, y, scale } = cell;
    const glyph = style.glyphs[character ?? '0'];
    const box = { x, y, width: glyph.advance * scale, height: GLYPH_HEIGHT * scale };
    const print = character ? lit({ ...cell, path: glyph.lit }, color, opacity) : [];
    return { ...sprite(id, box, [...card(cell), ...print], scale), character };
  }

  return { signColor, toPoints, place, lit, unlit, card, sprite, glyphSprite };
}

/** Rounds outwards from the middle, so that each half of a flip card is in whole points too. */
function wholePoints({ x, y, width, height }: Box): Box {
  const middle = {
    x: Math.round(x + width / 2),
    y: Math.round(y + height / 2),
    width: 0,
    height: 0,
  };
  return grow(middle, Math.ceil((width + 1) / 2), Math.ceil((height + 1) / 2));
}
