import { Resvg } from '@resvg/resvg-js';

import type { Size } from '@/faces/scene';

export function svgDocument(content: string, { width, height }: Size): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

export function toPng(content: string, size: Size): Buffer {
  return new Resvg(svgDocument(content, size)).render().asPng();
}
