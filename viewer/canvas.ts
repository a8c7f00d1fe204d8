import { memoize } from '@/faces/memoize';
import type { Box, Fade, Shape, SystemText } from '@/faces/scene';

const pathOf = memoize((data: string) => new Path2D(data));

export function place(element: HTMLElement, { x, y, width, height }: Box): void {
  const box = { left: `${x}px`, top: `${y}px`, width: `${width}px`, height: `${height}px` };
  Object.assign(element.style, box);
}

export function paintShapes(canvas: HTMLCanvasElement, box: Box, shapes: Shape[]): void {
  const context = clearedContext(canvas, box);
  for (const { path, color, opacity, fade, strokeWidth, x, y, scale } of shapes) {
    const paint = fade ? gradient(context, color, fade) : color;
    context.save();
    context.transform(scale, 0, 0, scale, x, y);
    context.globalAlpha = opacity;
    if (strokeWidth) {
      context.strokeStyle = paint;
      context.lineWidth = strokeWidth;
      context.lineJoin = 'round';
      context.stroke(pathOf(path));
    } else {
      context.fillStyle = paint;
      context.fill(pathOf(path));
    }
    context.restore();
  }
}

export function textCanvas(line: SystemText): HTMLCanvasElement {
  const { text, box, fontSize, fontWeight, color } = line;
  const canvas = document.createElement('canvas');
  place(canvas, box);
  const context = clearedContext(canvas, box);
  context.font = `${fontWeight} ${fontSize}px system-ui, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = color;
  context.fillText(text, box.x + box.width / 2, box.y + box.height / 2, box.width);
  return canvas;
}

/** Takes the scene's coordinates, and has the screen's own pixels. */
function clearedContext(canvas: HTMLCanvasElement, box: Box): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser has no canvas');

  const density = window.devicePixelRatio;
  const width = Math.round(box.width * density);
  const height = Math.round(box.height * density);
  // Setting a size, even the same one, makes the browser build the canvas anew.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.resetTransform();
  context.clearRect(0, 0, width, height);
  context.setTransform(density, 0, 0, density, -box.x * density, -box.y * density);
  return context;
}

function gradient(context: CanvasRenderingContext2D, color: string, fade: Fade): CanvasGradient {
  const ramp =
    fade.kind === 'vertical'
      ? context.createLinearGradient(0, fade.top, 0, fade.bottom)
      : context.createRadialGradient(fade.x, fade.y, 0, fade.x, fade.y, fade.radius);
  fade.opacities.forEach((opacity, index, { length }) => {
    const alpha = Math.round(opacity * 255).toString(16);
    ramp.addColorStop(index / (length - 1), color + alpha.padStart(2, '0'));
  });
  return ramp;
}
