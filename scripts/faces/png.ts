import { Resvg } from '@resvg/resvg-js';

import type { Size } from '@/faces/scene';

export function toPng(content: string, { width, height }: Size): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return new Resvg(svg).render().asPng();
}
