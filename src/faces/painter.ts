import type { HexColor } from '@/core/appearance';

import type { FaceColors } from './colors';
import type { Cell, FaceStyle } from './face-style';
import { GLYPH_HEIGHT } from './glyphs';
import { grow } from './path';
import type { Box, Paint, Placement, Shape, Sprite } from './scene';

const ORIGIN: Placement = { x: 0, y: 0, scale: 1 };

/** Turns what a style draws in glyph units into shapes and sprites in points. */
interface Painter {
  toPoints: (box: Box) => Box;
  place: (paints: Paint[] | undefined, at?: Placement) => Shape[];
  lit: (path: string, at: Placement, color: HexColor, opacity?: number) => Shape[];
  unlit: (cell: Cell, color: HexColor) => Shape[];
  sprite: (id: string, box: Box, shapes: Shape[]) => Sprite;
  glyphSprite: (id: string, cell: Cell, color: HexColor, opacity?: number) => Sprite;
}

export function createPainter(style: FaceStyle, colors: FaceColors, fit: Placement): Painter {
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

  function lit(path: string, at: Placement, color: HexColor, opacity = 1): Shape[] {
    return place(style.light?.(path, color, colors) ?? [{ path, color }], at, opacity);
  }

  function unlit(cell: Cell, color: HexColor): Shape[] {
    const path = style.glyphs[cell.character ?? '0'].unlit;
    return path && style.unlitOpacity ? place([{ path, color }], cell, style.unlitOpacity) : [];
  }

  function sprite(id: string, box: Box, shapes: Shape[]): Sprite {
    return { id, frame: wholePoints(toPoints(grow(box, style.bleed))), shapes };
  }

  function glyphSprite(id: string, cell: Cell, color: HexColor, opacity = 1): Sprite {
    const { character, x, y, scale } = cell;
    const glyph = style.glyphs[character ?? '0'];
    const box = { x, y, width: glyph.advance * scale, height: GLYPH_HEIGHT * scale };
    const card = place(style.card?.(glyph.advance, colors), cell);
    const print = character ? lit(glyph.lit, cell, color, opacity) : [];
    return { ...sprite(id, box, [...card, ...print]), character };
  }

  return { toPoints, place, lit, unlit, sprite, glyphSprite };
}

function wholePoints(box: Box): Box {
  const x = Math.floor(box.x);
  const y = Math.floor(box.y);
  return {
    x,
    y,
    width: Math.ceil(box.x + box.width) - x,
    height: Math.ceil(box.y + box.height) - y,
  };
}
