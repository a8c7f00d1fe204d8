import type { Appearance } from '@/core/appearance';
import type { FaceColors } from '@/faces/colors';
import { faceScene } from '@/faces/face-scene';
import { BLACK } from '@/faces/hex-color';
import { grow, outline } from '@/faces/path';
import type { Box, FaceContent, Shape, Size, SystemText } from '@/faces/scene';

import { isTransparent } from '../transparency';
import { argb, backgroundGradient, fadeGradient } from './paint';
import type { Picture, PictureShape, PictureText } from './plan';
import type { Pool } from './pool';

const BACKDROP: Box = { x: 0, y: 0, width: 100, height: 100 };
const EDGE_WIDTH = 8;

/** The parts that the pictures of one plan share. */
export interface PictureParts {
  shapes: Pool<PictureShape>;
  paths: Pool<string>;
}

export const NO_BACKDROP: Picture = { bounds: BACKDROP, shapes: [], texts: [] };

/**
 * A face with no background lies on the wallpaper, which can have any colour. So it is drawn as
 * launchers draw their labels: light, with a dark edge.
 */
export const ON_WALLPAPER = { isSystemDark: true };

/** The app's own scene, laid out at that size and cropped to what it draws. */
export function facePicture(
  appearance: Appearance,
  content: FaceContent,
  size: Size,
  { shapes, paths }: PictureParts,
): Picture {
  const { sprites, texts } = faceScene(appearance, content, { ...size, ...ON_WALLPAPER });
  const sceneShapes = sprites.flatMap((sprite) => sprite.shapes);
  const picture = {
    bounds: boundsOf([...sprites, ...texts]),
    shapes: sceneShapes.map((shape) => shapes.add(pictureShape(shape, paths))),
    texts: texts.map(pictureText),
  };
  if (!isTransparent(appearance)) return picture;

  // Unlit dots, glows and shadows are too faint to need an edge.
  const edges = sceneShapes
    .filter(({ opacity, fade }) => opacity >= 0.5 && !fade)
    .map((shape) => shapes.add(asDarkEdge(pictureShape(shape, paths), shape.scale)));
  return {
    bounds: grow(picture.bounds, EDGE_WIDTH / 2),
    shapes: [...edges, ...picture.shapes],
    texts: [...picture.texts.map((text) => asDarkEdge(text, 1)), ...picture.texts],
  };
}

export function backdropPicture(
  { background, gradients }: FaceColors,
  { shapes, paths }: PictureParts,
): Picture {
  const path = paths.add(outline(BACKDROP, 0));
  const fill = { path, color: argb(background), strokeWidth: 0, x: 0, y: 0, scale: 1 };
  const layers = gradients.map((layer) => ({
    ...fill,
    gradient: backgroundGradient(layer, BACKDROP),
  }));
  return { bounds: BACKDROP, shapes: [fill, ...layers].map(shapes.add), texts: [] };
}

function asDarkEdge<T extends PictureShape | PictureText>(part: T, scale: number): T {
  const strokeWidth = rounded(part.strokeWidth + EDGE_WIDTH / scale);
  return { ...part, color: argb(BLACK, 0.7), strokeWidth };
}

function pictureText({ text, box, fontSize, fontWeight, color }: SystemText): PictureText {
  const isBold = fontWeight >= 700;
  return { text, box, fontSize, isBold, color: argb(color), strokeWidth: 0 };
}

function pictureShape(shape: Shape, paths: Pool<string>): PictureShape {
  return {
    path: paths.add(shape.path),
    color: argb(shape.color, shape.opacity),
    strokeWidth: shape.strokeWidth ?? 0,
    gradient: shape.fade && fadeGradient(shape.fade, shape.color),
    x: rounded(shape.x),
    y: rounded(shape.y),
    scale: rounded(shape.scale),
  };
}

/** The smallest box that holds all the parts. */
function boundsOf(parts: { box: Box }[]): Box {
  const boxes = parts.map(({ box }) => box);
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Fewer decimals make the plan's JSON shorter. */
function rounded(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}
