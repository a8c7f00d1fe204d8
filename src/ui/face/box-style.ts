import type { Box } from '@/faces/scene';

interface BoxStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

export function boxStyle({ x, y, width, height }: Box): BoxStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
