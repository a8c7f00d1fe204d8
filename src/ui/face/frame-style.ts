import type { Box } from '@/faces/scene';

interface FrameStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

export function frameStyle({ x, y, width, height }: Box): FrameStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
