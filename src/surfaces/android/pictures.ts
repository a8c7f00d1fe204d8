import type { Appearance } from '@/core/appearance';
import type { Reading } from '@/core/reading';
import type { FaceColors } from '@/faces/colors';
import { faceScene } from '@/faces/face-scene';
import { BLACK } from '@/faces/hex-color';
import { grow, outline } from '@/faces/path';
import type { Box, Shape, Size, SystemText } from '@/faces/scene';

import { argb, fadeGradient, washGradient } from './paint';
import type { Picture, PictureShape, PictureText } from './plan';
import type { Pool } from './pool';

const BACKDROP: Box = { x: 0, y: 0, width: 100, height: 100 };
const EDGE_WIDTH = 8;

export const NO_BACKDROP: Picture = { bounds: BACKDROP, shapes: [], texts: [] };

/**
 * With no background, a face lies on the wallpaper, of which the system's theme says nothing. So
 * it is drawn as launchers draw their labels: light, with a dark edge.
 */
export const ON_WALLPAPER = { isSystemDark: true };

/** A CRT's scan lines need the dark of its tube, so that style keeps its background. */
export function isTransparent({ schemeId, customBackground, styleId }: Appearance): boolean {
  return schemeId === 'transparent' && customBackground === undefined && styleId !== 'crt';
}

/** The app's own scene, arranged for a room of that shape and cropped to what it draws. */
export function facePicture(
  appearance: Appearance,
  reading: Reading,
  room: Size,
  paths: Pool<string>,
): Picture {
  const { sprites, texts } = faceScene(appearance, reading, { ...room, ...ON_WALLPAPER });
  const shapes = sprites.flatMap((sprite) => sprite.shapes);
  const picture = {
    bounds: within(room, [...sprites, ...texts]),
    shapes: shapes.map((shape) => pictureShape(shape, paths)),
    texts: texts.map(pictureText),
  };
  if (!isTransparent(appearance)) return picture;

  // Unlit dots, glows and shadows are too faint to need an edge.
  const edges = shapes
    .filter(({ opacity, fade }) => opacity >= 0.5 && !fade)
    .map((shape) => withEdgeBrush(pictureShape(shape, paths), shape.scale));
  return {
    bounds: grow(picture.bounds, EDGE_WIDTH / 2),
    shapes: [...edges, ...picture.shapes],
    texts: [...picture.texts.map((text) => withEdgeBrush(text, 1)), ...picture.texts],
  };
}

export function backdropPicture({ background, washes }: FaceColors, paths: Pool<string>): Picture {
  const path = paths.add(outline(BACKDROP, 0));
  const fill = { path, color: argb(background), strokeWidth: 0, x: 0, y: 0, scale: 1 };
  const layers = washes.map((wash) => ({ ...fill, gradient: washGradient(wash, BACKDROP) }));
  return { bounds: BACKDROP, shapes: [fill, ...layers], texts: [] };
}

function withEdgeBrush<T extends PictureShape | PictureText>(part: T, scale: number): T {
  return { ...part, color: argb(BLACK, 0.7), strokeWidth: shortened(EDGE_WIDTH / scale) };
}

function pictureText({ text, frame, fontSize, fontWeight, color }: SystemText): PictureText {
  const isBold = fontWeight >= 700;
  return { text, box: frame, fontSize, isBold, color: argb(color), strokeWidth: 0 };
}

function pictureShape(shape: Shape, paths: Pool<string>): PictureShape {
  return {
    path: paths.add(shape.path),
    color: argb(shape.color, shape.opacity),
    strokeWidth: shape.strokeWidth ?? 0,
    gradient: shape.fade && fadeGradient(shape.fade, shape.color),
    x: shortened(shape.x),
    y: shortened(shape.y),
    scale: shortened(shape.scale),
  };
}

/** The part of the room that the frames take up. */
function within(room: Size, parts: { frame: Box }[]): Box {
  const frames = parts.map(({ frame }) => frame);
  const x = Math.max(0, Math.min(...frames.map((frame) => frame.x)));
  const y = Math.max(0, Math.min(...frames.map((frame) => frame.y)));
  const right = Math.min(room.width, Math.max(...frames.map((frame) => frame.x + frame.width)));
  const bottom = Math.min(room.height, Math.max(...frames.map((frame) => frame.y + frame.height)));
  return { x, y, width: right - x, height: bottom - y };
}

function shortened(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}
